import type { Bounds, OfflineAreaInput } from '@swathline/domain';
import { expect, test } from 'vitest';
import { createGate, type TestDevice } from '../../../test/adapters';
import { saveTestRecord, sendTestJob } from '../../../test/adapters/workflows';
import {
  DISTANT_VIEW,
  FIELD_VIEW,
  readStoredTiles,
  startTileFixture,
  viewTiles,
  waitForTiles,
} from '../../../test/tiles/startTileFixture';
import { downloadOfflineArea } from '../../usecases/downloadOfflineArea';
import { MapTiles } from './MapTiles';

/** 2 + 4 + 9 + 30 imagery tiles at zoom 10 to 13, and 2 + 4 chart tiles. */
const AREA: OfflineAreaInput = {
  name: 'Wayne County',
  bounds: [-97, 42, -96.8, 42.1],
  maxZoom: 13,
};
const AREA_TILE_COUNT = 51;
const LAST_AREA_TILE_ROUTE = 'GET /tiles/satellite/13/1893/3041';

const listStoredKeys = (device: TestDevice) =>
  Object.keys(readStoredTiles(device)).sort();
const getAreas = (device: TestDevice) =>
  device.member.mapTiles.store.getState().areas!;

/** Resolves while the area's last tile is being requested. */
async function startAreaDownload(device: TestDevice): Promise<void> {
  const gate = createGate('request');
  device.network.injectFault(gate.fault, {
    route: LAST_AREA_TILE_ROUTE,
    count: 1,
  });
  await downloadOfflineArea(device.member, AREA);
  expect(getAreas(device)).toMatchObject([{ name: AREA.name }]);
  await gate.reached;
}

test('viewed tiles are stored once, and cover three more zoom levels offline', async () => {
  const { device } = await startTileFixture();
  expect(
    await viewTiles(device.member, 'satellite', DISTANT_VIEW, 12),
  ).toBeNull();
  expect(
    await viewTiles(device.member, 'satellite', DISTANT_VIEW, 12),
  ).toBeNull();
  expect(listStoredKeys(device)).toEqual([
    'satellite/10/250/387',
    'satellite/12/1000/1550',
  ]);
  expect(device.network.countRequests('GET /tiles/')).toBe(2);

  device.network.setOnline(false);
  expect(
    await viewTiles(device.member, 'satellite', DISTANT_VIEW, 15),
  ).toBeNull();
  expect(await viewTiles(device.member, 'satellite', DISTANT_VIEW, 16)).toBe(
    'notDownloaded',
  );
  expect(await viewTiles(device.member, 'sectional', DISTANT_VIEW, 12)).toBe(
    'notDownloaded',
  );
});

test('loadViewport tells an unconfigured layer from a low zoom and from no coverage', async () => {
  const { device, catalog } = await startTileFixture();
  catalog.sectional = null;
  await device.member.mapTiles.retryDownloads();
  expect(await viewTiles(device.member, 'sectional', FIELD_VIEW, 12)).toBe(
    'notConfigured',
  );
  expect(await viewTiles(device.member, 'satellite', FIELD_VIEW, 9)).toBe(
    'belowMinZoom',
  );
  expect(
    await viewTiles(device.member, 'satellite', [2, 48, 2.01, 48.01], 12),
  ).toBe('notCovered');
  expect(device.network.countRequests('GET /tiles/')).toBe(0);
});

test('an area resumes after a kill without repeating its stored tiles', async () => {
  const { device } = await startTileFixture();
  await startAreaDownload(device);
  await device.restartApp();
  await waitForTiles(device);
  expect(getAreas(device)).toMatchObject([
    { name: AREA.name, tileCount: AREA_TILE_COUNT, missingCount: 0 },
  ]);
  expect(listStoredKeys(device)).toHaveLength(AREA_TILE_COUNT);
  // At most 4 requests run at once.
  expect(device.network.countRequests('GET /tiles/')).toBeLessThanOrEqual(
    AREA_TILE_COUNT + 4,
  );
});

test('a paused area stays paused across a restart, until it is resumed', async () => {
  const { device } = await startTileFixture();
  await startAreaDownload(device);
  const { id, missingCount } = getAreas(device)[0]!;
  expect(missingCount).toBe(AREA_TILE_COUNT - 6 - 24);
  await device.member.mapTiles.setAreaPaused(id, true);
  await waitForTiles(device);
  await device.restartApp();
  await waitForTiles(device);
  expect(device.network.countRequests(LAST_AREA_TILE_ROUTE)).toBe(1);

  await device.member.mapTiles.setAreaPaused(id, false);
  await waitForTiles(device);
  expect(getAreas(device)).toMatchObject([{ missingCount: 0 }]);
});

test("deleting an area removes its tiles and keeps an open job's", async () => {
  const { device } = await startTileFixture();
  await sendTestJob(device.member, device.member.memberId);
  await waitForTiles(device);
  const jobKeys = listStoredKeys(device);
  await downloadOfflineArea(device.member, {
    ...AREA,
    bounds: [-98.6, 40.7, -98.4, 40.9],
  });
  await waitForTiles(device);
  expect(listStoredKeys(device).length).toBeGreaterThan(jobKeys.length);

  await device.member.mapTiles.deleteArea(getAreas(device)[0]!.id);
  await waitForTiles(device);
  expect([getAreas(device), listStoredKeys(device)]).toEqual([[], jobKeys]);
});

test.each<[string, Bounds, number]>([
  ['too large', [-104, 40, -95, 43], 32e9],
  ['do not cover', [2, 48, 3, 49], 32e9],
  ['room for 1 MB', AREA.bounds, 301e6],
])(
  'downloadOfflineArea refuses with "%s"',
  async (message, bounds, freeByteCount) => {
    const { device } = await startTileFixture();
    device.disk.freeByteCount = freeByteCount;
    await expect(
      downloadOfflineArea(device.member, { ...AREA, bounds, maxZoom: 16 }),
    ).rejects.toThrow(message);
  },
);

test("the cap evicts the least recently viewed tiles, and never an area's or an open job's", async () => {
  const { device, catalog } = await startTileFixture();
  const job = await sendTestJob(device.member, device.member.memberId);
  await downloadOfflineArea(device.member, AREA);
  await waitForTiles(device);
  const pinnedKeys = listStoredKeys(device);

  // Each viewed tile has 26 bytes, so a cap of 60 holds two. The lost layer must not unpin anything.
  await device.member.mapTiles.stop();
  catalog.sectional = null;
  const mapTiles = new MapTiles(device.member, 60);
  mapTiles.start();
  await mapTiles.waitUntilIdle();
  for (const lon of [-92, -91.6, -92, -91.2]) {
    device.clock.advanceTime(1000);
    await viewTiles({ mapTiles }, 'satellite', [lon, 40, lon, 40], 10);
  }
  expect(listStoredKeys(device)).toEqual(
    [...pinnedKeys, 'satellite/10/250/387', 'satellite/10/252/387'].sort(),
  );

  await saveTestRecord(device.member, job, 0);
  await device.waitUntilIdle();
  await mapTiles.waitUntilIdle();
  expect(
    listStoredKeys(device).filter(tileKey => tileKey.startsWith('satellite')),
  ).toHaveLength(45 + 2);
});
