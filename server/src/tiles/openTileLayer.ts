import {
  isTileCovered,
  type Bounds,
  type TileCoordinate,
  type TileLayerInfo,
  type TileLayerName,
} from '@swathline/domain';
import { DOMParser } from '@xmldom/xmldom';
import { clamp } from 'es-toolkit';
import { createHash } from 'node:crypto';
import { createXyzSource } from './createXyzSource';
import { getTileContentType } from './getTileContentType';
import { openMbtilesSource } from './openMbtilesSource';
import { openPmtilesSource } from './openPmtilesSource';
import type { TileLayerSettings } from './tileSettings';
import type { TileSource } from './types';

/** For sources that do not describe themselves. */
const LAYER_DEFAULTS = {
  satellite: { maxZoom: 16, averageTileBytes: 25_000 },
  sectional: { maxZoom: 11, averageTileBytes: 60_000 },
} as const satisfies Record<TileLayerName, Partial<TileLayerInfo>>;

export interface TileImage {
  content: Buffer;
  contentType: string;
}

export interface TileLayer {
  info: TileLayerInfo;
  /** Resolves null when the layer has no such tile; rejects when the source fails or returns no image. */
  readTile(tile: TileCoordinate): Promise<TileImage | null>;
  close(): Promise<void>;
}

async function openSource(
  layerName: TileLayerName,
  source: string,
): Promise<TileSource> {
  if (/^https?:\/\//i.test(source)) {
    return createXyzSource(source, LAYER_DEFAULTS[layerName].maxZoom);
  }
  if (/\.mbtiles$/i.test(source)) {
    return openMbtilesSource(source);
  }
  if (/\.pmtiles$/i.test(source)) {
    return openPmtilesSource(source);
  }
  throw new Error(
    'expected an .mbtiles or .pmtiles path, or an http(s) address',
  );
}

/** An axis that is empty or crosses the antimeridian is widened to the whole world. */
function normalizeBounds(
  [west, south, east, north]: Bounds = [0, 0, 0, 0],
): Bounds {
  const normalizeAxis = (min: number, max: number, limit: number) =>
    min < max
      ? ([clamp(min, -limit, limit), clamp(max, -limit, limit)] as const)
      : ([-limit, limit] as const);
  const [minLon, maxLon] = normalizeAxis(west, east, 180);
  const [minLat, maxLat] = normalizeAxis(south, north, 90);
  return [minLon, minLat, maxLon, maxLat];
}

function convertHtmlToText(html = ''): string {
  const { documentElement } = new DOMParser({
    onError: () => {},
  }).parseFromString(`<p>${html.replace(/<[^>]*>?/g, '')}</p>`, 'text/html');
  return documentElement?.textContent?.trim() ?? '';
}

export async function openTileLayer(
  layerName: TileLayerName,
  settings: TileLayerSettings,
): Promise<TileLayer> {
  const source = await openSource(layerName, settings.source).catch(
    (error: Error) => {
      throw new Error(
        `TILE_SOURCE_${layerName.toUpperCase()} cannot be opened: ${error.message}`,
        { cause: error },
      );
    },
  );
  const [minZoom, maxZoom] = settings.zoomRange ?? [
    source.minZoom,
    source.maxZoom,
  ];
  const editionLabel = settings.editionLabel ?? '';
  const info: TileLayerInfo = {
    minZoom,
    maxZoom,
    bounds: settings.bounds ?? normalizeBounds(source.bounds),
    attribution:
      settings.attribution ?? convertHtmlToText(source.attributionHtml),
    edition: createHash('sha256')
      .update(JSON.stringify([layerName, source.fingerprint, editionLabel]))
      .digest('hex')
      .slice(0, 12),
    editionLabel,
    averageTileBytes: Math.ceil(
      source.averageTileBytes ?? LAYER_DEFAULTS[layerName].averageTileBytes,
    ),
  };
  return {
    info,
    async readTile(tile) {
      const bytes = isTileCovered(info, tile)
        ? await source.readTile(tile)
        : null;
      return (
        bytes && {
          content: bytes,
          contentType: await getTileContentType(bytes),
        }
      );
    },
    close: source.close,
  };
}
