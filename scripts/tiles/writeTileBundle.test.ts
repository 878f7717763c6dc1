import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openTileLayers } from '../../server/src/tiles/openTileLayers';
import {
  DISTANT_VIEW,
  FIELD_VIEW,
  readStoredTiles,
  startTileFixture,
  viewTiles,
  waitForTiles,
} from '../../test/tiles/startTileFixture';
import {
  createTemporaryPath,
  renderTileImage,
  writeMbtilesFile,
} from '../../test/tiles/tileFiles';
import { writeTileBundle } from './writeTileBundle';

async function createBundle() {
  const image = await renderTileImage('green');
  // tile_row is 2^z - 1 - y.
  const source = await writeMbtilesFile(
    [
      [11, 463, 1278, image],
      [11, 500, 1272, image],
      [12, 927, 2557, image],
    ],
    { bounds: '-99,39.9,-92,41' },
  );
  const tileLayers = await openTileLayers({ sectional: { source } });
  onTestFinished(tileLayers.close);
  const directory = await createTemporaryPath('tiles');
  const totals = await writeTileBundle(tileLayers, { maxZoom: 11 }, directory);
  const listFiles = () =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter(path => statSync(join(directory, path)).isFile())
      .sort();
  return { image, tileLayers, directory, totals, listFiles };
}

test('writeTileBundle stops at maxZoom, and a failed run keeps the previous bundle', async () => {
  const { image, tileLayers, directory, totals, listFiles } =
    await createBundle();
  expect(totals).toEqual({ tileCount: 2, byteCount: 2 * image.length });
  await expect(
    writeTileBundle(
      tileLayers,
      { maxZoom: 11, bounds: [2, 48, 3, 49] },
      directory,
    ),
  ).rejects.toThrow('no tiles found');
  expect(listFiles()).toEqual([
    'manifest.json',
    'sectional/11/463/769',
    'sectional/11/500/775',
  ]);
});

test('a device installs the bundle once, keeps a downloaded tile, and shows a layer that the server lacks', async () => {
  const { image, directory, listFiles } = await createBundle();
  const { device, catalog } = await startTileFixture();
  await viewTiles(device.member, 'sectional', DISTANT_VIEW, 13);
  catalog.sectional = null;
  for (const path of listFiles()) {
    device.disk.bundledAssets.set(
      `tiles/${path}`,
      readFileSync(join(directory, path)),
    );
  }
  await device.restartApp();
  await waitForTiles(device);
  await device.member.mapTiles.clearViewedTiles();
  expect(readStoredTiles(device, 'latin1')).toEqual({
    'sectional/11/463/769': image.toString('latin1'),
    'sectional/11/500/775': 'first sectional/11/500/775',
  });

  const writtenTargets: string[] = [];
  device.disk.onWrite = ({ target }) => writtenTargets.push(target);
  await device.restartApp();
  await waitForTiles(device);
  expect(writtenTargets.filter(target => target.startsWith('tiles/'))).toEqual(
    [],
  );
  expect(
    await viewTiles(device.member, 'sectional', FIELD_VIEW, 14),
  ).toBeNull();
});
