import {
  mutableEntityNameSchema,
  pushResponseSchema,
  type MutableEntityName,
  type Mutation,
  type Payload,
} from '@swathline/domain';
import { mapValues, pick, uniq } from 'es-toolkit';
import { expect, test } from 'vitest';
import * as builders from '../builders';
import {
  buildFieldItem,
  buildItem,
  buildPhotoItem,
  buildRecordItem,
  buildTrackItem,
} from './support/items';
import {
  buildExpectedOutcomes,
  DISPATCHERS,
  MEMBERS,
  startAccessFixture,
  type MemberName,
} from './support/startAccessFixture';

const { operationId, pilot, clients, insertRows, collectOutcomes } =
  await startAccessFixture();

/** The pilot is the assignee of `job` and the author of every row that has one. */
function buildRows() {
  const createdBy = pilot.id;
  const job = builders.buildJob({ assigneeId: pilot.id });
  return {
    job,
    draft: builders.buildJob({ status: 'draft', assigneeId: pilot.id }),
    field: builders.buildField({ createdBy }),
    hazard: builders.buildHazard({ createdBy }),
    product: builders.buildProduct(),
    load: builders.buildLoad({ jobId: job.id }),
    track: builders.buildTrack({ createdBy }),
    photo: builders.buildPhoto({ createdBy }),
    record: builders.buildRecord({ completedBy: pilot.id }),
  };
}
type Rows = ReturnType<typeof buildRows>;

function createEditBuilder<Name extends MutableEntityName & keyof Rows>(
  entity: Name,
  payload: Payload<Name>,
  rowName: keyof Rows = entity,
) {
  return (rows: Rows) =>
    buildItem(entity, payload, { entityId: rows[rowName].id, baseVersion: 1 });
}

function createDeleteBuilder(
  entity: MutableEntityName & keyof Rows,
  rowName: keyof Rows = entity,
) {
  return (rows: Rows) =>
    builders.buildMutation(builders.buildDelete(entity, rows[rowName].id), {
      baseVersion: 1,
    });
}

const PILOT = ['pilot'] as const;
const PILOT_AND_DISPATCHERS = [...PILOT, ...DISPATCHERS];
const voiding = { reason: 'Wrong field', shouldReapply: true };

const MUTATION_RULES: [
  action: string,
  permitted: readonly MemberName[],
  build: (rows: Rows) => Mutation,
][] = [
  [
    'edit profile',
    PILOT,
    () => buildItem('member', { rigId: 'N1' }, { entityId: pilot.id }),
  ],
  ['create field', MEMBERS, () => buildFieldItem()],
  ['edit field', DISPATCHERS, createEditBuilder('field', { name: 'East' })],
  ['delete field', DISPATCHERS, createDeleteBuilder('field')],
  [
    'create hazard',
    MEMBERS,
    () => buildItem('hazard', builders.buildHazardInput()),
  ],
  [
    'edit hazard',
    PILOT_AND_DISPATCHERS,
    createEditBuilder('hazard', { note: 'Guyed' }),
  ],
  ['delete hazard', PILOT_AND_DISPATCHERS, createDeleteBuilder('hazard')],
  [
    'create product',
    DISPATCHERS,
    () => buildItem('product', builders.buildProductInput()),
  ],
  ['edit product', DISPATCHERS, createEditBuilder('product', { rate: 2 })],
  ['delete product', DISPATCHERS, createDeleteBuilder('product')],
  ['create job', DISPATCHERS, () => buildItem('job', builders.buildJobPlan())],
  ['edit job', DISPATCHERS, createEditBuilder('job', { crop: 'Wheat' })],
  [
    'send job',
    DISPATCHERS,
    createEditBuilder('job', { status: 'sent' }, 'draft'),
  ],
  ['delete job', DISPATCHERS, createDeleteBuilder('job', 'draft')],
  [
    'cancel job',
    DISPATCHERS,
    createEditBuilder('job', { status: 'cancelled' }),
  ],
  ['start job', PILOT, createEditBuilder('job', { status: 'started' })],
  ['pause job', PILOT, createEditBuilder('job', { status: 'paused' })],
  ['mark job seen', PILOT, createEditBuilder('job', { seenNoticeVersion: 1 })],
  [
    'mark load',
    [...PILOT_AND_DISPATCHERS, 'driver'],
    ({ load }) =>
      buildItem(
        'load',
        {
          ...pick(load, ['jobId', 'fieldId', 'index']),
          status: 'delivered',
          mixSnapshot: builders.buildMixSnapshot(),
        },
        { entityId: load.id },
      ),
  ],
  ['create track', MEMBERS, buildTrackItem],
  ['edit track', PILOT, createEditBuilder('track', { isMistake: true })],
  ['create record', MEMBERS, () => buildRecordItem()],
  [
    'amend record',
    PILOT_AND_DISPATCHERS,
    createEditBuilder('record', { tempF: 80 }),
  ],
  ['void record', DISPATCHERS, createEditBuilder('record', { voiding })],
  [
    'review record',
    DISPATCHERS,
    createEditBuilder('record', { reviewedRevision: 1 }),
  ],
  ['create photo', MEMBERS, buildPhotoItem],
  ['edit photo', PILOT, createEditBuilder('photo', { lat: 40 })],
  ['delete photo', PILOT, createDeleteBuilder('photo')],
];

test('MUTATION_RULES covers every mutable entity', () => {
  const entities = MUTATION_RULES.map(
    ([, , build]) => build(buildRows()).entity,
  );
  expect(uniq(entities).sort()).toEqual(
    mutableEntityNameSchema.options.toSorted(),
  );
});

test.each(MUTATION_RULES)(
  'only permitted members can %s',
  async (_action, permitted, build) => {
    async function createRows() {
      const { job, draft, ...otherRows } = buildRows();
      const rowSet = {
        ...mapValues(otherRows, row => [row]),
        job: [job, draft],
      };
      await insertRows(rowSet as Parameters<typeof insertRows>[0]);
      return { job, draft, ...otherRows };
    }
    const getLastWrite = async () => (await pilot.api.push()).lastWrite;

    const outcomes = await collectOutcomes(async api => {
      const item = build(await createRows());
      const previousWrite = await getLastWrite();
      const response = await api.post('/sync/push', { items: [item] });
      const result = pushResponseSchema.safeParse(response.json).data
        ?.results[0];
      if ((await getLastWrite()) !== previousWrite) {
        return 'written';
      }
      if (api === clients.otherOperation) {
        return response.content.includes(operationId)
          ? 'disclosed'
          : 'isolated';
      }
      return result?.status === 'rejected' ? result.code : response.outcome;
    });

    expect(outcomes).toEqual(
      buildExpectedOutcomes(permitted, 'written', 'isolated'),
    );
  },
);
