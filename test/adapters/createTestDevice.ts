import type { LoginRequest } from '@swathline/domain';
import type { Clock, CoreDeviceAdapters } from '../../src/device';
import {
  createAppServices,
  type AppServices,
} from '../../src/services/createAppServices';
import type { MemberServices } from '../../src/services/createMemberServices';
import type { SessionState } from '../../src/services/session/SessionManager';
import type { SyncStatus } from '../../src/sync/syncStatus';
import { signInMember } from '../../src/usecases/signInMember';
import { AppProcess } from './AppProcess';
import { createFileStorage } from './createFileStorage';
import { createNetworkAdapters } from './createNetworkAdapters';
import { createSqlDatabaseFactory } from './createSqlDatabaseFactory';
import { ScriptedClock } from './ScriptedClock';
import type { ServerEndpoint } from './serverEndpoint';
import { TestDisk } from './TestDisk';
import { TestInteractions } from './TestInteractions';
import { TestLocation } from './TestLocation';
import { TestNetwork } from './TestNetwork';
import { TestSystem } from './TestSystem';

export interface TestDeviceOptions {
  server: ServerEndpoint;
  /** Pass the same clock to several devices to move them together. */
  clock?: ScriptedClock;
  /** Replaces the scripted clock, for a benchmark. */
  systemClock?: Clock;
}

/** One phone in Node: scripted hardware, and the real app core on top of it. */
export class TestDevice {
  readonly disk = new TestDisk();
  readonly interactions = new TestInteractions();
  readonly clock: ScriptedClock;
  readonly network: TestNetwork;
  readonly system: TestSystem;
  readonly location: TestLocation;
  /** The adapters of the current app process. A kill replaces them. */
  adapters: CoreDeviceAdapters;
  private appProcess = new AppProcess();
  private appServices: AppServices | null = null;

  constructor({
    server,
    clock = new ScriptedClock(),
    systemClock = clock,
  }: TestDeviceOptions) {
    this.clock = clock;
    this.network = new TestNetwork(server);
    this.system = new TestSystem(systemClock);
    this.location = new TestLocation(this.system);
    this.adapters = this.createAdapters();
  }

  /** Launches the app on first use. A test that renders `App` hands it `adapters` instead. */
  get app(): AppServices {
    this.appServices ??= createAppServices(this.adapters);
    return this.appServices;
  }

  get session(): SessionState {
    return this.app.sessionManager.store.getState();
  }

  get member(): MemberServices {
    const { session } = this;
    if (session.status !== 'signedIn') {
      throw new Error(
        `expected a signed-in session, found ${JSON.stringify(session)}`,
      );
    }
    return session.memberServices;
  }

  get syncStatus(): SyncStatus {
    return this.member.syncCoordinator.statusStore.getState();
  }

  /** Resolves after the first sync. */
  async signIn({ email, password }: LoginRequest): Promise<MemberServices> {
    await signInMember(this.app, { email, password });
    await this.waitUntilIdle();
    return this.member;
  }

  /** Pull to refresh, then `waitUntilIdle`. */
  async syncNow(): Promise<void> {
    await this.member.syncCoordinator.syncNow();
    await this.waitUntilIdle();
  }

  /** Resolves when no sync request or session transition is running. */
  async waitUntilIdle(): Promise<void> {
    const sessionManager = this.appServices?.sessionManager;
    await sessionManager?.waitUntilIdle();
    const session = sessionManager?.store.getState();
    if (session?.status === 'signedIn') {
      await session.memberServices.syncCoordinator.waitUntilIdle();
      await sessionManager?.waitUntilIdle();
    }
  }

  async advanceTime(durationMs: number): Promise<void> {
    this.clock.advanceTime(durationMs);
    await this.waitUntilIdle();
  }

  /** Ends the process at once: an open transaction rolls back, and no app code gets to clean up. */
  killApp(): void {
    this.appProcess.kill();
    this.appProcess = new AppProcess();
    this.appServices = null;
    this.adapters = this.createAdapters();
  }

  /** Resolves once the stored session is restored; sync may still be running. */
  async restartApp(): Promise<void> {
    this.killApp();
    await this.app.sessionManager.waitUntilIdle();
  }

  dispose(): void {
    this.appProcess.kill();
    this.disk.uninstallApp();
  }

  private createAdapters(): CoreDeviceAdapters {
    const { appProcess, disk } = this;
    const fileStorage = createFileStorage(disk, appProcess);
    return {
      fileStorage,
      openSqlDatabase: createSqlDatabaseFactory(disk, appProcess),
      secureStorage: disk.createKeyValueStorage(appProcess, disk.secureItems),
      preferenceStorage: disk.createKeyValueStorage(
        appProcess,
        disk.preferenceItems,
      ),
      ...createNetworkAdapters(this.network, appProcess, fileStorage),
      ...this.system.createAdapters(appProcess),
      ...this.location.createAdapters(appProcess),
      ...this.interactions.createAdapters(appProcess, fileStorage),
    };
  }
}

export function createTestDevice(options: TestDeviceOptions): TestDevice {
  return new TestDevice(options);
}
