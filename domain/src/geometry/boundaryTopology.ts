import { maxBy } from 'es-toolkit';
import { findRingConflict } from './findRingConflict';
import {
  computeCrossProduct,
  computePlanarDistance,
  computeSignedArea,
  type PlanarPoint,
} from './planar';

// Rings in this module are open, with integer coordinates in units of about 1 mm.

/** Covers a touching vertex that rounding to 1e-7° has moved across an edge. */
const TOUCH_TOLERANCE_UNITS = 30;

export interface TopologyDefect {
  problem:
    | 'too_few_vertices'
    | 'zero_area'
    | 'self_intersection'
    | 'hole_outside'
    | 'holes_overlap';
  point?: PlanarPoint;
}

/** Splits a ring at every vertex that it visits twice, and drops loops of under 3 vertices. */
export function splitIntoLoops(ring: readonly PlanarPoint[]): PlanarPoint[][] {
  const loops: PlanarPoint[][] = [];
  const path: PlanarPoint[] = [];
  const visits = new Map<string, { point: PlanarPoint; index: number }>();
  for (const point of ring) {
    const key = `${point[0]},${point[1]}`;
    const visit = visits.get(key);
    if (visit && path[visit.index] === visit.point) {
      loops.push([point].concat(path.splice(visit.index + 1)));
    } else {
      visits.set(key, { point, index: path.length });
      path.push(point);
    }
  }
  return [...loops, path].filter(loop => loop.length >= 3);
}

function enclosesArea(loop: PlanarPoint[]): boolean {
  return loop.some(
    point => computeCrossProduct(loop[0]!, loop[1]!, point) !== 0,
  );
}

/** Moves each vertex of a clockwise hole inward along its bisector, so that the hole touches nothing. */
function insetHole(hole: PlanarPoint[]): PlanarPoint[] {
  return hole.map((point, index) => {
    const previous = hole[(index || hole.length) - 1]!;
    const next = hole[(index + 1) % hole.length]!;
    const previousLength = computePlanarDistance(previous, point);
    const nextLength = computePlanarDistance(point, next);
    const tangentRad = Math.atan2(
      (point[1] - previous[1]) / previousLength +
        (next[1] - point[1]) / nextLength,
      (point[0] - previous[0]) / previousLength +
        (next[0] - point[0]) / nextLength,
    );
    const offset = Math.min(
      TOUCH_TOLERANCE_UNITS,
      previousLength / 100,
      nextLength / 100,
    );
    return [
      point[0] + offset * Math.sin(tangentRad),
      point[1] - offset * Math.cos(tangentRad),
    ];
  });
}

/** `sourceIndexes[i]` is the index of the input ring that `rings[i]` was split from. */
function findDefect(
  rings: PlanarPoint[][],
  sourceIndexes: number[],
): TopologyDefect | null {
  if (!findRingConflict(rings)) {
    return null;
  }
  for (const ring of rings) {
    const selfConflict = findRingConflict([ring]);
    if (selfConflict) {
      return { problem: 'self_intersection', point: selfConflict.point };
    }
  }
  const conflict = findRingConflict(
    rings.map((ring, index) => (index === 0 ? ring : insetHole(ring))),
  );
  if (!conflict) {
    return null;
  }
  const lobeIndex = conflict.ringIndexes.find(
    index => index > 0 && sourceIndexes[index] === 0,
  );
  if (lobeIndex !== undefined) {
    const outerKeys = new Set(rings[0]!.map(String));
    const sharedVertex = rings[lobeIndex]!.find(point =>
      outerKeys.has(String(point)),
    );
    return {
      problem: 'self_intersection',
      point: sharedVertex ?? conflict.point,
    };
  }
  return {
    problem: conflict.ringIndexes.includes(0)
      ? 'hole_outside'
      : 'holes_overlap',
    point: conflict.point,
  };
}

/**
 * Orders and winds the loops of each input ring as RFC 7946 requires. The
 * largest loop of the first ring is the outer ring. Its other loops are holes,
 * which is how shapefiles encode a hole that touches the outer ring.
 */
export function assembleRings(
  loopsByRing: PlanarPoint[][][],
): PlanarPoint[][] | TopologyDefect {
  if (!loopsByRing[0]?.some(enclosesArea)) {
    return {
      problem: loopsByRing[0]?.length ? 'zero_area' : 'too_few_vertices',
    };
  }
  const rings: PlanarPoint[][] = [];
  const sourceIndexes: number[] = [];
  for (const [sourceIndex, allLoops] of loopsByRing.entries()) {
    const loops = allLoops
      .filter(enclosesArea)
      .map(points => ({ points, area: computeSignedArea(points) }));
    const largest = maxBy(loops, loop => Math.abs(loop.area));
    if (!largest) {
      continue;
    }
    for (const { points, area } of new Set([largest, ...loops])) {
      const isOuterRing = rings.length === 0;
      const windsLikeLargest = area > 0 === largest.area > 0;
      if (windsLikeLargest !== (isOuterRing || sourceIndex > 0)) {
        return { problem: 'self_intersection', point: points[0] };
      }
      rings.push(
        area > 0 === isOuterRing
          ? points
          : [points[0]!, ...points.slice(1).reverse()],
      );
      sourceIndexes.push(sourceIndex);
    }
  }
  return findDefect(rings, sourceIndexes) ?? rings;
}
