import {
  LiveCoverage,
  type LiveCoverageSnapshot,
  type TrackLogPoint,
} from '@swathline/domain';
import type { SqlExecutor } from '../../database/types';
import { createEmitter } from '../../device/createEmitter';
import type { TrackedDraft } from '../../repositories/recordDraftRepository';
import { listTrackPoints } from '../../repositories/trackPointRepository';

/** Bounds the synchronous work between two reads of a replay. */
const REPLAY_PAGE_SIZE = 100;

/** The swaths of one recording, as an external store. A snapshot is computed only when one is read. */
export class CoverageFeed {
  private readonly changes = createEmitter<void>();
  private readonly coverage: LiveCoverage;
  private snapshot: LiveCoverageSnapshot | null = null;
  /** The points that arrive during a replay; null when none is running. */
  private deferredPoints: TrackLogPoint[] | null = null;
  private isReplayCancelled = false;

  constructor(private readonly draft: TrackedDraft) {
    this.coverage = new LiveCoverage(
      draft.prefill.subject.fieldBoundary,
      draft.track.swathWidthFt,
    );
  }

  readonly subscribe = this.changes.subscribe;

  /** null during a replay. */
  readonly getSnapshot = (): LiveCoverageSnapshot | null =>
    this.deferredPoints
      ? null
      : (this.snapshot ??= this.coverage.getSnapshot());

  addPoints(points: readonly TrackLogPoint[]): void {
    if (this.deferredPoints) {
      this.deferredPoints.push(...points);
      return;
    }
    points.forEach(point => this.coverage.addPoint(point));
    this.snapshot = null;
    this.changes.emit();
  }

  /** Adds the track's first `pointCount` stored points, ahead of any that arrive meanwhile. */
  async replayStoredPoints(
    executor: SqlExecutor,
    pointCount: number,
  ): Promise<void> {
    const deferredPoints: TrackLogPoint[] = [];
    this.deferredPoints = deferredPoints;
    try {
      for (
        let firstIndex = 0;
        firstIndex < pointCount && !this.isReplayCancelled;
        firstIndex += REPLAY_PAGE_SIZE
      ) {
        const points = await listTrackPoints(executor, this.draft.track.id, {
          firstIndex,
          maxCount: Math.min(REPLAY_PAGE_SIZE, pointCount - firstIndex),
        });
        points.forEach(point => this.coverage.addPoint(point));
      }
    } finally {
      this.deferredPoints = null;
      this.addPoints(deferredPoints);
    }
  }

  cancelReplay(): void {
    this.isReplayCancelled = true;
  }
}
