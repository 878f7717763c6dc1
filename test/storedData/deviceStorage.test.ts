import { decodeTrack, ENTITY_NAMES, rowSetSchema } from '@swathline/domain';
import { expect, test } from 'vitest';
import { findDraft } from '../../src/repositories/draftRepository';
import { findAllRows } from '../../src/repositories/entityRepository';
import { searchFields } from '../../src/repositories/fieldRepository';
import {
  listDraftsToFinish,
  RECORD_FORM_CHANGES,
} from '../../src/repositories/recordDraftRepository';
import { listTrackPoints } from '../../src/repositories/trackPointRepository';
import { findLastWeather } from '../../src/repositories/weatherRepository';
import { getPhotoPath, getTrackPath } from '../../src/services/memberPaths';
import { listUnsentChanges } from '../../src/sync/listUnsentChanges';
import { TEST_PHOTO_BYTES } from '../adapters/workflows';
import { viewTiles, waitForTiles } from '../tiles/startTileFixture';
import { restoreDevice } from './restoreFixture';

test('the app opens offline with the stored session and preferences', async () => {
  const { app, member, system } = await restoreDevice();
  expect(member.email).toBe('sam@example.test');
  expect(app.preferences.store.getState()).toMatchObject({
    theme: 'dark',
    amountUnit: 'lb',
    mapLayer: 'sectional',
    flightApp: 'foreFlight',
    roadApp: 'waze',
    coordinateFormat: 'degreesMinutes',
    routeStartPoint: [-98.3, 40.9],
    hasAnsweredNotificationOffer: true,
  });
  expect(system.loggedErrors).toEqual([]);
});

test('stored rows of every entity match the current schemas, and fields are searchable', async () => {
  const { database } = (await restoreDevice()).member;
  const rowCounts: Record<string, number> = {};
  for (const entity of ENTITY_NAMES) {
    const rows = await findAllRows(database, entity);
    // Repositories do not parse rows, so a schema default is no substitute for a migration.
    expect(rows).toEqual(rowSetSchema.parse({ [entity]: rows })[entity]);
    rowCounts[entity] = rows.length;
  }
  expect(rowCounts).toMatchObject({
    operation: 1,
    member: 2,
    product: 2,
    field: 5,
    hazard: 1,
    obstacle: 1,
    job: 2,
    load: 1,
    track: 5,
    record: 2,
    photo: 2,
  });
  expect(
    await searchFields(database, { searchText: 'peña', limit: 10 }),
  ).toMatchObject([{ name: 'Peña Pivot', acres: 120 }]);
});

test('the outbox lists its conflict and pending changes in order', async () => {
  const { database } = (await restoreDevice()).member;
  const [conflict, ...changes] = await listUnsentChanges(database);
  expect(conflict).toMatchObject({
    state: 'conflict',
    content: { payload: { reiHours: 48 } },
    visibleRow: { name: 'Azoxy 2SC', reiHours: 12 },
  });
  expect(changes.filter(({ state }) => state !== 'pending')).toEqual([]);
  expect(changes.map(({ entity, kind }) => `${entity} ${kind}`)).toEqual([
    ...['member row', 'field row', 'hazard row', 'hazard row', 'product row'],
    ...['job row', 'job row', 'load row', 'job row'],
    ...['track row', 'track row', 'track file'],
    ...['photo row', 'photo file', 'record row'],
    ...['track row', 'track row', 'track file', 'track row'],
  ]);
});

test('the open recording is restored with its points', async () => {
  const { database, trackRecorder } = (await restoreDevice()).member;
  const { draft } = trackRecorder.recording!;
  expect(draft.prefill.subject.fieldName).toBe('East Forty');
  expect(await listTrackPoints(database, draft.track.id)).toMatchObject([
    { lon: -98.44, lat: 40.799, spraying: false },
    { lon: -98.44, lat: 40.7995, spraying: true },
  ]);
});

test('the record draft keeps its typed values, photo and track file', async () => {
  const { adapters, database, memberId } = (await restoreDevice()).member;
  const { readFile } = adapters.fileStorage;
  const drafts = await listDraftsToFinish(database);
  expect(drafts).toMatchObject([
    { prefill: { subject: { fieldName: 'Peña Pivot', fieldAcres: 120 } } },
  ]);
  const { id, track } = drafts[0]!;
  const values = await findDraft(database, RECORD_FORM_CHANGES, id);
  expect(values?.windMph).toBe('9');
  const photoPath = getPhotoPath(memberId, values!.photos![0]!.id);
  expect(new Uint8Array(await readFile(photoPath))).toEqual(TEST_PHOTO_BYTES);

  const trackFile = await readFile(getTrackPath(memberId, track!.id));
  const startAt = Date.parse('2026-07-14T14:01:04Z');
  expect(decodeTrack(trackFile).points).toMatchObject(
    [
      { t: startAt, lat: 40.8, alt: 600, spraying: false },
      { t: startAt + 1000, lat: 40.8005, alt: 601, spraying: true },
      { t: startAt + 2000, lat: 40.801, alt: 602, spraying: true },
      { t: startAt + 3000, lat: 40.8015, alt: 603, spraying: true },
    ].map(point => ({ ...point, lon: -98.46, spd: 56 })),
  );
  expect(await findLastWeather(database, memberId)).toMatchObject({
    windMph: 11,
    windDir: 200,
    tempF: 81,
  });
});

test('the downloaded area is listed, and its tile loads offline', async () => {
  const device = await restoreDevice();
  await waitForTiles(device);
  const { areas } = device.member.mapTiles.store.getState();
  expect(areas).toMatchObject([
    { name: 'South Strip', bounds: [-92.08, 40, -92.05, 40.02], maxZoom: 12 },
  ]);
  expect(
    await viewTiles(device.member, 'satellite', areas![0]!.bounds, 12),
  ).toBeNull();
  expect(
    await viewTiles(
      device.member,
      'satellite',
      [-92.58, 40, -92.55, 40.02],
      12,
    ),
  ).toBe('notDownloaded');
});
