import { getJobPlan, isJobOpen, type Job } from '@swathline/domain';
import { compact, uniq } from 'es-toolkit';
import { cancelJobs } from '../../../src/usecases/cancelJobs';
import { deleteDraftJobs } from '../../../src/usecases/deleteDraftJobs';
import { reassignJobs } from '../../../src/usecases/reassignJobs';
import { reorderJobs } from '../../../src/usecases/reorderJobs';
import { repeatJobs } from '../../../src/usecases/repeatJobs';
import { rescheduleJobs } from '../../../src/usecases/rescheduleJobs';
import { saveJob } from '../../../src/usecases/saveJob';
import { sendJobs } from '../../../src/usecases/sendJobs';
import { buildJobPlan, buildMixLine, TEST_DATE } from '../../builders';
import type { Values } from '../model/modelValues';
import { drawRow, takeEditedRow } from './editors';
import type { ActionTable, Actor, Intent } from './types';

/** A closed job of an earlier day is outside scope=active, so it arrives with the history. */
const EARLIER_DATE = '2026-07-01';

const isDraft = (job: Job) => job.status === 'draft';

export const createJobIntents = (
  entityId: string,
  values: Values,
): Intent[] => [{ entity: 'job', entityId, values }];

function drawAssignee({ random, replica }: Actor, job?: Job) {
  return random.drawItem(
    replica
      .listRows('member')
      .filter(
        ({ id, role, isRemoved }) =>
          !isRemoved &&
          id !== job?.assigneeId &&
          (role === 'pilot' || role === 'applicator'),
      ),
  );
}

/** Prefers a job with work that its device has not sent, which the dispatcher cannot know. */
function drawContestedJob(actor: Actor): Job | undefined {
  const unsentJobIds = [...actor.simulation.model.savedChanges.values()]
    .filter(change => !change.wasApplied)
    .map(change => change.mutation.payload.jobId);
  return (
    drawRow(
      actor,
      'job',
      job => isJobOpen(job) && unsentJobIds.includes(job.id),
    ) ??
    (actor.random.drawBoolean(0.3)
      ? drawRow(actor, 'job', isJobOpen)
      : undefined)
  );
}

export const DISPATCH_ACTIONS: ActionTable = {
  createJob: {
    weight: 4,
    prepare(actor) {
      const { context, random } = actor;
      const fields = compact([
        drawRow(actor, 'field'),
        drawRow(actor, 'field'),
      ]);
      const product = drawRow(actor, 'product');
      const jobId = random.drawUuid();
      const values = {
        date: random.drawItem([TEST_DATE, EARLIER_DATE]),
        assigneeId: drawAssignee(actor)?.id ?? null,
        fieldIds: uniq(fields.map(field => field.id)),
        mix: product ? [buildMixLine(product)] : [],
        notes: random.drawText(),
      };
      const shouldSend = random.drawBoolean(0.7);
      return (
        fields[0] && {
          intents: createJobIntents(jobId, values),
          run: () =>
            saveJob(context, { jobId, plan: buildJobPlan(values), shouldSend }),
        }
      );
    },
  },
  editJob: {
    weight: 6,
    prepare(actor) {
      const { context, random } = actor;
      const job = takeEditedRow(actor, 'job', isJobOpen);
      const values = {
        [random.drawItem(['notes', 'crop'])]: random.drawText(),
      };
      return (
        job && {
          openedRow: job,
          intents: createJobIntents(job.id, values),
          run: () =>
            saveJob(context, {
              jobId: job.id,
              openedJob: job,
              plan: { ...getJobPlan(job), ...values },
              shouldSend: false,
            }),
        }
      );
    },
  },
  sendJob: {
    weight: 3,
    prepare(actor) {
      const job = drawRow(actor, 'job', isDraft);
      return (
        job && {
          intents: createJobIntents(job.id, { isSent: true }),
          run: () => sendJobs(actor.context, [job.id]),
        }
      );
    },
  },
  deleteDraftJob: {
    weight: 1,
    prepare(actor) {
      const job = drawRow(actor, 'job', isDraft);
      return (
        job && {
          intents: createJobIntents(job.id, { deleted: true }),
          run: () => deleteDraftJobs(actor.context, [job.id]),
        }
      );
    },
  },
  cancelJob: {
    weight: 4,
    prepare(actor) {
      const job = drawContestedJob(actor);
      return (
        job && {
          intents: createJobIntents(job.id, { isCancelled: true }),
          run: () => cancelJobs(actor.context, [job.id]),
        }
      );
    },
  },
  reassignJob: {
    weight: 5,
    prepare(actor) {
      const job = drawContestedJob(actor);
      const assignee = drawAssignee(actor, job);
      return (
        job &&
        assignee && {
          intents: createJobIntents(job.id, { assigneeId: assignee.id }),
          run: () =>
            reassignJobs(actor.context, [job.id], {
              assignee,
              usesRigCapacity: false,
            }),
        }
      );
    },
  },
  rescheduleJob: {
    weight: 1,
    prepare(actor) {
      const job = drawRow(actor, 'job', isJobOpen);
      const date = job?.date === TEST_DATE ? EARLIER_DATE : TEST_DATE;
      return (
        job && {
          intents: createJobIntents(job.id, { date }),
          run: () => rescheduleJobs(actor.context, [job.id], date),
        }
      );
    },
  },
  reorderJobs: {
    weight: 1,
    prepare(actor) {
      const job = drawRow(
        actor,
        'job',
        row => isJobOpen(row) && row.sequence > 1,
      );
      return (
        job && {
          intents: createJobIntents(job.id, { sequence: 1 }),
          run: () => reorderJobs(actor.context, job, [job.id]),
        }
      );
    },
  },
  repeatJob: {
    weight: 1,
    prepare(actor) {
      const job = drawRow(actor, 'job');
      const options = { date: TEST_DATE, shouldSend: true };
      return (
        job && {
          intents: [],
          run: () => repeatJobs(actor.context, [job.id], options),
        }
      );
    },
  },
};
