import type { SqlDatabaseFactory, SqlRow } from '../../../src/device';
import type { DeviceSimulator } from '../../simulator/DeviceSimulator';
import type { SqliteRequest } from './sqlite.worker';
import SqliteWorker from './sqlite.worker?worker';

type SqliteResponse = { rows: SqlRow[] } | { errorMessage: string };

const WRITE_STATEMENT = /^\s*(INSERT|UPDATE|REPLACE|CREATE)\b/i;

/** SQLite WASM in a worker, on one OPFS pool per device. */
export function createSqlDatabaseFactory(
  simulator: DeviceSimulator,
): SqlDatabaseFactory {
  const worker = new SqliteWorker();
  // A kill must interrupt an open transaction, not wait for the page to unload.
  simulator.watchState(
    state => state.isAppRunning,
    isAppRunning => {
      if (!isAppRunning) {
        worker.terminate();
      }
    },
  );

  const sendRequest = (request: SqliteRequest) =>
    new Promise<SqlRow[]>((resolve, reject) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = ({ data }: MessageEvent<SqliteResponse>) => {
        port1.close();
        if ('rows' in data) {
          resolve(data.rows);
        } else {
          reject(new Error(data.errorMessage));
        }
      };
      worker.postMessage(request, [port2]);
    });

  return async fileName => {
    const connectionId = crypto.randomUUID();
    await sendRequest({
      method: 'open',
      connectionId,
      directoryPath: `${simulator.storagePath}/sqlite`,
      fileName,
    });
    return {
      async execute(sql, parameters = []) {
        if (
          simulator.getState().diskSpace === 'full' &&
          WRITE_STATEMENT.test(sql)
        ) {
          throw new Error('SQLITE_FULL: database or disk is full');
        }
        return sendRequest({
          method: 'execute',
          connectionId,
          sql,
          parameters,
        });
      },
      async close() {
        await sendRequest({ method: 'close', connectionId });
      },
    };
  };
}
