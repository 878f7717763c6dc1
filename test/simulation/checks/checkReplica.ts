import type { Entity } from '@swathline/domain';
import { isEqual, keyBy, union } from 'es-toolkit';
import { listUnsentChanges } from '../../../src/sync/listUnsentChanges';
import type { Replica } from '../environment/Replica';
import { assertGuarantee, type Guarantee } from '../GuaranteeViolation';
import { listRefusalReasons } from '../model/listRefusalReasons';
import { canDispatch } from '../model/ModelState';
import { getMergeRule } from '../model/modelValues';
import { registerSavedChanges } from '../registerSavedChanges';
import type { Simulation } from '../Simulation';

/** Apart from `ignoredRowIds`, the replica has sent everything and equals the server's view for its member. */
export async function checkConvergence(
  { model, server }: Simulation,
  replica: Replica,
  ignoredRowIds: readonly unknown[] = [],
): Promise<void> {
  const getLabel = (guarantee: Guarantee) =>
    ignoredRowIds.length > 0 ? 'G5' : guarantee;
  const pendingItem = replica
    .listPendingItems()
    .find(item => !ignoredRowIds.includes(item.entityId));
  assertGuarantee(getLabel('G1'), !pendingItem, 'item is never sent', {
    replica: replica.name,
    pendingItem,
  });
  const { id: memberId, operationId } = replica.account;
  const seesDrafts = canDispatch(model.state.rows.get(memberId)?.values);
  const indexRows = (rows: Entity[]) => keyBy(rows, row => row.id);
  const expectedRows = indexRows(
    (await server.listRows(operationId))
      .map(({ row }) => row)
      .filter(row => seesDrafts || !('sentAt' in row) || row.sentAt !== null),
  );
  const actualRows = indexRows(replica.listAllRows());
  for (const id of union(Object.keys(expectedRows), Object.keys(actualRows))) {
    const [expected, actual] = [expectedRows[id], actualRows[id]];
    assertGuarantee(
      getLabel('G2'),
      ignoredRowIds.includes(id) || isEqual(actual, expected),
      'device differs from the server',
      { replica: replica.name, expected, actual },
    );
  }
}

/** Each saved change is on the server, was withdrawn by its author, or is listed as refused with its values. */
export async function checkSavedChanges(
  simulation: Simulation,
  replica: Replica,
): Promise<void> {
  registerSavedChanges(simulation, replica);
  const { savedChanges, state } = simulation.model;
  const listedChanges = await listUnsentChanges({
    execute: async (sql, parameters) => replica.query(sql, parameters),
  });
  for (const change of savedChanges.values()) {
    const { mutation } = change;
    if (
      change.replicaName !== replica.name ||
      change.isWithdrawn ||
      change.isRedundant ||
      getMergeRule(mutation) === 'receipt' ||
      state.appliedItemIds.has(mutation.id)
    ) {
      continue;
    }
    const listed = listedChanges.find(({ id }) => id === mutation.id);
    const reasons = listRefusalReasons(state, change);
    const unappliedGuarantee = reasons.includes('conflict') ? 'G6' : 'G1';
    assertGuarantee(
      change.wasApplied ? 'G8' : unappliedGuarantee,
      listed?.kind === 'row' &&
        listed.canDiscard &&
        isEqual(listed.content.payload, mutation.payload),
      'saved change is neither on the server nor shown as refused',
      { change, listed },
    );
    assertGuarantee(
      'G8',
      listed.acknowledgedAt === null || reasons.length > 0,
      'lost change is not sent again although the server would apply it',
      { change, listed },
    );
  }
}
