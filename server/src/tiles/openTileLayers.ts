import {
  TILE_LAYER_NAMES,
  type TileCatalog,
  type TileLayerName,
} from '@swathline/domain';
import { mapValues } from 'es-toolkit';
import { openTileLayer, type TileLayer } from './openTileLayer';
import type { TileSettings } from './tileSettings';

export interface TileLayers {
  catalog: TileCatalog;
  layers: Record<TileLayerName, TileLayer | null>;
  close(): Promise<void>;
}

export async function openTileLayers(
  settings: TileSettings,
): Promise<TileLayers> {
  const layers: TileLayers['layers'] = { satellite: null, sectional: null };
  const close = async () => {
    await Promise.all(Object.values(layers).map(layer => layer?.close()));
  };
  try {
    for (const layerName of TILE_LAYER_NAMES) {
      const layerSettings = settings[layerName];
      if (layerSettings) {
        layers[layerName] = await openTileLayer(layerName, layerSettings);
      }
    }
  } catch (error) {
    await close();
    throw error;
  }
  return {
    catalog: mapValues(layers, layer => layer?.info ?? null),
    layers,
    close,
  };
}
