import {
  getTileKey,
  getTilePyramid,
  listTiles,
  tileCatalogSchema,
} from '@swathline/domain';
import { countBy } from 'es-toolkit';
import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import sharp from 'sharp';
import { z } from 'zod';
import { startTestServer } from '../support/startTestServer';
import type { CorpusCheck } from './types';

const referenceSchema = z.union([
  z.object({
    tile_count_by_zoom: z.record(z.string(), z.number()),
    reference_tile: z.object({
      z: z.number(),
      x: z.number(),
      y_xyz: z.number(),
      sha256: z.string(),
    }),
  }),
  z.object({
    addressed_tile_count: z.number(),
    minimum_zoom: z.number(),
    maximum_zoom: z.number(),
  }),
]);

/** Serves `path` from the real server, then requests and decodes every tile within its zoom range and bounds. */
async function fetchAllTiles(path: string) {
  const server = await startTestServer({
    environment: { TILE_SOURCE_SATELLITE: path },
  });
  try {
    const { token } = await server.createMember(
      (await server.createOperation()).id,
    );
    const fetchRoute = (route: string) =>
      fetch(server.url + route, {
        headers: { authorization: `Bearer ${token}` },
      });
    const { satellite: info } = tileCatalogSchema.parse(
      await (await fetchRoute('/tiles')).json(),
    );
    assert.ok(info, 'GET /tiles lists no satellite layer');

    const tiles = [];
    for (const tile of getTilePyramid(info, info.bounds, info.maxZoom).flatMap(
      listTiles,
    )) {
      const response = await fetchRoute(
        `/tiles/${getTileKey('satellite', tile)}`,
      );
      const content = Buffer.from(await response.arrayBuffer());
      if (response.status !== 404) {
        await sharp(content).raw().toBuffer();
        tiles.push({
          ...tile,
          sha256: createHash('sha256').update(content).digest('hex'),
        });
      }
    }
    return { info, tiles };
  } finally {
    await server.close();
  }
}

export const checkTileFile: CorpusCheck = async ({ path, entry }) => {
  const reference = referenceSchema.parse(entry);
  const { info, tiles } = await fetchAllTiles(path);
  if ('reference_tile' in reference) {
    const expected = reference.reference_tile;
    assert.deepEqual(
      countBy(tiles, tile => tile.z),
      reference.tile_count_by_zoom,
    );
    assert.equal(
      tiles.find(
        tile =>
          tile.z === expected.z &&
          tile.x === expected.x &&
          tile.y === expected.y_xyz,
      )?.sha256,
      expected.sha256,
    );
  } else {
    assert.deepEqual(
      [tiles.length, info.minZoom, info.maxZoom],
      [
        reference.addressed_tile_count,
        reference.minimum_zoom,
        reference.maximum_zoom,
      ],
    );
  }
  return `${tiles.length} tiles at zoom ${info.minZoom} to ${info.maxZoom}`;
};
