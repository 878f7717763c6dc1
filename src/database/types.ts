import type { SqlRow, SqlValue } from '../device';

export interface SqlExecutor {
  execute<Row = SqlRow>(
    sql: string,
    parameters?: readonly SqlValue[],
  ): Promise<Row[]>;
}

/** Names a set of local data for change notifications: an entity name, "outbox", or a device-only table. */
export type ChangeTopic = string;

export interface Transaction extends SqlExecutor {
  /** Subscribers receive `topic` after the commit. */
  markChanged(topic: ChangeTopic): void;
}

/** One member's SQLite file. All access is serialised, so `work` must use only its `transaction`. */
export interface LocalDatabase extends SqlExecutor {
  runTransaction<Result>(
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result>;
  subscribe(listener: (topics: ReadonlySet<ChangeTopic>) => void): () => void;
  close(): Promise<void>;
}
