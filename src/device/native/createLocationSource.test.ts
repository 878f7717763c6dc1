import type {
  GeoCoordinates,
  GeoWatchOptions,
} from 'react-native-geolocation-service';
import { expect, test, vi } from 'vitest';
import {
  createLocationSource,
  type GeolocationLibrary,
} from './createLocationSource';
import type { PlatformName } from './types';

type Watch = Parameters<GeolocationLibrary['watchPosition']>;

/** Like the library, applies only the first watch's options and numbers watches from 0 again once all are cleared. */
function createFixture(platform: PlatformName) {
  let watches: (Watch | undefined)[] = [];
  const source = createLocationSource(
    {
      watchPosition: (...watch) => watches.push(watch) - 1,
      clearWatch(watchId) {
        watches[watchId] = undefined;
        watches = watches.some(Boolean) ? watches : [];
      },
    },
    platform,
  );
  const onFix = vi.fn();
  const onError = vi.fn();
  return {
    onFix,
    onError,
    startWatch: () => source.watchPosition(onFix, onError),
    getNativeOptions: (): GeoWatchOptions | undefined =>
      watches[0] && {
        distanceFilter: 100,
        interval: 10_000,
        fastestInterval: 5000,
        ...watches[0][2],
      },
    emitError: (code: number, message: string) =>
      watches[0]?.[1]?.({ code, message }),
    emitPosition: (coords: Omit<GeoCoordinates, 'latitude' | 'longitude'>) =>
      watches[0]?.[0]({
        timestamp: 1000.6,
        coords: { latitude: 40, longitude: -103, ...coords },
      }),
  };
}

test('watchPosition requests satellite accuracy at 1 Hz with no distance filter', () => {
  const { startWatch, getNativeOptions } = createFixture('android');
  startWatch();
  expect(getNativeOptions()).toMatchObject({
    accuracy: { android: 'high', ios: 'bestForNavigation' },
    distanceFilter: 0,
    interval: 1000,
    fastestInterval: 1000,
    forceLocationManager: true,
  });
});

test('unsubscribing clears watch id 0, and repeating it leaves a later watch running', () => {
  const { startWatch, getNativeOptions } = createFixture('ios');
  const stopFirstWatch = startWatch();
  stopFirstWatch();
  expect(getNativeOptions()).toBeUndefined();
  startWatch();
  stopFirstWatch();
  expect(getNativeOptions()).toBeDefined();
});

const NORTHBOUND = {
  accuracy: 4,
  altitude: -20,
  altitudeAccuracy: 6,
  speed: 60,
  heading: 0,
};
const NORTHBOUND_FIX = {
  accuracyM: 4,
  altitudeM: -20,
  speedMps: 60,
  headingDeg: 0,
};
const UNMEASURED_FIX = {
  accuracyM: null,
  altitudeM: null,
  speedMps: null,
  headingDeg: null,
};

test.each([
  ['ios', 'northbound below sea level', NORTHBOUND, NORTHBOUND_FIX],
  ['android', 'northbound below sea level', NORTHBOUND, NORTHBOUND_FIX],
  [
    'ios',
    'unmeasured',
    { accuracy: -1, altitude: 0, altitudeAccuracy: -1, speed: -1, heading: -1 },
    UNMEASURED_FIX,
  ],
  [
    'android',
    'unmeasured',
    { accuracy: 0, altitude: 0, speed: 0, heading: 0 },
    { ...UNMEASURED_FIX, speedMps: 0 },
  ],
] as const)(
  'converts an %s position that is %s',
  (platform, _, coords, expectedFix) => {
    const { startWatch, emitPosition, onFix } = createFixture(platform);
    startWatch();
    emitPosition(coords);
    expect(onFix).toHaveBeenCalledExactlyOnceWith({
      timestampMs: 1001,
      lat: 40,
      lon: -103,
      ...expectedFix,
    });
  },
);

test.each([
  ['ios', 1, 'Location permission denied', 'permissionDenied'],
  ['ios', 2, 'Location service is turned off', 'servicesDisabled'],
  [
    'ios',
    2,
    'Unable to retrieve location due to a network failure',
    'unavailable',
  ],
  ['android', 1, 'Location permission not granted.', 'permissionDenied'],
  ['android', 2, 'No location provider available.', 'servicesDisabled'],
  ['android', -1, 'Internal error occurred', 'unavailable'],
] as const)(
  'converts %s error %d "%s" to %s',
  (platform, code, message, expectedCode) => {
    const { startWatch, emitError, onError } = createFixture(platform);
    startWatch();
    emitError(code, message);
    expect(onError).toHaveBeenCalledExactlyOnceWith(expectedCode);
  },
);
