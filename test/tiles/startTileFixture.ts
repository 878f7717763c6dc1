import type {
  Bounds,
  TileCatalog,
  TileLayerInfo,
  TileLayerName,
} from '@swathline/domain';
import { noop } from 'es-toolkit';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import {
  createJsonResponse,
  createTestDevice,
  respondWithError,
  type Fault,
  type TestDevice,
} from '../adapters';
import { InMemoryServer } from '../inMemoryServer';

/** Inside the field of `sendTestJob`. */
export const FIELD_VIEW: Bounds = [-98.502, 40.798, -98.498, 40.802];
/** Far from that field, and inside the tile z=12, x=1000, y=1550. */
export const DISTANT_VIEW: Bounds = [-92.08, 40, -92.05, 40.02];

export function buildLayerInfo(
  overrides: Partial<TileLayerInfo> = {},
): TileLayerInfo {
  return {
    minZoom: 10,
    maxZoom: 16,
    bounds: [-110, 30, -85, 48],
    attribution: '',
    edition: 'first',
    editionLabel: '',
    averageTileBytes: 1000,
    ...overrides,
  };
}

export async function waitForTiles(device: TestDevice): Promise<void> {
  await device.waitUntilIdle();
  await device.member.mapTiles.waitUntilIdle();
}

/** The content of every tile file on the device, by tile key. */
export function readStoredTiles(
  device: TestDevice,
  encoding: BufferEncoding = 'utf8',
): Record<string, string> {
  const directory = device.disk.resolveFilePath('tiles');
  const tileKeys = readdirSync(directory, {
    recursive: true,
    encoding: 'utf8',
  }).filter(path => path.split('/').length === 4);
  return Object.fromEntries(
    tileKeys.map(tileKey => [
      tileKey,
      readFileSync(join(directory, tileKey), encoding),
    ]),
  );
}

export function viewTiles(
  { mapTiles }: Pick<TestDevice['member'], 'mapTiles'>,
  layerName: TileLayerName,
  bounds: Bounds,
  zoom: number,
) {
  return mapTiles.loadViewport({
    layerName,
    viewport: { bounds, zoom },
    onRevision: noop,
  }).result;
}

/** A crew lead's signed-in device, and a server on which each tile's content is "EDITION TILE_KEY". */
export async function startTileFixture() {
  const server = new InMemoryServer();
  const catalog: TileCatalog = {
    satellite: buildLayerInfo(),
    sectional: buildLayerInfo({ maxZoom: 11 }),
  };
  const absentKeys = new Set<string>();
  const serveTiles: Fault = async (request, forward) => {
    if (request.path === '/tiles') {
      return createJsonResponse(catalog);
    }
    const tileKey = request.path.replace('/tiles/', '');
    const edition = catalog[tileKey.split('/')[0] as TileLayerName]?.edition;
    if (edition !== request.query.edition) {
      return respondWithError('tile_catalog_changed')(request, forward);
    }
    if (absentKeys.has(tileKey)) {
      return respondWithError('tile_missing')(request, forward);
    }
    const body = Buffer.from(`${edition} ${tileKey}`);
    return {
      status: 200,
      headers: {
        'content-type': 'image/png',
        'content-length': String(body.length),
      },
      body,
    };
  };
  server.injectFault(serveTiles, { route: 'GET /tiles' });

  const device = createTestDevice({ server, clock: server.clock });
  onTestFinished(() => {
    device.dispose();
    expect(device.system.loggedErrors).toEqual([]);
  });
  await device.signIn(server.addMember({ role: 'pilot', canDispatch: true }));
  await waitForTiles(device);
  return { server, device, catalog, absentKeys };
}
