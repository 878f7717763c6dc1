import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createTestDevice } from '../../test/adapters';
import { InMemoryServer } from '../../test/inMemoryServer';
import { MIGRATIONS, applyMigrations } from './migrations';
import { openLocalDatabase } from './openLocalDatabase';
import type { SqlExecutor } from './types';

function createDevice() {
  const device = createTestDevice({ server: new InMemoryServer() });
  onTestFinished(() => device.dispose());
  return {
    device,
    openDatabase: () => openLocalDatabase(device.adapters, 'test.sqlite'),
  };
}

const insertKey = (executor: SqlExecutor, key: string) =>
  executor.execute("INSERT INTO drafts VALUES ('test', ?, '{}')", [key]);
const listKeys = async (executor: SqlExecutor) =>
  (await executor.execute('SELECT key FROM drafts ORDER BY rowid')).map(
    row => row.key,
  );

describe('migrations', () => {
  test('a kill at any write of a fresh install runs no migration twice', async () => {
    for (
      let killIndex = 0;
      killIndex < MIGRATIONS.flat().length + 2;
      killIndex += 1
    ) {
      const { device, openDatabase } = createDevice();
      let writeIndex = 0;
      device.disk.onWrite = () =>
        writeIndex++ === killIndex && device.killApp();
      await expect(openDatabase()).rejects.toThrow('killed');

      await insertKey(await openDatabase(), 'kept');
      device.killApp();
      expect(await listKeys(await openDatabase())).toEqual(['kept']);
    }
  });

  test('runs only the new migrations, and refuses a database from a newer app', async () => {
    const database = await createDevice().openDatabase();
    const migrations = [
      ...MIGRATIONS,
      ["INSERT INTO drafts VALUES ('test', 'migrated', '{}')"],
    ];
    await applyMigrations(database, migrations);
    await applyMigrations(database, migrations);

    expect(await listKeys(database)).toEqual(['migrated']);
    await expect(applyMigrations(database, MIGRATIONS)).rejects.toThrow(
      'exceeds the supported version',
    );
  });
});

describe('transactions', () => {
  test('uses WAL with synchronous=FULL and temp_store=MEMORY', async () => {
    const database = await createDevice().openDatabase();
    expect(await database.execute('PRAGMA journal_mode')).toEqual([
      { journal_mode: 'wal' },
    ]);
    expect(await database.execute('PRAGMA synchronous')).toEqual([
      { synchronous: 2 },
    ]);
    expect(await database.execute('PRAGMA temp_store')).toEqual([
      { temp_store: 2 },
    ]);
  });

  test("a rollback erases no other caller's write and notifies nobody", async () => {
    const database = await createDevice().openDatabase();
    const listener = vi.fn();
    database.subscribe(listener);
    const failing = database.runTransaction(async transaction => {
      await insertKey(transaction, 'rolled back');
      transaction.markChanged('drafts');
      throw new Error('refused');
    });
    await Promise.all([
      expect(failing).rejects.toThrow('refused'),
      insertKey(database, 'concurrent'),
    ]);

    expect(await listKeys(database)).toEqual(['concurrent']);
    expect(listener).not.toHaveBeenCalled();
  });

  test('a failed statement fails the transaction even when the work catches it', async () => {
    const database = await createDevice().openDatabase();
    const result = database.runTransaction(async transaction => {
      await insertKey(transaction, 'duplicate');
      await insertKey(transaction, 'duplicate').catch(() => {});
    });
    await expect(result).rejects.toThrow('UNIQUE');
    expect(await listKeys(database)).toEqual([]);
  });

  test('a nested transaction is rolled back instead of deadlocking the database', async () => {
    const { device, openDatabase } = createDevice();
    const database = await openDatabase();
    const onRejected = vi.fn();
    database
      .runTransaction(async transaction => {
        await insertKey(transaction, 'outer');
        await database.runTransaction(listKeys);
        await insertKey(transaction, 'after the rollback');
      })
      .catch(onRejected);
    await vi.waitFor(
      () => {
        device.clock.advanceTime(5_000);
        expect(onRejected).toHaveBeenCalled();
      },
      { interval: 1, timeout: 30_000 },
    );

    await insertKey(database, 'later');
    expect(String(onRejected.mock.lastCall)).toContain('transaction deadlock');
    expect(await listKeys(database)).toEqual(['later']);
  });
});
