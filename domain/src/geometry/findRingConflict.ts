import SplayTree from 'splaytree';
import { computeCrossProduct, findCrossing, type PlanarPoint } from './planar';

export interface RingConflict {
  point: PlanarPoint;
  ringIndexes: [number, number];
}

interface SweepEdge {
  id: number;
  ringIndex: number;
  left: PlanarPoint;
  right: PlanarPoint;
  isInteriorAbove: boolean;
}

function comparePoints(first: PlanarPoint, second: PlanarPoint): number {
  return first[0] - second[0] || first[1] - second[1];
}

/** Positive if `later`, which does not start before `earlier`, lies above it. */
function getSide(earlier: SweepEdge, later: SweepEdge): number {
  return (
    computeCrossProduct(earlier.left, earlier.right, later.left) ||
    computeCrossProduct(earlier.left, earlier.right, later.right)
  );
}

function compareBottomToTop(first: SweepEdge, second: SweepEdge): number {
  const side =
    comparePoints(first.left, second.left) < 0
      ? -getSide(first, second)
      : getSide(second, first);
  return side || first.id - second.id;
}

/** Consecutive edges share their vertex by reference, which is not a contact. */
function isVertexOnEdge(
  vertex: PlanarPoint,
  { left, right }: SweepEdge,
): boolean {
  return (
    vertex !== left &&
    vertex !== right &&
    computeCrossProduct(left, right, vertex) === 0 &&
    comparePoints(left, vertex) <= 0 &&
    comparePoints(vertex, right) <= 0
  );
}

function findEndpointOnEdge(
  { left, right }: SweepEdge,
  edge: SweepEdge,
): PlanarPoint | null {
  if (isVertexOnEdge(left, edge)) {
    return left;
  }
  return isVertexOnEdge(right, edge) ? right : null;
}

function findContact(
  first?: SweepEdge,
  second?: SweepEdge,
): RingConflict | null {
  if (!first || !second) {
    return null;
  }
  const point =
    findCrossing([first.left, first.right], [second.left, second.right]) ??
    findEndpointOnEdge(first, second) ??
    findEndpointOnEdge(second, first);
  return point && { point, ringIndexes: [first.ringIndex, second.ringIndex] };
}

function createEdges(rings: readonly PlanarPoint[][]): SweepEdge[] {
  let id = 0;
  return rings.flatMap((ring, ringIndex) =>
    ring.map((start, index) => {
      const end = ring[(index + 1) % ring.length]!;
      const isRightward = comparePoints(start, end) < 0;
      return {
        id: id++,
        ringIndex,
        left: isRightward ? start : end,
        right: isRightward ? end : start,
        isInteriorAbove: isRightward,
      };
    }),
  );
}

/**
 * Shamos-Hoey sweep in O(n log n). Finds two edges that cross or touch, or a
 * hole that is not in the polygon's interior. `rings` are open: the outer ring
 * counterclockwise, then the holes clockwise.
 */
export function findRingConflict(
  rings: readonly PlanarPoint[][],
): RingConflict | null {
  const insertions = createEdges(rings).sort(
    (first, second) =>
      comparePoints(first.left, second.left) ||
      compareBottomToTop(first, second),
  );
  const removals = [...insertions].sort((first, second) =>
    comparePoints(first.right, second.right),
  );
  const activeEdges = new SplayTree<SweepEdge, undefined>(compareBottomToTop);
  const visitedRingIndexes = new Set([0]);

  function insertEdge(edge: SweepEdge): RingConflict | null {
    const node = activeEdges.insert(edge);
    const below = activeEdges.prev(node)?.key;
    if (!visitedRingIndexes.has(edge.ringIndex) && !below?.isInteriorAbove) {
      return {
        point: edge.left,
        ringIndexes: [below?.ringIndex ?? 0, edge.ringIndex],
      };
    }
    visitedRingIndexes.add(edge.ringIndex);
    return (
      findContact(edge, below) ?? findContact(edge, activeEdges.next(node)?.key)
    );
  }

  function removeEdge(edge: SweepEdge): RingConflict | null {
    const node = activeEdges.find(edge);
    const conflict =
      node &&
      findContact(activeEdges.prev(node)?.key, activeEdges.next(node)?.key);
    activeEdges.remove(edge);
    return conflict;
  }

  let conflict: RingConflict | null = null;
  let insertionIndex = 0;
  let removalIndex = 0;
  while (!conflict && removalIndex < removals.length) {
    const insertion = insertions[insertionIndex];
    const removal = removals[removalIndex]!;
    if (insertion && comparePoints(insertion.left, removal.right) < 0) {
      conflict = insertEdge(insertion);
      insertionIndex++;
    } else {
      conflict = removeEdge(removal);
      removalIndex++;
    }
  }
  return conflict;
}
