import { decodeTrack, type Entity, type EntityName } from '@swathline/domain';
import { sortBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { listUnsentChanges } from '../../src/sync/listUnsentChanges';
import { reapplyChange } from '../../src/usecases/reapplyChange';
import { createHttpEndpoint } from '../adapters';
import { TEST_PHOTO_BYTES } from '../adapters/workflows';
import type { ApiClient } from '../server/support/ApiClient';
import { restoreDevice, restoreServer } from './restoreFixture';

async function pullSortedRows<Name extends EntityName>(
  api: ApiClient,
  entity: Name,
  sortKey: keyof Entity<Name>,
) {
  const rows: Entity<Name>[] = (await api.pull()).rows[entity] ?? [];
  return sortBy(rows, [sortKey]);
}

test('the server serves its stored accounts, rows, revisions and files', async () => {
  const { api } = await restoreServer();
  expect((await api.get('/me')).json).toMatchObject({
    email: 'sam@example.test',
    member: { name: 'Sam Reyes', role: 'pilot', canDispatch: true },
    operation: { name: 'Prairie Air Service', timezone: 'America/Chicago' },
  });
  const { rows } = await api.pull();
  // A pull sends stored documents unparsed, so a schema default is no substitute for a migration.
  expect((await api.requestPull()).json).toHaveProperty('rows', rows);
  expect(rows).toMatchObject({
    product: [{ name: 'Azoxy 2SC', density: 9.1, reiHours: 12 }],
    hazard: [{ note: 'Met tower', heightFt: 190 }],
    obstacle: [{ obstacleNo: '31-000001', heightAglFt: 300 }],
    record: [{ fieldName: 'Home Quarter', acresApplied: 150, revision: 2 }],
  });
  expect(await pullSortedRows(api, 'field', 'name')).toMatchObject([
    { name: 'Creek Piece', acres: 80 },
    { name: 'East Forty', acres: 40 },
    { name: 'Home Quarter', acres: 150 },
    { name: 'Peña Pivot', acres: 120 },
  ]);
  expect(await pullSortedRows(api, 'job', 'crop')).toMatchObject([
    { crop: 'Corn', status: 'completed' },
    { crop: 'Soybeans', status: 'sent' },
  ]);
  expect((await api.get('/positions/latest')).json).toMatchObject({
    positions: [{ lat: 40.7, lon: -98.4, heading: 90 }],
  });

  const { id, photoIds, trackId, importedTrackId } = rows.record![0]!;
  const downloadFile = async (path: string) => (await api.get(path)).content;
  expect((await api.get(`/records/${id}/revisions`)).json).toMatchObject({
    revisions: [{ revision: 1 }, { revision: 2 }],
  });
  expect(await downloadFile(`/photos/${photoIds[0]}`)).toEqual(
    Buffer.from(TEST_PHOTO_BYTES),
  );
  expect(
    decodeTrack(await downloadFile(`/tracks/${trackId}`)).points,
  ).toMatchObject([{ lat: 40.8 }, { lat: 40.8005 }]);
  expect(`${await downloadFile(`/tracks/${importedTrackId}/original`)}`).toBe(
    'lat,lon\n40.8,-98.5\n40.801,-98.5\n',
  );
});

test("the server accepts the stored phone's cursor, pending items and files", async () => {
  const { server, api } = await restoreServer();
  const device = await restoreDevice(createHttpEndpoint(server.url));
  const { member } = device;
  const statusCodes = new Set<number>();
  device.network.injectFault(async (request, forward) => {
    const response = await forward(request);
    statusCodes.add(response.status);
    return response;
  });
  await member.mapTiles.stop();
  await member.trackRecorder.closeRecording();
  device.network.setOnline(true);
  await device.syncNow();

  expect([...statusCodes]).toEqual([200]);
  const unsentChanges = await listUnsentChanges(member.database);
  expect(unsentChanges).toMatchObject([{ state: 'conflict' }]);
  await reapplyChange(member, unsentChanges[0]!.id);
  await device.syncNow();

  expect(await pullSortedRows(api, 'product', 'name')).toMatchObject([
    { name: 'Azoxy 2SC', reiHours: 48 },
    { name: 'Crop Oil' },
  ]);
  expect(await pullSortedRows(api, 'member', 'name')).toMatchObject([
    { name: 'Dana Holt' },
    { name: 'Sam Reyes', swathWidthFt: 66 },
  ]);
  expect((await pullSortedRows(api, 'field', 'acres'))[0]).toMatchObject({
    name: "O'Neill Corner",
    acres: 25,
  });
  expect(await pullSortedRows(api, 'hazard', 'note')).toMatchObject([
    { note: 'Hives', deleted: false },
    { note: 'Met tower', deleted: true },
  ]);
  expect(await pullSortedRows(api, 'job', 'crop')).toMatchObject([
    { status: 'completed' },
    { status: 'started', targetPest: 'Aphids', notes: 'Call first' },
  ]);
  // 80 ac at 2 gal/ac of water and 1 pt/ac of product is 170 gal, in 2 loads.
  expect(await pullSortedRows(api, 'load', 'index')).toMatchObject([
    { status: 'mixed', mixSnapshot: { acres: '40', amount: 85, unit: 'gal' } },
  ]);
  const records = await pullSortedRows(api, 'record', 'fieldName');
  expect(records).toMatchObject([
    {
      fieldName: 'Creek Piece',
      acresApplied: 80,
      productTotals: [{ name: 'Azoxy 2SC', amount: 10, unit: 'gal' }],
      notes: 'Left a buffer',
      revision: 1,
    },
    { fieldName: 'Home Quarter', revision: 2 },
  ]);
  const photo = await api.get(`/photos/${records[0]?.photoIds[0]}`);
  expect(photo.content).toEqual(Buffer.from(TEST_PHOTO_BYTES));
  expect(await pullSortedRows(api, 'track', 'startAt')).toMatchObject(
    [2, 2, 3, 4, 2].map(pointCount => ({ pointCount, uploaded: true })),
  );
});
