import { v4 as createId } from 'uuid';
import { describe, expect, it } from 'vitest';
import {
  buildDelete,
  buildField,
  buildJobScenario,
  buildLoad,
  buildMember,
  buildMixLine,
  buildMutation,
  buildProduct,
  buildUpsert,
  createMemoryStore,
  TEST_TIME_MS,
} from '../../../../test/builders';
import { isJobSeen, type Job, type Member, type Mutation } from '../../model';
import { applyMutation, getJobNotices } from '..';

const product = buildProduct();
const { job, field, member: pilot } = buildJobScenario();
const dispatcher = buildMember({ role: 'dispatcher' });
const otherPilot = buildMember();
const removedPilot = buildMember({ isRemoved: true });
const deletedField = buildField({ deleted: true });

function createFixture(overrides: Partial<Job> = {}) {
  const store = createMemoryStore({
    member: [pilot, dispatcher, otherPilot, removedPilot],
    field: [field, deletedField],
    product: [product],
    job: [{ ...job, ...overrides }],
    load: [buildLoad({ jobId: job.id, fieldId: field.id })],
  });
  const getJob = () => store.getRow('job', job.id)!;
  const editJob = (actor: Member, payload: Mutation['payload'], offsetMs = 0) =>
    store.executeInput(actor, buildUpsert('job', {}, job.id), {
      payload,
      baseVersion: getJob().version,
      createdAt: TEST_TIME_MS + offsetMs,
    });
  return { store, getJob, editJob };
}

const DRAFT: Partial<Job> = {
  status: 'draft',
  sentAt: null,
  assigneeHistory: [],
  noticeVersion: 0,
};

describe('job validation', () => {
  it.each([
    ['invalid_payload', { seenNoticeVersion: -1 }],
    ['invalid_payload', { seenNoticeVersion: 1, notes: 'x' }],
    ['invalid_payload', { status: 'cancelled', notes: 'x' }],
    ['invalid_payload', { status: 'started', capacity: 1 }],
    ['invalid_payload', { status: 'completed' }],
    ['invalid_payload', { state: 'cancelled' }],
    ['invalid_payload', { date: '2026-02-30' }],
    ['invalid_payload', { date: '0000-01-01' }],
    ['invalid_payload', { fieldIds: [field.id, field.id.toUpperCase()] }],
    [
      'invalid_payload',
      { fieldIds: Array.from({ length: 201 }, () => createId()) },
    ],
    [
      'invalid_payload',
      { mix: Array.from({ length: 21 }, () => buildMixLine(buildProduct())) },
    ],
    ['invalid_payload', { notes: 'x'.repeat(10_001) }],
    ['job_incomplete', { assigneeId: null }],
    ['job_incomplete', { capacity: null }],
    ['job_incomplete', { fieldIds: [] }],
    ['field_unavailable', { fieldIds: [deletedField.id] }],
    ['product_unavailable', { mix: [buildMixLine(buildProduct())] }],
    ['assignee_unavailable', { assigneeId: removedPilot.id }],
    ['loads_already_marked', { combinesFields: true }],
    ['too_many_loads', { capacity: 0.1 }],
    [
      'mix_exceeds_total',
      {
        carrierBasis: 'totalSpray',
        mix: [buildMixLine(product, { rate: 2.01 })],
      },
    ],
  ])('refuses payload %# with %s', async (code, payload) => {
    const { editJob, getJob } = createFixture();
    expect(await editJob(dispatcher, payload)).toBe(code);
    expect(getJob()).toEqual(job);
  });

  it('accepts exactly 2,000 loads', async () => {
    expect(
      await createFixture().editJob(dispatcher, {
        carrierGalPerAc: 19.99,
        capacity: 1,
      }),
    ).toBe('applied');
  });

  it('checks the loads only when an edit affects them or sends the job', async () => {
    const { editJob } = createFixture({ ...DRAFT, capacity: 0.01 });
    expect(await editJob(dispatcher, { date: '2026-07-15' })).toBe('applied');
    expect(await editJob(dispatcher, { status: 'sent' })).toBe(
      'too_many_loads',
    );
  });

  it('names the invalid property of a plan edit', () => {
    const mutation = buildMutation(buildUpsert('job', {}, job.id), {
      payload: { capacity: '100' },
    });
    expect(
      applyMutation(job, mutation, { actor: dispatcher, relatedEntities: {} }),
    ).toMatchObject({ message: 'capacity: Enter a number.' });
  });

  it('deletes a draft', async () => {
    const { store, getJob } = createFixture(DRAFT);
    await store.executeInput(dispatcher, buildDelete('job', job.id), {
      baseVersion: 1,
    });
    expect(getJob().deleted).toBe(true);
  });
});

