import type { Member, RowSet } from '@swathline/domain';
import { cleanup, render, screen } from '@testing-library/react-native/pure';
import { Dimensions, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../../../App';
import { getAppServices } from '../../../src/context/getAppServices';
import type { DeviceAdapters } from '../../../src/device';
import { createTestDevice, type TestDevice } from '../../adapters';
import { InMemoryServer } from '../../inMemoryServer';
import { TestDateTimePicker, TestMapRenderer } from './viewAdapters';

const WINDOW_SIZES = {
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};
export const SAFE_AREA_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

const activeDevices: TestDevice[] = [];

/** Returns the errors that the devices logged. A test that expects one removes it from `system.loggedErrors`. */
export function disposeDevices() {
  getAppServices.cache.clear();
  return activeDevices.splice(0).flatMap(device => {
    device.dispose();
    return device.system.loggedErrors;
  });
}

/** A signed-out device of the Jest project's platform, and its server. */
export function createScenario(size: keyof typeof WINDOW_SIZES = 'phone') {
  const metrics = { ...WINDOW_SIZES[size], scale: 2, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
  const server = new InMemoryServer();
  const device = createTestDevice({ server, clock: server.clock });
  device.system.deviceInfo.platform = Platform.OS === 'ios' ? 'ios' : 'android';
  activeDevices.push(device);
  return { server, device };
}

export function createDeviceAdapters(device: TestDevice) {
  return {
    ...device.adapters,
    MapRenderer: TestMapRenderer,
    DateTimePicker: TestDateTimePicker,
  };
}

/** Mounts the real App on the device's services, replacing any earlier mount. After `killApp` this is a relaunch. */
export async function renderApp(
  device: TestDevice,
  adapterOverrides?: Partial<DeviceAdapters>,
): Promise<void> {
  await cleanup();
  const deviceAdapters = {
    ...createDeviceAdapters(device),
    ...adapterOverrides,
  };
  getAppServices.cache.set(deviceAdapters, device.app);
  const frame = { x: 0, y: 0, ...Dimensions.get('window') };
  await render(
    <SafeAreaProvider initialMetrics={{ frame, insets: SAFE_AREA_INSETS }}>
      <App deviceAdapters={deviceAdapters} />
    </SafeAreaProvider>,
  );
}

interface SignedInOptions {
  member?: Partial<Member>;
  /** The server's rows, downloaded before the first render. */
  buildRows?(memberId: string): RowSet;
  size?: keyof typeof WINDOW_SIZES;
  /** Runs before sign-in, to set permissions, the locale or the launch link. */
  prepareDevice?(device: TestDevice): void;
}

export async function renderSignedInApp({
  member,
  buildRows,
  size,
  prepareDevice,
}: SignedInOptions = {}) {
  const { server, device } = createScenario(size);
  const account = server.addMember(member);
  server.putRows(buildRows?.(account.memberId) ?? {});
  prepareDevice?.(device);
  await device.signIn(account);
  await renderApp(device);
  await screen.findByRole('tab', {
    name: 'Settings',
    includeHiddenElements: true,
  });
  return { server, device, account };
}
