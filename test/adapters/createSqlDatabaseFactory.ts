import { join } from 'node:path';
import type { SqlDatabaseFactory } from '../../src/device';
import type { AppProcess } from './AppProcess';
import { SqlConnection } from './SqlConnection';
import { createParentDirectory, type TestDisk } from './TestDisk';

const isSqlValue = (value: unknown) =>
  value === null || typeof value === 'string' || Number.isFinite(value);

function openConnection(
  { memoryDatabases, rootDirectory }: TestDisk,
  fileName: string,
): SqlConnection {
  if (!memoryDatabases) {
    return new SqlConnection(
      createParentDirectory(join(rootDirectory, 'databases', fileName)),
    );
  }
  const connection =
    memoryDatabases.get(fileName) ?? new SqlConnection(':memory:');
  memoryDatabases.set(fileName, connection);
  return connection;
}

export function createSqlDatabaseFactory(
  disk: TestDisk,
  appProcess: AppProcess,
): SqlDatabaseFactory {
  return async fileName => {
    appProcess.assertAlive();
    const connection = openConnection(disk, fileName);
    let isOpen = true;
    const closeConnection = appProcess.addCleanup(() => {
      isOpen = false;
      // libsql keeps the write lock until its statements are garbage-collected.
      connection.rollBackTransaction();
      if (!disk.memoryDatabases) {
        connection.close();
      }
    });
    return {
      async execute(sql, parameters = []) {
        appProcess.assertAlive();
        if (!isOpen) {
          throw new Error(`connection is closed: ${fileName}`);
        }
        if (!parameters.every(isSqlValue)) {
          throw new Error(
            `a parameter is not a string, a finite number or null: ${sql}`,
          );
        }
        if (!/^\s*(SELECT|ROLLBACK|PRAGMA)/i.test(sql)) {
          disk.beginWrite(appProcess, { kind: 'sql', target: sql });
        }
        return connection.execute(sql, parameters);
      },
      close: async () => closeConnection(),
    };
  };
}
