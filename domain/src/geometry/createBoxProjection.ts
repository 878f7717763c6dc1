import type { Bounds, LonLat } from '../model';
import { getBoundsCenter } from './bounds';
import { createLocalProjection } from './createLocalProjection';
import type { PlanarPoint } from './planar';

/** In drawing units, such as pixels or PDF points. */
export interface ProjectionBox {
  width: number;
  height: number;
  padding?: number;
}

export interface BoxProjection {
  /** The origin is the top left corner of the box, and y grows southward, as in SVG. */
  project(point: LonLat): PlanarPoint;
  metersPerUnit: number;
}

/** Centers `bounds` in the box at the largest undistorted scale, north up. */
export function createBoxProjection(
  bounds: Bounds,
  { width, height, padding = 0 }: ProjectionBox,
): BoxProjection {
  const localProjection = createLocalProjection(getBoundsCenter(bounds));
  const [halfWidthM, halfHeightM] = localProjection.project([
    bounds[2],
    bounds[3],
  ]);
  const metersPerUnit =
    Math.max(
      halfWidthM / (width / 2 - padding),
      halfHeightM / (height / 2 - padding),
    ) || 1;
  return {
    metersPerUnit,
    project(point) {
      const offsetM = localProjection.project(point);
      return [
        width / 2 + offsetM[0] / metersPerUnit,
        height / 2 - offsetM[1] / metersPerUnit,
      ];
    },
  };
}
