import type { AppLifecycle } from '../../src/device';
import type { DeviceSimulator } from '../simulator/DeviceSimulator';

export function createAppLifecycle(simulator: DeviceSimulator): AppLifecycle {
  simulator.subscribeToEvent('settingsVisited', () => {
    const { isForeground } = simulator.getState();
    simulator.updateState({ isForeground: false });
    simulator.updateState({ isForeground });
  });
  return {
    isForeground: () => simulator.getState().isForeground,
    subscribe: listener =>
      simulator.watchState(state => state.isForeground, listener),
  };
}
