import { test as base, expect, type BrowserContext } from '@playwright/test';
import { getDeviceStateKey } from '../../../dev/simulator/DeviceSimulator';
import type {
  DeviceSettings,
  DeviceState,
} from '../../../dev/simulator/deviceState';
import { signIn } from '../../../server/src/services/auth';
import { TEST_CENTER } from '../../builders';
import { ConsoleMonitor } from './ConsoleMonitor';
import { startTestHarness, type TestHarness } from './startTestHarness';
import { TestDevice } from './TestDevice';
import { TestOperation, type CrewMember } from './TestOperation';
import { VIEWPORTS } from './viewports';

const DEVICE_NAME = 'test';

interface DeviceOptions extends Partial<Omit<DeviceSettings, 'isForeground'>> {
  /** The project's size by default. */
  size?: keyof typeof VIEWPORTS;
  /** The swathline:// link that launches the app. */
  launchUrl?: string;
}

interface Fixtures {
  /** Fails the test on any console error or warning that it does not allow. */
  consoleMonitor: ConsoleMonitor;
  /** An empty operation that only this test uses. */
  operation: TestOperation;
  /** Starts the app on a new device at TEST_CENTER, signed in as `member` unless that is null. */
  openDevice(
    member: CrewMember | null,
    options?: DeviceOptions,
  ): Promise<TestDevice>;
}

export const test = base.extend<Fixtures, { harness: TestHarness }>({
  harness: [
    async ({}, provideFixture) => {
      const harness = await startTestHarness();
      await provideFixture(harness);
      await harness.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ harness }, provideFixture) => provideFixture(harness.url),

  async consoleMonitor({}, provideFixture) {
    const consoleMonitor = new ConsoleMonitor();
    await provideFixture(consoleMonitor);
    expect(consoleMonitor.listUnexpectedMessages()).toEqual([]);
  },

  async context({ context, consoleMonitor }, provideFixture) {
    consoleMonitor.watchContext(context);
    await provideFixture(context);
  },

  async operation({ harness }, provideFixture) {
    await provideFixture(await TestOperation.create(harness.server));
  },

  async openDevice(
    { browser, harness, viewport, consoleMonitor },
    provideFixture,
  ) {
    const contexts: BrowserContext[] = [];
    await provideFixture(async (member, { size, ...settings } = {}) => {
      const state: Partial<DeviceState> = {
        position: TEST_CENTER,
        ...settings,
        isAppRunning: false,
      };
      const localStorage = [
        {
          name: getDeviceStateKey(harness.environment.storageId, DEVICE_NAME),
          value: JSON.stringify(state),
        },
      ];
      const context = await browser.newContext({
        viewport: size ? VIEWPORTS[size] : viewport,
        storageState: {
          cookies: [],
          origins: [{ origin: harness.url, localStorage }],
        },
      });
      contexts.push(context);
      consoleMonitor.watchContext(context);

      const device = new TestDevice(await context.newPage());
      await device.page.goto(`/?device=${DEVICE_NAME}`);
      await device.waitForBoot();
      if (member) {
        await device.beginSession(
          await signIn(harness.server.context, member, '127.0.0.1'),
        );
      }
      await device.launchApp();
      return device;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
