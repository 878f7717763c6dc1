import { isValidLonLat, type LonLat } from '@swathline/domain';
import proj4 from 'proj4';
import epsgDefinitions from 'proj4js-definitions';
import { createImportRefusal } from '../createImportRefusal';
import { addDatumShift } from './addDatumShift';
import {
  flattenGeometry,
  listPositions,
  toLonLat,
  type LayerFeature,
} from './layer';

/** South African Lo grids, whose axes point west and south. proj4 ignores that. */
const SOUTH_ORIENTED = /South[_ ]Orientated|\+axis=wsu/i;

const createProjectionRefusal = (name: string) =>
  createImportRefusal(
    `The projection in ${name} is not supported. Export the file in WGS84 latitude and longitude.`,
  );

function listFeaturePositions(features: LayerFeature[]) {
  return features.flatMap(({ geometry }) =>
    flattenGeometry(geometry).flatMap(listPositions),
  );
}

/** Accepts "EPSG:25833" and its URN and URL forms. Returns null for WGS84 degrees. */
export function findCrsDefinition(crsName: string): string | null {
  if (/(CRS:?8[34]|\D4326|\D4979|WGS ?84)$/i.test(crsName)) {
    return null;
  }
  const code = `EPSG:${crsName.match(/\d+$/)?.[0]}`;
  const definition = epsgDefinitions.find(([name]) => name === code)?.[1];
  if (!definition && !proj4.defs(code)) {
    throw createProjectionRefusal(`this file (${crsName.slice(0, 60)})`);
  }
  return definition ?? code;
}

/** Converts `features` to WGS84 in place. `definition` is WKT or a PROJ string, read from `sourceName`. */
export function reprojectFeatures(
  features: LayerFeature[],
  definition: string,
  sourceName: string,
): void {
  const positions = listFeaturePositions(features).filter(position =>
    toLonLat(position).every(Number.isFinite),
  );
  const sign = SOUTH_ORIENTED.test(definition) ? -1 : 1;
  try {
    const converter = proj4(
      // proj4 ignores this ESRI parameter name and would use 0°.
      addDatumShift(definition).replace(
        /"Longitude_Of_Origin"/i,
        '"Central_Meridian"',
      ),
      'WGS84',
    );
    for (const position of positions) {
      const [x, y] = toLonLat(position);
      [position[0], position[1]] = converter.forward([
        sign * x,
        sign * y,
      ] as LonLat);
    }
  } catch {
    throw createProjectionRefusal(sourceName);
  }
}

/** True when most positions are out of range for degrees; a few are defects of single features. */
export function hasProjectedCoordinates(features: LayerFeature[]): boolean {
  const positions = listFeaturePositions(features);
  const validCount = positions.filter(position =>
    isValidLonLat(toLonLat(position)),
  ).length;
  return validCount < positions.length / 2;
}
