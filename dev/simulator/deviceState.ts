import type { LonLat } from '@swathline/domain';
import type {
  BackgroundNotice,
  DeviceInfo,
  LocalNotification,
  PermissionName,
} from '../../src/device';
import { AIRSTRIP_POSITION } from '../demo/sectionGrid';

/** prompt: a request shows the system dialog. denied: the user refuses every request. */
export type PermissionSetting =
  'granted' | 'approximate' | 'prompt' | 'denied' | 'blocked';

/** The URL schemes that each hand-off app registers. */
export const EXTERNAL_APP_SCHEMES = {
  ForeFlight: ['foreflightmobile:'],
  'Garmin Pilot': ['garminpilot:'],
  'Apple Maps': ['maps:'],
  'Google Maps': ['comgooglemaps:', 'google.navigation:'],
  Waze: ['waze:'],
};
export type ExternalApp = keyof typeof EXTERNAL_APP_SCHEMES;

export const FREE_BYTE_COUNTS = { normal: 16e9, low: 50e6, full: 0 };

export interface Trip {
  /** The waypoints that have not been reached yet. */
  waypoints: LonLat[];
  speedMps: number;
}

/** The conditions that a developer or a test sets. */
export interface DeviceSettings {
  /** Read when the app starts. */
  platform: DeviceInfo['platform'];
  isAirplaneMode: boolean;
  isSlowLink: boolean;
  isPushRegistrationFailing: boolean;
  isForeground: boolean;
  locationPermission: PermissionSetting;
  cameraPermission: PermissionSetting;
  notificationsPermission: PermissionSetting;
  isLocationServiceEnabled: boolean;
  diskSpace: keyof typeof FREE_BYTE_COUNTS;
  installedApps: ExternalApp[];
  position: LonLat;
  accuracyM: number;
  trip: Trip | null;
  /** Simulated seconds per real second during a trip; `clockOffsetMs` accumulates the difference. */
  timeScale: number;
  clockOffsetMs: number;
}

/** Everything outside the app's process. It survives a kill. */
export interface DeviceState extends DeviceSettings {
  isAppRunning: boolean;
  /** The link that the next start of the app receives. */
  launchUrl: string | null;
  headingDeg: number | null;
  /** Non-null while the background runner is active. */
  backgroundNotice: BackgroundNotice | null;
  isKeptAwake: boolean;
  notifications: LocalNotification[];
  lastOpenedUrl: string | null;
  clipboardText: string | null;
}

export const INITIAL_DEVICE_STATE: DeviceState = {
  platform: 'ios',
  isAirplaneMode: false,
  isSlowLink: false,
  isPushRegistrationFailing: false,
  isForeground: true,
  locationPermission: 'granted',
  cameraPermission: 'granted',
  notificationsPermission: 'granted',
  isLocationServiceEnabled: true,
  diskSpace: 'normal',
  installedApps: ['ForeFlight', 'Apple Maps', 'Google Maps'],
  position: AIRSTRIP_POSITION,
  accuracyM: 4,
  trip: null,
  timeScale: 30,
  clockOffsetMs: 0,
  isAppRunning: true,
  launchUrl: null,
  headingDeg: null,
  backgroundNotice: null,
  isKeptAwake: false,
  notifications: [],
  lastOpenedUrl: null,
  clipboardText: null,
};

export function getPermissionKey(name: PermissionName) {
  return `${name}Permission` as const;
}

export function hasLocationPermission({
  locationPermission,
}: DeviceState): boolean {
  return (
    locationPermission === 'granted' || locationPermission === 'approximate'
  );
}
