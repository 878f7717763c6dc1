import type { Unsubscribe } from './system';

/** A value that the receiver did not measure is null. */
export interface LocationFix {
  timestampMs: number;
  lat: number;
  lon: number;
  accuracyM: number | null;
  altitudeM: number | null;
  speedMps: number | null;
  headingDeg: number | null;
}

export type LocationErrorCode =
  'permissionDenied' | 'servicesDisabled' | 'unavailable';

export interface LocationSource {
  /** Delivers fixes at about 1 Hz. At most one watch may be active, and only after permission is granted. */
  watchPosition(
    onFix: (fix: LocationFix) => void,
    onError: (code: LocationErrorCode) => void,
  ): Unsubscribe;
}

export interface BackgroundNotice {
  title: string;
  body: string;
}

/**
 * Keeps location fixes arriving in the background. Timers can still stop there.
 * `start` must be called only in the foreground, with location granted and no task running.
 */
export interface BackgroundRunner {
  start(notice: BackgroundNotice): Promise<void>;
  updateNotice(notice: BackgroundNotice): Promise<void>;
  stop(): Promise<void>;
}

export type PermissionName = 'location' | 'camera' | 'notifications';

/**
 * denied: a request can still show the system prompt. blocked: only the settings app can grant it;
 * Android reports that only from a request. approximate: location without full accuracy.
 */
export type PermissionStatus =
  'granted' | 'approximate' | 'denied' | 'blocked' | 'unavailable';

export interface PermissionManager {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
