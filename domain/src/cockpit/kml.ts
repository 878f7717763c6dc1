import type { LonLat, Polygon } from '../model';
import { formatXmlDecimal, writeXml } from './writeXml';

/** Line and fill colors as aabbggrr. */
const STYLE_COLORS = {
  boundary: ['ff15ccfa', '3315ccfa'],
  hazard: ['ff2626dc', '332626dc'],
  track: ['ffffffff', '00ffffff'],
  sprayed: ['fff6823b', '80f6823b'],
};

function formatCoordinateList(points: readonly LonLat[]): string {
  return points.map(point => point.map(formatXmlDecimal).join(',')).join(' ');
}

export function createKmlPoint(point: LonLat) {
  return { coordinates: formatCoordinateList([point]) };
}

export function createKmlLine(points: readonly LonLat[]) {
  return { tessellate: 1, coordinates: formatCoordinateList(points) };
}

export function createKmlPolygon(polygon: Polygon) {
  const [outerBoundaryIs, ...innerBoundaryIs] = polygon.coordinates.map(
    ring => ({
      LinearRing: { coordinates: formatCoordinateList(ring) },
    }),
  );
  return { outerBoundaryIs, innerBoundaryIs };
}

/** `properties` become ExtendedData, because viewers render a description as HTML. */
export function createKmlPlacemark(
  name: string,
  style: keyof typeof STYLE_COLORS,
  geometry: Record<string, unknown>,
  properties: Record<string, string | number | null> = {},
) {
  const data = Object.entries(properties)
    .filter(([, value]) => value !== null && value !== '')
    .map(([key, value]) => ({ '@_name': key, value }));
  return {
    name,
    styleUrl: `#${style}`,
    ExtendedData: data.length > 0 ? { Data: data } : undefined,
    ...geometry,
  };
}

export function writeKml(
  name: string,
  placemarks: ReturnType<typeof createKmlPlacemark>[],
): string {
  const styles = Object.entries(STYLE_COLORS).map(
    ([id, [lineColor, fillColor]]) => ({
      '@_id': id,
      LineStyle: { color: lineColor, width: 2 },
      PolyStyle: { color: fillColor },
    }),
  );
  return writeXml({
    kml: {
      '@_xmlns': 'http://www.opengis.net/kml/2.2',
      Document: { name, Style: styles, Placemark: placemarks },
    },
  });
}