describe('job status', () => {
  it('keeps the latest Start or Pause without raising the version', async () => {
    const { editJob, getJob } = createFixture();
    await editJob(pilot, { status: 'paused' }, 2);
    await editJob(pilot, { status: 'started' }, 1);
    expect(getJob()).toMatchObject({ status: 'paused', version: 1 });
    await editJob(pilot, { status: 'started' }, 2);
    expect(getJob().status).toBe('started');
  });

  it("accepts a former assignee's Start without effect", async () => {
    const { editJob, getJob } = createFixture();
    await editJob(dispatcher, { assigneeId: otherPilot.id });
    expect(await editJob(pilot, { status: 'started' })).toBe('applied');
    expect(getJob().status).toBe('sent');
  });

  it('cancels despite an outdated version, and then accepts only a reorder', async () => {
    const { store, editJob, getJob } = createFixture({ version: 5 });
    expect(
      await store.executeInput(
        dispatcher,
        buildUpsert('job', { status: 'cancelled' }, job.id),
        { baseVersion: 1 },
      ),
    ).toBe('applied');
    await editJob(pilot, { status: 'started' }, 9);
    expect(await editJob(dispatcher, { notes: 'x' })).toBe('job_closed');
    expect(await editJob(dispatcher, { sequence: 4 })).toBe('applied');
    expect(getJob()).toMatchObject({ status: 'cancelled', sequence: 4 });
  });

  it.each([-600_000, 600_000])(
    'orders a recording and a Pause with a device clock off by %d ms',
    async skewMs => {
      const { store, editJob, getJob } = createFixture();
      await editJob(pilot, { status: 'paused' }, 1);
      await store.executeInput(
        pilot,
        buildUpsert('track', {
          jobId: job.id,
          fieldId: field.id,
          startAt: TEST_TIME_MS + skewMs,
        }),
        { createdAt: TEST_TIME_MS + 2 },
      );
      expect(getJob().status).toBe('started');
      await editJob(pilot, { status: 'paused' }, 3);
      expect(getJob().status).toBe('paused');
    },
  );

  it('returns to sent when the only recording was a mistake', async () => {
    const { store, getJob } = createFixture();
    const creation = buildUpsert('track', {
      jobId: job.id,
      fieldId: field.id,
      startAt: TEST_TIME_MS,
    });
    await store.executeInput(pilot, creation);
    await store.executeInput(
      pilot,
      buildUpsert('track', { isMistake: true }, creation.entityId),
    );
    expect(getJob().status).toBe('sent');
  });
});

describe('job notices', () => {
  it.each([
    ['a draft edit', DRAFT, { notes: 'x' }, []],
    ['a send', DRAFT, { status: 'sent' }, [[pilot.id, 'jobSent']]],
    ['an edit', {}, { notes: 'x' }, [[pilot.id, 'jobChanged']]],
    ['a reorder', {}, { sequence: 3 }, []],
    ['a cancel', {}, { status: 'cancelled' }, [[pilot.id, 'jobCancelled']]],
    [
      'a reassignment',
      {},
      { assigneeId: otherPilot.id },
      [
        [pilot.id, 'jobCancelled'],
        [otherPilot.id, 'jobSent'],
      ],
    ],
  ])('follow from %s', async (_title, overrides, payload, expected) => {
    const { editJob, getJob } = createFixture(overrides);
    const previous = getJob();
    expect(await editJob(dispatcher, payload)).toBe('applied');
    expect(
      getJobNotices(previous, getJob()).map(({ memberId, kind }) => [
        memberId,
        kind,
      ]),
    ).toEqual(expected);
  });

  it.each([{ crop: 'Beans' }, { status: 'cancelled' }] as const)(
    "do not follow from the assignee's own change %j",
    async payload => {
      const { editJob, getJob } = createFixture();
      const previous = getJob();
      expect(await editJob({ ...pilot, canDispatch: true }, payload)).toBe(
        'applied',
      );
      expect(getJobNotices(previous, getJob())).toEqual([]);
    },
  );

  it("count as seen only through the current assignee's receipt of the latest one", async () => {
    const { editJob, getJob } = createFixture();
    await editJob(pilot, { seenNoticeVersion: 99 });
    await editJob(dispatcher, { assigneeId: otherPilot.id });
    await editJob(pilot, { seenNoticeVersion: 2 });
    await editJob(otherPilot, { seenNoticeVersion: 1 });
    expect(isJobSeen(getJob())).toBe(false);
    await editJob(otherPilot, { seenNoticeVersion: 2 });
    expect(isJobSeen(getJob())).toBe(true);
  });
});
