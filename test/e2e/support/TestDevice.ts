import type { Page } from '@playwright/test';
import type {
  LonLat,
  Polygon,
  PushMessage,
  SessionResponse,
} from '@swathline/domain';
import type { MapSnapshot } from '../../../dev/adapters/map/MapRegistry';
import type {} from '../../../dev/device/DeviceControls';
import type {
  DeviceSettings,
  DeviceState,
  PermissionSetting,
  Trip,
} from '../../../dev/simulator/deviceState';
import {
  planRoadTrip,
  planSprayTrip,
  SPRAY_PROFILES,
} from '../../../dev/simulator/planTrips';
import type { PermissionName } from '../../../src/device';

const TRIP_TIME_SCALE = 60;

/** One simulated device. `page` is its screen; the methods are the harness controls. */
export class TestDevice {
  constructor(readonly page: Page) {}

  /** Includes what the app handed to the system: notifications, lastOpenedUrl, clipboardText, backgroundNotice. */
  getState(): Promise<DeviceState> {
    return this.page.evaluate(() => window.deviceControls.simulator.getState());
  }

  updateSettings(settings: Partial<DeviceSettings>): Promise<void> {
    return this.page.evaluate(
      changes => window.deviceControls.simulator.updateState(changes),
      settings,
    );
  }

  /** Changes a permission as the settings app does, so that the app checks it again. */
  setPermission(
    ...parameters: [PermissionName, PermissionSetting]
  ): Promise<void> {
    return this.page.evaluate(
      values => window.deviceControls.simulator.setPermission(...values),
      parameters,
    );
  }

  async waitForBoot(): Promise<void> {
    await this.page.waitForFunction(() => 'deviceControls' in window);
  }

  /** Signs in without the screens. */
  beginSession(session: SessionResponse): Promise<void> {
    return this.page.evaluate(
      value => window.deviceControls.beginSession(value),
      session,
    );
  }

  /** Ends the app's process at once. Storage and settings remain, and can be changed before `launchApp`. */
  async killApp(): Promise<void> {
    await Promise.all([
      this.page.waitForEvent('load'),
      // The timer lets evaluate return before the navigation destroys its context.
      this.page.evaluate(
        () => void setTimeout(() => window.deviceControls.simulator.killApp()),
      ),
    ]);
    await this.waitForBoot();
  }

  launchApp(): Promise<void> {
    return this.page.evaluate(() =>
      window.deviceControls.simulator.launchApp(),
    );
  }

  async restartApp(): Promise<void> {
    await this.killApp();
    await this.launchApp();
  }

  /** Delivers a swathline:// link, and launches the app if it is not running. */
  openLink(url: string): Promise<void> {
    return this.page.evaluate(
      value => window.deviceControls.simulator.openLink(value),
      url,
    );
  }

  firePush(message: PushMessage): Promise<void> {
    return this.page.evaluate(
      value => window.deviceControls.simulator.emitEvent('pushMessage', value),
      message,
    );
  }

  /** Resolves on arrival. The device clock advances by the trip's simulated duration. */
  async followTrip(trip: Trip, timeScale = TRIP_TIME_SCALE): Promise<void> {
    await this.updateSettings({ trip, timeScale });
    await this.page.waitForFunction(
      () => window.deviceControls.simulator.getState().trip === null,
      null,
      { timeout: 0 },
    );
  }

  async driveTo(destination: LonLat): Promise<void> {
    const { position } = await this.getState();
    await this.followTrip(planRoadTrip(position, destination));
  }

  /** Flies from the current position to `boundary`, then its first `passCount` spray passes. */
  flyField(boundary: Polygon, passCount = 2): Promise<void> {
    return this.followTrip(
      planSprayTrip(boundary.coordinates[0]!, SPRAY_PROFILES.aerial, passCount),
    );
  }

  /** The scene and viewport of the map on screen; waits for one to appear. */
  async getMapSnapshot(): Promise<MapSnapshot> {
    const handle = await this.page.waitForFunction(() =>
      window.deviceControls.mapRegistry.getSnapshot(),
    );
    return (await handle.jsonValue())!;
  }

  async tapMap(point: LonLat): Promise<void> {
    await this.getMapSnapshot();
    const { x, y } = await this.page.evaluate(
      value => window.deviceControls.mapRegistry.projectPoint(value),
      point,
    );
    await this.page.mouse.click(x, y);
  }

  /** Confirms the open date or time picker with YYYY-MM-DD or HH:mm. */
  async pickDateTime(value: string): Promise<void> {
    const dialog = this.page.locator('dialog');
    await dialog.locator('input').fill(value);
    await dialog.getByRole('button', { name: 'OK' }).click();
  }

  /** The number of taps that `performSteps` makes. */
  async countTaps(performSteps: () => Promise<void>): Promise<number> {
    const handle = await this.page.evaluateHandle(() => {
      const counter = { tapCount: 0 };
      window.addEventListener('pointerdown', () => counter.tapCount++, true);
      return counter;
    });
    await performSteps();
    return (await handle.jsonValue()).tapCount;
  }
}
