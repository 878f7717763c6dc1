import type {
  LocationAccuracy,
  Permission,
  PermissionStatus,
} from 'react-native-permissions';
import { expect, test } from 'vitest';
import {
  createPermissionManager,
  type PermissionsLibrary,
} from './createPermissionManager';
import type { PlatformName } from './types';

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const WHEN_IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE';

type PermissionKey = Permission | 'notifications';
type Answers = Partial<Record<PermissionKey, PermissionStatus>> & {
  accuracy?: LocationAccuracy;
  /** Absent when iOS declines to show the prompt. */
  temporaryAccuracy?: LocationAccuracy;
};

function createManager(platform: PlatformName, answers: Answers) {
  const requestedKeys = new Set<PermissionKey>();
  function checkStatus(key: PermissionKey): PermissionStatus {
    const status = (requestedKeys.has(key) && answers[key]) || 'denied';
    return platform === 'android' && status === 'blocked' ? 'denied' : status;
  }
  function requestStatus(key: PermissionKey): PermissionStatus {
    requestedKeys.add(key);
    return answers[key] ?? 'unavailable';
  }
  const mapStatuses = (keys: Permission[], getStatus: typeof checkStatus) =>
    Object.fromEntries(keys.map(key => [key, getStatus(key)])) as Record<
      Permission,
      PermissionStatus
    >;

  const library: PermissionsLibrary = {
    checkMultiple: async keys => mapStatuses(keys, checkStatus),
    requestMultiple: async keys =>
      mapStatuses(
        keys,
        keys.includes(FINE) && !keys.includes(COARSE)
          ? checkStatus
          : requestStatus,
      ),
    async checkLocationAccuracy() {
      if (checkStatus(WHEN_IN_USE) !== 'granted') {
        throw new Error('cannot_check_location_accuracy');
      }
      return answers.accuracy ?? 'full';
    },
    async requestLocationAccuracy() {
      if (!answers.temporaryAccuracy) {
        throw new Error('prompt declined');
      }
      answers.accuracy = answers.temporaryAccuracy;
      return answers.accuracy;
    },
    checkNotifications: async () => ({
      status: checkStatus('notifications'),
      settings: {},
    }),
    requestNotifications: async () => ({
      status: requestStatus('notifications'),
      settings: {},
    }),
    openSettings: async () => {},
  };
  return createPermissionManager(library, platform);
}

test.each([
  [
    'android',
    'location',
    { [FINE]: 'granted', [COARSE]: 'granted' },
    'granted',
    'granted',
  ],
  [
    'android',
    'location',
    { [FINE]: 'denied', [COARSE]: 'granted' },
    'approximate',
    'approximate',
  ],
  [
    'android',
    'location',
    { [FINE]: 'blocked', [COARSE]: 'blocked' },
    'blocked',
    'denied',
  ],
  [
    'android',
    'camera',
    { 'android.permission.CAMERA': 'granted' },
    'granted',
    'granted',
  ],
  [
    'android',
    'notifications',
    { notifications: 'granted' },
    'granted',
    'granted',
  ],
  ['ios', 'location', { [WHEN_IN_USE]: 'granted' }, 'granted', 'granted'],
  ['ios', 'location', { [WHEN_IN_USE]: 'blocked' }, 'blocked', 'blocked'],
  [
    'ios',
    'location',
    { [WHEN_IN_USE]: 'granted', accuracy: 'reduced' },
    'approximate',
    'approximate',
  ],
  [
    'ios',
    'location',
    {
      [WHEN_IN_USE]: 'granted',
      accuracy: 'reduced',
      temporaryAccuracy: 'full',
    },
    'granted',
    'granted',
  ],
  [
    'ios',
    'camera',
    { 'ios.permission.CAMERA': 'blocked' },
    'blocked',
    'blocked',
  ],
  ['ios', 'notifications', { notifications: 'limited' }, 'granted', 'granted'],
] as const)(
  '%s %s answered with %j is %s, and then checks as %s',
  async (
    platform,
    name,
    answers,
    expectedRequestStatus,
    expectedCheckStatus,
  ) => {
    const manager = createManager(platform, { ...answers });
    expect(await manager.checkPermission(name)).toBe('denied');
    expect(await manager.requestPermission(name)).toBe(expectedRequestStatus);
    expect(await manager.checkPermission(name)).toBe(expectedCheckStatus);
  },
);
