import type { Member } from '@swathline/domain';
import { isEqual, noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { isApiError } from '../../api/errors';
import { postPosition } from '../../api/positionRoutes';
import type { LocationFix, Unsubscribe } from '../../device';
import { findRowById } from '../../repositories/entityRepository';
import { CoalescingTask } from '../../sync/CoalescingTask';
import type { MemberCore } from '../createMemberCore';
import type { LocationWatcher } from '../location';
import type { MemberService } from '../memberLifecycle';
import { PingSchedule } from './PingSchedule';

const BACKGROUND_NOTICE = {
  title: 'Sharing your position',
  body: 'Your crew can see where you are.',
};

export interface PublisherState {
  /** On the server's clock; null until a ping is delivered. */
  lastSentAt: number | null;
  /** The latest ping was not delivered. */
  hasFailed: boolean;
}

const INITIAL_STATE: PublisherState = { lastSentAt: null, hasFailed: false };

/**
 * Sends the member's position while `shareLocation` is on. Location fixes drive it, because timers can stop
 * in the background. Pings bypass the outbox: a failed one is replaced by a newer fix, never replayed.
 */
export class PositionPublisher implements MemberService {
  readonly store = createStore(() => INITIAL_STATE);
  private readonly memberTask: CoalescingTask;
  private member: Member | undefined;
  private schedule = new PingSchedule();
  private request: Promise<void> | null = null;
  private endSharing: Unsubscribe | null = null;
  private unsubscribe: Unsubscribe = noop;

  constructor(
    private readonly core: MemberCore,
    private readonly locationWatcher: LocationWatcher,
  ) {
    this.memberTask = new CoalescingTask(() => this.applyMemberRow(), {
      onError: error =>
        core.adapters.errorLog.logError('reading shareLocation failed', error),
    });
  }

  start(): Promise<void> {
    this.unsubscribe = this.core.database.subscribe(topics => {
      if (topics.has('member')) {
        void this.memberTask.requestRun();
      }
    });
    return this.memberTask.requestRun();
  }

  async stop(): Promise<void> {
    this.unsubscribe();
    await this.memberTask.waitUntilIdle();
    this.endSharing?.();
    await this.request;
  }

  async waitUntilIdle(): Promise<void> {
    await this.memberTask.waitUntilIdle();
    await this.request;
  }

  private async applyMemberRow(): Promise<void> {
    const { database, memberId } = this.core;
    const member = await findRowById(database, 'member', memberId);
    if (isEqual(member, this.member)) {
      return;
    }
    this.member = member;
    // The server refuses pings until "on" has synced, and deletes the position when an earlier "off" does,
    // so the first fix after each change of the row is sent.
    this.schedule = new PingSchedule();
    if (!member?.shareLocation) {
      this.endSharing?.();
    } else if (!this.endSharing) {
      this.beginSharing();
    }
  }

  private beginSharing(): void {
    const controller = new AbortController();
    const unsubscribe = this.locationWatcher.subscribe({
      backgroundNotice: BACKGROUND_NOTICE,
      onFix: fix => this.handleFix(fix, controller.signal),
    });
    this.endSharing = () => {
      this.endSharing = null;
      unsubscribe();
      controller.abort();
      this.store.setState(INITIAL_STATE);
    };
  }

  private handleFix(fix: LocationFix, signal: AbortSignal): void {
    const { adapters, tokenStore } = this.core;
    const nowMs = adapters.clock.getTimeMs();
    const isDue = this.schedule.observeFix(fix, nowMs);
    if (isDue && !this.request && tokenStore.getState().token !== null) {
      this.request = this.sendPing(fix, nowMs, signal).finally(() => {
        this.request = null;
      });
    }
  }

  private async sendPing(
    fix: LocationFix,
    observedAtMs: number,
    signal: AbortSignal,
  ): Promise<void> {
    const { adapters, api, serverClock } = this.core;
    const { schedule } = this;
    const { lat, lon, headingDeg: heading } = fix;
    const at = Math.round(serverClock.getTimeMs());
    try {
      await postPosition(api, { lat, lon, heading, at }, signal);
      schedule.recordDelivery(fix, observedAtMs);
      this.store.setState({ lastSentAt: at, hasFailed: false });
    } catch (error) {
      schedule.recordFailure(adapters.clock.getTimeMs());
      this.store.setState({ hasFailed: !signal.aborted });
      if (!isApiError(error)) {
        adapters.errorLog.logError('position ping failed', error);
      }
    }
  }
}
