import { rmSync } from 'node:fs';
import { expect, test } from 'vitest';
import {
  createGate,
  dropResponse,
  respondWithError,
  respondWithHtml,
  type Fault,
  type TestDevice,
} from '../../../test/adapters';
import { saveTestRecord, sendTestJob } from '../../../test/adapters/workflows';
import {
  buildLayerInfo,
  DISTANT_VIEW,
  FIELD_VIEW,
  readStoredTiles,
  startTileFixture,
  viewTiles,
  waitForTiles,
} from '../../../test/tiles/startTileFixture';
import { describeReadiness } from '../../components/offlineMaps/describeReadiness';

/** The tiles that hold the test field's centre. */
const IMAGERY_KEY = 'satellite/16/14836/24619';
const CHART_KEY = 'sectional/11/463/769';

const getReadiness = (device: TestDevice) =>
  describeReadiness(device.member.mapTiles.store.getState());

async function receiveJob(device: TestDevice) {
  const job = await sendTestJob(device.member, device.member.memberId);
  await waitForTiles(device);
  return job;
}

async function runRetry(device: TestDevice): Promise<void> {
  await device.advanceTime(30_000);
  await waitForTiles(device);
}

test('a job shows on both layers after an offline restart, although the map was never opened', async () => {
  const { device } = await startTileFixture();
  expect(getReadiness(device)).toBeNull();
  await receiveJob(device);
  device.network.setOnline(false);
  await device.restartApp();
  await waitForTiles(device);

  expect(readStoredTiles(device)).toMatchObject({
    [IMAGERY_KEY]: `first ${IMAGERY_KEY}`,
    [CHART_KEY]: `first ${CHART_KEY}`,
  });
  for (const zoom of [10, 13.6, 16, 18]) {
    expect(
      await viewTiles(device.member, 'satellite', FIELD_VIEW, zoom),
    ).toBeNull();
    expect(
      await viewTiles(device.member, 'sectional', FIELD_VIEW, zoom),
    ).toBeNull();
  }
  expect(getReadiness(device)?.title).toBe('Ready for offline');
});

test("another pilot's job downloads only to a driver", async () => {
  const { server, device } = await startTileFixture();
  const otherPilot = server.addMember();
  await device.syncNow();
  await sendTestJob(device.member, otherPilot.memberId);
  await waitForTiles(device);
  expect(readStoredTiles(device)).toEqual({});
  await device.signIn(server.addMember({ role: 'driver' }));
  await waitForTiles(device);
  expect(readStoredTiles(device)).toHaveProperty([IMAGERY_KEY]);
});

test('tiles wait until a photo upload ends', async () => {
  const { device } = await startTileFixture();
  device.network.setOnline(false);
  await saveTestRecord(device.member, await receiveJob(device));
  await receiveJob(device);
  expect(getReadiness(device)?.detail).toBe(
    'Missing 100% of the satellite imagery and 100% of the sectional chart. The download continues when you have signal.',
  );

  const gate = createGate('request');
  device.network.injectFault(gate.fault, { route: 'POST /photos' });
  device.network.setOnline(true);
  await gate.reached;
  await device.member.mapTiles.waitUntilIdle();
  expect(device.network.countRequests('GET /tiles/')).toBe(0);
  gate.release();
  await waitForTiles(device);
  expect(getReadiness(device)?.title).toBe('Ready for offline');
});

const truncateBody: Fault = async (request, forward) => {
  const response = await forward(request);
  return { ...response, body: response.body.subarray(0, 5) };
};

test.each([
  ['a captive portal page', respondWithHtml(200)],
  ["a proxy's 404 page", respondWithHtml(404)],
  ['a server error', respondWithError('internal_error')],
  ['a truncated body', truncateBody],
  ['a dropped response', dropResponse],
])(
  '%s is not stored, does not hold back the other layer, and is retried',
  async (_name, fault) => {
    const { device } = await startTileFixture();
    device.network.injectFault(fault, { route: 'GET /tiles/sectional' });
    await receiveJob(device);
    expect(Object.keys(readStoredTiles(device)).join()).not.toContain(
      'sectional',
    );
    expect(getReadiness(device)?.detail).toMatch(
      /^Missing 100% of the sectional chart\. The server/,
    );

    device.network.clearFaults();
    await runRetry(device);
    expect(readStoredTiles(device)[CHART_KEY]).toBe(`first ${CHART_KEY}`);
    expect(getReadiness(device)?.title).toBe('Ready for offline');
  },
);

test('downloads stop with a message at 300 MB free, and continue once there is room', async () => {
  const { device } = await startTileFixture();
  device.disk.onWrite = ({ target }) => {
    if (target.startsWith('tiles/')) {
      device.disk.freeByteCount = 300e6;
    }
  };
  await receiveJob(device);
  expect(device.network.countRequests('GET /tiles/satellite')).toBe(0);
  expect(getReadiness(device)?.detail).toContain('This device is almost full');
  expect(await viewTiles(device.member, 'satellite', FIELD_VIEW, 15)).toBe(
    'storageFull',
  );

  Object.assign(device.disk, { onWrite: null, freeByteCount: 1e9 });
  await runRetry(device);
  expect(getReadiness(device)?.title).toBe('Ready for offline');
});

test('stored tiles load without a notice when every write fails', async () => {
  const { device } = await startTileFixture();
  await receiveJob(device);
  device.disk.freeByteCount = 0;
  expect(
    await viewTiles(device.member, 'satellite', FIELD_VIEW, 15),
  ).toBeNull();
  expect(await viewTiles(device.member, 'satellite', DISTANT_VIEW, 15)).toBe(
    'storageFull',
  );
});

test('a new edition replaces each tile only when its own arrives', async () => {
  const { device, catalog, absentKeys } = await startTileFixture();
  await receiveJob(device);
  const firstEdition = readStoredTiles(device);
  catalog.sectional = buildLayerInfo({ maxZoom: 11, edition: 'second' });
  absentKeys.add('sectional/11/464/769');
  device.network.injectFault(dropResponse, { route: 'GET /tiles/' });
  await device.advanceTime(3_600_000);
  await waitForTiles(device);
  expect(readStoredTiles(device)).toEqual(firstEdition);
  expect(await viewTiles(device.member, 'sectional', FIELD_VIEW, 11)).toBe(
    'outdated',
  );

  device.network.clearFaults();
  await runRetry(device);
  expect(readStoredTiles(device)).toMatchObject({
    [CHART_KEY]: `second ${CHART_KEY}`,
    'sectional/11/464/769': 'first sectional/11/464/769',
    [IMAGERY_KEY]: `first ${IMAGERY_KEY}`,
  });
  expect(
    await viewTiles(device.member, 'sectional', FIELD_VIEW, 11),
  ).toBeNull();
});

test('a field in a gap of a layer is reported, and its tile is requested once', async () => {
  const { device, absentKeys } = await startTileFixture();
  absentKeys.add(CHART_KEY);
  await receiveJob(device);
  await device.restartApp();
  await waitForTiles(device);
  expect(getReadiness(device)?.detail).toMatch(
    /^The sectional chart does not cover 1 field\./,
  );
  expect(device.network.countRequests(`GET /tiles/${CHART_KEY}`)).toBe(1);
});

test('a device restored from a backup, with the index but no files, downloads again', async () => {
  const { device } = await startTileFixture();
  await receiveJob(device);
  const expected = readStoredTiles(device);
  rmSync(device.disk.resolveFilePath('tiles'), { recursive: true });
  await device.restartApp();
  await waitForTiles(device);
  expect(readStoredTiles(device)).toEqual(expected);
});
