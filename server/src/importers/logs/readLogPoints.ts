import type { TrackLogPoint } from '@swathline/domain';
import { groupBy } from 'es-toolkit';
import type { Position } from 'geojson';
import { z } from 'zod';
import {
  flattenGeometry,
  listPositions,
  toLonLat,
  type Layer,
  type LayerFeature,
} from '../formats/layer';
import { isAbsoluteTime, type TimeParser } from './createTimeParser';
import { readCell, readMeasurement, type LogColumns } from './logColumns';
import { readSprayState } from './readSprayState';

interface Vertex {
  feature: LayerFeature;
  position: Position;
  /** Only for a gx:Track. */
  timeText: string | undefined;
}

/** Where togeojson puts the times of a gx:Track or gx:MultiTrack. */
const trackTimesSchema = z.object({
  times: z.array(z.union([z.string(), z.array(z.string())])),
});

function listVertices(
  { features }: Layer,
  type: 'Point' | 'LineString',
): Vertex[] {
  return features.flatMap(feature => {
    const { coordinateProperties } = feature.properties;
    const times = coordinateProperties
      ? trackTimesSchema.safeParse(coordinateProperties).data?.times.flat()
      : undefined;
    // A gx:Track of one fix is a Point, but belongs to the line.
    return flattenGeometry(feature.geometry)
      .filter(
        part =>
          (times && part.type === 'Point' ? 'LineString' : part.type) === type,
      )
      .flatMap(listPositions)
      .map((position, index) => ({
        feature,
        position,
        timeText: times?.[index],
      }));
  });
}

/** A file can hold one path as a timed track, a line and points, beside markers such as "Start". */
function selectPathVertices(layer: Layer): Vertex[] {
  const lineVertices = listVertices(layer, 'LineString');
  const timedVertices = lineVertices.filter(
    vertex => vertex.timeText !== undefined,
  );
  if (timedVertices.length > 0) {
    return timedVertices;
  }
  const pointVertices = listVertices(layer, 'Point');
  return pointVertices.length >= lineVertices.length
    ? pointVertices
    : lineVertices;
}

function createTimeReader(
  { time, date }: LogColumns,
  sample: LayerFeature,
  parseTime: TimeParser,
) {
  const candidates = [...time, ...date];
  const column =
    candidates.find(candidate => isAbsoluteTime(readCell(sample, candidate))) ??
    candidates.find(candidate => parseTime(readCell(sample, candidate))) ??
    time[0];
  return ({ feature, timeText }: Vertex) => {
    const text = timeText?.trim() ?? readCell(feature, column);
    const isTimeOfDay = /^\d\d?:/.test(text);
    return parseTime(
      isTimeOfDay ? `${readCell(feature, date[0])} ${text}` : text,
      column?.isUtc,
    );
  };
}

function sortByTime(points: TrackLogPoint[]): TrackLogPoint[] {
  return points.every(point => point.t !== null)
    ? points.sort((first, second) => first.t! - second.t!)
    : points;
}

/** A log with one row per boom section yields one path per section, in sequence. */
export function readLogPoints(
  layer: Layer,
  columns: LogColumns,
  parseTime: TimeParser,
): TrackLogPoint[] {
  // Receivers log 0, 0 while they have no fix.
  const vertices = selectPathVertices(layer).filter(
    ({ position }) => position[0] !== 0 || position[1] !== 0,
  );
  if (!vertices[0]) {
    return [];
  }
  const readTime = createTimeReader(columns, vertices[0].feature, parseTime);

  function readPoint(vertex: Vertex): TrackLogPoint {
    const { feature, position } = vertex;
    const [lon, lat] = toLonLat(position);
    // A shapefile does not state the unit of Z.
    const zM =
      layer.format !== 'shapefile' && Number.isFinite(position[2])
        ? position[2]!
        : null;
    return {
      t: readTime(vertex),
      lon,
      lat,
      alt: readMeasurement(feature, columns.altitude) ?? zM,
      spd: readMeasurement(feature, columns.speed),
      spraying: readSprayState(feature, columns) ?? false,
    };
  }

  const sections = groupBy(
    vertices,
    ({ feature }) => `section ${readCell(feature, columns.section[0])}`,
  );
  return Object.values(sections).flatMap(section =>
    sortByTime(section.map(readPoint)),
  );
}
