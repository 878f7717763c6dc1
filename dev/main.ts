import './base.css';
import { fetchEnvironment } from './environment/harnessApi';
import { removeStaleStorage } from './simulator/removeStaleStorage';

const MIN_HARNESS_WIDTH_PX = 768;

const environment = await fetchEnvironment();
await removeStaleStorage(environment.storageId);

const container = document.getElementById('root')!;
const deviceName =
  new URLSearchParams(location.search).get('device') ??
  (window.innerWidth < MIN_HARNESS_WIDTH_PX ? 'phone' : null);

if (deviceName === null) {
  const { renderHarness } = await import('./harness/renderHarness');
  renderHarness(container, environment);
} else {
  const { bootDevice } = await import('./device/bootDevice');
  await bootDevice(container, environment, deviceName).catch((error: Error) => {
    container.textContent = `The device did not start: ${error.message}`;
    throw error;
  });
}
