import { median } from 'es-toolkit';
import { createLocalProjection, wrapLongitude } from '../geometry';
import { computePlanarDistance, getSegments } from '../geometry/planar';
import type { LonLat, Track } from '../model';
import { getLonLat, type TrackLogPoint } from './trackLog';

/** A longer interval between fixes is never drawn or counted as sprayed. */
const MAX_TRACK_GAP_MS = 5000;

/** In an imported log, a step this many times the usual one is a gap. */
const IMPORT_GAP_RATIO = 3;
const MIN_UNTIMED_GAP_M = 30;

/** Element i tells whether points[i] is joined to points[i + 1]. */
function computeContinuity(
  points: readonly TrackLogPoint[],
  source: Track['source'],
): boolean[] {
  const intervalsMs = points
    .slice(1)
    .map((point, index) =>
      Math.abs((point.t ?? NaN) - (points[index]!.t ?? NaN)),
    );
  if (source === 'phone' || points.length < 2) {
    return intervalsMs.map(intervalMs => !(intervalMs > MAX_TRACK_GAP_MS));
  }
  // Other equipment may log less often than every 5 s, or without times.
  const maxGapMs = Math.max(
    MAX_TRACK_GAP_MS,
    IMPORT_GAP_RATIO * median(intervalsMs.filter(Boolean)) || 0,
  );
  const path = points.map(getLonLat);
  const stepsM = getSegments(
    path.map(createLocalProjection(path[0]!).project),
  ).map(step => computePlanarDistance(...step));
  const maxStepM = Math.max(
    MIN_UNTIMED_GAP_M,
    IMPORT_GAP_RATIO * median(stepsM.filter(Boolean)) || 0,
  );
  return intervalsMs.map((intervalMs, index) => {
    if (intervalMs > 0) {
      return intervalMs <= maxGapMs;
    }
    const adjacentStepM = Math.max(
      stepsM[index - 1] ?? 0,
      stepsM[index + 1] ?? 0,
    );
    return (
      stepsM[index]! <= Math.max(maxStepM, IMPORT_GAP_RATIO * adjacentStepM)
    );
  });
}

export function splitPointsAtGaps(
  points: readonly TrackLogPoint[],
  source: Track['source'] = 'phone',
): TrackLogPoint[][] {
  const isJoinedToNext = computeContinuity(points, source);
  const runs: TrackLogPoint[][] = [];
  points.forEach((point, index) => {
    if (!isJoinedToNext[index - 1]) {
      runs.push([]);
    }
    runs[runs.length - 1]!.push(point);
  });
  return runs;
}

/** Returns the track as lines of at least 2 points. */
export function splitTrackAtGaps(
  points: readonly TrackLogPoint[],
  source?: Track['source'],
): LonLat[][] {
  return splitPointsAtGaps(points, source)
    .filter(run => run.length > 1)
    .map(run => run.map(getLonLat));
}

function computeMidpoint(from: TrackLogPoint, to: TrackLogPoint): LonLat {
  return [
    wrapLongitude(from.lon + wrapLongitude(to.lon - from.lon) / 2),
    (from.lat + to.lat) / 2,
  ];
}

/**
 * Returns the centerline of each run of spraying points. The spray was switched
 * at an unknown time between two fixes, so each end extends halfway to the
 * adjacent fix, but never into a gap.
 */
export function findSprayedPasses(
  points: readonly TrackLogPoint[],
  source: Track['source'] = 'phone',
): LonLat[][] {
  const isJoinedToNext = computeContinuity(points, source);
  const passes: LonLat[][] = [];
  points.forEach((point, index) => {
    if (!point.spraying) {
      return;
    }
    const previous = isJoinedToNext[index - 1] ? points[index - 1] : undefined;
    const next = isJoinedToNext[index] ? points[index + 1] : undefined;
    if (!previous?.spraying) {
      passes.push(previous ? [computeMidpoint(previous, point)] : []);
    }
    const pass = passes[passes.length - 1]!;
    pass.push(getLonLat(point));
    if (next && !next.spraying) {
      pass.push(computeMidpoint(point, next));
    }
  });
  return passes.filter(pass => pass.length > 1);
}
