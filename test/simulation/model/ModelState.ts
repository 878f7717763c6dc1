import type { EntityName, JobStatus } from '@swathline/domain';
import { getWorkProperty, type Values } from './modelValues';

export interface ModelRow {
  id: string;
  entity: EntityName;
  operationId: string;
  authorId: string | null;
  createdAtMs: number;
  values: Values;
  /** The items that made the row's versions, oldest first. */
  versionItemIds: string[];
  /** The write that set each timestamped property. */
  lastWrites: Record<string, { itemId: string; timeMs: number }>;
  /** Of a job: everyone it has been sent to. */
  assigneeIds: unknown[];
  /** Of a record. */
  revision: number;
}

/** What the server must hold. A backup is a copy of it. */
export interface ModelState {
  rows: Map<string, ModelRow>;
  appliedItemIds: Set<string>;
}

export function createModelRow(
  origin: Pick<
    ModelRow,
    'id' | 'entity' | 'operationId' | 'authorId' | 'createdAtMs'
  >,
): ModelRow {
  return {
    ...origin,
    values: {},
    versionItemIds: [],
    lastWrites: {},
    assigneeIds: [],
    revision: 0,
  };
}

export function listModelRows(state: ModelState, entity: EntityName) {
  return [...state.rows.values()].filter(row => row.entity === entity);
}

export function canDispatch(member: Values | undefined): boolean {
  return member?.role === 'dispatcher' || member?.canDispatch === true;
}

export function getJobStatus(state: ModelState, job: ModelRow): JobStatus {
  const { assigneeId, isCancelled, isSent } = job.values;
  const listChildren = (entity: EntityName) =>
    listModelRows(state, entity).filter(row => row.values.jobId === job.id);
  const finishedFieldIds = listChildren('record')
    .filter(
      ({ authorId, values }) =>
        job.assigneeIds.includes(authorId) &&
        !values.isPartial &&
        !(values.voiding as Values | undefined)?.shouldReapply,
    )
    .map(record => record.values.fieldId);
  const fieldIds = job.values.fieldIds as string[];
  if (fieldIds.every(fieldId => finishedFieldIds.includes(fieldId))) {
    return 'completed';
  }
  if (isCancelled || !isSent) {
    return isCancelled ? 'cancelled' : 'draft';
  }
  const startTimesMs = [...listChildren('record'), ...listChildren('track')]
    .filter(row => row.authorId === assigneeId && !row.values.isMistake)
    .map(row => row.createdAtMs);
  const property = getWorkProperty(assigneeId);
  const action = job.lastWrites[property];
  if (action && action.timeMs >= Math.max(...startTimesMs)) {
    return job.values[property] as JobStatus;
  }
  return startTimesMs.length > 0 ? 'started' : 'sent';
}
