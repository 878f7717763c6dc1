import type { QueryResult } from '@op-engineering/op-sqlite';
import Database from 'libsql';
import { expect, test } from 'vitest';
import {
  createSqlDatabaseFactory,
  type OpenConnection,
} from './createSqlDatabaseFactory';

/** Like op-sqlite, throws synchronously, and binds a number as INTEGER only within 32 bits. */
const openConnection: OpenConnection = ({ name }) => {
  const database = new Database(name);
  return {
    async execute(sql, parameters = []) {
      const values = parameters.map(value =>
        typeof value === 'number' &&
        Number.isInteger(value) &&
        Math.abs(value) < 2 ** 31
          ? BigInt(value)
          : value,
      );
      const statement = database.prepare(sql);
      return statement.columns().length > 0
        ? {
            rowsAffected: 0,
            rows: statement.all(values) as QueryResult['rows'],
          }
        : { rowsAffected: statement.run(values).changes, rows: [] };
    },
    closeAsync: async () => void database.close(),
  };
};

const openDatabase = createSqlDatabaseFactory(openConnection);

test('execute stores every SqlValue exactly and leaves transactions to the caller', async () => {
  const database = await openDatabase(':memory:');
  await database.execute(
    'CREATE TABLE points (time_ms INTEGER, lat REAL, note TEXT, altitude REAL) STRICT',
  );
  await database.execute('INSERT INTO points VALUES (?, ?, ?, ?)', [
    1_815_480_000_123,
    40.123456789,
    "Peña's",
    null,
  ]);
  await database.execute('BEGIN');
  await database.execute('DELETE FROM points');
  await database.execute('ROLLBACK');
  expect(await database.execute('SELECT * FROM points')).toEqual([
    {
      time_ms: 1_815_480_000_123,
      lat: 40.123456789,
      note: "Peña's",
      altitude: null,
    },
  ]);
  await database.close();
});

test('a synchronous open failure becomes a rejection', async () => {
  await expect(openDatabase('/absent-directory/app.db')).rejects.toThrow(
    /open/i,
  );
});
