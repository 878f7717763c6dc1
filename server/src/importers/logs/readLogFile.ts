import {
  getLonLat,
  isValidLonLat,
  METERS_PER_FOOT,
  trackInputSchema,
  type LonLat,
  type TrackLog,
} from '@swathline/domain';
import { compact, median, round } from 'es-toolkit';
import { createImportRefusal } from '../createImportRefusal';
import { readLayers } from '../formats/readLayers';
import { createTimeParser, type TimeReference } from './createTimeParser';
import { findLayerColumns, readMeasurement } from './logColumns';
import { LOG_FORMATS_HINT, readCsvLayer } from './readCsvLayer';
import { readLogPoints } from './readLogPoints';
import { readLogSwaths } from './readLogSwaths';

export interface LogFile extends TrackLog {
  /** Includes the swaths logged with the spray off, which `swaths` omits. */
  swathCount: number;
  /** The median, where the log states the width with its unit. */
  swathWidthFt: number | null;
}

export function listLogPositions({ points, swaths }: TrackLog): LonLat[] {
  return points
    .map(getLonLat)
    .concat(swaths.flatMap(swath => swath.coordinates.flat()));
}

/** Throws RefusalError unless the file yields at least one point or sprayed swath. */
export function readLogFile(
  content: Buffer,
  timeReference: TimeReference,
): LogFile {
  const allLayers = readLayers(content, readCsvLayer);
  const parseTime = createTimeParser(timeReference);
  const layerLogs = allLayers
    .map(layer => {
      const columns = findLayerColumns(layer);
      return {
        format: layer.format,
        points: readLogPoints(layer, columns, parseTime),
        swaths: readLogSwaths(layer, columns),
        widthsM: compact(
          layer.features.map(feature =>
            readMeasurement(feature, columns.swathWidth),
          ),
        ),
      };
    })
    .filter(({ points, swaths }) => points.length + swaths.length > 0)
    // An archive with several formats repeats one log.
    .filter(({ format }, _index, [first]) => format === first?.format);

  const swaths = layerLogs.flatMap(layer => layer.swaths);
  const widthFt = round(
    median(layerLogs.flatMap(layer => layer.widthsM)) / METERS_PER_FOOT,
    2,
  );
  const log = {
    points: layerLogs.flatMap(layer => layer.points),
    swaths: swaths.flatMap(({ polygon, isSprayed }) =>
      isSprayed ? polygon : [],
    ),
    swathCount: swaths.length,
    swathWidthFt: trackInputSchema.shape.swathWidthFt
      .catch(null)
      .parse(widthFt),
  };
  const positions = listLogPositions(log);
  if (positions.length === 0) {
    throw createImportRefusal(
      allLayers.length > 0
        ? 'This file has no track points or sprayed swaths, so it is not an as-applied log.'
        : `This zip holds no as-applied log. ${LOG_FORMATS_HINT}`,
    );
  }
  const invalidPosition = positions.find(position => !isValidLonLat(position));
  if (invalidPosition) {
    throw createImportRefusal(
      `This log has longitude ${invalidPosition[0]} and latitude ${invalidPosition[1]}, which is not a position. Export it in WGS84 degrees.`,
    );
  }
  return log;
}
