import type { LonLat, Polygon } from '@swathline/domain';
import { mapValues } from 'es-toolkit';
import { zipSync } from 'fflate';
import { writeShapefileLayer } from '../../domain/src/cockpit/writeShapefileLayer';

export function buildZip(files: Record<string, Uint8Array | string>): Buffer {
  return Buffer.from(
    zipSync(mapValues(files, content => Buffer.from(content))),
  );
}

export const buildSquare = (x: number, y: number, size: number): LonLat[] => [
  [x, y],
  [x, y + size],
  [x + size, y + size],
  [x + size, y],
  [x, y],
];

export const buildLayer = (parts: LonLat[][], name = 'North') =>
  writeShapefileLayer('fields', 'polygon', [
    { parts, attributes: { NAME: name } },
  ]);

export function buildGeoJson(
  features: [geometry: object | null, properties?: object][],
  members: object = {},
): string {
  return JSON.stringify({
    type: 'FeatureCollection',
    ...members,
    features: features.map(([geometry, properties = null]) => ({
      type: 'Feature',
      geometry,
      properties,
    })),
  });
}

export function buildKml(...placemarkContents: string[]): string {
  const placemarks = placemarkContents.map(
    content => `<Placemark>${content}</Placemark>`,
  );
  return `<?xml version="1.0"?><kml xmlns="http://www.opengis.net/kml/2.2"><Document>${placemarks.join('')}</Document></kml>`;
}

export function buildKmlPolygon(
  { coordinates }: Polygon,
  formatRing = (ring: LonLat[]) => ring.join(' '),
): string {
  const rings = coordinates.map((ring, index) => {
    const tagName = index === 0 ? 'outerBoundaryIs' : 'innerBoundaryIs';
    return `<${tagName}><LinearRing><coordinates>${formatRing(ring)}</coordinates></LinearRing></${tagName}>`;
  });
  return `<Polygon>${rings.join('')}</Polygon>`;
}

/** An FAA .DAT file. `currencyDate` is MM/DD/YY, and a position reads "40 48 00.00N 098 30 00.00W". */
export function buildObstacleDat(
  currencyDate: string,
  rows: [obstacleNo: string, position: string, heightAglFt: number][],
): string {
  const lines = rows.map(
    ([obstacleNo, position, heightAglFt]) =>
      `${obstacleNo} O US NE ALDER GROVE      ${position} TOWER              1 ${String(heightAglFt).padStart(5, '0')} 02300 R 2 C N 2020ACE00001OE A 2022286 `,
  );
  return [
    `  CURRENCY DATE = ${currencyDate}`,
    '   LATITUDE    LONGITUDE',
    'OAS#      V CO ST CITY',
    '-'.repeat(127),
    ...lines,
    '',
  ].join('\r\n');
}
