import type { ErrorLog } from '../device';

/** shutdown: the app is closing and the member stays signed in, so an open recording stays resumable. */
export type StopReason =
  'signedOut' | 'memberChanged' | 'memberRemoved' | 'shutdown';

/** Long-running work of one member. An expired session does not stop it: a recording continues. */
export interface MemberService {
  /** Must not wait for the network. */
  start?(): void | Promise<void>;
  /** The database is still open. */
  stop?(reason: StopReason): void | Promise<void>;
}

/** Starts in list order and stops in reverse. One service's failure does not affect the others. */
export function combineServices(
  services: readonly MemberService[],
  errorLog: ErrorLog,
) {
  async function runStep(name: string, step: () => void | Promise<void>) {
    try {
      await step();
    } catch (error) {
      errorLog.logError(`member service failed to ${name}`, error);
    }
  }
  return {
    async start() {
      for (const service of services) {
        await runStep('start', () => service.start?.());
      }
    },
    async stop(reason: StopReason) {
      for (const service of [...services].reverse()) {
        await runStep('stop', () => service.stop?.(reason));
      }
    },
  };
}
