import type {
  LocationErrorCode,
  LocationFix,
  LocationSource,
} from '../../src/device';
import type { DeviceSimulator } from '../simulator/DeviceSimulator';
import {
  hasLocationPermission,
  type DeviceState,
} from '../simulator/deviceState';
import type { GpsReceiver } from '../simulator/startGpsReceiver';

const APPROXIMATE_ACCURACY_M = 3000;
const APPROXIMATE_STEP_DEG = 0.02;

function getLocationError(state: DeviceState): LocationErrorCode | null {
  if (!hasLocationPermission(state)) {
    return 'permissionDenied';
  }
  return state.isLocationServiceEnabled ? null : 'servicesDisabled';
}

function reduceAccuracy({ timestampMs, lat, lon }: LocationFix): LocationFix {
  const roundDegrees = (degrees: number) =>
    Math.round(degrees / APPROXIMATE_STEP_DEG) * APPROXIMATE_STEP_DEG;
  return {
    timestampMs,
    lat: roundDegrees(lat),
    lon: roundDegrees(lon),
    accuracyM: APPROXIMATE_ACCURACY_M,
    altitudeM: null,
    speedMps: null,
    headingDeg: null,
  };
}

export function createLocationSource(
  simulator: DeviceSimulator,
  gpsReceiver: GpsReceiver,
): LocationSource {
  let isWatching = false;
  return {
    watchPosition(onFix, onError) {
      if (isWatching) {
        throw new Error('watchPosition called while another watch is active');
      }
      isWatching = true;
      const unsubscribe = gpsReceiver.subscribe(fix => {
        const state = simulator.getState();
        if (!state.isForeground && state.backgroundNotice === null) {
          return;
        }
        const errorCode = getLocationError(state);
        if (errorCode) {
          // As on a phone, a failed watch delivers nothing until it is restarted.
          unsubscribe();
          onError(errorCode);
        } else {
          onFix(
            state.locationPermission === 'approximate'
              ? reduceAccuracy(fix)
              : fix,
          );
        }
      });
      return () => {
        unsubscribe();
        isWatching = false;
      };
    },
  };
}
