import { randomBytes } from 'node:crypto';
import {
  getParentId,
  getWriteSequence,
  isDispatcher,
  isDispatcherOnlyRow,
  isJobOpen,
  RefusalError,
  type Entity,
  type EntityName,
  type EntityQuery,
  type Member,
  type PositionPing,
  type RowSet,
  type SyncResponse,
} from '@swathline/domain';
import { groupBy, mapValues } from 'es-toolkit';
import type { Clock } from '../../src/device';
import { createEmitter } from '../../src/device/createEmitter';

export interface StoredRow {
  entity: EntityName;
  row: Entity;
}

export interface RowChange extends StoredRow {
  previous: Entity | undefined;
}

export const createToken = () => randomBytes(12).toString('base64url');

/** Everything that a backup holds. */
function createServerData() {
  return {
    rows: new Map<string, StoredRow>(),
    /** Indexed by change sequence. */
    writeTokens: [`0.${createToken()}`],
    appliedItemIds: new Set<string>(),
    /** By track or photo id. */
    files: new Map<string, Uint8Array>(),
    accountsByEmail: new Map<
      string,
      { memberId: string; password: string | null }
    >(),
    emailsBySessionToken: new Map<string, string>(),
    linksByToken: new Map<
      string,
      { email: string; kind: 'invitation' | 'passwordReset' }
    >(),
    positionsByMemberId: new Map<string, PositionPing>(),
  };
}
export type ServerData = ReturnType<typeof createServerData>;

/** One operation's data. Every row write takes its own change sequence. */
export class ServerState {
  data = createServerData();
  readonly rowChanges = createEmitter<RowChange>();

  constructor(readonly clock: Pick<Clock, 'getTimeMs'>) {}

  get changeSequence(): number {
    return this.data.writeTokens.length - 1;
  }

  findRow<Name extends EntityName>(
    entity: Name,
    id: string,
  ): Entity<Name> | undefined {
    return this.data.rows.get(`${entity}/${id}`)?.row as
      Entity<Name> | undefined;
  }

  listRows<Name extends EntityName>(entity: Name): Entity<Name>[] {
    return [...this.data.rows.values()]
      .filter(stored => stored.entity === entity)
      .map(stored => stored.row as Entity<Name>);
  }

  findRows<Name extends EntityName>(
    entity: Name,
    query: EntityQuery,
  ): Entity<Name>[] {
    if ('ids' in query) {
      return query.ids
        .map(id => this.findRow(entity, id))
        .filter(row => row !== undefined);
    }
    return 'parentId' in query
      ? this.listRows(entity).filter(row => getParentId(row) === query.parentId)
      : (this.listRows('job').filter(isJobOpen) as Entity<Name>[]);
  }

  putRow<Name extends EntityName>(entity: Name, values: Entity<Name>): void {
    const previous = this.findRow(entity, values.id);
    const row = { ...values, changeSequence: this.changeSequence + 1 };
    this.data.writeTokens.push(`${row.changeSequence}.${createToken()}`);
    this.data.rows.set(`${entity}/${row.id}`, { entity, row });
    this.rowChanges.emit({ entity, row, previous });
  }

  assertKnownWrite(writeToken: string | undefined): void {
    if (
      writeToken &&
      this.data.writeTokens[getWriteSequence(writeToken)] !== writeToken
    ) {
      throw new RefusalError('server_restored');
    }
  }

  createSyncResponse(member: Member, rows: Iterable<StoredRow>): SyncResponse {
    const visibleRows = [...rows].filter(
      ({ row }) => isDispatcher(member) || !isDispatcherOnlyRow(row),
    );
    return {
      rows: mapValues(
        groupBy(visibleRows, stored => stored.entity),
        group => group.map(stored => stored.row),
      ) as RowSet,
      lastWrite: this.data.writeTokens[this.changeSequence] ?? '',
      serverTime: this.clock.getTimeMs(),
    };
  }
}
