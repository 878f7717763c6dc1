import { expect, test } from 'vitest';
import { z } from 'zod';
import { buildField, buildHazard } from '../../test/builders';
import { startCrew } from '../../test/inMemoryServer/startCrew';
import {
  deleteDraft,
  findDraft,
  listDrafts,
  saveDraft,
} from './draftRepository';
import {
  findAllRows,
  findRowsByIds,
  findRowsByParentIds,
} from './entityRepository';
import { findCentralRowsInBounds } from './mapRepository';

test('findAllRows sorts by name without tombstones, and findRowsByIds keeps both order and tombstones', async () => {
  const { server, pilot } = await startCrew();
  const fields = [
    buildField({ name: 'Zeller' }),
    buildField({ name: 'Gone', deleted: true }),
    buildField({ name: 'alder' }),
  ];
  server.putRows({ field: fields });
  await pilot.waitUntilIdle();
  const { database } = pilot.member;

  expect(
    (await findAllRows(database, 'field')).map(field => field.name),
  ).toEqual(['alder', 'Home Quarter', 'Zeller']);
  const found = await findRowsByIds(database, 'field', [
    'unknown',
    ...fields.map(field => field.id),
  ]);
  expect(found.map(field => field.name)).toEqual(['Zeller', 'Gone', 'alder']);
});

test('a power line is found by its field and by bounds that only its line crosses', async () => {
  const { server, pilot, job } = await startCrew();
  const powerLine = buildHazard({
    fieldId: job.fieldId,
    point: [-98, 40],
    lineGeometry: {
      type: 'LineString',
      coordinates: [
        [-98, 40],
        [-97, 40],
      ],
    },
  });
  server.putRows({ hazard: [powerLine, buildHazard({ point: [-98, 40] })] });
  await pilot.waitUntilIdle();
  const { database } = pilot.member;

  expect(
    await findCentralRowsInBounds(
      database,
      'hazard',
      [-97.6, 39.9, -97.4, 40.1],
      10,
    ),
  ).toMatchObject([{ id: powerLine.id }]);
  expect(
    await findRowsByParentIds(database, 'hazard', [job.fieldId]),
  ).toMatchObject([{ id: powerLine.id }]);
});

test('drafts survive a kill, keep their order when saved again, and can be deleted', async () => {
  const { pilot } = await startCrew();
  const kind = { name: 'noteDraft', schema: z.string() };
  await pilot.member.database.runTransaction(async transaction => {
    await saveDraft(transaction, kind, 'b', 'first');
    await saveDraft(transaction, kind, 'a', 'second');
    await saveDraft(transaction, kind, 'c', 'third');
    await saveDraft(transaction, kind, 'b', 'first, edited');
    await deleteDraft(transaction, kind, 'c');
  });
  await pilot.restartApp();

  expect(await listDrafts(pilot.member.database, kind)).toEqual([
    { key: 'b', value: 'first, edited' },
    { key: 'a', value: 'second' },
  ]);
  expect(await findDraft(pilot.member.database, kind, 'a')).toBe('second');
  expect(await findDraft(pilot.member.database, kind, 'c')).toBeUndefined();
});
