import {
  countTiles,
  doBoundsIntersect,
  getTileKey,
  getTilePyramid,
  LIMITS,
  listTiles,
  TILE_BUNDLE_MANIFEST_NAME,
  TILE_LAYER_NAMES,
  type Bounds,
  type TileBundleManifest,
} from '@swathline/domain';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { TileLayers } from '../../server/src/tiles/openTileLayers';

export interface TileBundleOptions {
  /** Each layer's own bounds by default. */
  bounds?: Bounds;
  maxZoom: number;
}

function planLayers(
  { layers }: TileLayers,
  { bounds, maxZoom }: TileBundleOptions,
) {
  const plans = TILE_LAYER_NAMES.flatMap(layerName => {
    const layer = layers[layerName];
    return layer && (!bounds || doBoundsIntersect(bounds, layer.info.bounds))
      ? [
          {
            layerName,
            layer,
            tileRanges: getTilePyramid(
              layer.info,
              bounds ?? layer.info.bounds,
              maxZoom,
            ),
          },
        ]
      : [];
  });
  const tileCount = countTiles(plans.flatMap(plan => plan.tileRanges));
  if (tileCount > LIMITS.offlineAreaTiles) {
    throw new Error(
      `${tileCount} tiles exceed the limit of ${LIMITS.offlineAreaTiles}; reduce --bounds or --max-zoom`,
    );
  }
  return plans;
}

async function writeFiles(
  tileLayers: TileLayers,
  options: TileBundleOptions,
  directory: string,
) {
  const manifest: TileBundleManifest = {
    catalog: { satellite: null, sectional: null },
    tileKeys: { satellite: [], sectional: [] },
  };
  const totals = { tileCount: 0, byteCount: 0 };
  for (const { layerName, layer, tileRanges } of planLayers(
    tileLayers,
    options,
  )) {
    manifest.catalog[layerName] = {
      ...layer.info,
      maxZoom: tileRanges.at(-1)!.z,
    };
    for (const tile of tileRanges.flatMap(listTiles)) {
      const image = await layer.readTile(tile);
      if (image) {
        const tileKey = getTileKey(layerName, tile);
        await mkdir(dirname(join(directory, tileKey)), { recursive: true });
        await writeFile(join(directory, tileKey), image.content);
        manifest.tileKeys[layerName].push(tileKey);
        totals.tileCount++;
        totals.byteCount += image.content.length;
      }
    }
  }
  if (totals.tileCount === 0) {
    throw new Error(
      'no tiles found; set TILE_SOURCE_SATELLITE or TILE_SOURCE_SECTIONAL to a source that covers --bounds',
    );
  }
  await writeFile(
    join(directory, TILE_BUNDLE_MANIFEST_NAME),
    JSON.stringify(manifest),
  );
  return totals;
}

/** Replaces `outputDirectory` only once the new bundle is complete. */
export async function writeTileBundle(
  tileLayers: TileLayers,
  options: TileBundleOptions,
  outputDirectory: string,
) {
  const partialDirectory = `${outputDirectory}.partial`;
  const removeDirectory = (path: string) =>
    rm(path, { recursive: true, force: true });
  try {
    await removeDirectory(partialDirectory);
    const totals = await writeFiles(tileLayers, options, partialDirectory);
    await removeDirectory(outputDirectory);
    await rename(partialDirectory, outputDirectory);
    return totals;
  } finally {
    await removeDirectory(partialDirectory);
  }
}
