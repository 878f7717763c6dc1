import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { remove } from 'es-toolkit';
import type { SeededRandom } from '../environment/SeededRandom';
import type { SimulatedDevice } from '../environment/SimulatedDevice';
import type { Simulation } from '../Simulation';
import { DEVICE_FAULTS } from './deviceFaults';
import { SERVER_FAULTS } from './serverFaults';
import type { SimulatedFault } from './types';

export type FaultSet = [name: string, fault: SimulatedFault][];

/** Each seed omits some kinds of fault, so the others coincide more often. */
export function drawFaultSet(random: SeededRandom): FaultSet {
  return Object.entries({ ...DEVICE_FAULTS, ...SERVER_FAULTS }).filter(() =>
    random.drawBoolean(0.7),
  );
}

export async function injectFault(
  simulation: Simulation,
  device: SimulatedDevice,
  faultSet: FaultSet,
): Promise<void> {
  const { log, network, random, recoveries } = simulation;
  const selected = random.drawWeightedItem(
    faultSet.filter(([name]) => !device.activeFaults.has(name)),
    ([, { weight }]) => weight,
  );
  if (!selected) {
    return;
  }
  const [name, fault] = selected;
  const recover = await fault.inject({
    simulation,
    device,
    countOccurrence: () => log.countEvent('fault', name, device.name),
  });
  if (recover) {
    device.activeFaults.add(name);
    recoveries.push({
      stepIndex: network.stepIndex + random.drawInteger(2, 25),
      recover() {
        log.lines.push(`end of fault: ${name} ${device.name}`);
        device.activeFaults.delete(name);
        return recover();
      },
    });
  }
  await flushMicrotasks();
}

export async function endDueFaults({ network, recoveries }: Simulation) {
  const dueRecoveries = remove(
    recoveries,
    ({ stepIndex }) => stepIndex <= network.stepIndex,
  );
  for (const { recover } of dueRecoveries) {
    await recover();
    await flushMicrotasks();
  }
}
