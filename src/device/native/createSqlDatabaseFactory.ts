import type { DB, open } from '@op-engineering/op-sqlite';
import type { SqlDatabaseFactory, SqlRow } from '../storage';

export type OpenConnection = (
  ...parameters: Parameters<typeof open>
) => Pick<DB, 'execute' | 'closeAsync'>;

export function createSqlDatabaseFactory(
  openConnection: OpenConnection,
): SqlDatabaseFactory {
  return async fileName => {
    const connection = openConnection({ name: fileName });
    return {
      async execute(sql, parameters = []) {
        const { rows } = await connection.execute(sql, [...parameters]);
        // Only SqlValues are bound, so no column holds a BLOB.
        return rows as SqlRow[];
      },
      close: () => connection.closeAsync(),
    };
  };
}
