import {
  computeBounds,
  computeSignedArea,
  doBoundsIntersect,
  isPointInRing,
  type LonLat,
} from '@swathline/domain';
import { range, sortBy } from 'es-toolkit';

const SAMPLE_COUNT = 9;

/** A majority of edge midpoints decides, because touching rings share vertices. */
function isRingInside(ring: LonLat[], outerRing: LonLat[]): boolean {
  const insideCount = range(SAMPLE_COUNT).filter(sampleIndex => {
    const index = Math.floor((sampleIndex * (ring.length - 1)) / SAMPLE_COUNT);
    const from = ring[index]!;
    const to = ring[index + 1] ?? from;
    return isPointInRing(
      [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2],
      outerRing,
    );
  }).length;
  return insideCount > SAMPLE_COUNT / 2;
}

/** Groups rings into polygons by containment, whatever their winding. A ring inside a hole starts a polygon. */
export function groupRings(rings: LonLat[][]): LonLat[][][] {
  const nodes = rings.map(ring => ({
    ring,
    bounds: computeBounds(ring),
    area: Math.abs(computeSignedArea(ring)),
    holes: [] as LonLat[][],
    isHole: false,
  }));
  const ascendingNodes = sortBy(nodes, ['area']);
  for (const node of ascendingNodes.toReversed()) {
    const parent = ascendingNodes.find(
      candidate =>
        candidate.area > node.area &&
        doBoundsIntersect(candidate.bounds, node.bounds) &&
        isRingInside(node.ring, candidate.ring),
    );
    if (parent && !parent.isHole) {
      node.isHole = true;
      parent.holes.push(node.ring);
    }
  }
  return nodes
    .filter(node => !node.isHole)
    .map(({ ring, holes }) => [ring, ...holes]);
}
