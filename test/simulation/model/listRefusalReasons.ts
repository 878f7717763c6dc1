import {
  canDispatch,
  getJobStatus,
  listModelRows,
  type ModelRow,
  type ModelState,
} from './ModelState';
import { getMergeRule } from './modelValues';
import type { SavedChange } from './SavedChange';

function isPermitted(
  { rows }: ModelState,
  { mutation, memberId }: SavedChange,
): boolean {
  const { entity, entityId, payload } = mutation;
  const member = rows.get(memberId)?.values;
  const row = rows.get(entityId);
  const isAuthor = !row || row.authorId === memberId;
  const isAssignee = (job?: ModelRow) =>
    !job || job.assigneeIds.includes(memberId);
  switch (entity) {
    case 'member':
      return entityId === memberId;
    case 'track':
    case 'photo':
      return isAuthor;
    case 'hazard':
      return isAuthor || canDispatch(member);
    case 'record':
      return (
        !row ||
        canDispatch(member) ||
        (isAuthor && !('voiding' in payload || 'reviewedRevision' in payload))
      );
    case 'field':
      return !row || canDispatch(member);
    case 'product':
      return canDispatch(member);
    case 'load':
      return (
        member?.role === 'driver' ||
        canDispatch(member) ||
        isAssignee(rows.get(String(payload.jobId)))
      );
    case 'job':
      return ['timestamped', 'receipt'].includes(getMergeRule(mutation))
        ? isAssignee(row)
        : canDispatch(member);
  }
}

const isJobClosed = (state: ModelState, job: ModelRow) =>
  ['completed', 'cancelled'].includes(getJobStatus(state, job));

/**
 * The refusals of `change` that `state` justifies. "forbidden" and "entity_missing" are mandatory;
 * for the others the condition is only necessary.
 */
export function listRefusalReasons(
  state: ModelState,
  change: SavedChange,
): string[] {
  const { entity, entityId, op, payload } = change.mutation;
  const row = state.rows.get(entityId);
  const values = { ...row?.values, ...payload };
  const parentJob = state.rows.get(String(values.jobId));
  const isUnavailable = (id: unknown) => {
    const referencedValues = state.rows.get(String(id))?.values;
    return (
      !referencedValues ||
      referencedValues.deleted ||
      referencedValues.isRemoved
    );
  };
  const followsUnappliedEdit =
    change.ownBaseItemId !== null &&
    !state.appliedItemIds.has(change.ownBaseItemId);
  const conditions = {
    forbidden: !isPermitted(state, change),
    entity_missing: entity === 'load' ? !parentJob : !row && !change.isCreation,
    conflict:
      getMergeRule(change.mutation) === 'versioned' &&
      row &&
      (row.versionItemIds.at(-1) !== change.seenItemId || followsUnappliedEdit),
    in_use:
      op === 'delete' &&
      listModelRows(state, 'job').some(
        job =>
          !job.values.deleted &&
          !isJobClosed(state, job) &&
          JSON.stringify(job.values).includes(entityId),
      ),
    job_not_sent: entity === 'load' && !parentJob?.values.isSent,
    ...(entity === 'job' && {
      not_deletable: op === 'delete' && values.isSent,
      job_closed: row && isJobClosed(state, row),
      assignee_unavailable: isUnavailable(values.assigneeId),
      field_unavailable: (values.fieldIds as string[] | undefined)?.some(
        isUnavailable,
      ),
      product_unavailable: (
        values.mix as { productId: string }[] | undefined
      )?.some(line => isUnavailable(line.productId)),
    }),
  };
  return Object.entries(conditions).flatMap(([reason, holds]) =>
    holds ? reason : [],
  );
}
