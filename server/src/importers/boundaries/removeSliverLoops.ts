import { computeAcres, type LonLat } from '@swathline/domain';
import { FillRule, union } from 'clipper2-ts';
import { maxBy, round } from 'es-toolkit';
import { groupRings } from '../formats/groupRings';

/** The precision of stored coordinates. */
const GRID_UNITS_PER_DEGREE = 1e7;
const MAX_ACRES_CHANGE = 0.01;

const computeRingsAcres = (coordinates: LonLat[][]) =>
  computeAcres({ type: 'Polygon', coordinates });

/**
 * Cuts off the loops that GPS jitter or coordinate rounding leaves at a corner. Returns null
 * when the removed area exceeds MAX_ACRES_CHANGE, since the intended boundary is then unknown.
 */
export function removeSliverLoops(rings: LonLat[][]): LonLat[][] | null {
  const paths = rings.map(ring =>
    ring.map(([lon, lat]) => ({
      x: Math.round(lon * GRID_UNITS_PER_DEGREE),
      y: Math.round(lat * GRID_UNITS_PER_DEGREE),
    })),
  );
  const polygons = groupRings(
    union(paths, FillRule.EvenOdd).map(path =>
      [...path, path[0]!].map(({ x, y }): LonLat => [
        x / GRID_UNITS_PER_DEGREE,
        y / GRID_UNITS_PER_DEGREE,
      ]),
    ),
  );
  const largest = maxBy(polygons, computeRingsAcres);
  if (!largest) {
    return null;
  }
  const acresChanges = [
    round(Math.abs(computeRingsAcres(largest) - computeRingsAcres(rings)), 2),
    ...polygons.filter(polygon => polygon !== largest).map(computeRingsAcres),
  ];
  return acresChanges.every(acres => acres <= MAX_ACRES_CHANGE)
    ? largest
    : null;
}
