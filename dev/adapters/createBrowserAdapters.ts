import { noop } from 'es-toolkit';
import { version as appVersion } from '../../package.json';
import type { DeviceAdapters } from '../../src/device';
import { showPermissionPrompt } from '../device/showPermissionPrompt';
import type { DeviceSimulator } from '../simulator/DeviceSimulator';
import type { GpsReceiver } from '../simulator/startGpsReceiver';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createAppLifecycle } from './createAppLifecycle';
import { createBackgroundRunner } from './createBackgroundRunner';
import { createClock } from './createClock';
import { createFileStorage } from './createFileStorage';
import { createKeyValueStorage } from './createKeyValueStorage';
import { createLinkHandler } from './createLinkHandler';
import { createLocationSource } from './createLocationSource';
import { createNetworkAdapters } from './createNetworkAdapters';
import { createPermissionManager } from './createPermissionManager';
import { createPickers } from './createPickers';
import { createMapRenderer } from './map/createMapRenderer';
import type { MapRegistry } from './map/MapRegistry';
import { splitPath } from './opfs';
import { createSqlDatabaseFactory } from './sqlite/createSqlDatabaseFactory';

export function createBrowserAdapters(
  simulator: DeviceSimulator,
  gpsReceiver: GpsReceiver,
  mapRegistry: MapRegistry,
): DeviceAdapters {
  const fileStorage = createFileStorage(simulator);
  return {
    ...createNetworkAdapters(simulator, fileStorage),
    ...createPickers(simulator),
    fileStorage,
    openSqlDatabase: createSqlDatabaseFactory(simulator),
    secureStorage: createKeyValueStorage(`${simulator.storagePath}/secure`),
    preferenceStorage: createKeyValueStorage(
      `${simulator.storagePath}/preferences`,
    ),
    locationSource: createLocationSource(simulator, gpsReceiver),
    backgroundRunner: createBackgroundRunner(simulator),
    permissionManager: createPermissionManager(simulator, showPermissionPrompt),
    clock: createClock(simulator),
    linkHandler: createLinkHandler(simulator),
    MapRenderer: createMapRenderer(fileStorage, mapRegistry),
    DateTimePicker: BrowserDateTimePicker,
    appLifecycle: createAppLifecycle(simulator),
    deviceInfo: {
      platform: simulator.getState().platform,
      osVersion: 'simulated',
      appVersion,
      locale: navigator.language,
    },
    errorLog: { logError: (message, cause) => console.error(message, cause) },
    shareSheet: {
      async shareFile({ path, contentType }) {
        const file = new Blob([await fileStorage.readBlob(path)], {
          type: contentType,
        });
        const [, fileName] = splitPath(path);
        Object.assign(document.createElement('a'), {
          href: URL.createObjectURL(file),
          download: fileName,
        }).click();
      },
    },
    clipboard: {
      setText(clipboardText) {
        simulator.updateState({ clipboardText });
        // The browser refuses the write when the page lacks focus; `clipboardText` still records it.
        navigator.clipboard.writeText(clipboardText).catch(noop);
      },
    },
    haptics: { playFeedback: noop },
    localNotifier: {
      async showNotification(notification) {
        const { notificationsPermission, notifications } = simulator.getState();
        if (notificationsPermission === 'granted') {
          simulator.updateState({
            notifications: [
              notification,
              ...notifications.filter(({ id }) => id !== notification.id),
            ],
          });
        }
      },
    },
    keepAwake: {
      setKeepAwake: isKeptAwake => simulator.updateState({ isKeptAwake }),
    },
  };
}
