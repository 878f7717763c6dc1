import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { TestDevice, type TestDeviceOptions } from '../../adapters';
import { Replica, type Account } from './Replica';

export class SimulatedDevice extends TestDevice {
  /** One for each member who uses the device. */
  readonly replicas: [Replica, ...Replica[]];
  /** The lasting faults in effect, by name. */
  readonly activeFaults = new Set<string>();
  /** Kills and writes refused by a full disk; a use case during which it rises may fail. */
  interruptionCount = 0;
  /** A full disk has refused a write in this step, so the app may log errors. */
  hasFailedWrite = false;

  constructor(
    readonly name: string,
    [firstAccount, ...otherAccounts]: [Account, ...Account[]],
    options: TestDeviceOptions,
  ) {
    super(options);
    this.disk.memoryDatabases = new Map();
    const createReplica = (account: Account) =>
      new Replica(`${account.name}@${name}`, account, this.disk);
    this.replicas = [
      createReplica(firstAccount),
      ...otherAccounts.map(createReplica),
    ];
  }

  /** The signed-in member's. Launches the app if it is not running. */
  get activeReplica(): Replica | undefined {
    const { session } = this;
    return this.replicas.find(
      ({ account }) =>
        session.status === 'signedIn' &&
        session.memberServices.memberId === account.id,
    );
  }

  get usedReplicas(): Replica[] {
    return this.replicas.filter(replica => replica.hasSchema);
  }

  /** Launches the app if necessary, and brings it to the foreground. */
  async openApp(): Promise<void> {
    if (
      this.session.status === 'signedOut' &&
      this.session.reason === 'storageFailed'
    ) {
      void this.restartApp();
    }
    this.system.setForeground(true);
    await flushMicrotasks();
  }

  override killApp(): void {
    this.interruptionCount += 1;
    super.killApp();
  }

  override dispose(): void {
    super.dispose();
    this.disk.memoryDatabases?.forEach(connection => connection.close());
  }
}
