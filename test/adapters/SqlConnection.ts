import { memoize } from 'es-toolkit';
import Database from 'libsql';
import type { SqlRow, SqlValue } from '../../src/device';

/** A synchronous SQLite connection that caches its prepared statements. */
export class SqlConnection {
  private readonly database: Database.Database;
  private readonly prepareStatement = memoize((sql: string) =>
    this.database.prepare(sql),
  );

  constructor(path: string) {
    this.database = new Database(path);
  }

  execute<Row = SqlRow>(sql: string, parameters: readonly SqlValue[] = []) {
    return this.prepareStatement(sql).all([...parameters]) as Row[];
  }

  rollBackTransaction(): void {
    if (this.database.inTransaction) {
      this.database.exec('ROLLBACK');
    }
  }

  close(): void {
    this.prepareStatement.cache.clear();
    this.database.close();
  }
}
