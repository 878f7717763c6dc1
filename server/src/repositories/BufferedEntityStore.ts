import { randomBytes } from 'node:crypto';
import {
  getParentId,
  isJobOpen,
  type Entity,
  type EntityName,
  type EntityQuery,
  type EntityStore,
} from '@swathline/domain';
import { uniq } from 'es-toolkit';
import type { Database } from '../database/tables';
import {
  findEntityEntries,
  upsertEntities,
  type EntityEntry,
} from './entities';
import { formatWriteToken, recordWrite, type WriteId } from './operations';

export interface RowChange<Name extends EntityName = EntityName> {
  /** The row before the transaction. */
  previous: Entity<Name> | undefined;
  /** The value of each `putRow` call, in order; the last is `row`. */
  writtenRows: Entity<Name>[];
  row: Entity<Name>;
}

const OPEN_JOBS_KEY = 'openJobs';
const getRowKey = (entity: EntityName, id: string) => `${entity}/${id}`;

/** The key of the group query that selects `row`. */
function getGroupKey(row: Entity): string | null {
  return 'sentAt' in row && isJobOpen(row) ? OPEN_JOBS_KEY : getParentId(row);
}

function getQueryGroupKey(query: Exclude<EntityQuery, { ids: unknown }>) {
  return 'parentId' in query ? query.parentId : OPEN_JOBS_KEY;
}

/**
 * The EntityStore of one write transaction. The operation's lock excludes other writers, so each
 * row is read at most once and writes stay in memory until `flush`.
 */
export class BufferedEntityStore implements EntityStore {
  private readonly storedRows = new Map<string, Entity>();
  private readonly writes = new Map<
    string,
    EntityEntry & { writtenRows: Entity[] }
  >();
  private readonly idsByGroup = new Map<string, Set<string>>();
  private readonly loadedIds = new Set<string>();
  private readonly loadedGroups = new Set<string>();
  private readonly issuedWrites: WriteId[] = [];
  private readonly nonce = randomBytes(6).toString('base64url');

  constructor(
    /** For other tables. Its queries on `entities` do not see buffered writes. */
    readonly transaction: Database,
    readonly operationId: string,
    private lastWrite: WriteId,
  ) {}

  /** The token of the newest write so far. `flush` records it, even when a write hook adds rows after it. */
  getWriteToken(): string {
    if (this.writes.size > 0) {
      this.issuedWrites.push(this.lastWrite);
    }
    return formatWriteToken(this.lastWrite);
  }

  /** Caches the rows of `queries`, of every entity, in at most one round trip. */
  async preload(queries: readonly EntityQuery[]): Promise<void> {
    const ids = uniq(
      queries.flatMap(query => ('ids' in query ? query.ids : [])),
    ).filter(id => !this.loadedIds.has(id));
    const groupQueries = queries.flatMap(query =>
      'ids' in query || this.loadedGroups.has(getQueryGroupKey(query))
        ? []
        : query,
    );
    if (ids.length === 0 && groupQueries.length === 0) {
      return;
    }
    const entries = await findEntityEntries(
      this.transaction,
      this.operationId,
      [{ ids }, ...groupQueries],
    );
    for (const { entity, row } of entries) {
      this.storedRows.set(getRowKey(entity, row.id), row);
      this.indexRow(row);
    }
    ids.forEach(id => this.loadedIds.add(id));
    groupQueries.forEach(query =>
      this.loadedGroups.add(getQueryGroupKey(query)),
    );
  }

  async findRows<Name extends EntityName>(
    entity: Name,
    query: EntityQuery,
  ): Promise<Entity<Name>[]> {
    await this.preload([query]);
    if ('ids' in query) {
      return this.getCachedRows(entity, new Set(query.ids));
    }
    const groupKey = getQueryGroupKey(query);
    return this.getCachedRows(entity, this.idsByGroup.get(groupKey)).filter(
      row => getGroupKey(row) === groupKey,
    );
  }

  /** Replaces `row.changeSequence` with the operation's next sequence number. */
  async putRow<Name extends EntityName>(
    entity: Name,
    row: Entity<Name>,
  ): Promise<void> {
    const changeSequence = this.lastWrite.changeSequence + 1;
    this.lastWrite = { changeSequence, nonce: this.nonce };
    const key = getRowKey(entity, row.id);
    const sequencedRow = { ...row, changeSequence };
    const writtenRows = this.writes.get(key)?.writtenRows ?? [];
    writtenRows.push(sequencedRow);
    this.writes.set(key, { entity, row: sequencedRow, writtenRows });
    this.indexRow(sequencedRow);
  }

  /** `putRow`, returning the row as it will be stored. */
  async saveRow<Name extends EntityName>(
    entity: Name,
    row: Entity<Name>,
  ): Promise<Entity<Name>> {
    await this.putRow(entity, row);
    return this.writes.get(getRowKey(entity, row.id))?.row as Entity<Name>;
  }

  /** The rows of `entity` written so far. Valid only before `flush`. */
  async getChanges<Name extends EntityName>(
    entity: Name,
  ): Promise<RowChange<Name>[]> {
    const writes = [...this.writes.values()].filter(
      write => write.entity === entity,
    );
    await this.preload([{ ids: writes.map(({ row }) => row.id) }]);
    return writes.map(({ row, writtenRows }) => {
      const previous = this.storedRows.get(getRowKey(entity, row.id));
      return { previous, writtenRows, row } as RowChange<Name>;
    });
  }

  /** Sends the buffered rows to PostgreSQL. Returns the last sequence number used, or null without writes. */
  async flush(): Promise<number | null> {
    if (this.writes.size === 0) {
      return null;
    }
    const { transaction, operationId, lastWrite } = this;
    await upsertEntities(transaction, operationId, [...this.writes.values()]);
    await recordWrite(transaction, operationId, lastWrite, this.issuedWrites);
    return lastWrite.changeSequence;
  }

  private indexRow(row: Entity): void {
    const groupKey = getGroupKey(row);
    if (groupKey !== null) {
      const ids = this.idsByGroup.get(groupKey) ?? new Set();
      this.idsByGroup.set(groupKey, ids.add(row.id));
    }
  }

  private getCachedRows<Name extends EntityName>(
    entity: Name,
    ids: Iterable<string> = [],
  ): Entity<Name>[] {
    return [...ids].flatMap(id => {
      const key = getRowKey(entity, id);
      return this.writes.get(key)?.row ?? this.storedRows.get(key) ?? [];
    }) as Entity<Name>[];
  }
}
