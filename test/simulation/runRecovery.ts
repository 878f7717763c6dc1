import { attemptAsync } from 'es-toolkit';
import { readJsonBody, respondWithError, type Fault } from '../adapters';
import { checkConvergence, checkSavedChanges } from './checks/checkReplica';
import { signInReplica } from './crew';
import type { Replica } from './environment/Replica';
import type { SimulatedDevice } from './environment/SimulatedDevice';
import { getUploadedRowId } from './environment/SimulatedNetwork';
import { endDueFaults } from './faults/injectFault';
import { reinviteRemovedMembers } from './faults/serverFaults';
import { assertGuarantee, GuaranteeViolation } from './GuaranteeViolation';
import { registerSavedChanges } from './registerSavedChanges';
import type { Simulation } from './Simulation';

/** The longest retry delay. */
const ROUND_DURATION_MS = 600_000;
const MAX_ROUND_COUNT = 12;

type ReplicaCheck = (
  replica: Replica,
  device: SimulatedDevice,
) => Promise<void>;

/** Resolves with the device's first violation. Members take turns on a shared device, each until their check passes. */
async function inspectDevice(
  simulation: Simulation,
  device: SimulatedDevice,
  checkReplica: ReplicaCheck,
): Promise<GuaranteeViolation | undefined> {
  const { activeReplica, usedReplicas } = device;
  const findViolation = async (replica: Replica) => {
    const [error] = await attemptAsync(() => checkReplica(replica, device));
    if (error && !(error instanceof GuaranteeViolation)) {
      throw error;
    }
    return error instanceof GuaranteeViolation ? error : undefined;
  };
  let violation = activeReplica && (await findViolation(activeReplica));
  for (const replica of usedReplicas.filter(other => other !== activeReplica)) {
    if (!violation && (violation = await findViolation(replica))) {
      await signInReplica(simulation, device, replica);
    }
  }
  return violation;
}

/** Only time passes and members sign in: nobody refreshes, so devices must notice everything by themselves. */
async function waitUntilPassing(
  simulation: Simulation,
  checkReplica: ReplicaCheck,
): Promise<void> {
  const { clock, devices, log, network } = simulation;
  for (let roundIndex = 1; ; roundIndex++) {
    await network.deliverMessages();
    const sessionCount = simulation.replicasByToken.size;
    let violation: GuaranteeViolation | undefined;
    for (const device of devices) {
      violation =
        (await inspectDevice(simulation, device, checkReplica)) ?? violation;
    }
    if (!violation) {
      return;
    }
    if (roundIndex === MAX_ROUND_COUNT) {
      throw violation;
    }
    log.lines.push(`recovery round ${roundIndex}`);
    if (simulation.replicasByToken.size === sessionCount) {
      clock.advanceTime(ROUND_DURATION_MS);
    }
  }
}

/** The server fails on every push that writes the row, and its upload hangs. */
function createRowBlocker(rowId: string): Fault {
  return (request, forward) => {
    if (getUploadedRowId(request) === rowId) {
      return new Promise(() => {});
    }
    const isBlocked =
      request.path === '/sync/push' &&
      JSON.stringify(readJsonBody(request)).includes(`"entityId":"${rowId}"`);
    return isBlocked
      ? respondWithError('internal_error')(request, forward)
      : forward(request);
  };
}

/** `rowId`, the rows whose changes name it directly or indirectly, and the jobs whose status those affect. */
function listDependentRowIds(
  simulation: Simulation,
  replica: Replica,
  rowId: string,
) {
  registerSavedChanges(simulation, replica);
  const rowIds = [rowId];
  const jobIds: unknown[] = [];
  for (const {
    mutation,
    replicaName,
  } of simulation.model.savedChanges.values()) {
    const json = JSON.stringify(mutation);
    if (rowIds.some(id => json.includes(id))) {
      jobIds.push(mutation.payload.jobId);
      if (replicaName === replica.name) {
        rowIds.push(mutation.entityId);
      }
    }
  }
  return [...rowIds, ...jobIds];
}

/** Blocks one pending row. Returns the G5 check, which unblocks it. */
function blockPendingRow(simulation: Simulation) {
  const target = simulation.random.drawItem(
    simulation.devices.flatMap(device =>
      device.usedReplicas.flatMap(replica =>
        replica
          .listPendingItems()
          .map(({ entityId }) => ({ device, replica, rowId: entityId })),
      ),
    ),
  );
  if (!target) {
    return undefined;
  }
  const { device, replica, rowId } = target;
  simulation.log.countEvent('fault', 'one item always fails', rowId);
  const unblockRow = device.network.injectFault(createRowBlocker(rowId));
  return async () => {
    await waitUntilPassing(simulation, async candidate => {
      if (candidate === replica) {
        const rowIds = listDependentRowIds(simulation, replica, rowId);
        await checkConvergence(simulation, replica, rowIds);
      }
    });
    unblockRow();
  };
}

/** Ends every fault, and waits until each device has caught up. */
export async function runRecovery(simulation: Simulation): Promise<void> {
  const { devices, network, random } = simulation;
  network.faultProbability = 0;
  network.stepIndex = Infinity;
  devices.forEach(device => device.network.clearFaults());
  const checkBlockedRow = random.drawBoolean(0.4)
    ? blockPendingRow(simulation)
    : undefined;
  await endDueFaults(simulation);
  await reinviteRemovedMembers(simulation);
  for (const device of devices) {
    await device.openApp();
  }
  await checkBlockedRow?.();
  await waitUntilPassing(simulation, async (replica, device) => {
    await checkConvergence(simulation, replica);
    await checkSavedChanges(simulation, replica);
    assertGuarantee(
      'G2',
      replica !== device.activeReplica || device.syncStatus.isSocketConnected,
      'socket never reconnects',
      { replica: replica.name },
    );
  });
}
