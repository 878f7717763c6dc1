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
