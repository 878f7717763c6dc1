import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import type { Geometry } from 'geojson';
import { z } from 'zod';
import { createImportRefusal, parseOrRefuse } from '../createImportRefusal';
import type { LayerFeature } from './layer';
import {
  findCrsDefinition,
  hasProjectedCoordinates,
  reprojectFeatures,
} from './projections';

const ARRAY_DEPTH_BY_TYPE = new Map(
  Object.entries({
    Point: 1,
    MultiPoint: 2,
    LineString: 2,
    MultiLineString: 3,
    Polygon: 3,
    MultiPolygon: 4,
  }),
);

function hasArrayDepth(value: unknown, depth: number): boolean {
  return (
    Array.isArray(value) &&
    (depth === 1 || value.every(item => hasArrayDepth(item, depth - 1)))
  );
}

/** Checks only the nesting. A zod schema would copy millions of positions. */
function isGeometry(value: unknown): boolean {
  const { type, coordinates, geometries } = Object(value);
  const depth = ARRAY_DEPTH_BY_TYPE.get(type);
  return depth
    ? hasArrayDepth(coordinates, depth)
    : type === 'GeometryCollection' &&
        Array.isArray(geometries) &&
        geometries.every(isGeometry);
}

const geometrySchema = z.custom<Geometry>(isGeometry);
const featureSchema = z.union([
  geometrySchema.transform(geometry => ({ geometry, properties: {} })),
  z.object({
    type: z.literal('Feature'),
    geometry: geometrySchema.nullable().catch(null),
    properties: z.record(z.string(), z.unknown()).catch({}),
  }),
]);
const featureListSchema = z.array(
  featureSchema.catch({ geometry: null, properties: {}, type: 'Feature' }),
);
const documentSchema = z.union([
  z
    .object({
      type: z.literal('FeatureCollection'),
      features: featureListSchema,
    })
    .transform(({ features }) => features),
  featureSchema.transform(feature => [feature]),
  z.array(featureSchema),
]);

/** The `crs` member of the 2008 GeoJSON specification. */
const legacyCrsSchema = z
  .object({
    crs: z.object({
      properties: z.union([
        z.object({ name: z.string() }).transform(({ name }) => name.trim()),
        z
          .object({ code: z.coerce.number() })
          .transform(({ code }) => `EPSG:${code}`),
      ]),
    }),
  })
  .transform(({ crs }) => crs.properties);

/** Returns null for JSON that is not GeoJSON. */
export function readGeoJson(content: Buffer): LayerFeature[] | null {
  return parseOrRefuse('This GeoJSON file', () => {
    const document: unknown = JSON.parse(legacyHookDecode(content));
    const features = documentSchema.safeParse(document).data;
    if (!features) {
      return null;
    }
    const crsName = legacyCrsSchema.safeParse(document).data;
    const definition = crsName && findCrsDefinition(crsName);
    if (definition) {
      reprojectFeatures(features, definition, 'this file');
    }
    if (hasProjectedCoordinates(features)) {
      throw createImportRefusal(
        'The coordinates in this file are projected, or have the latitude first. Export it in WGS84 longitude and latitude.',
      );
    }
    return features;
  });
}
