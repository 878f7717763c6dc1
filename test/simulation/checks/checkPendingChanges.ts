import type { Entity } from '@swathline/domain';
import { isEqual } from 'es-toolkit';
import type { Replica } from '../environment/Replica';
import { assertGuarantee } from '../GuaranteeViolation';
import {
  getMergeRule,
  getStoredValues,
  getWrittenValues,
} from '../model/modelValues';
import type { SavedChange } from '../model/SavedChange';
import { registerSavedChanges } from '../registerSavedChanges';
import type { Simulation } from '../Simulation';

/** True when the visible value is a later edit, to which the pending one will lose on the server too. */
function isSuperseded(row: Entity, property: string, change: SavedChange) {
  const timeMs =
    'workActions' in row
      ? row.workActions[change.memberId]?.at
      : 'propertyTimestamps' in row && row.propertyTimestamps[property];
  return (
    getMergeRule(change.mutation) === 'timestamped' &&
    Number(timeMs) > change.mutation.createdAt
  );
}

/** After a restore, a removal or a role change, the row under an edit can be gone for good reason. */
function hasRestartedDownload(replica: Replica): boolean {
  return (replica.findCheckpoint()?.generation ?? 1) > 1;
}

/** A row whose creation was refused is hidden, although later edits of it can still await their answer. */
function wasCreationRefused(
  { model }: Simulation,
  replica: Replica,
  entityId: string,
): boolean {
  const creation = [...model.savedChanges.values()].find(
    change => change.isCreation && change.mutation.entityId === entityId,
  );
  return (
    creation?.replicaName === replica.name &&
    !creation.wasApplied &&
    !replica.listPendingItems().some(item => item.id === creation.mutation.id)
  );
}

/** G3: each property shows the value of the newest pending change that writes it. */
export function checkPendingChanges(simulation: Simulation, replica: Replica) {
  const items = replica
    .listPendingItems()
    .filter(item => item.kind === 'row' && item.acknowledgedAt === null);
  if (items.length > 0) {
    registerSavedChanges(simulation, replica);
  }
  const checkedKeys = new Set<string>();
  for (const item of items.reverse()) {
    const change = simulation.model.savedChanges.get(item.id);
    assertGuarantee('G7', change, 'outbox holds an unknown item', item);
    const { mutation, memberId, isCreation } = change;
    const row = replica.findRow(mutation.entity, mutation.entityId);
    if (!row) {
      const isExcused =
        !isCreation &&
        (hasRestartedDownload(replica) ||
          wasCreationRefused(simulation, replica, mutation.entityId));
      assertGuarantee('G3', isExcused, 'pending row is not visible', change);
      continue;
    }
    const visibleValues = getStoredValues(row);
    const values = getWrittenValues(mutation, memberId);
    for (const [property, value] of Object.entries(values)) {
      const key = `${row.id}/${property}`;
      assertGuarantee(
        'G3',
        checkedKeys.has(key) ||
          isEqual(visibleValues[property], value) ||
          isSuperseded(row, property, change),
        'pending value is not visible',
        { property, change, row },
      );
      checkedKeys.add(key);
    }
  }
}
