import type { PushMessage } from '@swathline/domain';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PermissionName, Unsubscribe } from '../../src/device';
import {
  getPermissionKey,
  INITIAL_DEVICE_STATE,
  type DeviceState,
  type PermissionSetting,
} from './deviceState';
import { getStoragePath } from './getStoragePath';

interface DeviceEvents {
  link: string;
  settingsVisited: null;
  pushMessage: PushMessage;
}

export function getDeviceStateKey(
  storageId: string,
  deviceName: string,
): string {
  return getStoragePath(storageId, deviceName, 'state');
}

/**
 * One simulated device. The harness page and the device's frame each construct an instance;
 * they share state through localStorage and events through a BroadcastChannel.
 */
export class DeviceSimulator {
  readonly store: StoreApi<DeviceState>;
  readonly storagePath: string;
  private readonly stateKey: string;

  constructor(storageId: string, deviceName: string) {
    this.storagePath = getStoragePath(storageId, deviceName);
    this.stateKey = getDeviceStateKey(storageId, deviceName);
    this.store = createStore(() => this.readState());
    window.addEventListener('storage', event => {
      if (event.key === this.stateKey) {
        this.refreshState();
      }
    });
  }

  getState(): DeviceState {
    return this.store.getState();
  }

  hasStoredState(): boolean {
    return localStorage.getItem(this.stateKey) !== null;
  }

  updateState(changes: Partial<DeviceState>): void {
    const state = { ...this.readState(), ...changes };
    localStorage.setItem(this.stateKey, JSON.stringify(state));
    this.refreshState();
  }

  /** Also picks up a write of the other instance whose storage event has not arrived yet. */
  refreshState(): void {
    this.store.setState(state => replaceEqualDeep(state, this.readState()));
  }

  /** Calls `listener` when the primitive value that `select` returns changes. */
  watchState<Value>(
    select: (state: DeviceState) => Value,
    listener: (value: Value) => void,
  ): Unsubscribe {
    return this.store.subscribe((state, previousState) => {
      if (select(state) !== select(previousState)) {
        listener(select(state));
      }
    });
  }

  getTimeMs(): number {
    return Date.now() + this.getState().clockOffsetMs;
  }

  /** A user changes a permission in the settings app, so the app sees itself leave the foreground and return. */
  setPermission(name: PermissionName, setting: PermissionSetting): void {
    this.updateState({ [getPermissionKey(name)]: setting });
    this.emitEvent('settingsVisited', null);
  }

  killApp(): void {
    this.updateState({ isAppRunning: false });
  }

  /** Starts the app, or returns it to the foreground. */
  launchApp(): void {
    this.updateState({ isAppRunning: true, isForeground: true });
  }

  openLink(url: string): void {
    if (this.getState().isAppRunning) {
      this.emitEvent('link', url);
    } else {
      this.updateState({ launchUrl: url });
    }
    this.launchApp();
  }

  openNotification(notificationId: string): void {
    const { notifications } = this.getState();
    const notification = notifications.find(({ id }) => id === notificationId);
    if (notification) {
      this.updateState({
        notifications: notifications.filter(other => other !== notification),
      });
      this.openLink(notification.url);
    }
  }

  emitEvent<Name extends keyof DeviceEvents>(
    name: Name,
    payload: DeviceEvents[Name],
  ): void {
    const channel = this.openChannel(name);
    channel.postMessage(payload);
    channel.close();
  }

  subscribeToEvent<Name extends keyof DeviceEvents>(
    name: Name,
    listener: (payload: DeviceEvents[Name]) => void,
  ): Unsubscribe {
    const channel = this.openChannel(name);
    channel.onmessage = event => listener(event.data);
    return () => channel.close();
  }

  private openChannel(name: keyof DeviceEvents): BroadcastChannel {
    return new BroadcastChannel(`${this.storagePath}/${name}`);
  }

  private readState(): DeviceState {
    return {
      ...INITIAL_DEVICE_STATE,
      ...JSON.parse(localStorage.getItem(this.stateKey) ?? '{}'),
    };
  }
}
