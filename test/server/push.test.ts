import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { pushMutations } from '../../server/src/services/pushMutations';
import { runWriteTransaction } from '../../server/src/services/runWriteTransaction';
import { authenticateToken } from '../../server/src/services/sessions';
import { buildHazard } from '../builders';
import { executeSql } from '../support/localPostgres';
import {
  buildFieldItem,
  buildItem,
  buildRecordItem,
  buildSentJobItems,
} from './support/items';
import { startServerFixture } from './support/startServerFixture';

const { server, createCrew } = await startServerFixture();
const { pilot, dispatcher, operationId, insertRows } = await createCrew();

test('a replayed item is applied once, also in parallel and after a later edit', async () => {
  const creation = buildFieldItem();
  const { entityId } = creation;
  const edit = buildItem(
    'field',
    { name: 'Second' },
    { entityId, baseItemId: creation.id },
  );
  const outcomes = await Promise.all(
    range(4).map(() => dispatcher.api.pushForOutcomes(creation, edit, edit)),
  );
  const { lastWrite } = await dispatcher.api.push(
    buildItem('field', { name: 'Third' }, { entityId, baseVersion: 2 }),
  );

  expect(outcomes.flat()).toEqual(Array(12).fill('applied'));
  expect(await dispatcher.api.push(edit)).toMatchObject({
    lastWrite,
    results: [{ status: 'applied' }],
    rows: { field: [{ name: 'Third', version: 3 }] },
  });
});

test('a refused item fails alone, and is judged afresh when sent again', async () => {
  const [field, job] = buildSentJobItems(pilot.id);
  expect(
    await dispatcher.api.pushForOutcomes(
      { id: randomUUID(), entity: 'aircraft' },
      job,
      field,
      buildItem(
        'field',
        { name: 'Outdated' },
        { entityId: field.entityId, baseVersion: 0 },
      ),
    ),
  ).toEqual(['invalid_payload', 'field_unavailable', 'applied', 'conflict']);
  expect(await dispatcher.api.pushForOutcomes(job)).toEqual(['applied']);
});

test('an item sees the earlier items of its batch', async () => {
  const [field, job] = buildSentJobItems(pilot.id);
  const buildDeletion = () =>
    buildItem(
      'field',
      {},
      { entityId: field.entityId, op: 'delete', baseVersion: 1 },
    );
  expect(
    await dispatcher.api.pushForOutcomes(
      field,
      job,
      buildDeletion(),
      buildItem('job', { status: 'cancelled' }, { entityId: job.entityId }),
      buildDeletion(),
    ),
  ).toEqual(['applied', 'applied', 'in_use', 'applied', 'applied']);
});

test('the response has the rows that a pull delivers, with the job that a record completed', async () => {
  const [field, job] = buildSentJobItems(pilot.id);
  await dispatcher.api.push(field, job);
  const { cursor } = await pilot.api.pull();

  const { rows, lastWrite } = await pilot.api.push(
    buildRecordItem({ jobId: job.entityId, fieldId: field.entityId }),
  );

  expect(rows.job).toMatchObject([{ status: 'completed' }]);
  expect(await pilot.api.pull({ since: cursor })).toMatchObject({
    rows,
    lastWrite,
  });
});

test('a failed commit stores neither the rows nor the item ids', async () => {
  const item = buildFieldItem();
  await executeSql(
    server.database.url,
    'alter table writes add constraint always_fails check (false) not valid',
  );
  const failure = await pilot.api.post('/sync/push', { items: [item] });
  await executeSql(
    server.database.url,
    'alter table writes drop constraint always_fails',
  );

  expect(failure.outcome).toBe('internal_error');
  expect(`${(await pilot.api.requestPull()).content}`).not.toContain(
    item.entityId,
  );
  expect((await pilot.api.push(item)).rows.field).toMatchObject([
    { id: item.entityId, version: 1 },
  ]);
});

test('keeps every revision of a record, also within one batch', async () => {
  const record = buildRecordItem({ windMph: 6 });
  const { entityId } = record;
  await pilot.api.push(
    record,
    buildItem('record', { windMph: 7 }, { entityId }),
  );
  await dispatcher.api.push(
    buildItem('record', { reviewedRevision: 2 }, { entityId }),
  );
  await dispatcher.api.push(buildItem('record', { windMph: 8 }, { entityId }));

  expect(
    (await pilot.api.get(`/records/${entityId}/revisions`)).json,
  ).toMatchObject({
    revisions: [
      { revision: 1, windMph: 6, revisedBy: pilot.id },
      { revision: 2, windMph: 7, revisedBy: pilot.id },
      { revision: 3, windMph: 8, revisedBy: dispatcher.id },
    ],
  });
});

test('accepts a gzip request body', async () => {
  const response = await pilot.api.request('POST', '/sync/push', {
    body: gzipSync(JSON.stringify({ items: [buildFieldItem()] })),
    headers: { 'content-type': 'application/json', 'content-encoding': 'gzip' },
  });
  expect(response.json).toMatchObject({ results: [{ status: 'applied' }] });
});

test('a push of 50 records runs as many SQL statements as a push of one', async () => {
  async function countStatements(recordCount: number) {
    const jobItems = range(recordCount).map(() => buildSentJobItems(pilot.id));
    await dispatcher.api.push(...jobItems.flat());
    const queryIds = new Set();
    const database = server.context.database.withPlugin({
      transformQuery: ({ node }) => node,
      async transformResult({ queryId, result }) {
        queryIds.add(queryId);
        return result;
      },
    });
    await pushMutations(
      { ...server.context, database },
      await authenticateToken(database, pilot.token),
      {
        items: jobItems.map(([field, job]) =>
          buildRecordItem({ jobId: job.entityId, fieldId: field.entityId }),
        ),
      },
    );
    return queryIds.size;
  }
  // Session, lock, 2 row loads, applied ids (read and write), rows, write token.
  expect([await countStatements(1), await countStatements(50)]).toEqual([8, 8]);
});

test('a store finds a row under its new parent only, before the transaction commits', async () => {
  const hazard = buildHazard({ operationId });
  const fieldId = randomUUID();
  await insertRows({ hazard: [hazard] });
  await runWriteTransaction(server.context, operationId, async store => {
    await store.putRow('hazard', { ...hazard, fieldId });
    expect(
      await store.findRows('hazard', { parentId: hazard.fieldId }),
    ).toEqual([]);
    expect(await store.findRows('hazard', { parentId: fieldId })).toMatchObject(
      [{ id: hazard.id }],
    );
  });
});
