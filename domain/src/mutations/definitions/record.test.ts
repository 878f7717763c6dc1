import { v4 as createId } from 'uuid';
import { describe, expect, it } from 'vitest';
import {
  buildDelete,
  buildJobScenario,
  buildMember,
  buildPhoto,
  buildRecordContent,
  buildUpsert,
  createMemoryStore,
  TEST_TIME_MS,
} from '../../../../test/builders';
import type { Member, Payload, RowSet } from '../../model';
import { getMergeTimestamp } from '..';

const { job, field, member: pilot, buildJobRecord } = buildJobScenario();
const dispatcher = buildMember({ role: 'dispatcher' });
const otherId = createId();
const recordId = createId();
const CONTENT = { ...buildRecordContent(), jobId: job.id, fieldId: field.id };

function createFixture(rows: RowSet = {}) {
  const store = createMemoryStore({ job: [job], ...rows });
  return {
    store,
    writeRecord: (actor: Member, payload: Payload<'record'>, offsetMs = 0) =>
      store.executeInput(actor, buildUpsert('record', payload, recordId), {
        createdAt: TEST_TIME_MS + offsetMs,
      }),
    getRecord: () => store.getRow('record', recordId),
    getJobStatus: () => store.getRow('job', job.id)?.status,
  };
}

describe('a new record', () => {
  it.each<[string[], string | undefined, RowSet]>([
    [[], 'completed', {}],
    [[], 'started', { job: [{ ...job, fieldIds: [field.id, otherId] }] }],
    [
      ['jobCancelled'],
      'completed',
      { job: [{ ...job, status: 'cancelled', cancelledAt: 1 }] },
    ],
    [
      ['jobReassigned'],
      'completed',
      {
        job: [
          { ...job, assigneeId: otherId, assigneeHistory: [pilot.id, otherId] },
        ],
      },
    ],
    [
      ['neverAssigned'],
      'sent',
      { job: [{ ...job, assigneeId: otherId, assigneeHistory: [otherId] }] },
    ],
    [['fieldNotOnJob'], 'started', { job: [{ ...job, fieldIds: [otherId] }] }],
    [['fieldAlreadyFinished'], 'completed', { record: [buildJobRecord()] }],
    [['jobMissing'], undefined, { job: [] }],
  ])(
    'is stored with flags=%j and leaves the job %s',
    async (flags, jobStatus, rows) => {
      const { writeRecord, getRecord, getJobStatus } = createFixture(rows);
      expect(await writeRecord(pilot, CONTENT)).toBe('applied');
      expect(getRecord()).toMatchObject({
        ...CONTENT,
        flags,
        completedBy: pilot.id,
        revision: 1,
      });
      expect(getJobStatus()).toBe(jobStatus);
    },
  );

  it('leaves the job open when it is partial', async () => {
    const { writeRecord, getJobStatus } = createFixture();
    await writeRecord(pilot, { ...CONTENT, isPartial: true });
    expect(getJobStatus()).toBe('started');
  });

  it('makes a later cancel fail with job_closed', async () => {
    const { store, writeRecord } = createFixture();
    await writeRecord(pilot, CONTENT);
    expect(
      await store.executeInput(
        dispatcher,
        buildUpsert('job', { status: 'cancelled' }, job.id),
      ),
    ).toBe('job_closed');
  });

  it('gains no revision when it is sent twice', async () => {
    const { writeRecord, getRecord } = createFixture();
    await writeRecord(pilot, CONTENT);
    await writeRecord(pilot, CONTENT, 1);
    expect(getRecord()).toMatchObject({ revision: 1, flags: [] });
  });

  it.each([
    { endAt: CONTENT.startAt - 1 },
    { windDir: null },
    { rigId: ' ' },
    { licenceNo: undefined },
    { acresApplied: 0 },
    { timezone: 'Central' },
    { photoIds: Array(11).fill(otherId) },
  ])('is refused with invalid values %#', async values => {
    expect(
      await createFixture().writeRecord(pilot, { ...CONTENT, ...values }),
    ).toBe('invalid_payload');
  });
});

describe('a stored record', () => {
  const amendments: [Member, Payload<'record'>, number][] = [
    [pilot, { notes: 'earlier', tempF: 80 }, 1],
    [dispatcher, { notes: 'later', windMph: 9 }, 2],
  ];

  it.each([
    ['timestamp', amendments],
    ['reverse', [...amendments].reverse()],
  ])('merges amendments per property in %s order', async (_title, writes) => {
    const { writeRecord, getRecord } = createFixture();
    await writeRecord(pilot, CONTENT);
    for (const write of writes) {
      await writeRecord(...write);
    }
    expect(getRecord()).toMatchObject({
      notes: 'later',
      tempF: 80,
      windMph: 9,
      revision: 3,
      completedBy: pilot.id,
    });
  });

  it.each([
    [true, 'started'],
    [false, 'completed'],
  ])(
    'voided with shouldReapply=%s leaves the job %s',
    async (shouldReapply, jobStatus) => {
      const { writeRecord, getRecord, getJobStatus } = createFixture();
      await writeRecord(pilot, CONTENT);
      await writeRecord(
        dispatcher,
        { voiding: { reason: 'Wrong mix', shouldReapply } },
        1,
      );
      expect(getRecord()).toMatchObject({
        revision: 2,
        revisedBy: dispatcher.id,
        voiding: { memberId: dispatcher.id },
      });
      expect(getJobStatus()).toBe(jobStatus);
    },
  );

  it('attaches a review to the revision that the dispatcher saw', async () => {
    const { writeRecord, getRecord } = createFixture();
    await writeRecord(pilot, CONTENT);
    await writeRecord(pilot, { tempF: 80 }, 1);
    await writeRecord(dispatcher, { reviewedRevision: 1 }, 2);
    expect(getRecord()).toMatchObject({
      revision: 2,
      review: { revision: 1, memberId: dispatcher.id },
    });
  });

  it.each([
    [null, true],
    ['/photos/1', false],
  ])(
    'discarding its photo with remoteUrl=%s sets deleted=%s',
    async (remoteUrl, deleted) => {
      const photo = buildPhoto({ createdBy: pilot.id, remoteUrl });
      const { store } = createFixture({ photo: [photo] });
      expect(
        await store.executeInput(pilot, buildDelete('photo', photo.id)),
      ).toBe('applied');
      expect(store.getRow('photo', photo.id)?.deleted).toBe(deleted);
    },
  );
});

describe('merge timestamps', () => {
  it.each([-86_400_000, 86_400_000])(
    'let each later edit win when one device clock is off by %d ms',
    async skewMs => {
      const { store, writeRecord, getRecord } = createFixture();
      await writeRecord(pilot, CONTENT);
      await writeRecord(dispatcher, { notes: 'first' }, 10);
      await store.executeInput(
        pilot,
        buildUpsert('record', { notes: 'second' }, recordId),
        {
          createdAt: getMergeTimestamp(TEST_TIME_MS + skewMs, getRecord()),
          serverTimeMs: TEST_TIME_MS + 20,
        },
      );
      expect(getRecord()?.notes).toBe('second');
      await writeRecord(dispatcher, { notes: 'third' }, 30);
      expect(getRecord()?.notes).toBe('third');
    },
  );
});
