import type { z } from 'zod';
import type { SqlExecutor, Transaction } from '../database/types';

/** One form's autosaved values. A stored draft that no longer matches `schema` reads as absent. */
export interface DraftKind<Value> {
  /** Also the change topic, for example "jobDraft". */
  name: string;
  schema: z.ZodType<Value>;
}

export async function saveDraft<Value>(
  transaction: Transaction,
  kind: DraftKind<Value>,
  key: string,
  value: Value,
): Promise<void> {
  await transaction.execute(
    `INSERT INTO drafts (kind, key, data) VALUES (?, ?, ?)
     ON CONFLICT (kind, key) DO UPDATE SET data = excluded.data`,
    [kind.name, key, JSON.stringify(value)],
  );
  transaction.markChanged(kind.name);
}

export async function findDraft<Value>(
  executor: SqlExecutor,
  kind: DraftKind<Value>,
  key: string,
): Promise<Value | undefined> {
  const [row] = await executor.execute<{ data: string }>(
    'SELECT data FROM drafts WHERE kind = ? AND key = ?',
    [kind.name, key],
  );
  return row && kind.schema.safeParse(JSON.parse(row.data)).data;
}

/** In the order of their first save. */
export async function listDrafts<Value>(
  executor: SqlExecutor,
  kind: DraftKind<Value>,
): Promise<{ key: string; value: Value }[]> {
  const rows = await executor.execute<{ key: string; data: string }>(
    'SELECT key, data FROM drafts WHERE kind = ? ORDER BY rowid',
    [kind.name],
  );
  return rows.flatMap(({ key, data }) => {
    const parsed = kind.schema.safeParse(JSON.parse(data));
    return parsed.success ? [{ key, value: parsed.data }] : [];
  });
}

export async function deleteDraft(
  transaction: Transaction,
  kind: DraftKind<unknown>,
  key: string,
): Promise<void> {
  await transaction.execute('DELETE FROM drafts WHERE kind = ? AND key = ?', [
    kind.name,
    key,
  ]);
  transaction.markChanged(kind.name);
}
