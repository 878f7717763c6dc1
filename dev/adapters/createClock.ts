import type { Clock, Unsubscribe } from '../../src/device';
import type { DeviceSimulator } from '../simulator/DeviceSimulator';

/** A timer that expires in the background fires when the app returns to the foreground. */
export function createClock(simulator: DeviceSimulator): Clock {
  return {
    getTimeMs: () => simulator.getTimeMs(),
    startTimer(callback, delayMs) {
      let unsubscribe: Unsubscribe | undefined;
      const fireInForeground = () => {
        if (simulator.getState().isForeground) {
          unsubscribe?.();
          callback();
        }
      };
      const timeoutId = setTimeout(() => {
        unsubscribe = simulator.store.subscribe(fireInForeground);
        fireInForeground();
      }, delayMs);
      return () => {
        clearTimeout(timeoutId);
        unsubscribe?.();
      };
    },
  };
}
