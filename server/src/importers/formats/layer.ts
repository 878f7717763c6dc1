import type {
  Feature,
  Geometry,
  LineString,
  Point,
  Polygon,
  Position,
} from 'geojson';

export type LayerFeature = Pick<Feature<Geometry | null>, 'geometry'> & {
  properties: Record<string, unknown>;
};

/** The features of one file or archive entry, in WGS84 degrees. */
export interface Layer {
  /** The archive entry's name without directory and extension; empty outside an archive. */
  name: string;
  format: 'shapefile' | 'kml' | 'geojson' | 'gpx' | 'csv';
  features: LayerFeature[];
  /** By property name, for units that the name itself does not state. */
  units?: Record<string, string | undefined>;
}

export type SimpleGeometry = Point | LineString | Polygon;

/** The parts share their coordinate arrays with `geometry`. */
export function flattenGeometry(geometry: Geometry | null): SimpleGeometry[] {
  switch (geometry?.type) {
    case 'GeometryCollection':
      return geometry.geometries.flatMap(flattenGeometry);
    case 'MultiPoint':
      return geometry.coordinates.map(coordinates => ({
        type: 'Point',
        coordinates,
      }));
    case 'MultiLineString':
      return geometry.coordinates.map(coordinates => ({
        type: 'LineString',
        coordinates,
      }));
    case 'MultiPolygon':
      return geometry.coordinates.map(coordinates => ({
        type: 'Polygon',
        coordinates,
      }));
    default:
      return geometry?.coordinates?.length ? [geometry] : [];
  }
}

export function listPositions(part: SimpleGeometry): Position[] {
  if (part.type === 'Point') {
    return [part.coordinates];
  }
  return part.type === 'Polygon' ? part.coordinates.flat() : part.coordinates;
}

/** Drops Z and M, and converts numeric text. A missing value becomes NaN, which every later range check fails. */
export function toLonLat([lon, lat]: Position): [number, number] {
  return [Number(lon ?? NaN), Number(lat ?? NaN)];
}

/** The empty string for null, NaN and nested values. */
export function formatPropertyValue(value: unknown): string {
  const isScalar =
    typeof value === 'string' ||
    typeof value === 'boolean' ||
    Number.isFinite(value);
  return isScalar ? String(value).trim() : '';
}
