import { noop } from 'es-toolkit';
import type { CoreDeviceAdapters, SqlDatabase, SqlValue } from '../device';
import { createEmitter } from '../device/createEmitter';
import { executeTransaction } from './executeTransaction';
import { MIGRATIONS, applyMigrations } from './migrations';
import type { ChangeTopic, LocalDatabase } from './types';

type DatabaseAdapters = Pick<
  CoreDeviceAdapters,
  'openSqlDatabase' | 'clock' | 'errorLog'
>;

function serializeConnection(
  connection: SqlDatabase,
  { clock, errorLog }: DatabaseAdapters,
): LocalDatabase {
  const changes = createEmitter<ReadonlySet<ChangeTopic>>();
  let queueTail: Promise<unknown> = Promise.resolve();
  let closing: Promise<void> | undefined;

  function enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    if (closing) {
      return Promise.reject(new Error('database is closed'));
    }
    const result = queueTail.then(task);
    queueTail = result.catch(noop);
    return result;
  }

  return {
    execute: <Row>(sql: string, parameters?: readonly SqlValue[]) =>
      enqueue(() => connection.execute(sql, parameters) as Promise<Row[]>),
    async runTransaction(work) {
      const { result, topics } = await enqueue(() =>
        executeTransaction(connection, clock, work),
      );
      if (topics.size > 0) {
        changes.emit(topics);
      }
      return result;
    },
    // A listener's exception must not make a committed transaction look failed.
    subscribe: listener =>
      changes.subscribe(topics => {
        try {
          listener(topics);
        } catch (error) {
          errorLog.logError('database change listener failed', error);
        }
      }),
    close: () => (closing ??= enqueue(() => connection.close())),
  };
}

export async function openLocalDatabase(
  adapters: DatabaseAdapters,
  fileName: string,
  migrations = MIGRATIONS,
): Promise<LocalDatabase> {
  const database = serializeConnection(
    await adapters.openSqlDatabase(fileName),
    adapters,
  );
  try {
    await database.execute('PRAGMA journal_mode = WAL');
    await database.execute('PRAGMA synchronous = FULL');
    // op-sqlite sets no temporary directory, and on Android SQLite's default ones are not writable.
    await database.execute('PRAGMA temp_store = MEMORY');
    await applyMigrations(database, migrations);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
