import { computeAcres } from '@swathline/domain';
import { median } from 'es-toolkit';
import type { Layer } from '../formats/layer';
import { findLayerColumns } from '../logs/logColumns';
import { listPolygons } from '../logs/readLogSwaths';

const LIMITS_WITH_LOG_COLUMNS = { minFeatureCount: 20, maxMedianAcres: 1 };
const LIMITS_WITHOUT_LOG_COLUMNS = {
  minFeatureCount: 500,
  maxMedianAcres: 0.1,
};
const SAMPLE_COUNT = 500;

/** True for the swath polygons of an as-applied log: many, and each far smaller than a field. */
export function isCoverageLayer(layer: Layer): boolean {
  const { rate, spray, swathWidth } = findLayerColumns(layer);
  const { minFeatureCount, maxMedianAcres } =
    [...rate, ...spray, ...swathWidth].length > 0
      ? LIMITS_WITH_LOG_COLUMNS
      : LIMITS_WITHOUT_LOG_COLUMNS;
  return (
    layer.features.length >= minFeatureCount &&
    median(
      layer.features
        .slice(0, SAMPLE_COUNT)
        .flatMap(listPolygons)
        .map(computeAcres),
    ) < maxMedianAcres
  );
}
