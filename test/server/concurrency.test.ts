import { getWriteSequence } from '@swathline/domain';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { runWriteTransaction } from '../../server/src/services/runWriteTransaction';
import { buildField } from '../builders';
import { ApiClient } from './support/ApiClient';
import { connectSocket } from './support/connectSocket';
import {
  buildFieldItem,
  buildItem,
  buildPhotoItem,
  buildSentJobItems,
} from './support/items';
import { startServerFixture, type Caller } from './support/startServerFixture';
import { waitUntil } from './support/waitUntil';

const { server, createCrew, createCaller, waitForBlockedQuery } =
  await startServerFixture();
const secondUrl = (await server.startInstance()).url;
const selectInstance = ({ token }: Caller, index: number) =>
  new ApiClient(index % 2 ? secondUrl : server.url, token);

test('readers that alternate between two instances receive each of 240 parallel writes once', async () => {
  const { pilot } = await createCrew();
  const batchesByWriter = range(8).map(() =>
    range(10).map(() => range(3).map(buildPhotoItem)),
  );
  let isWriting = true;

  async function readChanges(readerIndex: number) {
    const receivedIds: string[] = [];
    let since: string | undefined;
    for (let index = readerIndex, isLastPull = false; !isLastPull; index++) {
      isLastPull = !isWriting;
      const page = await selectInstance(pilot, index).pull({ since });
      receivedIds.push(...(page.rows.photo ?? []).map(photo => photo.id));
      since = page.cursor;
    }
    return receivedIds.sort();
  }

  const readers = Promise.all(range(3).map(readChanges));
  await Promise.all(
    batchesByWriter.map(async (batches, index) => {
      for (const items of batches) {
        await selectInstance(pilot, index).push(...items);
      }
    }),
  ).finally(() => (isWriting = false));

  const expectedIds = batchesByWriter
    .flat(2)
    .map(item => item.entityId)
    .sort();
  expect(await readers).toEqual([expectedIds, expectedIds, expectedIds]);
});

test('a later write cannot commit before an earlier open one, and pulls wait for neither', async () => {
  const { pilot, operationId } = await createCrew();
  const { cursor } = await pilot.api.pull();

  const { laterPush, interimPull } = await runWriteTransaction(
    server.context,
    operationId,
    async store => {
      await store.putRow('field', buildField({ operationId, name: 'Earlier' }));
      const push = selectInstance(pilot, 1).push(
        buildFieldItem({ name: 'Later' }),
      );
      await waitForBlockedQuery();
      return {
        laterPush: push,
        interimPull: await pilot.api.pull({ since: cursor }),
      };
    },
  );
  await laterPush;

  expect(interimPull.rows).toEqual({});
  const { rows } = await pilot.api.pull({ since: interimPull.cursor });
  expect(
    rows.field?.map(field => [field.changeSequence, field.name]).sort(),
  ).toEqual([
    [4, 'Earlier'],
    [5, 'Later'],
  ]);
});

test('exactly one of 6 parallel edits of one version is applied', async () => {
  const { dispatcher } = await createCrew();
  const field = buildFieldItem();
  await dispatcher.api.push(field);
  const outcomes = await Promise.all(
    range(6).map(index =>
      selectInstance(dispatcher, index).pushForOutcomes(
        buildItem(
          'field',
          { name: `Name ${index}` },
          { entityId: field.entityId, baseVersion: 1 },
        ),
      ),
    ),
  );
  expect(outcomes.flat().sort()).toEqual([
    'applied',
    ...Array(5).fill('conflict'),
  ]);
});

test("job events reach the assignee's socket on the other instance, and no other operation", async () => {
  const { dispatcher, pilot, operationId } = await createCrew();
  const secondPilot = await createCaller(operationId);
  const otherCrew = await createCrew();
  const pilotSocket = await connectSocket(secondUrl, pilot.token);
  const secondSocket = await connectSocket(secondUrl, secondPilot.token);
  const otherSocket = await connectSocket(secondUrl, otherCrew.pilot.token);
  const [field, job] = buildSentJobItems(pilot.id);
  const { entityId } = job;

  await dispatcher.api.push(field, job);
  await dispatcher.api.push(field, job);
  await dispatcher.api.push(
    buildItem('job', { crop: 'Wheat' }, { entityId, baseVersion: 1 }),
  );
  await dispatcher.api.push(
    buildItem(
      'job',
      { assigneeId: secondPilot.id },
      { entityId, baseVersion: 2 },
    ),
  );
  const { lastWrite } = await dispatcher.api.push(
    buildItem('job', { status: 'cancelled' }, { entityId }),
  );
  await otherCrew.pilot.api.push(buildFieldItem());
  await waitUntil(
    () =>
      pilotSocket.changeSequences.includes(getWriteSequence(lastWrite)) &&
      secondSocket.pushMessages.length >= 2 &&
      otherSocket.changeSequences.includes(4),
  );

  const message = { jobId: entityId, body: 'Home Quarter · Tue, Jul 14' };
  expect(pilotSocket.pushMessages).toEqual([
    { ...message, kind: 'jobSent', title: 'New job' },
    { ...message, kind: 'jobChanged', title: 'Job changed' },
    { ...message, kind: 'jobCancelled', title: 'Job reassigned' },
  ]);
  expect(secondSocket.pushMessages.map(({ title }) => title)).toEqual([
    'New job',
    'Job canceled',
  ]);
  expect(otherSocket.pushMessages).toEqual([]);
  expect(Math.max(...otherSocket.changeSequences)).toBe(4);
});
