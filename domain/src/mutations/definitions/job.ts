import { isEqual, union } from 'es-toolkit';
import {
  EMPTY_JOB_PLAN,
  isDispatcher,
  jobPlanSchema,
  type Job,
  type JobPlan,
  type Payload,
} from '../../model';
import { deriveJobStatus } from '../jobProgress';
import {
  getSyncedProperties,
  getVersionedProperties,
} from '../mergeStrategies';
import type { Change, EntityDefinition } from '../types';
import { validateJobChange } from './validateJobChange';

type JobAction =
  | { kind: 'plan'; plan: Partial<JobPlan>; shouldSend: boolean }
  | { kind: 'cancel' }
  | { kind: 'work'; status: 'started' | 'paused' }
  | { kind: 'seen'; noticeVersion: number };

function getJobAction(payload: Payload<'job'>): JobAction {
  if ('seenNoticeVersion' in payload) {
    return { kind: 'seen', noticeVersion: payload.seenNoticeVersion };
  }
  const { status, ...plan } = payload;
  if (status === 'cancelled') {
    return { kind: 'cancel' };
  }
  if (status === 'started' || status === 'paused') {
    return { kind: 'work', status };
  }
  return { kind: 'plan', plan, shouldSend: status === 'sent' };
}

const NEW_JOB = {
  ...EMPTY_JOB_PLAN,
  sentAt: null,
  cancelledAt: null,
  workActions: {},
  assigneeHistory: [],
  noticeVersion: 0,
  seenNoticeVersion: 0,
} satisfies Partial<Job>;

// A change of route order alone needs no acknowledgement from the assignee.
const NOTIFIED_PROPERTIES = jobPlanSchema.keyof().exclude(['sequence']).options;

function mergePlan(
  change: Change<'job'>,
  plan: Partial<JobPlan>,
  shouldSend: boolean,
) {
  const { current, actor, mutation } = change;
  const job = {
    ...NEW_JOB,
    ...current,
    ...plan,
    ...getVersionedProperties(change),
  };
  if (job.sentAt === null && !shouldSend) {
    return job;
  }
  const needsNotice =
    job.sentAt === null ||
    NOTIFIED_PROPERTIES.some(
      property => !isEqual(job[property], current?.[property]),
    );
  return {
    ...job,
    ...(needsNotice && getNextNotice(job, actor.id)),
    sentAt: job.sentAt ?? mutation.createdAt,
    assigneeHistory: union(
      job.assigneeHistory,
      job.assigneeId === null ? [] : [job.assigneeId],
    ),
  };
}

/** An assignee who changes their own job has seen the change. */
function getNextNotice(
  job: Pick<Job, 'assigneeId' | 'noticeVersion'>,
  actorId: string,
) {
  const noticeVersion = job.noticeVersion + 1;
  return job.assigneeId === actorId
    ? { noticeVersion, seenNoticeVersion: noticeVersion }
    : { noticeVersion };
}

function mergeAction(change: Change<'job'>) {
  const action = getJobAction(change.payload);
  if (action.kind === 'plan') {
    return mergePlan(change, action.plan, action.shouldSend);
  }
  const { actor, mutation } = change;
  const job = { ...NEW_JOB, ...change.current, ...getSyncedProperties(change) };
  switch (action.kind) {
    case 'cancel':
      return job.cancelledAt !== null
        ? job
        : {
            ...job,
            ...(job.sentAt !== null && getNextNotice(job, actor.id)),
            cancelledAt: mutation.createdAt,
          };
    case 'work':
      return mutation.createdAt <
        (change.current?.workActions[actor.id]?.at ?? 0)
        ? job
        : {
            ...job,
            workActions: {
              ...job.workActions,
              [actor.id]: { status: action.status, at: mutation.createdAt },
            },
          };
    case 'seen':
      return job.assigneeId !== actor.id
        ? job
        : {
            ...job,
            seenNoticeVersion: Math.max(
              job.seenNoticeVersion,
              Math.min(action.noticeVersion, job.noticeVersion),
            ),
          };
  }
}

export const jobDefinition: EntityDefinition<'job'> = {
  getRelatedQueries({ mutation, payload, current }) {
    const jobQuery = { parentId: mutation.entityId };
    const action = getJobAction(payload);
    if (action.kind !== 'plan') {
      return { record: jobQuery, track: jobQuery };
    }
    const plan = { ...EMPTY_JOB_PLAN, ...current, ...action.plan };
    return {
      record: jobQuery,
      track: jobQuery,
      load: jobQuery,
      field: { ids: plan.fieldIds },
      product: { ids: plan.mix.map(line => line.productId) },
      member: { ids: plan.assigneeId === null ? [] : [plan.assigneeId] },
    };
  },
  isPermitted({ payload, current, actor }) {
    const { kind } = getJobAction(payload);
    // A former assignee's offline Start, Pause or receipt is accepted and has no effect on `status`.
    return kind === 'work' || kind === 'seen'
      ? !current || current.assigneeHistory.includes(actor.id)
      : isDispatcher(actor);
  },
  isVersioned: payload => getJobAction(payload).kind === 'plan',
  isDeletable: true,
  merge(change) {
    const job = mergeAction(change);
    const { record: records = [], track: tracks = [] } = change.relatedEntities;
    return { ...job, status: deriveJobStatus(job, { records, tracks }) };
  },
  validate: validateJobChange,
};
