import { LIMITS } from '@swathline/domain';
import { clamp } from 'es-toolkit';
import {
  getLocationProblem,
  type LocationProblem,
  type LocationState,
} from '../location';

const FIX_WARNING_DELAY_MS = 10_000;

/** Times are on the device's clock. */
export interface RecordingState {
  /** null while fixes are being recorded; set after a kill, and from Stop until the track is closed. */
  suspendedAt: number | null;
  isSpraying: boolean;
  /** Counts only the points that are in SQLite. */
  storedPointCount: number;
  /** True while accepted points wait in memory because their write failed. */
  hasWriteFailure: boolean;
  /** The last accepted fix, or the last start or resume if that is later. */
  lastActivityAt: number;
}

export type FixProblem = LocationProblem | 'noSignal' | 'inaccurate';

export function getElapsedMs(
  startAt: number,
  { suspendedAt }: Pick<RecordingState, 'suspendedAt'>,
  nowMs: number,
): number {
  return clamp((suspendedAt ?? nowMs) - startAt, 0, LIMITS.trackDurationMs);
}

/** Why a running recording is gaining no points, or null. */
export function getFixProblem(
  recording: RecordingState,
  location: LocationState,
  nowMs: number,
): FixProblem | null {
  if (recording.suspendedAt !== null) {
    return null;
  }
  const locationProblem = getLocationProblem(location);
  if (
    locationProblem ||
    nowMs - recording.lastActivityAt < FIX_WARNING_DELAY_MS
  ) {
    return locationProblem;
  }
  return location.isFixCurrent ? 'inaccurate' : 'noSignal';
}
