import type { PermissionManager, PermissionName } from '../../src/device';
import type { DeviceSimulator } from '../simulator/DeviceSimulator';
import { getPermissionKey } from '../simulator/deviceState';

export function createPermissionManager(
  simulator: DeviceSimulator,
  showPrompt: (name: PermissionName) => Promise<boolean>,
): PermissionManager {
  return {
    async checkPermission(name) {
      const { platform, [getPermissionKey(name)]: setting } =
        simulator.getState();
      // Android reports blocked only from a request.
      return setting === 'prompt' ||
        (setting === 'blocked' && platform === 'android')
        ? 'denied'
        : setting;
    },
    async requestPermission(name) {
      const key = getPermissionKey(name);
      const setting = simulator.getState()[key];
      if (setting !== 'prompt') {
        return setting;
      }
      const status = (await showPrompt(name)) ? 'granted' : 'blocked';
      simulator.updateState({ [key]: status });
      return status;
    },
    openSettings: async () =>
      simulator.updateState({ lastOpenedUrl: 'app-settings:' }),
  };
}
