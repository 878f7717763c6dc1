import type { SessionResponse } from '@swathline/domain';
import type { DeviceAdapters } from '../../src/device';
import type { MapRegistry } from '../adapters/map/MapRegistry';
import type { DeviceSimulator } from '../simulator/DeviceSimulator';

/** What a device's window exposes to the harness page, the browser console and the browser tests. */
export interface DeviceControls {
  simulator: DeviceSimulator;
  deviceAdapters: DeviceAdapters;
  mapRegistry: MapRegistry;
  /** Signs in without the screens. */
  beginSession(session: SessionResponse): Promise<void>;
}

declare global {
  interface Window {
    deviceControls: DeviceControls;
  }
}
