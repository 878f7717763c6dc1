import { LIMITS } from '@swathline/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocationFix, Unsubscribe } from '../../device';
import type { TrackedDraft } from '../../repositories/recordDraftRepository';
import {
  insertTrackPoints,
  type RecordedPoint,
} from '../../repositories/trackPointRepository';
import { CoalescingTask } from '../../sync/CoalescingTask';
import type { MemberCore } from '../createMemberCore';
import { getLocationProblem, type LocationWatcher } from '../location';
import { CoverageFeed } from './CoverageFeed';
import { FixSampler } from './FixSampler';
import type { RecordingState } from './recordingState';

interface RecordingDependencies extends Pick<
  MemberCore,
  'adapters' | 'database'
> {
  locationWatcher: LocationWatcher;
  /** Called once the recording has suspended itself. */
  onDurationLimit(): void;
  onLocationLost(): void;
}

/** One open track: turns location fixes into stored points. It begins suspended. */
export class Recording {
  readonly store: StoreApi<RecordingState>;
  readonly coverage: CoverageFeed;
  private readonly sampler = new FixSampler();
  private readonly unwrittenPoints: RecordedPoint[] = [];
  private readonly writeTask = new CoalescingTask(() => this.writePoints(), {
    onError: error => this.handleWriteFailure(error),
  });
  private nextPointIndex: number;
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly dependencies: RecordingDependencies,
    readonly draft: TrackedDraft,
    lastStoredPoint?: RecordedPoint,
  ) {
    const lastActivityAt = lastStoredPoint?.receivedAt ?? draft.track.startAt;
    this.nextPointIndex = lastStoredPoint ? lastStoredPoint.index + 1 : 0;
    this.coverage = new CoverageFeed(draft);
    this.store = createStore<RecordingState>(() => ({
      suspendedAt: lastActivityAt,
      isSpraying: false,
      storedPointCount: this.nextPointIndex,
      hasWriteFailure: false,
      lastActivityAt,
    }));
  }

  /** The time left until the duration limit; not positive once it is reached. */
  getRemainingMs(): number {
    const nowMs = this.dependencies.adapters.clock.getTimeMs();
    return this.draft.track.startAt + LIMITS.trackDurationMs - nowMs;
  }

  resumeSampling(): void {
    if (this.store.getState().suspendedAt === null) {
      return;
    }
    const { adapters, locationWatcher, onLocationLost } = this.dependencies;
    this.store.setState({
      suspendedAt: null,
      lastActivityAt: adapters.clock.getTimeMs(),
    });
    this.subscriptions = [
      locationWatcher.subscribe({
        onFix: fix => this.handleFix(fix),
        backgroundNotice: {
          title: 'Recording',
          body: this.draft.prefill.subject.fieldName,
        },
      }),
      locationWatcher.store.subscribe((state, previousState) => {
        if (getLocationProblem(state) && !getLocationProblem(previousState)) {
          onLocationLost();
        }
      }),
      // handleFix enforces the limit; the timer covers a recording that receives no fixes.
      adapters.clock.startTimer(
        () => this.handleDurationLimit(),
        this.getRemainingMs(),
      ),
    ];
  }

  suspendSampling(): void {
    const nowMs = this.dependencies.adapters.clock.getTimeMs();
    this.subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
    this.store.setState(({ suspendedAt }) => ({
      suspendedAt: suspendedAt ?? nowMs,
      isSpraying: false,
    }));
  }

  toggleSpraying(): void {
    this.store.setState(({ isSpraying }) => ({ isSpraying: !isSpraying }));
  }

  /** Resolves true when every accepted point is in SQLite. */
  async flushPoints(): Promise<boolean> {
    await this.writeTask.requestRun();
    return !this.store.getState().hasWriteFailure;
  }

  private handleDurationLimit(): void {
    this.suspendSampling();
    this.dependencies.onDurationLimit();
  }

  private handleFix(fix: LocationFix): void {
    if (this.getRemainingMs() <= 0) {
      this.handleDurationLimit();
    } else if (this.sampler.acceptFix(fix)) {
      this.appendPoint(fix);
    } else if (this.store.getState().hasWriteFailure) {
      void this.writeTask.requestRun();
    }
  }

  private appendPoint(fix: LocationFix): void {
    const point: RecordedPoint = {
      index: this.nextPointIndex++,
      receivedAt: this.dependencies.adapters.clock.getTimeMs(),
      t: Math.round(fix.timestampMs),
      lat: fix.lat,
      lon: fix.lon,
      alt: fix.altitudeM,
      spd: fix.speedMps,
      spraying: this.store.getState().isSpraying,
    };
    // The write is requested first, so that an exception in a listener cannot lose the point.
    this.unwrittenPoints.push(point);
    void this.writeTask.requestRun();
    this.store.setState({ lastActivityAt: point.receivedAt });
    this.coverage.addPoints([point]);
  }

  private async writePoints(): Promise<void> {
    const points = [...this.unwrittenPoints];
    if (points.length === 0) {
      return;
    }
    const { database } = this.dependencies;
    await insertTrackPoints(database, this.draft.track.id, points);
    this.unwrittenPoints.splice(0, points.length);
    this.store.setState(({ storedPointCount }) => ({
      storedPointCount: storedPointCount + points.length,
      hasWriteFailure: false,
    }));
  }

  private handleWriteFailure(error: unknown): void {
    if (!this.store.getState().hasWriteFailure) {
      this.store.setState({ hasWriteFailure: true });
      this.dependencies.adapters.errorLog.logError(
        `track point write failed: trackId=${this.draft.track.id}`,
        error,
      );
    }
  }
}
