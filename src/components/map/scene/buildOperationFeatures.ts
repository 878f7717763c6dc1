import { MAP_COLORS } from '../../../theme/tokens';
import { buildBoundaryFeatures } from './buildBoundaryFeatures';
import {
  buildHazardFeatures,
  buildObstacleFeatures,
} from './buildHazardFeatures';
import { applyOpacity, mergeFeatures, type MapFeatures } from './mapFeatures';
import type { OperationScene } from './readOperationScene';

/** A casing doubles the number of shapes, and hides a field that is only a few pixels wide. */
const MAX_CASED_FIELD_COUNT = 80;

export interface OperationAppearance {
  /** Yellow boundaries, where the fields are the screen's subject. Otherwise they are thin and white. */
  isEmphasized?: boolean;
  /** Fields and hazards to leave out, such as the one being edited. */
  hiddenIds?: readonly string[];
}

function buildFieldFeatures(
  fields: OperationScene['fields'],
  isEmphasized: boolean,
): MapFeatures {
  if (isEmphasized && fields.length <= MAX_CASED_FIELD_COUNT) {
    return buildBoundaryFeatures(fields);
  }
  return {
    polygons: fields.map(({ id, boundary }) => ({
      id: `field:${id}`,
      rings: boundary.coordinates,
      strokeColor: isEmphasized
        ? MAP_COLORS.boundary
        : applyOpacity(MAP_COLORS.lightCasing, 0.8),
      strokeWidth: 1.25,
      fillColor: applyOpacity(MAP_COLORS.darkCasing, 0.18),
    })),
  };
}

export function buildOperationFeatures(
  { fields, hazards, obstacles }: OperationScene,
  { isEmphasized = false, hiddenIds = [] }: OperationAppearance,
): MapFeatures {
  const isShown = ({ id }: { id: string }) => !hiddenIds.includes(id);
  return mergeFeatures([
    buildFieldFeatures(fields.filter(isShown), isEmphasized),
    buildObstacleFeatures(obstacles),
    buildHazardFeatures(hazards.filter(isShown)),
  ]);
}
