import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'libsql';
import { onTestFinished, vi } from 'vitest';
import {
  createTestDevice,
  ScriptedClock,
  type ServerEndpoint,
} from '../adapters';
import { createParentDirectory } from '../adapters/TestDisk';
import { InMemoryServer } from '../inMemoryServer';
import { ApiClient } from '../server/support/ApiClient';
import { createTemporaryDatabase, executeSql } from '../support/localPostgres';
import { startTestServer } from '../support/startTestServer';
// version1/ is what release 1.0 stored on one phone and on its server. Never edit it: add a migration.
import storage from './version1/storage.json';

/** One hour after the fixture was saved, so that its session never expires. */
const RESTORE_TIME_MS = storage.savedAt + 3_600_000;

const readDump = (fileName: string) =>
  readFileSync(join(__dirname, 'version1', fileName), 'utf8');

function writeFiles(directory: string, base64ByPath: Record<string, string>) {
  for (const [path, content] of Object.entries(base64ByPath)) {
    const filePath = createParentDirectory(join(directory, path));
    writeFileSync(filePath, content, 'base64');
  }
}

/** Starts the current app, offline, on the fixture's phone storage. */
export async function restoreDevice(
  server: ServerEndpoint = new InMemoryServer(),
) {
  const clock = new ScriptedClock(RESTORE_TIME_MS);
  const device = createTestDevice({ server, clock });
  onTestFinished(() => device.dispose());
  const { disk } = device;
  for (const [fileName, dumpName] of Object.entries(storage.databaseDumps)) {
    const database = new Database(
      createParentDirectory(join(disk.rootDirectory, 'databases', fileName)),
    );
    database.exec(`BEGIN; ${readDump(dumpName)} COMMIT`);
    database.close();
  }
  writeFiles(disk.resolveFilePath(''), storage.deviceFiles);
  for (const storeName of ['secureItems', 'preferenceItems'] as const) {
    for (const [key, value] of Object.entries(storage[storeName])) {
      disk[storeName].set(key, value);
    }
  }
  device.network.setOnline(false);
  await device.restartApp();
  await device.waitUntilIdle();
  return device;
}

/** Starts the current server on the fixture's database and media directory. `api` has the phone's session. */
export async function restoreServer() {
  vi.useFakeTimers({
    toFake: ['Date'],
    now: RESTORE_TIME_MS,
    shouldAdvanceTime: true,
  });
  onTestFinished(() => void vi.useRealTimers());
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  await executeSql(database.url, readDump('server.sql'));
  const server = await startTestServer({ existingDatabase: database });
  onTestFinished(server.close);
  writeFiles(server.context.config.mediaDirectory, storage.serverFiles);
  const { token } = JSON.parse(storage.secureItems.session);
  return { server, api: new ApiClient(server.url, token) };
}
