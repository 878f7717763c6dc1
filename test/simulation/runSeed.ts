import { inspect } from 'node:util';
import { millisecondsInDay } from 'date-fns/constants';
import { performAction } from './actions/performAction';
import { checkCursor } from './checks/checkCursor';
import { checkExchange } from './checks/checkExchange';
import { checkPendingChanges } from './checks/checkPendingChanges';
import { checkServer } from './checks/checkServer';
import { createCrew, signInReplica } from './crew';
import { runDeterministically } from './environment/runDeterministically';
import { SeededRandom } from './environment/SeededRandom';
import type { SimulatedDevice } from './environment/SimulatedDevice';
import type { SimulationServer } from './environment/SimulationServer';
import { DiskFullError } from './faults/deviceFaults';
import {
  drawFaultSet,
  endDueFaults,
  injectFault,
  type FaultSet,
} from './faults/injectFault';
import { createBackup } from './faults/serverFaults';
import { GuaranteeViolation } from './GuaranteeViolation';
import { runRecovery } from './runRecovery';
import type { SeedResult } from './SeedResult';
import { Simulation } from './Simulation';

const STEP_COUNT = 30;
const FAULT_PROBABILITY = 0.4;
const BACKUP_PROBABILITY = 0.03;
/** The probability of a pause of two weeks. At most two occur, so no backup is older than 30 days. */
const LONG_PAUSE_PROBABILITY = 0.1;
const LONG_PAUSE_STEP_INDEXES = [10, 20];

/** How often each device's user acts, and what they do before the first fault. */
const USAGE: Record<string, { weight: number; firstActions?: string[] }> = {
  office: {
    weight: 5,
    firstActions: [
      'createField',
      'createField',
      'saveProduct',
      'createJob',
      'createJob',
      'createJob',
      'createJob',
    ],
  },
  leadPhone: { weight: 5 },
  pilotPhone: { weight: 4 },
  truckPhone: { weight: 1.5 },
  tablet: { weight: 4 },
  ownerPhone: { weight: 1.5, firstActions: ['createField', 'createJob'] },
};

async function setUpCrew(simulation: Simulation): Promise<void> {
  await createCrew(simulation);
  await createBackup(simulation);
  for (const device of simulation.devices) {
    await signInReplica(simulation, device, device.replicas[0]);
    await simulation.network.deliverMessages();
    for (const actionName of USAGE[device.name]?.firstActions ?? []) {
      await performAction(simulation, device, actionName);
    }
    await simulation.network.deliverMessages();
  }
  if (simulation.random.drawBoolean(0.7)) {
    await createBackup(simulation);
  }
}

function checkDevice(simulation: Simulation, device: SimulatedDevice): void {
  for (const { message, cause } of device.system.loggedErrors.splice(0)) {
    // A pull reports its failed write only after its prefetched page arrives, which can be steps later.
    if (!device.hasFailedWrite && !(cause instanceof DiskFullError)) {
      throw new Error(`${device.name} logged "${message}"`, { cause });
    }
  }
  device.hasFailedWrite = false;
  for (const replica of device.usedReplicas) {
    checkPendingChanges(simulation, replica);
    checkCursor(replica);
  }
}

function drawPauseMs({ network, random }: Simulation): number {
  if (
    LONG_PAUSE_STEP_INDEXES.includes(network.stepIndex) &&
    random.drawBoolean(LONG_PAUSE_PROBABILITY)
  ) {
    return 14 * millisecondsInDay;
  }
  return random.drawBoolean(0.05)
    ? 65_000
    : random.drawItem([0, 200, 1000, 3000]);
}

async function runStep(simulation: Simulation, faultSet: FaultSet) {
  const { clock, devices, log, network, random } = simulation;
  log.lines.push(`step ${network.stepIndex} at ${clock.getTimeMs()}`);
  await endDueFaults(simulation);
  const device = random.drawWeightedItem(
    devices,
    ({ name }) => USAGE[name]?.weight ?? 0,
  );
  if (device) {
    if (random.drawBoolean(FAULT_PROBABILITY)) {
      await injectFault(simulation, device, faultSet);
    }
    for (let count = random.drawItem([0, 1, 2, 2, 3, 4]); count > 0; count--) {
      await performAction(simulation, device);
    }
  }
  if (random.drawBoolean(BACKUP_PROBABILITY)) {
    await createBackup(simulation);
  }
  clock.advanceTime(drawPauseMs(simulation));
  await network.deliverMessages(random.drawItem([0, 1, 2, 4, 6, 14]));
  devices.forEach(checked => checkDevice(simulation, checked));
}

async function runSimulation(simulation: Simulation): Promise<void> {
  const { devices, network, random, server } = simulation;
  const { config } = server.context;
  network.onExchange = (request, response) =>
    checkExchange(simulation, request, response);
  await server.storage.clearData();
  config.syncPageRowLimit = 2000;
  await setUpCrew(simulation);

  config.syncPageRowLimit = random.drawItem([6, 15, 2000, 2000]);
  network.faultProbability = random.drawItem([0.01, 0.03, 0.06]);
  const faultSet = drawFaultSet(random);
  for (; network.stepIndex < STEP_COUNT; network.stepIndex++) {
    await runStep(simulation, faultSet);
  }

  await runRecovery(simulation);
  devices.forEach(device => checkDevice(simulation, device));
  await checkServer(simulation);
}

export async function runSeed(
  server: SimulationServer,
  seed: number,
): Promise<SeedResult> {
  const simulation = new Simulation(server, seed);
  const { clock, devices, log } = simulation;
  const failure = await runDeterministically(
    clock,
    new SeededRandom(`ids/${seed}`),
    () => runSimulation(simulation),
  ).then(
    () => null,
    error =>
      error instanceof GuaranteeViolation ? error.message : inspect(error),
  );
  devices.forEach(device => device.dispose());
  return { seed, failure, counts: log.counts, trace: log.lines };
}
