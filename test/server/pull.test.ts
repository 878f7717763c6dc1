import { randomUUID } from 'node:crypto';
import type { EntityName, PullResponse, RowSet } from '@swathline/domain';
import { mapValues, range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { setMemberRole } from '../../server/src/services/members';
import {
  buildField,
  buildHazard,
  buildJob,
  buildLoad,
  buildObstacle,
  buildPhoto,
  buildProduct,
  buildRecord,
  buildTrack,
} from '../builders';
import { buildFieldItem, buildItem } from './support/items';
import { startServerFixture } from './support/startServerFixture';

const { server, createCrew } = await startServerFixture();

const getIds = (pages: PullResponse[], entity: EntityName) =>
  pages.flatMap(page => page.rows[entity]?.map(row => row.id) ?? []);
const getSortedIds = (rows: RowSet) =>
  mapValues(rows, entityRows => entityRows?.map(row => row.id).sort());

test('splits one write of 4,500 rows into pages of 2,000 without a gap or a repeat', async () => {
  const { pilot, insertRows } = await createCrew();
  const { cursor } = await pilot.api.pull();
  const products = range(4500).map(() => buildProduct());
  await insertRows({ product: products });

  const pages = await pilot.api.pullAllPages(cursor);

  expect(pages.map(page => page.rows.product?.length)).toEqual([
    2000, 2000, 500,
  ]);
  expect(getIds(pages, 'product').sort()).toEqual(
    products.map(row => row.id).sort(),
  );
});

test('bounds a page at 1.5 MB plus one row, and compresses it', async () => {
  const { pilot, insertRows } = await createCrew();
  await insertRows({
    hazard: range(100).map(() => buildHazard({ note: 'é'.repeat(10_000) })),
  });

  const { content, headers } = await pilot.api.request('GET', '/sync', {
    headers: { 'accept-encoding': 'gzip' },
  });

  expect(content.length).toBeGreaterThan(1_500_000);
  expect(content.length).toBeLessThan(1_522_000);
  expect(headers.get('content-encoding')).toBe('gzip');
  expect(getIds(await pilot.api.pullAllPages(), 'hazard')).toHaveLength(100);
});

test('an idle poll returns the same cursor in under 120 bytes, with no optional header', async () => {
  const { pilot } = await createCrew();
  const { cursor, lastWrite } = await pilot.api.pull();
  const poll = await pilot.api.requestPull({ since: cursor, lastWrite });
  expect(poll.json).toEqual({
    rows: {},
    cursor,
    lastWrite,
    hasMore: false,
    serverTime: expect.any(Number),
  });
  expect(poll.content.length).toBeLessThan(120);
  expect([...poll.headers.keys()]).toEqual([
    'cache-control',
    'connection',
    'content-length',
    'content-type',
    'date',
    'keep-alive',
  ]);
});

test('a draft reaches a pilot only once it is sent', async () => {
  const { pilot, dispatcher, insertRows } = await createCrew();
  const draft = buildJob({ status: 'draft', assigneeId: pilot.id });
  await insertRows({ job: [draft] });
  const send = buildItem(
    'job',
    { status: 'sent' },
    { entityId: draft.id, baseVersion: 1 },
  );

  const firstPull = await pilot.api.pull();
  expect(firstPull.rows.job).toBeUndefined();
  expect((await pilot.api.pull({ scope: 'active' })).rows.job).toBeUndefined();
  expect((await pilot.api.push(send)).rows).toEqual({});
  expect(getIds([await dispatcher.api.pull()], 'job')).toEqual([draft.id]);

  await dispatcher.api.push(send);
  expect(
    (await pilot.api.pull({ since: firstPull.cursor })).rows.job,
  ).toMatchObject([{ id: draft.id, status: 'sent' }]);
});

test('a cursor expires when the dispatch permission changes, even if it changes back', async () => {
  const { pilot } = await createCrew();
  const { cursor: since } = await pilot.api.pull();
  const outcomes = [];
  for (const role of ['driver', 'dispatcher', 'pilot'] as const) {
    await setMemberRole(server.context, pilot.member, { role });
    outcomes.push((await pilot.api.requestPull({ since })).outcome);
  }
  expect(outcomes).toEqual([200, 'cursor_expired', 'cursor_expired']);
});

describe('scope=active', () => {
  test("returns open and today's jobs with the rows that they show, and no history", async () => {
    // In this zone the date differs from UTC's, and midnight is at least an hour away.
    const [timezone, offsetHours] =
      new Date().getUTCHours() < 11 ? ['Etc/GMT+12', -12] : ['Etc/GMT-14', 14];
    const today = new Date(Date.now() + offsetHours * 3_600_000)
      .toISOString()
      .slice(0, 10);
    const { pilot, dispatcher, insertRows } = await createCrew(timezone);
    // The field's north edge is at latitude 40.8035, and one mile is 0.0145 degrees.
    const field = buildField();
    const openJob = buildJob({ fieldIds: [field.id] });
    const record = buildRecord({ jobId: openJob.id });
    const activeRows = {
      field: [field],
      job: [openJob, buildJob({ status: 'completed', date: today })],
      product: [buildProduct()],
      load: [buildLoad({ jobId: openJob.id })],
      track: [buildTrack({ jobId: openJob.id })],
      record: [record],
      photo: [buildPhoto({ recordId: record.id })],
      obstacle: [buildObstacle({ point: [-98.5, 40.8179] })],
      hazard: [
        buildHazard({ fieldId: field.id, point: [-97, 41] }),
        buildHazard({ type: 'apiary', point: [-98.5, 40.8179] }),
        buildHazard({
          point: [-99, 40.8],
          lineGeometry: {
            type: 'LineString',
            coordinates: [
              [-99, 40.8],
              [-98, 40.8],
            ],
          },
        }),
      ],
    };
    const oldField = buildField({ centroid: [-98.51, 40.8] });
    const oldJob = buildJob({ status: 'completed', fieldIds: [oldField.id] });
    await insertRows(activeRows);
    await insertRows({
      field: [oldField],
      job: [oldJob, buildJob({ status: 'cancelled' })],
      record: [buildRecord({ jobId: oldJob.id, fieldId: field.id })],
      photo: [buildPhoto()],
      hazard: [buildHazard({ point: [-98.5, 40.82] })],
      obstacle: [buildObstacle({ point: [-98.5, 40.82] })],
    });
    await (
      await createCrew()
    ).insertRows({ hazard: range(40).map(() => buildHazard()) });

    const { rows } = await pilot.api.pull({ scope: 'active' });

    expect(getSortedIds(rows)).toEqual(
      getSortedIds({
        ...activeRows,
        operation: [pilot.operation],
        member: [pilot.member, dispatcher.member],
      }),
    );
  });

  test('the history cursor and the live cursor together deliver every row once', async () => {
    const { dispatcher, insertRows } = await createCrew();
    const editedId = randomUUID();
    const products = range(2100).map(() => buildProduct());
    await insertRows({
      product: [...products, buildProduct({ id: editedId })],
    });
    const { cursor, historyCursor } = await dispatcher.api.pull({
      scope: 'active',
    });
    const newField = buildFieldItem();
    await dispatcher.api.push(
      newField,
      buildItem('product', { rate: 2 }, { entityId: editedId, baseVersion: 1 }),
    );

    const history = await dispatcher.api.pullAllPages(historyCursor);
    const live = await dispatcher.api.pull({ since: cursor });

    expect(getIds(history, 'product').sort()).toEqual(
      products.map(row => row.id).sort(),
    );
    expect(getIds(history, 'field')).toEqual([]);
    expect(getSortedIds(live.rows)).toEqual({
      field: [newField.entityId],
      product: [editedId],
    });
  });
});
