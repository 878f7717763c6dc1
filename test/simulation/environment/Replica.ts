import {
  ENTITY_NAMES,
  type Entity,
  type EntityName,
  type Mutation,
  type PullResponse,
} from '@swathline/domain';
import type { EntityEntry } from '../../../server/src/repositories/entities';
import type { SqlValue } from '../../../src/device';
import type { SyncCheckpoint } from '../../../src/repositories/checkpointRepository';
import { ENTITY_TABLES } from '../../../src/repositories/entityTables';
import type { OutboxState } from '../../../src/repositories/outboxEntry';
import { getDatabaseFileName } from '../../../src/services/memberPaths';
import type { TestDisk } from '../../adapters/TestDisk';

export interface Account {
  id: string;
  operationId: string;
  name: string;
  email: string;
}

export interface StoredItem {
  sequence: number;
  id: string;
  kind: 'row' | 'file';
  entityId: string;
  state: OutboxState;
  acknowledgedAt: number | null;
}

const SELECT_ALL_ROWS = Object.values(ENTITY_TABLES)
  .map(({ table }) => `SELECT data FROM ${table}`)
  .join(' UNION ALL ');

/** Reads one member's database on one device directly, whether or not the app has it open. */
export class Replica {
  /** The rows as they were when the member opened an editor that is still open. */
  readonly openedRows = new Map<EntityName, Entity>();
  private readonly pulledRowsByCursor = new Map<string, EntityEntry[]>();
  private lastReadSequence = 0;

  constructor(
    readonly name: string,
    readonly account: Account,
    private readonly disk: TestDisk,
  ) {}

  /** False until a sign-in has committed the first migration. */
  get hasSchema(): boolean {
    return this.query('SELECT 1 FROM sqlite_schema LIMIT 1').length > 0;
  }

  query<Row>(sql: string, parameters?: readonly SqlValue[]): Row[] {
    const fileName = getDatabaseFileName(this.account.id);
    const connection = this.disk.memoryDatabases?.get(fileName);
    return connection?.execute<Row>(sql, parameters) ?? [];
  }

  listRows<Name extends EntityName>(entity: Name): Entity<Name>[] {
    return this.queryJson(
      `SELECT data FROM ${ENTITY_TABLES[entity].table} ORDER BY id`,
    );
  }

  listAllRows(): Entity[] {
    return this.queryJson(SELECT_ALL_ROWS);
  }

  /** The `versionItemId` of every visible row, by row id; null for a row without versions. */
  getVersionItemIds(): Map<string, string | null> {
    const [entries] = this.queryJson<[string, string | null][]>(
      `SELECT json_group_array(json_extract(data, '$.id', '$.versionItemId')) AS data FROM (${SELECT_ALL_ROWS})`,
    );
    return new Map(entries);
  }

  findRow<Name extends EntityName>(entity: Name, id: string) {
    return this.queryJson<Entity<Name>>(
      `SELECT data FROM ${ENTITY_TABLES[entity].table} WHERE id = ?`,
      [id],
    )[0];
  }

  listUnsentItems(): StoredItem[] {
    return this.query(
      `SELECT sequence, id, kind, entity_id AS entityId, state, acknowledged_at AS acknowledgedAt
       FROM outbox_items WHERE state <> 'acknowledged' ORDER BY sequence`,
    );
  }

  /** The items that the server has neither acknowledged nor refused. */
  listPendingItems(): StoredItem[] {
    return this.listUnsentItems().filter(
      ({ state }) => state === 'pending' || state === 'failed',
    );
  }

  /** The mutations committed since the previous call. */
  takeNewMutations(): Mutation[] {
    const items = this.query<{ sequence: number; content: string }>(
      "SELECT sequence, content FROM outbox_items WHERE sequence > ? AND kind = 'row' ORDER BY sequence",
      [this.lastReadSequence],
    );
    this.lastReadSequence = items.at(-1)?.sequence ?? this.lastReadSequence;
    return items.map(item => JSON.parse(item.content));
  }

  findCheckpoint(): SyncCheckpoint | undefined {
    return this.queryJson<SyncCheckpoint>(
      'SELECT data FROM sync_checkpoint',
    )[0];
  }

  addPulledRows({ cursor, rows }: PullResponse): void {
    this.pulledRowsByCursor.set(cursor, [
      ...this.takePulledRows(cursor),
      ...ENTITY_NAMES.flatMap(entity =>
        (rows[entity] ?? []).map(row => ({ entity, row })),
      ),
    ]);
  }

  /** The rows that the server has sent together with `cursor` since the previous call. */
  takePulledRows(cursor: string): EntityEntry[] {
    const entries = this.pulledRowsByCursor.get(cursor) ?? [];
    this.pulledRowsByCursor.delete(cursor);
    return entries;
  }

  private queryJson<Row>(sql: string, parameters?: SqlValue[]): Row[] {
    return this.query<{ data: string }>(sql, parameters).map(({ data }) =>
      JSON.parse(data),
    );
  }
}
