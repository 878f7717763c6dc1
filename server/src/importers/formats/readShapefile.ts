import { isUtf8 } from 'node:buffer';
import type { Geometry } from 'geojson';
import { parseDbf, parseShp } from 'shpjs';
import { createImportRefusal, parseOrRefuse } from '../createImportRefusal';
import { groupRings } from './groupRings';
import {
  flattenGeometry,
  listPositions,
  toLonLat,
  type LayerFeature,
} from './layer';
import { hasProjectedCoordinates, reprojectFeatures } from './projections';

export const SHP_FILE_CODE = Buffer.from([0, 0, 0x27, 0x0a]);
const SHP_OFFSETS = { wordCount: 24, shapeType: 32 };
const DBF_OFFSETS = { headerLength: 8, recordLength: 10, languageDriver: 29 };
const DBF_DELETED_FLAG = 0x2a;
/** Plain, Z and M variants. Each pair has the same record layout. */
const POLYLINE_TYPE_BY_POLYGON_TYPE: Record<number, number> = {
  5: 3,
  15: 13,
  25: 23,
};
const CODE_PAGE_BY_LANGUAGE_DRIVER: Record<number, string> = {
  0x13: 'shift_jis',
  0x4d: 'gbk',
  0xc8: 'windows-1250',
  0xc9: 'windows-1251',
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

/** Many writers leave the language driver at its default whatever the encoding, so valid UTF-8 overrides it. */
function getCodePage(dbf: Buffer, records: Buffer, cpg?: Buffer): string {
  const label = cpg?.toString().trim();
  // QGIS writes "System", which names no code page.
  if (label && label !== 'System') {
    return label.replace(/^(ISO)?\W?8859\W?/i, 'iso-8859-');
  }
  return isUtf8(records)
    ? 'utf-8'
    : (CODE_PAGE_BY_LANGUAGE_DRIVER[
        dbf.readUInt8(DBF_OFFSETS.languageDriver)
      ] ?? 'windows-1252');
}

/** A record that is flagged as deleted is null. */
function readAttributes(dbf: Buffer, cpg?: Buffer) {
  const records = dbf.subarray(dbf.readUInt16LE(DBF_OFFSETS.headerLength));
  const recordLength = dbf.readUInt16LE(DBF_OFFSETS.recordLength);
  const declaredLength = dbf.readUInt32LE(4) * Math.max(recordLength, 1);
  if (records.length < declaredLength) {
    throw new RangeError(
      `.dbf records length: expected ${declaredLength}, received ${records.length}`,
    );
  }
  return parseDbf(dbf, Buffer.from(getCodePage(dbf, records, cpg))).map(
    (row, index) =>
      records[index * recordLength] === DBF_DELETED_FLAG ? null : row,
  );
}

export function readShapefile(
  name: string,
  { shp, dbf, prj, cpg }: ShapefileMembers,
): LayerFeature[] {
  const geometries = parseOrRefuse(`${name}.shp`, () => readGeometries(shp));
  const rows = dbf?.length
    ? parseOrRefuse(`${name}.dbf`, () => readAttributes(dbf, cpg))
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
