import type { Mutation, PushResponse } from '@swathline/domain';
import { isEqual, omit } from 'es-toolkit';
import {
  readJsonBody,
  type WireRequest,
  type WireResponse,
} from '../../adapters';
import type { Replica } from '../environment/Replica';
import { getUploadedRowId } from '../environment/SimulatedNetwork';
import { assertGuarantee } from '../GuaranteeViolation';
import { canDispatch } from '../model/ModelState';
import type { SavedChange } from '../model/SavedChange';
import { registerSavedChanges } from '../registerSavedChanges';
import type { Simulation } from '../Simulation';

/** Counts a new record that arrives after a dispatcher has acted against its job. */
function countCrossedWork({ log, model }: Simulation, change: SavedChange) {
  const { entity, payload } = change.mutation;
  if (entity !== 'record' || !change.isCreation || change.wasApplied) {
    return;
  }
  const getValues = (id: unknown) => model.state.rows.get(String(id))?.values;
  const job = getValues(payload.jobId);
  const circumstances = {
    'lost job': !job,
    'cancelled job': job?.isCancelled,
    'reassigned job': job && job.assigneeId !== change.memberId,
    'deleted field': getValues(payload.fieldId)?.deleted,
  };
  for (const [name, holds] of Object.entries(circumstances)) {
    if (holds) {
      log.countEvent('fault', `record arrives for a ${name}`);
    }
  }
}

function checkPush(
  simulation: Simulation,
  replica: Replica,
  items: Mutation[],
  { results }: PushResponse,
): void {
  const { clock, log, model } = simulation;
  registerSavedChanges(simulation, replica);
  for (const [index, item] of items.entries()) {
    const change = model.savedChanges.get(item.id);
    const result = results[index];
    const details = { sender: replica.name, item, change };
    assertGuarantee(
      'G7',
      change?.replicaName === replica.name,
      "item sent with another member's session",
      details,
    );
    assertGuarantee(
      'G1',
      isEqual(omit(item, ['createdAt']), omit(change.mutation, ['createdAt'])),
      'item changed after it was saved',
      details,
    );
    assertGuarantee('G1', result?.id === item.id, 'item unanswered', details);
    const verdict = model.state.appliedItemIds.has(item.id)
      ? 'replay'
      : `${result.status}${'code' in result ? ` (${result.code})` : ''}`;
    log.countEvent(
      'verdict',
      verdict === 'applied' && change.wasApplied
        ? 'applied again after a restore'
        : verdict,
      `${replica.name} ${item.id} ${item.entity} ${item.entityId}`,
    );
    countCrossedWork(simulation, change);
    const timeMs = Math.min(item.createdAt, clock.getTimeMs());
    model.receiveVerdict(change, result, timeMs);
  }
}

/** Runs for each request that the server handles, whether or not the response reaches the device. */
export function checkExchange(
  simulation: Simulation,
  request: WireRequest,
  { status, body, headers: responseHeaders }: WireResponse,
): void {
  const { path, headers } = request;
  // A track download; checkServer covers access to files.
  if (responseHeaders['content-type'] === 'application/octet-stream') {
    return;
  }
  const json = JSON.parse(Buffer.from(body).toString());
  if (status >= 500 || status === 400) {
    throw new Error(`${path} answered ${status}: ${JSON.stringify(json)}`);
  }
  assertGuarantee(
    'G7',
    !getUploadedRowId(request) || json.code !== 'forbidden',
    "file sent with another member's session",
    { path },
  );
  const token = headers.authorization?.replace('Bearer ', '') ?? '';
  const replica = simulation.replicasByToken.get(token);
  if (!replica || !('rows' in json)) {
    return;
  }
  const response: PushResponse = json;
  const { id, operationId } = replica.account;
  const member = simulation.model.state.rows.get(id)?.values;
  for (const row of Object.values(response.rows).flat()) {
    assertGuarantee(
      'G7',
      ('operationId' in row ? row.operationId : row.id) === operationId &&
        !member?.isRemoved &&
        (canDispatch(member) || !('sentAt' in row) || row.sentAt !== null),
      'response holds a row that the member may not read',
      { replica: replica.name, row },
    );
  }
  if (path === '/sync') {
    replica.addPulledRows(json);
  } else if (path === '/sync/push') {
    const { items } = readJsonBody(request) as { items: Mutation[] };
    checkPush(simulation, replica, items, response);
  }
}
