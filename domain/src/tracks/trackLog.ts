import type { LonLat, Polygon, TrackPoint } from '../model';

/** A `TrackPoint`, or a point of an imported log, which may lack time, altitude or speed. */
export interface TrackLogPoint extends Omit<TrackPoint, 't' | 'alt' | 'spd'> {
  t: number | null;
  alt: number | null;
  spd: number | null;
}

/** The content of a track file. A phone track has no swaths; an imported log may have no points. */
export interface TrackLog {
  points: TrackLogPoint[];
  swaths: Polygon[];
}

export function getLonLat(point: { lon: number; lat: number }): LonLat {
  return [point.lon, point.lat];
}
