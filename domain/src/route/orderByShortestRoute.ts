import { range, sumBy } from 'es-toolkit';
import { computeDistanceNm } from '../geometry';
import { getSegments } from '../geometry/planar';
import type { Job, JobStatus, LonLat } from '../model';
import { findHeuristicPath } from './findHeuristicPath';
import { findOptimalPath } from './findOptimalPath';
import {
  computePathCost,
  getMovableNodes,
  type PathProblem,
} from './pathProblem';

const MAX_EXACT_STOP_COUNT = 11;
/** Exceeds any route's length, so the number of mix changes is minimized before the distance. */
const MIX_CHANGE_COST_NM = 1e6;
const MIN_SAVED_NM = 1e-4;
const MOVABLE_STATUSES: readonly JobStatus[] = ['draft', 'sent'];

export interface OrderableStop {
  point: LonLat;
  /** From `getMixKey`. */
  mixKey: string;
  status: JobStatus;
}

export interface RouteOrder<Stop> {
  stops: Stop[];
  isChanged: boolean;
  previousLengthNm: number;
  lengthNm: number;
  /** Negative only if the previous order splits a mix and joining it adds distance. */
  savedNm: number;
}

/** Equal for jobs with the same products, rates and carrier, in any order of products. */
export function getMixKey(
  job: Pick<Job, 'mix' | 'carrierGalPerAc' | 'carrierBasis'>,
): string {
  const lines = job.mix.map(
    line => `${line.productId} ${line.rate} ${line.rateUnit}`,
  );
  return [job.carrierGalPerAc, job.carrierBasis, ...lines.sort()].join('|');
}

export function isStopMovable({
  status,
}: Pick<OrderableStop, 'status'>): boolean {
  return MOVABLE_STATUSES.includes(status);
}

export function computeRouteLengthNm(points: readonly LonLat[]): number {
  return sumBy(getSegments(points), leg => computeDistanceNm(...leg));
}

/** Node 0 is the start, and node i is stops[i - 1]. */
function createPathProblem(
  start: LonLat | null,
  stops: readonly OrderableStop[],
): PathProblem {
  const costs = [[0]];
  stops.forEach((stop, index) => {
    const row = [
      start ? computeDistanceNm(start, stop.point) : 0,
      ...stops
        .slice(0, index)
        .map(
          other =>
            computeDistanceNm(other.point, stop.point) +
            (other.mixKey === stop.mixKey ? 0 : MIX_CHANGE_COST_NM),
        ),
    ];
    row.forEach((cost, node) => costs[node]!.push(cost));
    costs.push([...row, 0]);
  });
  return {
    costs,
    isFixed: [true, ...stops.map(stop => !isStopMovable(stop))],
  };
}

/**
 * Orders `stops` for the fewest mix changes, then the shortest one-way route
 * from `start` (null: from whichever stop is best). Only draft and sent stops
 * move; the others keep their indexes. Exact for up to 11 movable stops.
 */
export function orderByShortestRoute<Stop extends OrderableStop>(
  start: LonLat | null,
  stops: readonly Stop[],
): RouteOrder<Stop> {
  const problem = createPathProblem(start, stops);
  const path =
    getMovableNodes(problem).length <= MAX_EXACT_STOP_COUNT
      ? findOptimalPath(problem)
      : findHeuristicPath(problem);
  const isChanged =
    computePathCost(problem, range(path.length)) -
      computePathCost(problem, path) >
    MIN_SAVED_NM;
  const orderedStops = isChanged
    ? path.slice(1).map(node => stops[node - 1]!)
    : [...stops];

  const computeLengthNm = (route: readonly Stop[]) =>
    computeRouteLengthNm([
      ...(start ? [start] : []),
      ...route.map(stop => stop.point),
    ]);
  const previousLengthNm = computeLengthNm(stops);
  const lengthNm = computeLengthNm(orderedStops);
  return {
    stops: orderedStops,
    isChanged,
    previousLengthNm,
    lengthNm,
    savedNm: previousLengthNm - lengthNm,
  };
}
