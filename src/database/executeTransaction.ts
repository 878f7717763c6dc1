import { noop } from 'es-toolkit';
import type { Clock, SqlDatabase, SqlValue } from '../device';
import type { ChangeTopic, Transaction } from './types';

const IDLE_CHECK_INTERVAL_MS = 5_000;
// Counted in checks rather than elapsed time, so suspending the app cannot abort a transaction.
const MAX_IDLE_CHECK_COUNT = 4;

/**
 * Runs `work` between BEGIN and COMMIT. Work that stops issuing statements is rolled back: it is
 * waiting for the queue that it holds, and would otherwise block the database until a restart.
 */
export async function executeTransaction<Result>(
  connection: SqlDatabase,
  clock: Clock,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<{ result: Result; topics: Set<ChangeTopic> }> {
  const topics = new Set<ChangeTopic>();
  let terminalError: unknown;
  let runningStatementCount = 0;
  let idleCheckCount = 0;
  let cancelIdleCheck = noop;

  async function execute<Row>(sql: string, parameters?: readonly SqlValue[]) {
    if (terminalError) {
      throw terminalError;
    }
    runningStatementCount += 1;
    try {
      return (await connection.execute(sql, parameters)) as Row[];
    } catch (error) {
      // SQLITE_FULL and SQLITE_IOERR can roll back implicitly; a later statement would autocommit.
      terminalError = error;
      throw error;
    } finally {
      runningStatementCount -= 1;
      idleCheckCount = 0;
    }
  }

  function scheduleIdleCheck(reject: (error: Error) => void) {
    cancelIdleCheck = clock.startTimer(() => {
      idleCheckCount += runningStatementCount === 0 ? 1 : 0;
      if (idleCheckCount < MAX_IDLE_CHECK_COUNT) {
        scheduleIdleCheck(reject);
      } else {
        reject(
          new Error(
            'transaction deadlock: work must use its transaction parameter, not the database',
          ),
        );
      }
    }, IDLE_CHECK_INTERVAL_MS);
  }

  await execute('BEGIN IMMEDIATE');
  try {
    const result = await Promise.race([
      work({ execute, markChanged: topic => topics.add(topic) }),
      new Promise<never>((_resolve, reject) => scheduleIdleCheck(reject)),
    ]);
    await execute('COMMIT');
    return { result, topics };
  } catch (error) {
    terminalError = error;
    // ROLLBACK fails when SQLite has already rolled back.
    await connection.execute('ROLLBACK').catch(noop);
    throw error;
  } finally {
    cancelIdleCheck();
    terminalError ??= new Error('transaction used after its commit');
  }
}
