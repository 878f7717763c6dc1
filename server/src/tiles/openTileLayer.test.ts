import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { copyFile, truncate } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { describe, expect, onTestFinished, test } from 'vitest';
import {
  createTemporaryPath,
  renderTileImage,
  writeMbtilesFile,
  writePmtilesFile,
} from '../../../test/tiles/tileFiles';
import { openTileLayer } from './openTileLayer';
import { readTileSettings, type TileLayerSettings } from './tileSettings';

const PNG = await renderTileImage('red');
const JPEG = await renderTileImage('blue', 'jpeg');

async function openLayer(
  source: string,
  settings?: Partial<TileLayerSettings>,
) {
  const layer = await openTileLayer('sectional', { source, ...settings });
  onTestFinished(layer.close);
  return layer;
}

describe('MBTiles', () => {
  test('flips tile_row, and takes zooms and formats from the tiles', async () => {
    const layer = await openLayer(
      await writeMbtilesFile(
        [
          [2, 1, 3, PNG],
          [3, 1, 2, JPEG],
        ],
        {
          maxzoom: '9',
          bounds: '-180.0000001, -85, 180, 85',
          attribution:
            '<a href="https://example.test?a&b">&copy; USDA</a> &amp; FAA<br>',
        },
      ),
    );
    expect(layer.info).toMatchObject({
      minZoom: 2,
      maxZoom: 3,
      bounds: [-180, -85, 180, 85],
      attribution: '© USDA & FAA',
    });
    expect(await layer.readTile({ z: 2, x: 1, y: 0 })).toEqual({
      content: PNG,
      contentType: 'image/png',
    });
    expect(await layer.readTile({ z: 3, x: 1, y: 5 })).toEqual({
      content: JPEG,
      contentType: 'image/jpeg',
    });
    expect(await layer.readTile({ z: 2, x: 1, y: 3 })).toBeNull();
  });

  test('the edition changes with the content or the label, and not with the path', async () => {
    const path = await writeMbtilesFile([[0, 0, 0, PNG]]);
    const copyPath = await createTemporaryPath('copy.MBTILES');
    await copyFile(path, copyPath);
    const { edition } = (await openLayer(path)).info;
    expect((await openLayer(copyPath)).info.edition).toBe(edition);
    expect(
      (await openLayer(path, { editionLabel: 'Sep 3' })).info.edition,
    ).not.toBe(edition);
    expect(
      (await openLayer(await writeMbtilesFile([[0, 0, 0, JPEG]]))).info.edition,
    ).not.toBe(edition);
  });

  test('refuses a missing, empty or vector file, and creates none', async () => {
    const missingPath = await createTemporaryPath('missing.mbtiles');
    await expect(openLayer(missingPath)).rejects.toThrow(
      /^TILE_SOURCE_SECTIONAL .*ENOENT/,
    );
    expect(existsSync(missingPath)).toBe(false);
    await expect(openLayer(await writeMbtilesFile([]))).rejects.toThrow(
      'has no tiles',
    );
    await expect(
      openLayer(await writeMbtilesFile([[0, 0, 0, Buffer.from('protobuf')]])),
    ).rejects.toThrow('not a PNG, JPEG or WebP');
  });
});

describe('PMTiles', () => {
  test('reads the header, the attribution and a tile', async () => {
    const layer = await openLayer(await writePmtilesFile(PNG));
    expect(layer.info).toMatchObject({
      minZoom: 1,
      maxZoom: 1,
      bounds: [-170, -80, 170, 80],
      attribution: 'FAA',
      averageTileBytes: PNG.length,
    });
    expect((await layer.readTile({ z: 1, x: 0, y: 1 }))?.content).toEqual(PNG);
    expect(await layer.readTile({ z: 1, x: 1, y: 1 })).toBeNull();
    expect(await layer.readTile({ z: 1, x: 7, y: 1 })).toBeNull();
  });

  test('refuses a vector or truncated archive', async () => {
    await expect(openLayer(await writePmtilesFile(PNG, 1))).rejects.toThrow(
      'tile type is Mvt',
    );
    const path = await writePmtilesFile(PNG);
    await truncate(path, 170);
    await expect(openLayer(path)).rejects.toThrow('truncated');
  });
});

