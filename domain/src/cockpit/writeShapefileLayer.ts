import { sumBy } from 'es-toolkit';
import { strToU8 } from 'fflate';
import { computeBounds } from '../geometry';
import type { LonLat } from '../model';
import { writeDbf, type DbfRow } from './writeDbf';

// Lengths and offsets in a shapefile are big-endian counts of 16-bit words; geometry is little-endian.

const SHAPE_TYPE_CODES = { point: 1, polyline: 3, polygon: 5 };
const FILE_CODE = 9994;
const FILE_VERSION = 1000;
const FILE_HEADER_BYTES = 100;
const RECORD_HEADER_BYTES = 8;
const PARTS_OFFSET = 44;
const WGS84_WKT =
  'GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]]';

type ShapeType = keyof typeof SHAPE_TYPE_CODES;

export interface ShapefileFeature {
  /** For a polygon, the outer ring is clockwise and holes are counterclockwise. */
  parts: LonLat[][];
  attributes: DbfRow;
}

function writeDoubles(
  view: DataView,
  offset: number,
  values: readonly number[],
): void {
  values.forEach((value, index) =>
    view.setFloat64(offset + 8 * index, value, true),
  );
}

function encodeShape(shapeType: ShapeType, parts: LonLat[][]): Uint8Array {
  const points = parts.flat();
  const pointsOffset =
    shapeType === 'point' ? 4 : PARTS_OFFSET + 4 * parts.length;
  const view = new DataView(new ArrayBuffer(pointsOffset + 16 * points.length));
  view.setInt32(0, SHAPE_TYPE_CODES[shapeType], true);
  if (shapeType !== 'point') {
    writeDoubles(view, 4, computeBounds(points));
    view.setInt32(36, parts.length, true);
    view.setInt32(40, points.length, true);
    let firstPointIndex = 0;
    parts.forEach((part, index) => {
      view.setInt32(PARTS_OFFSET + 4 * index, firstPointIndex, true);
      firstPointIndex += part.length;
    });
  }
  writeDoubles(view, pointsOffset, points.flat());
  return new Uint8Array(view.buffer);
}

/** Returns the layer's files by name, or no files if there are no features. */
export function writeShapefileLayer(
  layerName: string,
  shapeType: ShapeType,
  features: readonly ShapefileFeature[],
): Record<string, Uint8Array> {
  if (features.length === 0) {
    return {};
  }
  const bounds = computeBounds(
    features.flatMap(feature => feature.parts.flat()),
  );
  function allocateFile(contentBytes: number): DataView {
    const view = new DataView(
      new ArrayBuffer(
        FILE_HEADER_BYTES +
          RECORD_HEADER_BYTES * features.length +
          contentBytes,
      ),
    );
    view.setInt32(0, FILE_CODE);
    view.setInt32(24, view.byteLength / 2);
    view.setInt32(28, FILE_VERSION, true);
    view.setInt32(32, SHAPE_TYPE_CODES[shapeType], true);
    writeDoubles(view, 36, bounds);
    return view;
  }

  const shapes = features.map(feature => encodeShape(shapeType, feature.parts));
  const mainView = allocateFile(sumBy(shapes, shape => shape.length));
  const mainBytes = new Uint8Array(mainView.buffer);
  const indexView = allocateFile(0);
  let offset = FILE_HEADER_BYTES;
  shapes.forEach((shape, index) => {
    const indexOffset = FILE_HEADER_BYTES + RECORD_HEADER_BYTES * index;
    indexView.setInt32(indexOffset, offset / 2);
    indexView.setInt32(indexOffset + 4, shape.length / 2);
    mainView.setInt32(offset, index + 1);
    mainView.setInt32(offset + 4, shape.length / 2);
    mainBytes.set(shape, offset + RECORD_HEADER_BYTES);
    offset += RECORD_HEADER_BYTES + shape.length;
  });

  return {
    [`${layerName}.shp`]: mainBytes,
    [`${layerName}.shx`]: new Uint8Array(indexView.buffer),
    [`${layerName}.dbf`]: writeDbf(features.map(feature => feature.attributes)),
    [`${layerName}.prj`]: strToU8(WGS84_WKT),
    [`${layerName}.cpg`]: strToU8('UTF-8'),
  };
}
