import { expect, onTestFinished, test } from 'vitest';
import {
  createTemporaryDatabase,
  executeSql,
} from '../../test/support/localPostgres';
import { ensureDevDatabase } from './ensureDevDatabase';

test('ensureDevDatabase discards only a database whose first seeding it saw interrupted', async () => {
  const { name, url, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  const createTable = () => executeSql(url, 'create table sample ()');
  async function countTablesAfterRestart(): Promise<number> {
    await (await ensureDevDatabase(name)).markSeeded();
    const statement = `select from pg_tables where tablename = 'sample'`;
    return (await executeSql(url, statement)).length;
  }

  await createTable();
  await ensureDevDatabase(name);
  expect(await countTablesAfterRestart()).toBe(1);

  await drop();
  await ensureDevDatabase(name);
  await createTable();
  expect(await countTablesAfterRestart()).toBe(0);

  await createTable();
  expect(await countTablesAfterRestart()).toBe(1);
});
