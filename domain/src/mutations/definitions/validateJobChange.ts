import { isEqual } from 'es-toolkit';
import { RefusalError } from '../../api';
import { computeLoadPlan, LOAD_PLAN_PROPERTIES } from '../../loads';
import { isJobOpen, listMissingSendProperties, type Job } from '../../model';
import type { Change } from '../types';

/** True when an id of `ids` that is not in `previousIds` names a missing or deleted row. */
function addsUnavailableRow(
  ids: string[],
  previousIds: string[] = [],
  rows: { id: string; deleted: boolean }[] = [],
): boolean {
  const availableIds = new Set([
    ...previousIds,
    ...rows.filter(row => !row.deleted).map(row => row.id),
  ]);
  return ids.some(id => !availableIds.has(id));
}

const getProductIds = (job: Job) => job.mix.map(line => line.productId);

function validatePlan(
  job: Job,
  { current, relatedEntities }: Change<'job'>,
): void {
  if (job.sentAt !== null && listMissingSendProperties(job).length > 0) {
    throw new RefusalError('job_incomplete');
  }
  const previous = current?.deleted ? undefined : current;
  if (
    addsUnavailableRow(job.fieldIds, previous?.fieldIds, relatedEntities.field)
  ) {
    throw new RefusalError('field_unavailable');
  }
  if (
    addsUnavailableRow(
      getProductIds(job),
      previous && getProductIds(previous),
      relatedEntities.product,
    )
  ) {
    throw new RefusalError('product_unavailable');
  }
  const isNewAssignment =
    job.assigneeId !== previous?.assigneeId || job.sentAt !== previous.sentAt;
  if (
    isNewAssignment &&
    job.assigneeId !== null &&
    relatedEntities.member?.[0]?.isRemoved !== false
  ) {
    throw new RefusalError('assignee_unavailable');
  }
  if (
    previous &&
    job.combinesFields !== previous.combinesFields &&
    relatedEntities.load?.some(load => load.status !== 'planned')
  ) {
    throw new RefusalError('loads_already_marked');
  }
}

/** Skipped for an edit that leaves the loads alone, so a later change of a field or product cannot block it. */
function validateLoads(
  job: Job,
  { current, relatedEntities }: Change<'job'>,
): void {
  if (
    job.sentAt === current?.sentAt &&
    LOAD_PLAN_PROPERTIES.every(property =>
      isEqual(job[property], current[property]),
    )
  ) {
    return;
  }
  const { problem } = computeLoadPlan({
    job,
    fields: relatedEntities.field ?? [],
    products: relatedEntities.product ?? [],
    loads: relatedEntities.load,
    records: relatedEntities.record,
  });
  if (problem === 'mixExceedsTotal') {
    throw new RefusalError('mix_exceeds_total');
  }
  if (problem === 'tooManyLoads') {
    throw new RefusalError('too_many_loads');
  }
}

export function validateJobChange(job: Job, change: Change<'job'>): void {
  const { current } = change;
  const isPlanChange = job.version !== current?.version;
  const isNewCancel = job.cancelledAt !== (current?.cancelledAt ?? null);
  if (job.deleted) {
    if (job.sentAt !== null) {
      throw new RefusalError(
        'not_deletable',
        'A sent job cannot be deleted. Cancel it instead.',
      );
    }
    return;
  }
  // Reordering a day also renumbers the jobs that have closed in the meantime.
  const isReorder = isEqual(Object.keys(change.payload), ['sequence']);
  if (
    current &&
    !isJobOpen({ status: current.status, deleted: false }) &&
    ((isPlanChange && !isReorder) || isNewCancel)
  ) {
    throw new RefusalError('job_closed');
  }
  if (isPlanChange) {
    validatePlan(job, change);
    validateLoads(job, change);
  }
}
