export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** One raw SQLite connection. The caller serialises access and issues BEGIN and COMMIT itself. */
export interface SqlDatabase {
  /** Runs one statement with `?` parameters, and returns its rows, if any. */
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export type SqlDatabaseFactory = (fileName: string) => Promise<SqlDatabase>;

export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  byteLength: number;
}

/**
 * Files in app storage. Every path is relative and "/"-separated, because the iOS container moves
 * on update. A method that writes creates the parent directories and replaces an existing file.
 */
export interface FileStorage {
  readFile(path: string): Promise<Uint8Array>;
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Copies a picker's temporary file into app storage. */
  copyFromUri(sourceUri: string, path: string): Promise<void>;
  /** Copies a file shipped in the app package. Resolves false when `assetPath` is not in it. */
  copyBundledAsset(assetPath: string, path: string): Promise<boolean>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file or a directory tree; a missing path is not an error. */
  removePath(path: string): Promise<void>;
  /** Resolves null when the file does not exist. */
  getByteLength(path: string): Promise<number | null>;
  /** Resolves [] when the directory does not exist. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Lower-case hexadecimal. */
  computeSha256(path: string): Promise<string>;
  /** Creates the directory and keeps it out of the platform's backups. */
  excludeFromBackup(directoryPath: string): Promise<void>;
  getFreeByteCount(): Promise<number>;
  /** A URI that `Image` can display. */
  getDisplayUri(path: string): Promise<string>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Readable while the device is locked. On iOS its items survive a reinstall. */
export type SecureStorage = KeyValueStorage;
export type PreferenceStorage = KeyValueStorage;
