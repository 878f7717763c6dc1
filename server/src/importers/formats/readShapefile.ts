import type { Geometry } from 'geojson';
import { parseShp } from 'shpjs';
import { createImportRefusal, parseOrRefuse } from '../createImportRefusal';
import { groupRings } from './groupRings';
import {
  flattenGeometry,
  listPositions,
  toLonLat,
  type LayerFeature,
} from './layer';
import { hasProjectedCoordinates, reprojectFeatures } from './projections';
import { readDbf } from './readDbf';

export const SHP_FILE_CODE = Buffer.from([0, 0, 0x27, 0x0a]);
const SHP_OFFSETS = { wordCount: 24, shapeType: 32 };
/** Plain, Z and M variants. Each pair has the same record layout. */
const POLYLINE_TYPE_BY_POLYGON_TYPE: Record<number, number> = {
  5: 3,
  15: 13,
  25: 23,
};

export interface ShapefileMembers {
  shp: Buffer;
  dbf?: Buffer;
  prj?: Buffer;
  cpg?: Buffer;
}

function readGeometries(shp: Buffer): (Geometry | null)[] {
  const declaredLength = shp.readInt32BE(SHP_OFFSETS.wordCount) * 2;
  if (shp.length < declaredLength) {
    throw new RangeError(
      `.shp length: expected ${declaredLength}, received ${shp.length}`,
    );
  }
  const polylineType =
    POLYLINE_TYPE_BY_POLYGON_TYPE[shp.readInt32LE(SHP_OFFSETS.shapeType)];
  if (!polylineType) {
    return parseShp(shp);
  }
  // shpjs assigns holes by bounding box and drops miswound parts, so polygons are parsed as plain rings.
  const polylineShp = Buffer.from(shp);
  polylineShp.writeInt32LE(polylineType, SHP_OFFSETS.shapeType);
  return parseShp(polylineShp).map(lines => ({
    type: 'MultiPolygon',
    coordinates: groupRings(
      flattenGeometry(lines).map(line => listPositions(line).map(toLonLat)),
    ),
  }));
}

export function readShapefile(
  name: string,
  { shp, dbf, prj, cpg }: ShapefileMembers,
): LayerFeature[] {
  const geometries = parseOrRefuse(`${name}.shp`, () => readGeometries(shp));
  const rows = dbf?.length
    ? parseOrRefuse(`${name}.dbf`, () => readDbf(dbf, cpg?.toString()))
    : [];
  const features = geometries.flatMap((geometry, index) =>
    rows[index] === null ? [] : { geometry, properties: rows[index] ?? {} },
  );
  const projection = prj?.toString().trim();
  if (projection) {
    reprojectFeatures(features, projection, `${name}.prj`);
  }
  if (hasProjectedCoordinates(features)) {
    throw createImportRefusal(
      projection
        ? `The coordinates in ${name}.shp do not match the projection in its .prj file. Export it again.`
        : `${name}.shp has projected coordinates and no .prj file to say which projection. Add the .prj file to the zip.`,
    );
  }
  return features;
}
