import initializeSqlite, {
  type Database,
  type SAHPoolUtil,
} from '@sqlite.org/sqlite-wasm';
import { retry } from 'es-toolkit';
import type { SqlValue } from '../../../src/device';
import { getDirectory } from '../opfs';

export type SqliteRequest = { connectionId: string } & (
  | { method: 'open'; directoryPath: string; fileName: string }
  | { method: 'execute'; sql: string; parameters: readonly SqlValue[] }
  | { method: 'close' }
);

// A database and its journal, with room for temporary files.
const POOL_FILES_PER_DATABASE = 4;

const connections = new Map<string, Database>();
let poolPromise: Promise<SAHPoolUtil> | undefined;

/** Rejects while any file under `directory` has an open access handle. */
async function assertFilesUnlocked(
  directory: FileSystemDirectoryHandle,
): Promise<void> {
  for await (const handle of directory.values()) {
    if (handle.kind === 'directory') {
      await assertFilesUnlocked(handle);
    } else {
      await (await handle.createWritable()).abort();
    }
  }
}

async function installPool(directoryPath: string): Promise<SAHPoolUtil> {
  const [sqlite, directory] = await Promise.all([
    initializeSqlite(),
    getDirectory(directoryPath, { create: true }),
  ]);
  // After a kill, the browser releases the previous worker's access handles asynchronously.
  await retry(() => assertFilesUnlocked(directory), {
    retries: 200,
    delay: 50,
  });
  return sqlite.installOpfsSAHPoolVfs({
    directory: directoryPath,
    initialCapacity: POOL_FILES_PER_DATABASE,
    preserveOnInitFailure: true,
  });
}

async function handleRequest(request: SqliteRequest): Promise<unknown[]> {
  const { connectionId } = request;
  if (request.method === 'open') {
    const pool = await (poolPromise ??= installPool(request.directoryPath));
    await pool.reserveMinimumCapacity(
      pool.getFileCount() + POOL_FILES_PER_DATABASE,
    );
    const database = new pool.OpfsSAHPoolDb(`/${request.fileName}`);
    // OPFS has no shared memory, so journal_mode=WAL takes effect only under an exclusive lock.
    database.exec('PRAGMA locking_mode = EXCLUSIVE');
    connections.set(connectionId, database);
    return [];
  }
  const connection = connections.get(connectionId);
  if (!connection) {
    throw new Error(`SQLite connection ${connectionId} is closed`);
  }
  if (request.method === 'execute') {
    const { sql, parameters } = request;
    return connection.selectObjects(
      sql,
      parameters.length > 0 ? parameters : undefined,
    );
  }
  connection.close();
  connections.delete(connectionId);
  return [];
}

self.onmessage = ({
  data,
  ports: [replyPort],
}: MessageEvent<SqliteRequest>) => {
  handleRequest(data).then(
    rows => replyPort?.postMessage({ rows }),
    (error: Error) => replyPort?.postMessage({ errorMessage: error.message }),
  );
};
