import { APP_LINK_PREFIX, RefusalError } from '@swathline/domain';
import { attempt, noop } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import {
  deleteBlankDrafts,
  hasOpenTrack,
  isSameJobField,
  listRecordDrafts,
  type RecordDraft,
  type TrackedDraft,
} from '../../repositories/recordDraftRepository';
import {
  findLastTrackPoint,
  type RecordedPoint,
} from '../../repositories/trackPointRepository';
import type { MemberCore } from '../createMemberCore';
import type { LocationWatcher } from '../location';
import type { MemberService, StopReason } from '../memberLifecycle';
import { Recording } from './Recording';
import { getElapsedMs } from './recordingState';
import { commitClosedTrack, commitOpenTrack } from './trackStorage';

export interface RecorderState {
  recording: Recording | null;
  /** True during a start, resume or close, when `recording` passes through intermediate states. */
  isTransitioning: boolean;
  /** The draft whose track the duration limit closed, until the member dismisses the notice. */
  cappedDraft: TrackedDraft | null;
}

/** Owns the member's one open recording. Its transitions run one at a time. */
export class TrackRecorder implements MemberService {
  readonly store = createStore<RecorderState>(() => ({
    recording: null,
    isTransitioning: false,
    cappedDraft: null,
  }));
  private lastTransition: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly core: MemberCore,
    private readonly locationWatcher: LocationWatcher,
  ) {}

  get recording(): Recording | null {
    return this.store.getState().recording;
  }

  /** Restores, suspended, the recording that the previous process left open. */
  start(): Promise<void> {
    const { database } = this.core;
    return this.runTransition(async () => {
      const draft = (await listRecordDrafts(database)).find(hasOpenTrack);
      if (draft) {
        await this.restoreRecording(draft);
      }
      await database.runTransaction(deleteBlankDrafts);
    });
  }

  stop(reason: StopReason): Promise<void> {
    return this.runTransition(async () => {
      this.recording?.suspendSampling();
      this.recording?.coverage.cancelReplay();
      await (reason === 'shutdown'
        ? this.recording?.flushPoints()
        : this.closeTrack());
    });
  }

  /** Closes the recording of another field first. One of the same field continues, and `draft` is not used. */
  openRecording(
    draft: RecordDraft,
    swathWidthFt: number | null,
  ): Promise<void> {
    return this.runTransition(async () => {
      if (!this.recording || !isSameJobField(this.recording.draft, draft)) {
        await this.closeTrack();
        const track = {
          id: createUuid(),
          startAt: this.core.adapters.clock.getTimeMs(),
          endAt: null,
          pointCount: 0,
          swathWidthFt,
        };
        const trackedDraft = { ...draft, track, isRecordedLocally: true };
        await commitOpenTrack(this.core, trackedDraft);
        const recording = this.createRecording(trackedDraft);
        this.store.setState({ recording, cappedDraft: null });
      }
      this.recording?.resumeSampling();
    });
  }

  resumeRecording(): Promise<void> {
    return this.runTransition(async () => this.recording?.resumeSampling());
  }

  /** Resolves null when nothing is being recorded. After a failure the recording is suspended, with all its points. */
  closeRecording({ isMistake = false } = {}): Promise<TrackedDraft | null> {
    return this.runTransition(() => this.closeTrack(isMistake));
  }

  dismissCapNotice(): void {
    this.store.setState({ cappedDraft: null });
  }

  /** Resolves after the transitions and point writes requested so far. */
  async waitUntilIdle(): Promise<void> {
    await this.lastTransition;
    await this.recording?.flushPoints();
  }

  private createRecording(draft: TrackedDraft, lastPoint?: RecordedPoint) {
    return new Recording(
      {
        ...this.core,
        locationWatcher: this.locationWatcher,
        onDurationLimit: () =>
          this.runDetached(
            'closing the track at its duration limit',
            this.runTransition(() => this.closeCappedTrack(draft)),
          ),
        onLocationLost: () =>
          this.showNotification(
            draft,
            'Location went off while recording',
            'No points are recorded while it is off. Turn it on and the recording carries on.',
          ),
      },
      draft,
      lastPoint,
    );
  }

  private async restoreRecording(draft: TrackedDraft): Promise<void> {
    const { database } = this.core;
    const lastPoint = await findLastTrackPoint(database, draft.track.id);
    const recording = this.createRecording(draft, lastPoint);
    this.store.setState({ recording });
    if (recording.getRemainingMs() <= 0) {
      await this.closeTrack();
    } else if (lastPoint) {
      this.runDetached(
        'coverage replay',
        recording.coverage.replayStoredPoints(database, lastPoint.index + 1),
      );
    }
  }

  private async closeCappedTrack(draft: TrackedDraft): Promise<void> {
    if (this.recording?.draft === draft) {
      this.showNotification(
        draft,
        'Recording stopped at 6 hours',
        `The track of ${draft.prefill.subject.fieldName} is kept. Start a new recording to keep going.`,
      );
      this.store.setState({ cappedDraft: await this.closeTrack() });
    }
  }

  private async closeTrack(isMistake = false): Promise<TrackedDraft | null> {
    const { recording, core } = this;
    if (!recording) {
      return null;
    }
    recording.suspendSampling();
    if (!(await recording.flushPoints())) {
      throw new RefusalError(
        'in_use',
        'The track could not be saved. Keep Swathline open, free some storage, then try again.',
      );
    }
    const { startAt } = recording.draft.track;
    const nowMs = core.adapters.clock.getTimeMs();
    // A geometry error must not prevent the close.
    const [, snapshot] = attempt(recording.coverage.getSnapshot);
    const draft = await commitClosedTrack(core, recording.draft, {
      endAt: startAt + getElapsedMs(startAt, recording.store.getState(), nowMs),
      estimatedAcres: snapshot?.coveredAcres,
      isMistake,
    });
    recording.coverage.cancelReplay();
    this.store.setState({ recording: null });
    return draft;
  }

  private showNotification(draft: TrackedDraft, title: string, body: string) {
    this.runDetached(
      'recording notification',
      this.core.adapters.localNotifier.showNotification({
        id: `recording-${draft.track.id}`,
        title,
        body,
        url: `${APP_LINK_PREFIX}jobs/${draft.jobId}`,
      }),
    );
  }

  private runDetached(taskName: string, task: Promise<unknown>): void {
    task.catch(error =>
      this.core.adapters.errorLog.logError(`${taskName} failed`, error),
    );
  }

  private runTransition<Result>(
    transition: () => Promise<Result>,
  ): Promise<Result> {
    const result = this.lastTransition.then(() => {
      this.store.setState({ isTransitioning: true });
      return transition().finally(() =>
        this.store.setState({ isTransitioning: false }),
      );
    });
    this.lastTransition = result.catch(noop);
    return result;
  }
}
