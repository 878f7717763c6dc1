import type { Member, PushResult } from '@swathline/domain';
import { isEqual, pick } from 'es-toolkit';
import { assertGuarantee } from '../GuaranteeViolation';
import { listRefusalReasons } from './listRefusalReasons';
import { createModelRow, type ModelRow, type ModelState } from './ModelState';
import { getMergeRule, getWrittenValues, type Values } from './modelValues';
import type { SavedChange } from './SavedChange';

const changesRow = (row: ModelRow, values: Values) =>
  Object.entries(values).some(
    ([property, value]) => !isEqual(row.values[property], value),
  );

/**
 * A second implementation of the merge rules; this directory imports only types from the product.
 * It receives the items in the server's order, checks each verdict and computes the expected rows.
 */
export class ReferenceModel {
  state: ModelState = { rows: new Map(), appliedItemIds: new Set() };
  /** By item id. Unlike `state`, a restore does not affect it. */
  readonly savedChanges = new Map<string, SavedChange>();

  /** For the outcome of an admin command. */
  setMember(member: Member): void {
    const row =
      this.state.rows.get(member.id) ??
      createModelRow({
        ...pick(member, ['id', 'operationId']),
        entity: 'member',
        authorId: null,
        createdAtMs: 0,
      });
    Object.assign(
      row.values,
      pick(member, ['role', 'canDispatch', 'isRemoved']),
    );
    this.state.rows.set(row.id, row);
  }

  /** `timeMs` is the item's timestamp, or the server's time if that is earlier. */
  receiveVerdict(change: SavedChange, result: PushResult, timeMs: number) {
    const { mutation } = change;
    const details = { change, result };
    if (this.state.appliedItemIds.has(mutation.id)) {
      const isApplied = result.status === 'applied';
      assertGuarantee('G1', isApplied, 'replayed item refused', details);
      return;
    }
    const reasons = listRefusalReasons(this.state, change);
    if (result.status === 'applied') {
      const isPermitted = !reasons.includes('forbidden');
      assertGuarantee('G7', isPermitted, 'forbidden item applied', details);
      this.applyChange(change, timeMs);
      return;
    }
    assertGuarantee('G4', !isFieldWork(change), 'own work refused', details);
    assertGuarantee(
      'G1',
      reasons.includes(result.status === 'conflict' ? 'conflict' : result.code),
      'item refused without cause',
      { ...details, reasons },
    );
  }

  private applyChange(change: SavedChange, timeMs: number): void {
    const { mutation, memberId, operationId } = change;
    const { rows, appliedItemIds } = this.state;
    const isNewRow = !rows.has(mutation.entityId);
    const row =
      rows.get(mutation.entityId) ??
      createModelRow({
        id: mutation.entityId,
        entity: mutation.entity,
        operationId,
        authorId: memberId,
        createdAtMs: timeMs,
      });
    let values = getWrittenValues(mutation, memberId);
    const rule = getMergeRule(mutation);
    // The initial values of a record or track lose to any amendment.
    if (rule === 'timestamped' && (!isNewRow || row.entity === 'load')) {
      values = this.selectWinningValues(row, change, values, timeMs);
    }
    const hasEffect = changesRow(row, values);
    if (rule === 'versioned') {
      this.addVersion(row, change, hasEffect);
    }
    Object.assign(row.values, values);
    row.revision += Number(hasEffect);
    if (row.values.isSent) {
      row.assigneeIds.push(row.values.assigneeId);
    }
    rows.set(row.id, row);
    appliedItemIds.add(mutation.id);
    change.wasApplied = true;
    change.isRedundant = !hasEffect;
  }

  private selectWinningValues(
    row: ModelRow,
    change: SavedChange,
    values: Values,
    timeMs: number,
  ): Values {
    const properties = Object.keys(values).filter(property => {
      const lastWrite = row.lastWrites[property];
      const rival = this.savedChanges.get(lastWrite?.itemId ?? '');
      // Between two edits on one device, the later one must win whatever its clock said.
      return rival?.replicaName === change.replicaName &&
        rival.index < change.index
        ? true
        : timeMs >= (lastWrite?.timeMs ?? 0);
    });
    for (const property of properties) {
      row.lastWrites[property] = { itemId: change.mutation.id, timeMs };
    }
    return pick(values, properties);
  }

  /** Uses what the author saw, never the base that the item claims. */
  private addVersion(row: ModelRow, change: SavedChange, hasEffect: boolean) {
    let { seenItemId } = change;
    while (seenItemId !== null && !row.versionItemIds.includes(seenItemId)) {
      seenItemId = this.savedChanges.get(seenItemId)?.seenItemId ?? null;
    }
    const unseenEdits = row.versionItemIds
      .slice(row.versionItemIds.indexOf(seenItemId ?? '') + 1)
      .map(itemId => this.savedChanges.get(itemId))
      .filter(edit => edit?.replicaName !== change.replicaName);
    assertGuarantee(
      'G6',
      !hasEffect || unseenEdits.length === 0,
      'edit applied over a version that its author never saw',
      { change, unseenEdits },
    );
    const successor = [...this.savedChanges.values()].find(
      other =>
        other.seenItemId === change.mutation.id &&
        getMergeRule(other.mutation) === 'versioned' &&
        this.state.appliedItemIds.has(other.mutation.id),
    );
    assertGuarantee(
      'G8',
      !(hasEffect && change.wasApplied && successor),
      'lost edit applied after the edit that replaced it',
      { change, successor },
    );
    if (hasEffect || row.versionItemIds.at(-1) === change.seenItemId) {
      row.versionItemIds.push(change.mutation.id);
    }
  }
}

function isFieldWork({ mutation, isCreation }: SavedChange): boolean {
  return (
    mutation.entity === 'track' ||
    (isCreation && ['record', 'photo'].includes(mutation.entity))
  );
}
