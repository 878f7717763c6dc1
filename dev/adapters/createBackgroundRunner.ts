import type { BackgroundRunner } from '../../src/device';
import type { DeviceSimulator } from '../simulator/DeviceSimulator';
import { hasLocationPermission } from '../simulator/deviceState';

export function createBackgroundRunner(
  simulator: DeviceSimulator,
): BackgroundRunner {
  const isRunning = () => simulator.getState().backgroundNotice !== null;
  return {
    async start(notice) {
      const state = simulator.getState();
      if (!state.isForeground || !hasLocationPermission(state) || isRunning()) {
        const error = new Error(
          `BackgroundRunner.start called with isForeground=${state.isForeground}, locationPermission=${state.locationPermission}, isRunning=${isRunning()}`,
        );
        // A phone crashes here, so the error is reported even if the caller catches it.
        reportError(error);
        throw error;
      }
      simulator.updateState({ backgroundNotice: notice });
    },
    async updateNotice(notice) {
      if (!isRunning()) {
        throw new Error(
          'BackgroundRunner.updateNotice called with no task running',
        );
      }
      simulator.updateState({ backgroundNotice: notice });
    },
    stop: async () => simulator.updateState({ backgroundNotice: null }),
  };
}
