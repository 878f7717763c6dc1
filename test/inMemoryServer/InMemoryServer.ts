import {
  ENTITY_NAMES,
  RefusalError,
  type Entity,
  type EntityName,
  type LoginRequest,
  type Member,
  type RowSet,
} from '@swathline/domain';
import { cloneDeep, Mutex } from 'es-toolkit';
import { ZodError } from 'zod';
import type { SocketHandlers, Unsubscribe } from '../../src/device';
import { FaultInjector } from '../adapters/faults';
import { ScriptedClock } from '../adapters/ScriptedClock';
import {
  createJsonResponse,
  type ServerEndpoint,
  type WireRequest,
  type WireResponse,
} from '../adapters/serverEndpoint';
import { buildMember, buildOperation } from '../builders';
import { createLinkToken, deleteSessions, type LinkKind } from './authHandlers';
import { routeRequest } from './routeRequest';
import { createToken, ServerState, type ServerData } from './ServerState';
import { SocketHub } from './SocketHub';

export interface TestAccount extends LoginRequest {
  memberId: string;
}

/**
 * The server's routes for one operation, in the test's own process. `injectFault` makes it fail,
 * delay or refuse; the remaining methods stand in for the admin CLI.
 */
export class InMemoryServer extends FaultInjector implements ServerEndpoint {
  readonly apiBaseUrl = 'https://swathline.invalid';
  /** The greatest number of rows in one pull. */
  pageRowCount = 2_000;
  private readonly state: ServerState;
  private readonly socketHub: SocketHub;
  private readonly mutex = new Mutex();

  constructor(readonly clock = new ScriptedClock()) {
    super();
    this.state = new ServerState(clock);
    this.socketHub = new SocketHub(this.state);
    this.state.putRow('operation', buildOperation());
    this.state.rowChanges.subscribe(({ row }) => {
      if ('shareLocation' in row && (!row.shareLocation || row.isRemoved)) {
        this.state.data.positionsByMemberId.delete(row.id);
      }
    });
  }

  sendRequest(request: WireRequest): Promise<WireResponse> {
    return this.applyFaults(request, forwarded =>
      this.handleRequest(forwarded),
    );
  }

  connectSocket(sessionToken: string, handlers: SocketHandlers): Unsubscribe {
    return this.socketHub.connectSocket(sessionToken, handlers);
  }

  /** Returns the invitation's token. A known address keeps its member id. */
  inviteMember(email: string, overrides: Partial<Member> = {}): string {
    const member = buildMember({
      ...this.findMember(email),
      ...overrides,
      isRemoved: false,
    });
    deleteSessions(this.state, email);
    this.state.data.accountsByEmail.set(email, {
      memberId: member.id,
      password: null,
    });
    this.state.putRow('member', member);
    return createLinkToken(this.state, email, 'invitation');
  }

  /** A member who has accepted an invitation, with a random password. */
  addMember(overrides: Partial<Member> = {}): TestAccount {
    const member = buildMember(overrides);
    const account = {
      memberId: member.id,
      email: `${member.id}@example.com`,
      password: createToken(),
    };
    this.state.data.accountsByEmail.set(account.email, account);
    this.state.putRow('member', member);
    return account;
  }

  /** Sets a role, or removes the member with `isRemoved`. */
  updateMember(email: string, changes: Partial<Member>): void {
    this.state.putRow(
      'member',
      buildMember({ ...this.findMember(email), ...changes }),
    );
    this.socketHub.closeUnauthorizedSockets();
  }

  revokeSessions(email: string): void {
    deleteSessions(this.state, email);
    this.socketHub.closeUnauthorizedSockets();
  }

  /** The token of the newest unused link that was mailed to `email`. */
  findLinkToken(email: string, kind: LinkKind): string | undefined {
    return [...this.state.data.linksByToken].findLast(
      ([, link]) => link.email === email && link.kind === kind,
    )?.[0];
  }

  putRows(rows: RowSet): void {
    for (const entity of ENTITY_NAMES) {
      rows[entity]?.forEach(row => this.state.putRow(entity, row));
    }
  }

  listRows<Name extends EntityName>(entity: Name): Entity<Name>[] {
    return this.state.listRows(entity);
  }

  /** The stored tracks and photos, by id. */
  get files(): Map<string, Uint8Array> {
    return this.state.data.files;
  }

  createBackup(): ServerData {
    return cloneDeep(this.state.data);
  }

  restoreBackup(backup: ServerData): void {
    this.state.data = cloneDeep(backup);
  }

  private findMember(email: string): Member | undefined {
    return this.state.findRow(
      'member',
      this.state.data.accountsByEmail.get(email)?.memberId ?? '',
    );
  }

  private async handleRequest(request: WireRequest): Promise<WireResponse> {
    await this.mutex.acquire();
    try {
      return await routeRequest(this.state, request, this.pageRowCount);
    } catch (error) {
      const refusal =
        error instanceof ZodError || error instanceof SyntaxError
          ? new RefusalError('invalid_request')
          : error;
      if (!(refusal instanceof RefusalError)) {
        throw error;
      }
      return createJsonResponse(
        { code: refusal.code, message: refusal.message },
        refusal.httpStatus,
      );
    } finally {
      this.mutex.release();
    }
  }
}
