import { join } from 'node:path';
import { memoize } from 'es-toolkit';
import Database from 'libsql';
import type { SqlDatabaseFactory, SqlRow } from '../../src/device';
import type { AppProcess } from './AppProcess';
import { createParentDirectory, type TestDisk } from './TestDisk';

const isSqlValue = (value: unknown) =>
  value === null || typeof value === 'string' || Number.isFinite(value);

export function createSqlDatabaseFactory(
  disk: TestDisk,
  appProcess: AppProcess,
): SqlDatabaseFactory {
  return async fileName => {
    appProcess.assertAlive();
    const connection = new Database(
      createParentDirectory(join(disk.rootDirectory, 'databases', fileName)),
    );
    const prepareStatement = memoize((sql: string) => connection.prepare(sql));
    const closeConnection = appProcess.addCleanup(() => {
      // libsql keeps the write lock until its statements are garbage-collected.
      if (connection.inTransaction) {
        connection.exec('ROLLBACK');
      }
      prepareStatement.cache.clear();
      connection.close();
    });
    return {
      async execute(sql, parameters = []) {
        appProcess.assertAlive();
        if (!connection.open) {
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
        return prepareStatement(sql).all([...parameters]) as SqlRow[];
      },
      close: async () => closeConnection(),
    };
  };
}
