import type { SessionResponse } from '@swathline/domain';
import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { SessionRefusalCode } from '../../api/httpClient';
import type { CoreDeviceAdapters } from '../../device';
import { storeIdentity } from '../../sync/storeIdentity';
import type { DeviceServices, MemberAccount } from '../createMemberCore';
import {
  createMemberServices,
  type MemberServices,
} from '../createMemberServices';
import type { StopReason } from '../memberLifecycle';
import {
  clearStoredSession,
  readStoredSession,
  writeStoredSession,
} from './sessionStorage';
import { TokenRevoker } from './TokenRevoker';

/** storageFailed: the keychain or the member's database could not be opened; nothing was deleted. */
export type SignedOutReason =
  | 'noSession'
  | 'signedOut'
  | 'sessionExpired'
  | 'sessionExpiredWhileRecording'
  | 'memberRemoved'
  | 'storageFailed';

export type SessionState =
  | { status: 'loading' }
  /** `email` is set when the server ended the session. */
  | { status: 'signedOut'; reason: SignedOutReason; email?: string }
  | { status: 'signedIn'; memberServices: MemberServices };

/** Owns the session and the lifetime of the member's services. Transitions run one at a time. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({ status: 'loading' }));
  private readonly tokenRevoker: TokenRevoker;
  /** Outlives an expired session, so that a running recording continues. */
  private memberServices: MemberServices | null = null;
  private lastTransition: Promise<void> = Promise.resolve();

  constructor(
    private readonly adapters: CoreDeviceAdapters,
    private readonly deviceServices: DeviceServices,
  ) {
    this.tokenRevoker = new TokenRevoker(adapters);
  }

  /** Restores the stored session after `preparation`, without any request. Never rejects. */
  start(preparation: Promise<void>): Promise<void> {
    return this.runTransition(async () => {
      try {
        await preparation;
        this.tokenRevoker.start();
        const session = await readStoredSession(this.adapters);
        if (session) {
          await this.activateMember(
            await this.openMember(session.account),
            session.token,
          );
        } else {
          this.setSignedOut('noSession');
        }
      } catch (error) {
        this.adapters.errorLog.logError('restoring the session failed', error);
        this.setSignedOut('storageFailed');
      }
    });
  }

  /** Releases every resource and keeps the stored session. */
  stop(): Promise<void> {
    return this.runTransition(async () => {
      this.store.setState({ status: 'loading' }, true);
      await this.closeMember('shutdown');
      await this.tokenRevoker.stop();
    });
  }

  beginSession({ token, ...identity }: SessionResponse): Promise<void> {
    const receivedAtMs = this.adapters.clock.getTimeMs();
    const account = {
      memberId: identity.member.id,
      operationId: identity.operation.id,
      email: identity.email,
    };
    return this.runTransition(async () => {
      if (
        this.memberServices &&
        this.memberServices.memberId !== account.memberId
      ) {
        await this.leaveSession('memberChanged');
      }
      const services = this.memberServices ?? (await this.openMember(account));
      try {
        await storeIdentity(services.database, identity, receivedAtMs);
        await writeStoredSession(this.adapters, { token, account });
      } catch (error) {
        if (services !== this.memberServices) {
          await services.database.close();
        }
        throw error;
      }
      await this.activateMember(services, token);
    });
  }

  /** Keeps the member's database, whose acknowledged items a server restore may need. */
  endSession(): Promise<void> {
    return this.runTransition(() => this.leaveSession('signedOut'));
  }

  /** Resolves after the transitions and token revocations requested so far. */
  async waitUntilIdle(): Promise<void> {
    await this.lastTransition;
    await this.tokenRevoker.waitUntilIdle();
  }

  private openMember(account: MemberAccount): Promise<MemberServices> {
    return createMemberServices({
      adapters: this.adapters,
      deviceServices: this.deviceServices,
      account,
      onSessionRefused: (code, token) => this.handleRefusal(code, token),
    });
  }

  private async activateMember(
    memberServices: MemberServices,
    token: string,
  ): Promise<void> {
    if (memberServices !== this.memberServices) {
      this.memberServices = memberServices;
      await memberServices.lifecycle.start();
    }
    memberServices.tokenStore.setState({ token });
    this.store.setState({ status: 'signedIn', memberServices }, true);
  }

  private async leaveSession(reason: StopReason): Promise<void> {
    const token = this.memberServices?.tokenStore.getState().token;
    await clearStoredSession(this.adapters);
    this.setSignedOut('signedOut');
    await this.closeMember(reason);
    if (token) {
      await this.tokenRevoker.enqueueToken(token);
    }
  }

  private async closeMember(reason: StopReason): Promise<void> {
    const services = this.memberServices;
    this.memberServices = null;
    services?.tokenStore.setState({ token: null });
    await services?.lifecycle.stop(reason);
  }

  private handleRefusal(code: SessionRefusalCode, token: string): void {
    const services = this.memberServices;
    // A late response to an earlier session's request says nothing about the current one.
    if (services?.tokenStore.getState().token !== token) {
      return;
    }
    services.tokenStore.setState({ token: null });
    this.runTransition(async () => {
      if (
        services !== this.memberServices ||
        services.tokenStore.getState().token !== null
      ) {
        return;
      }
      const isRemoved = code === 'member_removed';
      const expiryReason =
        services.trackRecorder.recording?.store.getState().suspendedAt === null
          ? 'sessionExpiredWhileRecording'
          : 'sessionExpired';
      this.setSignedOut(
        isRemoved ? 'memberRemoved' : expiryReason,
        services.email,
      );
      if (isRemoved) {
        await this.closeMember('memberRemoved');
      }
      // Cleared last: after a kill, the next start is refused again and repeats the deletion.
      await clearStoredSession(this.adapters);
    }).catch(error =>
      this.adapters.errorLog.logError(
        `ending the session failed: code=${code}`,
        error,
      ),
    );
  }

  private setSignedOut(reason: SignedOutReason, email?: string): void {
    this.store.setState({ status: 'signedOut', reason, email }, true);
  }

  private runTransition(transition: () => Promise<void>): Promise<void> {
    const result = this.lastTransition.then(transition);
    this.lastTransition = result.catch(noop);
    return result;
  }
}
