import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { RefusalError } from '@swathline/domain';
import type { SimulatedDevice } from './environment/SimulatedDevice';
import { GuaranteeViolation } from './GuaranteeViolation';
import type { Simulation } from './Simulation';

export type Outcome<Result> =
  | { status: 'confirmed'; result: Result }
  | { status: 'refused' | 'interrupted'; error: unknown };

/** No message is delivered while `runUseCase` runs, except responses that arrive as it begins. */
export async function runOnDevice<Result>(
  { network }: Simulation,
  device: SimulatedDevice,
  runUseCase: () => Promise<Result>,
): Promise<Outcome<Result>> {
  const { interruptionCount } = device;
  const running = runUseCase();
  network.deliverResponsesAtOnce(device.name);
  const flushing = flushMicrotasks();
  try {
    const result = await Promise.race([
      running,
      flushing.then(() => Promise.reject(BLOCKED)),
    ]);
    return { status: 'confirmed', result };
  } catch (error) {
    if (device.interruptionCount > interruptionCount) {
      return { status: 'interrupted', error };
    }
    if (error instanceof RefusalError) {
      return { status: 'refused', error };
    }
    throw error;
  } finally {
    await flushing;
  }
}

const BLOCKED = new GuaranteeViolation(
  'G5',
  'use case waits for the network or a timer',
  {},
);
