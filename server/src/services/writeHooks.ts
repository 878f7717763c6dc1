import { isDispatcher } from '@swathline/domain';
import { incrementPermissionVersion } from '../repositories/accounts';
import type { BufferedEntityStore } from '../repositories/BufferedEntityStore';
import { deletePosition } from '../repositories/positions';
import { insertRecordRevisions } from '../repositories/recordRevisions';
import { addObstaclesNearChangedFields } from './nearbyObstacles';

type WriteHook = (store: BufferedEntityStore) => Promise<void>;

async function archiveRecordRevisions(store: BufferedEntityStore) {
  const supersededRecords = (await store.getChanges('record')).flatMap(
    ({ previous, writtenRows }) =>
      writtenRows.flatMap((record, index) => {
        const replaced = index === 0 ? previous : writtenRows[index - 1];
        return replaced && replaced.revision < record.revision ? replaced : [];
      }),
  );
  if (supersededRecords.length > 0) {
    await insertRecordRevisions(
      store.transaction,
      store.operationId,
      supersededRecords,
    );
  }
}

async function deleteUnsharedPositions(store: BufferedEntityStore) {
  for (const { row: member } of await store.getChanges('member')) {
    if (!member.shareLocation || member.isRemoved) {
      await deletePosition(store.transaction, member);
    }
  }
}

async function expireCursorsOnPermissionChange(store: BufferedEntityStore) {
  for (const { previous, row: member } of await store.getChanges('member')) {
    if (previous && isDispatcher(previous) !== isDispatcher(member)) {
      await incrementPermissionVersion(store.transaction, member.id);
    }
  }
}

/** Run in order at the end of every write transaction, before its rows are flushed. A hook may write rows. */
export const WRITE_HOOKS: readonly WriteHook[] = [
  addObstaclesNearChangedFields,
  archiveRecordRevisions,
  deleteUnsharedPositions,
  expireCursorsOnPermissionChange,
];
