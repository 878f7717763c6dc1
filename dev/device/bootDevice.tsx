import type { SessionResponse } from '@swathline/domain';
import { createRoot } from 'react-dom/client';
import App from '../../App';
import { getAppServices } from '../../src/context/getAppServices';
import { createBrowserAdapters } from '../adapters/createBrowserAdapters';
import { MapRegistry } from '../adapters/map/MapRegistry';
import {
  fetchDemoSession,
  type HarnessEnvironment,
} from '../environment/harnessApi';
import { DeviceSimulator } from '../simulator/DeviceSimulator';
import { startGpsReceiver } from '../simulator/startGpsReceiver';
import './device.css';
import { HomeScreen } from './HomeScreen';

const LOCK_NOTICE_DELAY_MS = 2000;

/** Holds the lock until the page unloads, because one OPFS pool cannot be open in two pages. */
function acquireDeviceLock(
  container: HTMLElement,
  lockName: string,
): Promise<void> {
  const timeoutId = setTimeout(() => {
    container.textContent =
      'This device is open in another tab. Close that tab, or use another ?device= name.';
  }, LOCK_NOTICE_DELAY_MS);
  return new Promise(resolve => {
    void navigator.locks.request(lockName, () => {
      clearTimeout(timeoutId);
      resolve();
      return new Promise(() => {});
    });
  });
}

/** The dev entry point: the browser's counterpart of index.js. */
export async function bootDevice(
  container: HTMLElement,
  environment: HarnessEnvironment,
  deviceName: string,
): Promise<void> {
  const simulator = new DeviceSimulator(environment.storageId, deviceName);
  await acquireDeviceLock(container, simulator.storagePath);
  // Neither outlives the app's process.
  simulator.updateState({ backgroundNotice: null, isKeptAwake: false });

  const mapRegistry = new MapRegistry();
  const deviceAdapters = createBrowserAdapters(
    simulator,
    startGpsReceiver(simulator),
    mapRegistry,
  );
  const beginSession = (session: SessionResponse) =>
    getAppServices(deviceAdapters).sessionManager.beginSession(session);

  const memberKey = new URLSearchParams(location.search).get('member');
  if (memberKey !== null) {
    await beginSession(await fetchDemoSession(environment, memberKey));
    simulator.launchApp();
  }
  const restartUrl = `/?${new URLSearchParams({ device: deviceName })}`;
  history.replaceState(null, '', restartUrl);

  const renderApp = () =>
    createRoot(container).render(<App deviceAdapters={deviceAdapters} />);
  simulator.watchState(
    state => state.isAppRunning,
    isAppRunning => (isAppRunning ? renderApp() : location.replace(restartUrl)),
  );
  if (simulator.getState().isAppRunning) {
    renderApp();
  }
  createRoot(document.body.appendChild(document.createElement('div'))).render(
    <HomeScreen simulator={simulator} />,
  );
  window.deviceControls = {
    simulator,
    deviceAdapters,
    mapRegistry,
    beginSession,
  };
}
