import type { LinkHandler } from '../../src/device';
import type { DeviceSimulator } from '../simulator/DeviceSimulator';
import { EXTERNAL_APP_SCHEMES } from '../simulator/deviceState';

const SYSTEM_SCHEMES = ['http:', 'https:', 'mailto:', 'tel:'];

/** Records an opened link in `lastOpenedUrl`; nothing leaves the page. */
export function createLinkHandler(simulator: DeviceSimulator): LinkHandler {
  const { launchUrl } = simulator.getState();
  simulator.updateState({ launchUrl: null });

  const hasHandler = (url: string) =>
    simulator
      .getState()
      .installedApps.flatMap(app => EXTERNAL_APP_SCHEMES[app])
      .concat(SYSTEM_SCHEMES)
      .some(scheme => url.startsWith(scheme));

  return {
    canOpenUrl: async url => hasHandler(url),
    async openUrl(url) {
      if (!hasHandler(url)) {
        throw new Error(`no installed app handles ${url}`);
      }
      simulator.updateState({ lastOpenedUrl: url });
    },
    getInitialUrl: async () => launchUrl,
    subscribe: listener => simulator.subscribeToEvent('link', listener),
  };
}
