import {
  validateBoundary,
  type BoundaryProblem,
  type BoundaryValidation,
} from '@swathline/domain';
import { MIN_CORNER_COUNT, type Outline } from './outline';

const DRAG_ADVICE = 'Drag a corner to fix it.';

const PROBLEM_ADVICE: Record<BoundaryProblem, string> = {
  invalid_coordinates: 'Undo the last change.',
  too_few_vertices: 'Tap the map to add them.',
  too_many_vertices: 'Delete a corner.',
  self_intersection: DRAG_ADVICE,
  hole_outside: DRAG_ADVICE,
  holes_overlap: DRAG_ADVICE,
  zero_area: DRAG_ADVICE,
  too_large: 'Draw it smaller, or as several fields.',
};

/** `validateBoundary`, with advice in each message. It also refuses a cutout that was only begun. */
export function validateOutline({ rings }: Outline): BoundaryValidation {
  const result = validateBoundary({ type: 'Polygon', coordinates: rings });
  if (!result.isValid) {
    const message = `${result.message} ${PROBLEM_ADVICE[result.problem]}`;
    return { ...result, message };
  }
  const unfinishedRing = rings.find(ring => ring.length < MIN_CORNER_COUNT);
  return unfinishedRing
    ? {
        isValid: false,
        problem: 'too_few_vertices',
        message: 'A cutout needs at least 3 corners. Finish it or delete it.',
        point: unfinishedRing[0],
      }
    : result;
}
