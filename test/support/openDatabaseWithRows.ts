import type { RowSet } from '@swathline/domain';
import { onTestFinished } from 'vitest';
import { openLocalDatabase } from '../../src/database/openLocalDatabase';
import { putServerRows } from '../../src/repositories/entityWriteRepository';
import { createTestDevice } from '../adapters';
import { InMemoryServer } from '../inMemoryServer';

/** For Vitest: a device database that holds `rows` as if they had been pulled. */
export async function openDatabaseWithRows(rows: RowSet) {
  const device = createTestDevice({ server: new InMemoryServer() });
  onTestFinished(() => device.dispose());
  const database = await openLocalDatabase(device.adapters, 'jobs.db');
  await database.runTransaction(transaction =>
    putServerRows(transaction, rows, 1),
  );
  return database;
}
