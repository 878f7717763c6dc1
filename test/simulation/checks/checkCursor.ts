import type { Replica } from '../environment/Replica';
import { assertGuarantee } from '../GuaranteeViolation';

/** Finds a skipped row at once; by the end of a run, a later edit or download has often delivered it. */
export function checkCursor(replica: Replica): void {
  const checkpoint = replica.findCheckpoint();
  if (!checkpoint?.isDownloadComplete || checkpoint.liveCursor === null) {
    return;
  }
  for (const { entity, row } of replica.takePulledRows(checkpoint.liveCursor)) {
    const storedRow = replica.findRow(entity, row.id);
    assertGuarantee(
      'G2',
      storedRow && storedRow.changeSequence >= row.changeSequence,
      'cursor is ahead of the stored rows',
      { replica: replica.name, row, storedRow },
    );
  }
}
