import { expect, it } from 'vitest';
import {
  buildDelete,
  buildFieldInput,
  buildHazard,
  buildHazardInput,
  buildJobPlan,
  buildJobScenario,
  buildMember,
  buildMixSnapshot,
  buildPhoto,
  buildProductInput,
  buildRecordContent,
  buildUpsert,
  createMemoryStore,
} from '../../../test/builders';
import { getLoadId, type MutationInput } from '../model';

const {
  job,
  field,
  member: assignee,
  buildJobRecord,
  buildJobTrack,
} = buildJobScenario();
const ACTORS = {
  assignee,
  pilot: buildMember(),
  applicator: buildMember({ role: 'applicator' }),
  driver: buildMember({ role: 'driver' }),
  crewLead: buildMember({ canDispatch: true }),
  dispatcher: buildMember({ role: 'dispatcher' }),
};
const DISPATCHERS = ['crewLead', 'dispatcher'];
const ALL_ACTORS = Object.keys(ACTORS);

const hazard = buildHazard({ createdBy: ACTORS.driver.id });
const record = buildJobRecord({ isPartial: true });
const track = buildJobTrack();
const photo = buildPhoto({ createdBy: assignee.id });
const workKey = { jobId: job.id, fieldId: field.id };
const loadKey = { ...workKey, index: 0 };
const createStore = () =>
  createMemoryStore({
    member: Object.values(ACTORS),
    field: [field],
    job: [job],
    hazard: [hazard],
    record: [record],
    track: [track],
    photo: [photo],
  });

it.each<[string, string[], MutationInput]>([
  ['create a job', DISPATCHERS, buildUpsert('job', buildJobPlan())],
  ['edit a job', DISPATCHERS, buildUpsert('job', { notes: 'x' }, job.id)],
  ['send a job', DISPATCHERS, buildUpsert('job', { status: 'sent' }, job.id)],
  [
    'cancel a job',
    DISPATCHERS,
    buildUpsert('job', { status: 'cancelled' }, job.id),
  ],
  ['delete a job', DISPATCHERS, buildDelete('job', job.id)],
  [
    'start a job',
    ['assignee'],
    buildUpsert('job', { status: 'started' }, job.id),
  ],
  [
    'pause a job',
    ['assignee'],
    buildUpsert('job', { status: 'paused' }, job.id),
  ],
  [
    'mark a job seen',
    ['assignee'],
    buildUpsert('job', { seenNoticeVersion: 1 }, job.id),
  ],
  [
    'create a product',
    DISPATCHERS,
    buildUpsert('product', buildProductInput()),
  ],
  ['create a field', ALL_ACTORS, buildUpsert('field', buildFieldInput())],
  ['edit a field', DISPATCHERS, buildUpsert('field', { name: 'x' }, field.id)],
  ['delete a field', DISPATCHERS, buildDelete('field', field.id)],
  ['create a hazard', ALL_ACTORS, buildUpsert('hazard', buildHazardInput())],
  [
    "edit the driver's hazard",
    ['driver', ...DISPATCHERS],
    buildUpsert('hazard', { note: 'x' }, hazard.id),
  ],
  [
    "delete the driver's hazard",
    ['driver', ...DISPATCHERS],
    buildDelete('hazard', hazard.id),
  ],
  [
    'mark a load',
    ['assignee', 'driver', ...DISPATCHERS],
    buildUpsert(
      'load',
      { ...loadKey, status: 'mixed', mixSnapshot: buildMixSnapshot() },
      getLoadId(loadKey),
    ),
  ],
  [
    'save a record',
    ALL_ACTORS,
    buildUpsert('record', { ...buildRecordContent(), ...workKey }),
  ],
  [
    'amend a record',
    ['assignee', ...DISPATCHERS],
    buildUpsert('record', { notes: 'x' }, record.id),
  ],
  [
    'void a record',
    DISPATCHERS,
    buildUpsert(
      'record',
      { voiding: { reason: 'x', shouldReapply: false } },
      record.id,
    ),
  ],
  [
    'review a record',
    DISPATCHERS,
    buildUpsert('record', { reviewedRevision: 1 }, record.id),
  ],
  [
    'edit a track',
    ['assignee'],
    buildUpsert('track', { isMistake: true }, track.id),
  ],
  ['discard a photo', ['assignee'], buildDelete('photo', photo.id)],
  [
    "edit the pilot's profile",
    ['pilot'],
    buildUpsert('member', { rigId: 'N1' }, ACTORS.pilot.id),
  ],
])('permits "%s" to %j', async (_action, expectedActors, input) => {
  const permittedActors = [];
  for (const [name, actor] of Object.entries(ACTORS)) {
    if ((await createStore().executeInput(actor, input)) !== 'forbidden') {
      permittedActors.push(name);
    }
  }
  expect(permittedActors).toEqual(expectedActors);
});

it.each([
  [
    'member',
    assignee,
    { role: 'dispatcher', canDispatch: true, operationId: job.id },
  ],
  [
    'record',
    record,
    {
      completedBy: job.id,
      jobId: field.id,
      flags: ['jobMissing'],
      revision: 9,
    },
  ],
  ['track', track, { uploaded: false, jobId: field.id, source: 'import' }],
  ['photo', photo, { remoteUrl: '/photos/x', recordId: job.id }],
] as const)(
  'ignores the read-only properties of a %s',
  async (entity, row, payload) => {
    const store = createStore();
    expect(
      await store.executeInput(assignee, buildUpsert(entity, {}, row.id), {
        payload,
      }),
    ).toBe('applied');
    expect(store.getRow(entity, row.id)).toBe(row);
  },
);
