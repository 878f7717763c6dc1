import type * as Permissions from 'react-native-permissions';
import type {
  PermissionManager,
  PermissionName,
  PermissionStatus,
} from '../location';
import type { PlatformName } from './types';

export type PermissionsLibrary = Pick<
  typeof Permissions,
  | 'checkMultiple'
  | 'requestMultiple'
  | 'checkLocationAccuracy'
  | 'requestLocationAccuracy'
  | 'checkNotifications'
  | 'requestNotifications'
  | 'openSettings'
>;

/** The library's check functions, or its request functions. */
interface PermissionQueries {
  getStatuses: PermissionsLibrary['checkMultiple'];
  getAccuracy: PermissionsLibrary['checkLocationAccuracy'];
  getNotifications: PermissionsLibrary['checkNotifications'];
}

const ANDROID_FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const ANDROID_COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';
const IOS_LOCATION = 'ios.permission.LOCATION_WHEN_IN_USE';

function convertStatus(status: Permissions.PermissionStatus): PermissionStatus {
  return status === 'limited' ? 'granted' : status;
}

async function getAndroidLocationStatus({ getStatuses }: PermissionQueries) {
  // Android 12 and later ignore a request for fine location without coarse location.
  const statuses = await getStatuses([
    ANDROID_FINE_LOCATION,
    ANDROID_COARSE_LOCATION,
  ]);
  const fineStatus = convertStatus(statuses[ANDROID_FINE_LOCATION]);
  return fineStatus !== 'granted' &&
    statuses[ANDROID_COARSE_LOCATION] === 'granted'
    ? 'approximate'
    : fineStatus;
}

async function getIosLocationStatus({
  getStatuses,
  getAccuracy,
}: PermissionQueries) {
  const status = convertStatus(
    (await getStatuses([IOS_LOCATION]))[IOS_LOCATION],
  );
  // getAccuracy rejects unless location is granted.
  return status === 'granted' && (await getAccuracy()) === 'reduced'
    ? 'approximate'
    : status;
}

async function getStatus(
  queries: PermissionQueries,
  name: PermissionName,
  platform: PlatformName,
): Promise<PermissionStatus> {
  switch (name) {
    case 'location':
      return platform === 'ios'
        ? getIosLocationStatus(queries)
        : getAndroidLocationStatus(queries);
    case 'camera': {
      const permission = `${platform}.permission.CAMERA` as const;
      return convertStatus(
        (await queries.getStatuses([permission]))[permission],
      );
    }
    case 'notifications':
      return convertStatus((await queries.getNotifications()).status);
  }
}

export function createPermissionManager(
  permissions: PermissionsLibrary,
  platform: PlatformName,
): PermissionManager {
  const checks: PermissionQueries = {
    getStatuses: permissions.checkMultiple,
    getAccuracy: permissions.checkLocationAccuracy,
    getNotifications: permissions.checkNotifications,
  };
  const requests: PermissionQueries = {
    getStatuses: permissions.requestMultiple,
    // The request rejects when iOS declines to show its prompt; the accuracy is then unchanged.
    getAccuracy: () =>
      permissions
        .requestLocationAccuracy({ purposeKey: 'TrackRecording' })
        .catch(() => permissions.checkLocationAccuracy()),
    getNotifications: () =>
      permissions.requestNotifications(['alert', 'sound']),
  };
  return {
    checkPermission: name => getStatus(checks, name, platform),
    requestPermission: name => getStatus(requests, name, platform),
    openSettings: () => permissions.openSettings(),
  };
}
