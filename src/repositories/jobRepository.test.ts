import {
  computeDayProgress,
  findNextLoad,
  findPrimaryAction,
  type Job,
} from '@swathline/domain';
import { describe, expect, it } from 'vitest';
import {
  buildField,
  buildJob,
  buildJobScenario,
  buildLoad,
  buildMember,
  buildProduct,
  TEST_DATE,
} from '../../test/builders';
import { openDatabaseWithRows } from '../../test/support/openDatabaseWithRows';
import type { SqlExecutor } from '../database/types';
import { findDayJobs, findJobDetails } from './jobRepository';

const TODAY = { date: TEST_DATE, today: TEST_DATE };

describe('findJobDetails', () => {
  const { job, member, fields, products, buildJobRecord, buildJobTrack } =
    buildJobScenario({
      fieldAcres: [40.1, 80.2, 150],
      products: [buildProduct()],
      status: 'started',
    });
  const rows = {
    job: [job],
    member: [member],
    field: fields,
    product: products,
    record: [buildJobRecord({ acresApplied: 40.1 })],
    track: [buildJobTrack({ fieldId: fields[1]!.id })],
  };

  it('joins the rows of a job and derives the progress of each field', async () => {
    const details = await findJobDetails(
      await openDatabaseWithRows(rows),
      job.id,
    );

    expect(details).toMatchObject({
      title: 'Field 1 + 2',
      acres: 270.3,
      assignee: { name: 'Sam Reyes' },
      products: [{ name: 'Azoxy 2SC' }],
      stops: [
        { stopNumber: 1, progress: { state: 'finished' } },
        { stopNumber: 2, progress: { state: 'recordToFinish' } },
        { stopNumber: 3, progress: { state: 'notFlown' } },
      ],
    });
  });

  it('offers no load and no recording for a field that is flown but has no record yet', async () => {
    const details = (await findJobDetails(
      await openDatabaseWithRows(rows),
      job.id,
    ))!;

    // 150 ac at 3 gal/ac in a 100 gal hopper.
    expect(computeDayProgress([details])).toEqual({
      fieldCount: 3,
      flownFieldCount: 2,
      remainingAcres: 150,
      unmixedLoadCount: 5,
      undeliveredLoadCount: 5,
    });
    expect(findNextLoad([details])?.load).toMatchObject({
      fieldId: fields[2]!.id,
      index: 0,
      mixSnapshot: { amount: 90 },
    });
    expect(findPrimaryAction(details, { memberId: member.id })).toMatchObject({
      action: 'startRecording',
      stop: { stopNumber: 3 },
    });
    expect(
      findPrimaryAction(details, { memberId: buildMember().id }),
    ).toBeUndefined();
  });

  it.each<[string, Partial<Job>]>([
    ['canceled', { status: 'cancelled' }],
    ['reassigned', { assigneeId: buildMember().id }],
  ])('offers only the unsaved record on a %s job', async (_name, changes) => {
    const database = await openDatabaseWithRows({
      ...rows,
      job: [{ ...job, ...changes }],
    });

    expect(
      findPrimaryAction((await findJobDetails(database, job.id))!, {
        memberId: member.id,
      }),
    ).toMatchObject({
      action: 'finishRecord',
      stop: { field: { name: 'Field 2' } },
    });
  });

  it('reports missing rows instead of planning without a product', async () => {
    const details = await findJobDetails(
      await openDatabaseWithRows({ ...rows, product: [] }),
      job.id,
    );

    expect(details?.loadPlan).toMatchObject({
      problem: 'missingRows',
      loads: [],
    });
  });

  it('returns null for a deleted job', async () => {
    const database = await openDatabaseWithRows({
      job: [{ ...job, deleted: true }],
    });

    expect(await findJobDetails(database, job.id)).toBeNull();
  });
});

