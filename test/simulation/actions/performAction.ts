import { isEqual, pick, pull } from 'es-toolkit';
import { signInReplica } from '../crew';
import type { SimulatedDevice } from '../environment/SimulatedDevice';
import { assertGuarantee } from '../GuaranteeViolation';
import { canDispatch } from '../model/ModelState';
import { getWrittenValues } from '../model/modelValues';
import { registerSavedChanges } from '../registerSavedChanges';
import { runOnDevice } from '../runOnDevice';
import type { Simulation } from '../Simulation';
import { CATALOG_ACTIONS, FIELD_ACTIONS } from './catalogActions';
import { CREW_ACTIONS } from './crewActions';
import { DISPATCH_ACTIONS } from './dispatchActions';
import { EDITOR_ACTIONS } from './editors';
import { RECORDING_ACTIONS } from './recordingActions';
import { SYNC_ACTIONS } from './syncActions';
import type { Actor, PreparedAction } from './types';

const MEMBER_ACTIONS = {
  ...CREW_ACTIONS,
  ...FIELD_ACTIONS,
  ...RECORDING_ACTIONS,
  ...SYNC_ACTIONS,
};
const DISPATCHER_ACTIONS = {
  ...MEMBER_ACTIONS,
  ...CATALOG_ACTIONS,
  ...DISPATCH_ACTIONS,
  ...EDITOR_ACTIONS,
};

async function runAction(actor: Actor, name: string, action: PreparedAction) {
  const { simulation, device, replica, member } = actor;
  const seenItemIds = replica.getVersionItemIds();
  if (action.openedRow && 'versionItemId' in action.openedRow) {
    seenItemIds.set(action.openedRow.id, action.openedRow.versionItemId);
  }
  const outcome = await runOnDevice(simulation, device, action.run);
  simulation.log.countEvent(
    'action',
    outcome.status === 'confirmed' ? name : `any, ${outcome.status}`,
    `${replica.name} ${name}`,
  );
  const changes = registerSavedChanges(simulation, replica, seenItemIds);
  if (outcome.status !== 'confirmed') {
    assertGuarantee(
      'G4',
      !action.isFieldWork || outcome.status === 'interrupted',
      'own work refused on the device',
      { name, error: String(outcome.error) },
    );
    return;
  }
  for (const intent of action.intents) {
    const isQueued = changes.some(
      ({ mutation }) =>
        mutation.entity === intent.entity &&
        mutation.entityId === intent.entityId &&
        isEqual(
          pick(
            getWrittenValues(mutation, member.id),
            Object.keys(intent.values),
          ),
          intent.values,
        ),
    );
    assertGuarantee('G1', isQueued, 'confirmed save is not in the outbox', {
      intent,
      changes,
    });
  }
}

/** The device's user opens the app, and signs in or does one thing: `actionName`, or else a random action. */
export async function performAction(
  simulation: Simulation,
  device: SimulatedDevice,
  actionName?: string,
): Promise<void> {
  const { random } = simulation;
  await device.openApp();
  const replica = device.activeReplica;
  const member = replica?.findRow('member', replica.account.id);
  if (!replica || !member) {
    return signInReplica(simulation, device, random.drawItem(device.replicas));
  }
  registerSavedChanges(simulation, replica);
  const context = device.member;
  const actor = { simulation, random, device, replica, member, context };
  const candidates = Object.entries(
    canDispatch(member) ? DISPATCHER_ACTIONS : MEMBER_ACTIONS,
  ).filter(([name]) => name === (actionName ?? name));
  const drawCandidate = () =>
    random.drawWeightedItem(candidates, ([, { weight }]) => weight);
  for (let candidate; (candidate = drawCandidate());) {
    const [name, { prepare }] = candidate;
    const action = prepare(actor);
    if (action) {
      return runAction(actor, name, action);
    }
    pull(candidates, [candidate]);
  }
}
