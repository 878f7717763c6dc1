import {
  isVersionedMutation,
  type Mutation,
  type VersionedRow,
} from '@swathline/domain';
import type { SqlExecutor } from '../database/types';
import type { RowEntry } from '../repositories/outboxEntry';
import { listEntriesOfRow } from '../repositories/outboxRepository';

/** Identifies a version. The number alone does not: a pending edit and another member's edit can both produce it. */
export type RowVersion = Pick<VersionedRow, 'version' | 'versionItemId'>;

/** True when every version after `opened`, up to `current`, was made by one of `ownEdits`. */
function hasOnlyOwnEdits(
  opened: RowVersion,
  current: RowVersion,
  ownEdits: Mutation[],
): boolean {
  if (opened.versionItemId === current.versionItemId) {
    return opened.versionItemId !== null || opened.version === current.version;
  }
  const firstEdit =
    ownEdits[ownEdits.length - (current.version - opened.version)];
  return (
    firstEdit !== undefined &&
    ownEdits[ownEdits.length - 1]?.id === current.versionItemId &&
    (firstEdit.baseItemId === opened.versionItemId ||
      firstEdit.baseVersion === opened.version)
  );
}

/** The base of a new edit of the visible row `current`, whose author saw the version `opened`. */
export async function resolveMutationBase(
  executor: SqlExecutor,
  current: VersionedRow,
  opened: RowVersion = current,
): Promise<Pick<Mutation, 'baseVersion' | 'baseItemId'>> {
  const ownEntries = (await listEntriesOfRow(executor, current.id)).filter(
    (entry): entry is RowEntry =>
      entry.kind === 'row' &&
      entry.state !== 'rejected' &&
      entry.state !== 'conflict' &&
      isVersionedMutation(entry.content),
  );
  if (
    !hasOnlyOwnEdits(
      opened,
      current,
      ownEntries.map(entry => entry.content),
    )
  ) {
    return opened.versionItemId === null
      ? { baseVersion: opened.version }
      : { baseItemId: opened.versionItemId };
  }
  const baseEntry = ownEntries.find(
    entry =>
      entry.id === current.versionItemId && entry.state !== 'acknowledged',
  );
  return baseEntry
    ? { baseItemId: baseEntry.id }
    : { baseVersion: current.version };
}