describe('findDayJobs', () => {
  const pilot = buildMember({ name: 'Sam Reyes' });
  const otherPilot = buildMember({ name: 'ana Voss' });
  const fields = [buildField(), buildField()];
  const buildNamedJob = (notes: string, values: Partial<Job>) =>
    buildJob({
      notes,
      assigneeId: pilot.id,
      fieldIds: [fields[0]!.id],
      ...values,
    });
  const startedJob = buildNamedJob('started', {
    sequence: 9,
    status: 'started',
  });
  const rows = {
    member: [pilot, otherPilot],
    field: fields,
    load: [buildLoad({ jobId: startedJob.id, fieldId: fields[0]!.id })],
    job: [
      startedJob,
      buildNamedJob('canceled', { sequence: 2, status: 'cancelled' }),
      buildNamedJob('two fields', {
        sequence: 1,
        fieldIds: fields.map(({ id }) => id),
      }),
      buildNamedJob('draft', { sequence: 10, status: 'draft' }),
      buildNamedJob('unassigned', { assigneeId: null, status: 'draft' }),
      buildNamedJob('other pilot', { assigneeId: otherPilot.id, sequence: 4 }),
      buildNamedJob('earlier started', {
        date: '2026-07-10',
        status: 'started',
      }),
      buildNamedJob('earlier completed', {
        date: '2026-07-13',
        status: 'completed',
      }),
      buildNamedJob('tomorrow', { date: '2026-07-15' }),
    ],
  };
  const listNotes = (jobs: { job: Job }[]) => jobs.map(({ job }) => job.notes);

  it("lists a pilot's sent jobs in route order and numbers their fields", async () => {
    const { jobs, earlierJobs } = await findDayJobs(
      await openDatabaseWithRows(rows),
      { ...TODAY, member: pilot },
    );

    expect(listNotes(jobs)).toEqual(['two fields', 'canceled', 'started']);
    expect(jobs.map(({ stops }) => stops.map(stop => stop.stopNumber))).toEqual(
      [[1, 2], [undefined], [3]],
    );
    expect(listNotes(earlierJobs)).toEqual(['earlier started']);
    expect(computeDayProgress(jobs)).toEqual({
      fieldCount: 3,
      flownFieldCount: 0,
      remainingAcres: 450,
      unmixedLoadCount: 8,
      undeliveredLoadCount: 9,
    });
    expect(findNextLoad([...earlierJobs, ...jobs])?.load).toMatchObject({
      jobId: startedJob.id,
      index: 1,
    });
  });

  it('numbers sent jobs without the drafts ahead of them, and continues with trailing drafts', async () => {
    const job = (
      ['draft', 'sent', 'draft', 'sent', 'draft', 'draft'] as const
    ).map((status, index) =>
      buildNamedJob(status, { status, sequence: index + 1 }),
    );
    const { jobs } = await findDayJobs(
      await openDatabaseWithRows({ ...rows, job }),
      TODAY,
    );

    expect(jobs.map(({ stops }) => stops[0]?.stopNumber)).toEqual([
      undefined,
      1,
      undefined,
      2,
      3,
      4,
    ]);
  });

  it('lists all sent jobs by assignee for a driver, and drafts too without a member', async () => {
    const database = await openDatabaseWithRows(rows);
    const driverDay = await findDayJobs(database, {
      ...TODAY,
      member: buildMember({ role: 'driver' }),
    });
    const sentNotes = ['other pilot', 'two fields', 'canceled', 'started'];

    expect(listNotes(driverDay.jobs)).toEqual(sentNotes);
    expect(listNotes((await findDayJobs(database, TODAY)).jobs)).toEqual([
      ...sentNotes,
      'draft',
      'unassigned',
    ]);
  });

  it("does not list today's jobs as unfinished under a later date", async () => {
    const { jobs, earlierJobs } = await findDayJobs(
      await openDatabaseWithRows(rows),
      { ...TODAY, date: '2026-07-15' },
    );

    expect([listNotes(jobs), listNotes(earlierJobs)]).toEqual([
      ['tomorrow'],
      ['earlier started'],
    ]);
  });

  it('issues the same queries for 2 and for 7 jobs, and none scans a table', async () => {
    const database = await openDatabaseWithRows(rows);
    async function listQueryPlanSteps(date: string) {
      const steps: string[] = [];
      const executor: SqlExecutor = {
        async execute(sql, parameters) {
          const plan = await database.execute<{ detail: string }>(
            `EXPLAIN QUERY PLAN ${sql}`,
            parameters,
          );
          steps.push(...plan.map(step => step.detail));
          return database.execute(sql, parameters);
        },
      };
      await findDayJobs(executor, { ...TODAY, date });
      return steps;
    }

    const steps = await listQueryPlanSteps(TEST_DATE);

    expect(await listQueryPlanSteps('2026-07-15')).toEqual(steps);
    expect(
      steps.filter(step => /^SCAN (?!json_each|box|\(subquery)/.test(step)),
    ).toEqual([]);
  });
});