describe('XYZ address', () => {
  async function startTileService(
    responses: Record<string, [status: number, body: Buffer | string]>,
  ) {
    const service = createServer((request, response) => {
      const [status, body] = responses[request.url!] ?? [404, 'missing'];
      response.writeHead(status, { 'content-type': 'image/png' }).end(body);
    }).listen(0, '127.0.0.1');
    await once(service, 'listening');
    onTestFinished(() => service.close().closeAllConnections());
    return `http://127.0.0.1:${(service.address() as AddressInfo).port}`;
  }

  test('fills placeholders in any order, within the configured zoom range', async () => {
    const origin = await startTileService({
      '/3/2/1': [200, JPEG],
      '/3/1/5': [200, PNG],
      '/4/2/1': [200, PNG],
    });
    const layer = await openLayer(`${origin}/{z}/{y}/{x}`, {
      zoomRange: [0, 3],
    });
    expect(await layer.readTile({ z: 3, x: 1, y: 2 })).toEqual({
      content: JPEG,
      contentType: 'image/jpeg',
    });
    expect(await layer.readTile({ z: 3, x: 0, y: 0 })).toBeNull();
    expect(await layer.readTile({ z: 4, x: 1, y: 2 })).toBeNull();
    const tmsLayer = await openLayer(`${origin}/{z}/{x}/{-y}`);
    expect((await tmsLayer.readTile({ z: 3, x: 1, y: 2 }))?.content).toEqual(
      PNG,
    );
  });

  test('an error status or an error page is a failure, not a missing tile', async () => {
    const origin = await startTileService({
      '/1/0/0': [200, '<html>Quota exceeded</html>'],
      '/1/0/1': [403, PNG],
    });
    const layer = await openLayer(`${origin}/{z}/{x}/{y}`);
    await expect(layer.readTile({ z: 1, x: 0, y: 0 })).rejects.toThrow(
      'not a PNG',
    );
    await expect(layer.readTile({ z: 1, x: 0, y: 1 })).rejects.toThrow(
      'status 403',
    );
    await expect(openLayer(`${origin}/{s}/{z}/{x}/{y}`)).rejects.toThrow(
      'no other placeholder',
    );
  });

  test.each([
    'http://user:SECRET@127.0.0.1/{z}/{x}/{y}',
    'http://127.0.0.1:port/{z}/{x}/{y}?key=SECRET',
  ])('%s is refused when opened, without its secret', async address => {
    await expect(openLayer(address)).rejects.toThrow(
      /^TILE_SOURCE_\w+ cannot be opened: the address must be a valid URL without a user name or password$/,
    );
  });
});

test('readTileSettings has no default source, and names a malformed variable', () => {
  expect(readTileSettings({ TILE_SOURCE_SATELLITE: ' ' })).toEqual({});
  const environment = {
    TILE_SOURCE_SATELLITE: 'a.mbtiles',
    TILE_ZOOM_RANGE_SATELLITE: '2 - 15',
    TILE_BOUNDS_SATELLITE: '-99, 40, -98, 41',
  };
  expect(readTileSettings(environment).satellite).toEqual({
    source: 'a.mbtiles',
    zoomRange: [2, 15],
    bounds: [-99, 40, -98, 41],
  });
  expect(() =>
    readTileSettings({
      ...environment,
      TILE_BOUNDS_SATELLITE: '40,-99,41,-98',
    }),
  ).toThrow('TILE_BOUNDS_SATELLITE must be');
  expect(() =>
    readTileSettings({ ...environment, TILE_ZOOM_RANGE_SATELLITE: '16' }),
  ).toThrow('TILE_ZOOM_RANGE_SATELLITE must be');
});
