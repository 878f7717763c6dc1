import type * as Geolocation from 'react-native-geolocation-service';
import type {
  LocationErrorCode,
  LocationFix,
  LocationSource,
} from '../location';
import type { PlatformName } from './types';

export type GeolocationLibrary = Pick<
  typeof Geolocation,
  'watchPosition' | 'clearWatch'
>;

const WATCH_OPTIONS: Geolocation.GeoWatchOptions = {
  accuracy: { android: 'high', ios: 'bestForNavigation' },
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
  // The Play services provider checks location settings first, which can fail without a network.
  // The library's patch makes this option select the GPS provider.
  forceLocationManager: true,
  showsBackgroundLocationIndicator: true,
};

const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;

/** Core Location marks an unmeasured value as negative, and altitude through altitudeAccuracy. */
function getIosMeasurements(coords: Geolocation.GeoCoordinates) {
  const getMeasured = (value?: number | null) =>
    typeof value === 'number' && value >= 0 ? value : null;
  return {
    accuracyM: getMeasured(coords.accuracy),
    altitudeM: getMeasured(coords.altitudeAccuracy) ? coords.altitude : null,
    speedMps: getMeasured(coords.speed),
    headingDeg: getMeasured(coords.heading),
  };
}

/** Android reports an unmeasured value as 0. Heading 0 means north only in motion. */
function getAndroidMeasurements(coords: Geolocation.GeoCoordinates) {
  return {
    accuracyM: coords.accuracy || null,
    altitudeM: coords.altitude || null,
    speedMps: coords.speed,
    headingDeg: coords.heading || coords.speed ? coords.heading : null,
  };
}

function convertPosition(
  { coords, timestamp }: Geolocation.GeoPosition,
  platform: PlatformName,
): LocationFix {
  return {
    // iOS timestamps have a fraction of a millisecond.
    timestampMs: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    ...(platform === 'ios'
      ? getIosMeasurements(coords)
      : getAndroidMeasurements(coords)),
  };
}

function convertError(
  { code, message }: Geolocation.GeoError,
  platform: PlatformName,
): LocationErrorCode {
  if (code === PERMISSION_DENIED) {
    return 'permissionDenied';
  }
  // iOS also sends POSITION_UNAVAILABLE for a temporary loss of signal; only the message differs.
  const isDisabled =
    code === POSITION_UNAVAILABLE &&
    (platform === 'android' || message.includes('turned off'));
  return isDisabled ? 'servicesDisabled' : 'unavailable';
}

export function createLocationSource(
  geolocation: GeolocationLibrary,
  platform: PlatformName,
): LocationSource {
  return {
    watchPosition(onFix, onError) {
      let watchId: number | null = geolocation.watchPosition(
        position => onFix(convertPosition(position, platform)),
        error => onError(convertError(error, platform)),
        WATCH_OPTIONS,
      );
      return () => {
        // The library reuses ids, so a repeated clearWatch would stop a later watch.
        if (watchId !== null) {
          geolocation.clearWatch(watchId);
          watchId = null;
        }
      };
    },
  };
}
