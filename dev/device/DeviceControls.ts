import type { SessionResponse } from '@swathline/domain';
import type { MapRegistry } from '../adapters/map/MapRegistry';
import type { DeviceSimulator } from '../simulator/DeviceSimulator';

/** What a device's window exposes to the harness page, the browser console and the browser tests. */
export interface DeviceControls {
  simulator: DeviceSimulator;
  mapRegistry: MapRegistry;
  /** Stores `session` as a sign-in would; the app reads it when it next starts. */
  storeSession(session: SessionResponse): Promise<void>;
}

declare global {
  interface Window {
    deviceControls: DeviceControls;
  }
}
