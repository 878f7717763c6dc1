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
  let base: Partial<RowVersion> = current;
  for (const edit of [...ownEdits].reverse()) {
    if (edit.id === base.versionItemId && edit.id !== opened.versionItemId) {
      base = {
        version: edit.baseVersion,
        versionItemId: edit.baseItemId ?? null,
      };
    }
  }
  return (
    base.versionItemId === opened.versionItemId &&
    (opened.versionItemId !== null || base.version === opened.version)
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
  const ownEdits = ownEntries.map(entry => entry.content);
  const { version, versionItemId } = hasOnlyOwnEdits(opened, current, ownEdits)
    ? current
    : opened;
  // After a server restore, different edits can have the same version number.
  return {
    baseVersion: version,
    ...(versionItemId !== null && { baseItemId: versionItemId }),
  };
}
