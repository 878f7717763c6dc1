/** [x, y] in a plane. */
export type PlanarPoint = [number, number];

/** Twice the signed area of the triangle; positive if `point` is left of start → end. */
export function computeCrossProduct(
  start: PlanarPoint,
  end: PlanarPoint,
  point: PlanarPoint,
): number {
  return (
    (end[0] - start[0]) * (point[1] - start[1]) -
    (end[1] - start[1]) * (point[0] - start[0])
  );
}

/** Positive for a counterclockwise ring. The ring may be open or closed. */
export function computeSignedArea(ring: readonly PlanarPoint[]): number {
  let doubleArea = 0;
  for (let index = 2; index < ring.length; index++) {
    doubleArea += computeCrossProduct(ring[0]!, ring[index - 1]!, ring[index]!);
  }
  return doubleArea / 2;
}

/** Area centroid of closed rings in which holes wind opposite to the outer ring. */
export function computePlanarCentroid(
  rings: readonly PlanarPoint[][],
): PlanarPoint {
  let doubleArea = 0;
  let momentX = 0;
  let momentY = 0;
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const start = ring[index - 1]!;
      const end = ring[index]!;
      const weight = start[0] * end[1] - end[0] * start[1];
      doubleArea += weight;
      momentX += (start[0] + end[0]) * weight;
      momentY += (start[1] + end[1]) * weight;
    }
  }
  return [momentX / (3 * doubleArea), momentY / (3 * doubleArea)];
}

export function computePlanarDistance(
  from: PlanarPoint,
  to: PlanarPoint,
): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

function interpolatePoint(
  start: PlanarPoint,
  end: PlanarPoint,
  ratio: number,
): PlanarPoint {
  return [
    start[0] + ratio * (end[0] - start[0]),
    start[1] + ratio * (end[1] - start[1]),
  ];
}

export type Segment = readonly [start: PlanarPoint, end: PlanarPoint];

export function getSegments(path: readonly PlanarPoint[]): Segment[] {
  return path.slice(1).map((end, index) => [path[index]!, end]);
}

export function findNearestPointOnSegment(
  point: PlanarPoint,
  segment: Segment,
): PlanarPoint {
  const start = segment[0];
  const end = segment[1];
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const ratio =
    ((point[0] - start[0]) * deltaX + (point[1] - start[1]) * deltaY) /
    (deltaX * deltaX + deltaY * deltaY);
  if (ratio >= 1) {
    return end;
  }
  // ratio is NaN for a segment of zero length.
  return ratio > 0 ? interpolatePoint(start, end, ratio) : start;
}

/** Returns the point where the segments cross in the interior of both; touching is not crossing. */
export function findCrossing(
  first: Segment,
  second: Segment,
): PlanarPoint | null {
  const startSide = computeCrossProduct(second[0], second[1], first[0]);
  const endSide = computeCrossProduct(second[0], second[1], first[1]);
  return startSide * endSide < 0 &&
    computeCrossProduct(first[0], first[1], second[0]) *
      computeCrossProduct(first[0], first[1], second[1]) <
      0
    ? interpolatePoint(first[0], first[1], startSide / (startSide - endSide))
    : null;
}

/** Even-odd test. The ring may be open or closed; a point on the ring may give either result. */
export function isPointInRing(
  point: PlanarPoint,
  ring: readonly PlanarPoint[],
): boolean {
  let isInside = false;
  let start = ring[ring.length - 1]!;
  for (const end of ring) {
    const isUpward = end[1] > point[1];
    if (
      start[1] > point[1] !== isUpward &&
      computeCrossProduct(start, end, point) > 0 === isUpward
    ) {
      isInside = !isInside;
    }
    start = end;
  }
  return isInside;
}
