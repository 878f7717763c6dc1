import {
  addCalendarDays,
  fromWallClock,
  getCalendarDate,
  isJobOpen,
  type Job,
  type JobPlan,
} from '@swathline/domain';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { pick } from 'es-toolkit';
import { CUSTOMER_ADDRESSES, DEMO_FIELDS } from './demoFields';
import { DEMO_JOBS, type DemoJob } from './demoJobs';
import { DEMO_PRODUCTS } from './demoProducts';
import type { SeedContext } from './SeedContext';
import { seedJobProgress } from './seedJobProgress';

const TODAY_WORK_AGE_MS = hoursToMilliseconds(1.5);

const getJobId = ({ getRowId }: SeedContext, demoJob: DemoJob, date: string) =>
  getRowId(`${date} ${demoJob.dayOffset ?? 0} ${demoJob.fieldNames}`);

function buildPlan(
  { crew, getRowId }: SeedContext,
  demoJob: DemoJob,
): Partial<JobPlan> {
  const { assignee, dayOffset, fieldNames } = demoJob;
  const { productNames, ...treatment } = demoJob.treatment;
  const member = assignee && crew[assignee].member;
  const { customer } = DEMO_FIELDS[fieldNames[0]];
  const route = DEMO_JOBS.filter(
    other => other.assignee === assignee && other.dayOffset === dayOffset,
  );
  return {
    ...treatment,
    ...demoJob.plan,
    customer,
    customerAddress: CUSTOMER_ADDRESSES[customer],
    assigneeId: member?.id ?? null,
    sequence: route.indexOf(demoJob) + 1,
    capacity:
      member?.[
        treatment.capacityUnit === 'lb' ? 'capacityLb' : 'capacityGal'
      ] ?? null,
    fieldIds: fieldNames.map(getRowId),
    mix: productNames.map(name => ({
      productId: getRowId(name),
      ...pick(DEMO_PRODUCTS[name], ['rate', 'rateUnit']),
    })),
  };
}

/** Cancels the open demo jobs of earlier days whose plan and status are as seeded, so they do not accumulate. */
async function cancelStaleJobs(
  context: SeedContext,
  jobs: Job[],
  today: string,
): Promise<void> {
  const isAsSeeded = (job: Job) =>
    job.version === 1 &&
    DEMO_JOBS.some(
      demoJob =>
        demoJob.status === job.status &&
        getJobId(context, demoJob, job.date) === job.id,
    );
  for (const job of jobs) {
    if (job.date < today && isJobOpen(job) && isAsSeeded(job)) {
      await context.crew.dispatcher.api.upsertRow(
        'job',
        { status: 'cancelled' },
        { entityId: job.id },
      );
    }
  }
}

/** Writes today's and tomorrow's jobs unless they exist. Earlier days are written only into an empty operation. */
export async function seedDemoJobs(context: SeedContext): Promise<void> {
  const { crew, nowMs, operation } = context;
  const today = getCalendarDate(nowMs, operation.timezone);
  const existingJobs = await context.listRows('job');
  await cancelStaleJobs(context, existingJobs, today);

  for (const demoJob of DEMO_JOBS) {
    const date = addCalendarDays(today, demoJob.dayOffset ?? 0);
    const entityId = getJobId(context, demoJob, date);
    if (existingJobs.some(({ id }) => date < today || id === entityId)) {
      continue;
    }
    const createdAt =
      date < today
        ? fromWallClock({ date, hour: 7, minute: 5 }, operation.timezone)
        : nowMs - TODAY_WORK_AGE_MS;
    const status = demoJob.status === 'draft' ? 'draft' : 'sent';
    try {
      const job = await crew.dispatcher.api.upsertRow(
        'job',
        { ...buildPlan(context, demoJob), date, status },
        { entityId, createdAt },
      );
      await seedJobProgress(context, demoJob, job);
    } catch (error) {
      // The developer may have deleted one of the job's fields or products.
      console.warn(`Skipped the demo job on ${demoJob.fieldNames}: ${error}`);
    }
  }
}
