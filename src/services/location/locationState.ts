import type {
  LocationErrorCode,
  LocationFix,
  PermissionStatus,
} from '../../device';

export interface LocationState {
  /** null until the first check completes. */
  permission: PermissionStatus | null;
  /** The watcher's last error; the next fix clears it. */
  errorCode: LocationErrorCode | null;
  /** Kept while the watcher is idle; cleared when permission or location services are turned off. */
  latestFix: LocationFix | null;
  /** True while the watcher runs and `latestFix` is under 10 s old. */
  isFixCurrent: boolean;
  isBackgroundTaskRunning: boolean;
}

export const INITIAL_LOCATION_STATE: LocationState = {
  permission: null,
  errorCode: null,
  latestFix: null,
  isFixCurrent: false,
  isBackgroundTaskRunning: false,
};

export type LocationProblem =
  'denied' | 'blocked' | 'approximate' | 'servicesDisabled';

/** What the user must change before fixes can arrive, or null. */
export function getLocationProblem({
  permission,
  errorCode,
}: LocationState): LocationProblem | null {
  if (permission === 'unavailable' || errorCode === 'servicesDisabled') {
    return 'servicesDisabled';
  }
  return permission === 'granted' ? null : permission;
}
