import type { LocationFix, Unsubscribe } from '../../src/device';
import { GROUND_ELEVATION_M } from '../demo/sectionGrid';
import { advanceTrip } from './advanceTrip';
import type { DeviceSimulator } from './DeviceSimulator';

const FIX_INTERVAL_MS = 1000;
const FIRST_FIX_DELAY_MS = 100;

export interface GpsReceiver {
  subscribe(listener: (fix: LocationFix) => void): Unsubscribe;
}

/** Moves the device along its trip and produces one fix per simulated second. */
export function startGpsReceiver(simulator: DeviceSimulator): GpsReceiver {
  const listeners = new Set<(fix: LocationFix) => void>();
  let lastFixTimeMs = 0;
  let timeoutId: number | undefined;

  function getIntervalMs(): number {
    const { trip, timeScale } = simulator.getState();
    return FIX_INTERVAL_MS / (trip ? timeScale : 1);
  }

  function scheduleFix(delayMs: number): void {
    window.clearTimeout(timeoutId);
    timeoutId = window.setTimeout(emitFix, delayMs);
  }

  function emitFix(): void {
    // Advancing an outdated trip would overwrite a Stop from the harness page.
    simulator.refreshState();
    const {
      trip,
      position: previousPosition,
      clockOffsetMs,
    } = simulator.getState();
    if (trip) {
      // The device clock advances with the trip, so fixes stay FIX_INTERVAL_MS apart at any timeScale.
      const skippedMs = Math.max(
        0,
        lastFixTimeMs + FIX_INTERVAL_MS - simulator.getTimeMs(),
      );
      simulator.updateState({
        ...advanceTrip(previousPosition, trip),
        clockOffsetMs: clockOffsetMs + skippedMs,
      });
    }
    lastFixTimeMs = simulator.getTimeMs();
    scheduleFix(getIntervalMs());

    const {
      position: [lon, lat],
      accuracyM,
      headingDeg,
    } = simulator.getState();
    const fix = {
      timestampMs: lastFixTimeMs,
      lat,
      lon,
      accuracyM,
      altitudeM: GROUND_ELEVATION_M,
      speedMps: trip?.speedMps ?? 0,
      headingDeg: trip ? headingDeg : null,
    };
    [...listeners].forEach(listener => listener(fix));
  }

  simulator.watchState(
    state => state.trip && state.timeScale,
    () => scheduleFix(getIntervalMs()),
  );
  scheduleFix(getIntervalMs());
  return {
    subscribe(listener) {
      listeners.add(listener);
      scheduleFix(FIRST_FIX_DELAY_MS);
      return () => void listeners.delete(listener);
    },
  };
}
