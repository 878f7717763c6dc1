import { pick } from 'es-toolkit';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { DeviceSimulator } from './DeviceSimulator';
import type { DeviceState } from './deviceState';

/** Subscribes to `keys` alone, because a trip changes the state up to 60 times a second. */
export function useDeviceState<Key extends keyof DeviceState>(
  simulator: DeviceSimulator,
  keys: readonly Key[],
): Pick<DeviceState, Key> {
  return useStore(
    simulator.store,
    useShallow(state => pick(state, keys)),
  );
}
