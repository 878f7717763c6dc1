import {
  tileBoundsSchema,
  tileZoomSchema,
  type Bounds,
  type TileLayerName,
} from '@swathline/domain';
import { z } from 'zod';

export interface TileLayerSettings {
  /** An .mbtiles or .pmtiles path, or an http(s) address with {z}, {x} and {y}. */
  source: string;
  zoomRange?: [minZoom: number, maxZoom: number];
  bounds?: Bounds;
  attribution?: string;
  editionLabel?: string;
}

export type TileSettings = Partial<Record<TileLayerName, TileLayerSettings>>;

type Environment = Record<string, string | undefined>;

const zoomRangeSchema = z
  .tuple([tileZoomSchema, tileZoomSchema])
  .refine(([minZoom, maxZoom]) => minZoom <= maxZoom);

const orderedBoundsSchema = tileBoundsSchema.refine(
  ([west, south, east, north]) => west < east && south < north,
);

function parseZoomRange(text: string, name: string): [number, number] {
  const { data } = zoomRangeSchema.safeParse(text.split('-').map(parseFloat));
  if (!data) {
    throw new Error(
      `${name} must be MIN-MAX, such as 0-16; received "${text}"`,
    );
  }
  return data;
}

export function parseBounds(text: string, name: string): Bounds {
  const { data } = orderedBoundsSchema.safeParse(
    text.split(',').map(parseFloat),
  );
  if (!data) {
    throw new Error(
      `${name} must be WEST,SOUTH,EAST,NORTH in degrees; received "${text}"`,
    );
  }
  return data;
}

function readLayerSettings(
  environment: Environment,
  layerName: TileLayerName,
): TileLayerSettings | undefined {
  function readVariable<Value>(
    setting: string,
    parse: (text: string, name: string) => Value,
  ): Value | undefined {
    const name = `TILE_${setting}_${layerName.toUpperCase()}`;
    const text = environment[name]?.trim();
    return text ? parse(text, name) : undefined;
  }

  const source = readVariable('SOURCE', String);
  return source === undefined
    ? undefined
    : {
        source,
        zoomRange: readVariable('ZOOM_RANGE', parseZoomRange),
        bounds: readVariable('BOUNDS', parseBounds),
        attribution: readVariable('ATTRIBUTION', String),
        editionLabel: readVariable('EDITION', String),
      };
}

export function readTileSettings(environment: Environment): TileSettings {
  return {
    satellite: readLayerSettings(environment, 'satellite'),
    sectional: readLayerSettings(environment, 'sectional'),
  };
}
