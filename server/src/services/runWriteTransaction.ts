import type { ServiceContext } from '../context';
import { BufferedEntityStore } from '../repositories/BufferedEntityStore';
import { lockOperation } from '../repositories/operations';
import { analyzeAfterGrowth } from '../repositories/plannerStatistics';
import { createJobMessages } from './createJobMessages';
import { WRITE_HOOKS } from './writeHooks';

/**
 * The only way to change synced rows. `write` runs under the operation's row lock; its rows commit
 * together with their write token, and sockets are notified after the commit.
 * Inside `write`, query through `store.transaction`: a second connection can exhaust the pool.
 */
export async function runWriteTransaction<Result>(
  { database, events }: Pick<ServiceContext, 'database' | 'events'>,
  operationId: string,
  write: (store: BufferedEntityStore) => Promise<Result>,
): Promise<Result> {
  const commit = await database.transaction().execute(async transaction => {
    const lastWrite = await lockOperation(transaction, operationId);
    const store = new BufferedEntityStore(transaction, operationId, lastWrite);
    const result = await write(store);
    for (const runHook of WRITE_HOOKS) {
      await runHook(store);
    }
    const jobMessages = await createJobMessages(store);
    const changeSequence = await store.flush();
    if (changeSequence !== null) {
      await analyzeAfterGrowth(
        transaction,
        lastWrite.changeSequence,
        changeSequence,
      );
    }
    return { result, jobMessages, changeSequence };
  });
  if (commit.changeSequence !== null) {
    events.publishChange(operationId, commit.changeSequence);
  }
  for (const { memberId, message } of commit.jobMessages) {
    events.publishPushMessage(memberId, message);
  }
  return commit.result;
}
