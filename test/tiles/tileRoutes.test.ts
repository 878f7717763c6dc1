import { expect, onTestFinished, test } from 'vitest';
import { createHttpEndpoint, createTestDevice } from '../adapters';
import { sendTestJob } from '../adapters/workflows';
import { startTestServer } from '../support/startTestServer';
import { readStoredTiles, waitForTiles } from './startTileFixture';
import { renderTileImage, writeMbtilesFile } from './tileFiles';

test('the real routes need a session, refuse another edition, and fill a device', async () => {
  const image = await renderTileImage('green');
  // The tile that holds TEST_CENTER: x=463, y=769, so tile_row=1278.
  const path = await writeMbtilesFile([[11, 463, 1278, image]]);
  const server = await startTestServer({
    environment: {
      TILE_SOURCE_SECTIONAL: path,
      TILE_EDITION_SECTIONAL: 'Jul 9',
    },
  });
  onTestFinished(server.close);
  const account = await server.createMember(
    (await server.createOperation()).id,
    { role: 'dispatcher' },
  );
  async function fetchJson(route: string, token = account.token) {
    const response = await fetch(server.url + route, {
      headers: { authorization: `Bearer ${token}` },
    });
    return [response.status, await response.json()];
  }

  expect(await fetchJson('/tiles')).toMatchObject([
    200,
    { satellite: null, sectional: { maxZoom: 11, editionLabel: 'Jul 9' } },
  ]);
  expect(await fetchJson('/tiles', '')).toMatchObject([401, {}]);
  expect(await fetchJson('/tiles/sectional/11/463/769', '')).toMatchObject([
    401,
    {},
  ]);
  expect(await fetchJson('/tiles/sectional/11/463/770')).toMatchObject([
    404,
    { code: 'tile_missing' },
  ]);
  expect(await fetchJson('/tiles/sectional/5000/0/0')).toMatchObject([
    404,
    { code: 'tile_missing' },
  ]);
  expect(
    await fetchJson('/tiles/sectional/11/463/769?edition=earlier'),
  ).toMatchObject([409, { code: 'tile_catalog_changed' }]);
  expect(await fetchJson('/tiles/satellite/11/463/769')).toMatchObject([
    409,
    { code: 'tile_catalog_changed' },
  ]);

  const device = createTestDevice({ server: createHttpEndpoint(server.url) });
  onTestFinished(() => device.dispose());
  await sendTestJob(await device.signIn(account), account.member.id);
  await waitForTiles(device);
  expect(readStoredTiles(device, 'base64')).toEqual({
    'sectional/11/463/769': image.toString('base64'),
  });
  expect(device.member.mapTiles.store.getState().jobLayers).toMatchObject([
    { tileCount: 9, missingCount: 0, uncoveredFieldCount: 0 },
  ]);
});
