import {
  createBoundaryLocator,
  createLocalProjection,
  formatDistance,
  METERS_PER_MILE,
  METERS_PER_NAUTICAL_MILE,
  type RecordSubject,
  type TrackLog,
} from '@swathline/domain';
import { minBy } from 'es-toolkit';
import { createImportRefusal } from '../createImportRefusal';
import { listLogPositions } from './readLogFile';

const MAX_DISTANCE_M = METERS_PER_MILE / 2;

/** Measures from the boundary to the position of `log` that is nearest to the field's centroid. */
export function assertLogNearField(
  log: TrackLog,
  {
    fieldName,
    fieldBoundary,
    fieldCentroid,
  }: Pick<RecordSubject, 'fieldName' | 'fieldBoundary' | 'fieldCentroid'>,
): void {
  const { project } = createLocalProjection(fieldCentroid);
  const nearestPosition = minBy(listLogPositions(log), position =>
    Math.hypot(...project(position)),
  )!;
  const location = createBoundaryLocator(fieldBoundary)([nearestPosition]);
  if (!location.isInside && location.distanceM > MAX_DISTANCE_M) {
    const distance = formatDistance(
      location.distanceM / METERS_PER_NAUTICAL_MILE,
      'mi',
    );
    throw createImportRefusal(
      `This log is ${distance} from ${fieldName}. Choose the log for this field.`,
    );
  }
}
