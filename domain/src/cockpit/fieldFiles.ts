import { uniqBy } from 'es-toolkit';
import { zipSync } from 'fflate';
import { HAZARD_TYPE_LABELS } from '../format';
import { computeSignedArea } from '../geometry/planar';
import {
  type Field,
  type Hazard,
  type LonLat,
  type Obstacle,
  type Polygon,
} from '../model';
import {
  createKmlLine,
  createKmlPlacemark,
  createKmlPoint,
  createKmlPolygon,
  writeKml,
} from './kml';
import { writeShapefileLayer } from './writeShapefileLayer';

/** A row that is listed twice, such as a hazard near two fields, is written once. */
export interface CockpitContent {
  fields: readonly Pick<
    Field,
    'id' | 'name' | 'customer' | 'acres' | 'boundary'
  >[];
  hazards: readonly Pick<
    Hazard,
    'id' | 'type' | 'point' | 'note' | 'heightFt' | 'lineGeometry'
  >[];
  obstacles?: readonly Pick<
    Obstacle,
    'id' | 'obstacleNo' | 'type' | 'point' | 'heightAglFt' | 'fileDate'
  >[];
}

function removeDuplicates<Row extends { id: string }>(
  rows: readonly Row[],
): Row[] {
  return uniqBy(rows, row => row.id);
}

function formatHazardName(label: string, heightFt: number | null): string {
  return heightFt === null ? label : `${label} ${heightFt} ft`;
}

function getFieldFeatures({ fields }: CockpitContent) {
  return removeDuplicates(fields).map(field => ({
    boundary: field.boundary,
    attributes: {
      NAME: field.name,
      CUSTOMER: field.customer,
      ACRES: field.acres,
    },
  }));
}

function getHazardFeatures({ hazards, obstacles = [] }: CockpitContent) {
  return [
    ...removeDuplicates(hazards).map(hazard => ({
      point: hazard.point,
      line: hazard.lineGeometry?.coordinates,
      attributes: {
        NAME: formatHazardName(
          HAZARD_TYPE_LABELS[hazard.type],
          hazard.heightFt,
        ),
        TYPE: hazard.type,
        HEIGHT_FT: hazard.heightFt,
        NOTE: hazard.note,
      },
    })),
    ...removeDuplicates(obstacles).map(obstacle => ({
      point: obstacle.point,
      line: undefined,
      attributes: {
        NAME: formatHazardName(
          obstacle.type || 'Obstacle',
          obstacle.heightAglFt,
        ),
        TYPE: 'obstacle',
        HEIGHT_FT: obstacle.heightAglFt,
        NOTE: `FAA ${obstacle.obstacleNo}, as of ${obstacle.fileDate}`,
      },
    })),
  ];
}

function orientShapefileRings(polygon: Polygon): LonLat[][] {
  return polygon.coordinates.map((ring, index) =>
    computeSignedArea(ring) < 0 === (index === 0) ? ring : [...ring].reverse(),
  );
}

/** A zip with the WGS84 layers `boundaries`, `hazards` and `powerlines`; empty layers are left out. */
export function writeFieldsShapefileZip(content: CockpitContent): Uint8Array {
  const hazards = getHazardFeatures(content);
  return zipSync({
    ...writeShapefileLayer(
      'boundaries',
      'polygon',
      getFieldFeatures(content).map(({ boundary, attributes }) => ({
        parts: orientShapefileRings(boundary),
        attributes,
      })),
    ),
    ...writeShapefileLayer(
      'hazards',
      'point',
      hazards.map(({ point, attributes }) => ({
        parts: [[point]],
        attributes,
      })),
    ),
    ...writeShapefileLayer(
      'powerlines',
      'polyline',
      hazards.flatMap(({ line, attributes }) =>
        line ? [{ parts: [line], attributes }] : [],
      ),
    ),
  });
}

export function writeFieldsKml(title: string, content: CockpitContent): string {
  return writeKml(title, [
    ...getFieldFeatures(content).map(
      ({ boundary, attributes: { NAME, ...properties } }) =>
        createKmlPlacemark(
          NAME,
          'boundary',
          { Polygon: createKmlPolygon(boundary) },
          properties,
        ),
    ),
    ...getHazardFeatures(content).map(
      ({ point, line, attributes: { NAME, ...properties } }) =>
        createKmlPlacemark(
          NAME,
          'hazard',
          line
            ? { LineString: createKmlLine(line) }
            : { Point: createKmlPoint(point) },
          properties,
        ),
    ),
  ]);
}
