import { minBy, range } from 'es-toolkit';
import {
  computePathCost,
  getMovableNodes,
  type PathProblem,
} from './pathProblem';

/** Exceeds floating-point error in a sum of costs, so the search terminates. */
const MIN_GAIN = 1e-6;

function buildNearestNeighborPath(problem: PathProblem): number[] {
  const unvisited = new Set(getMovableNodes(problem));
  let lastNode = 0;
  return problem.isFixed.map((isFixed, index) => {
    const costsFromLast = problem.costs[lastNode]!;
    lastNode = isFixed
      ? index
      : minBy([...unvisited], node => costsFromLast[node]!)!;
    unvisited.delete(lastNode);
    return lastNode;
  });
}

/** Applies moves that lower the cost until there is none. Only an exchange moves a node past a fixed one. */
function improvePath(
  { costs, isFixed }: PathProblem,
  initialPath: number[],
): number[] {
  const path = [...initialPath];
  /** The cost between two indexes of the path; 0 past its open end. */
  const getCost = (from: number, to: number) =>
    to < path.length ? costs[path[from]!]![path[to]!]! : 0;

  function tryExchange(first: number, last: number): boolean {
    const gain =
      getCost(first - 1, first) +
      getCost(first, first + 1) +
      getCost(last - 1, last) +
      getCost(last, last + 1) -
      (getCost(first - 1, last) +
        getCost(last, first + 1) +
        getCost(last - 1, first) +
        getCost(first, last + 1));
    if (last - first < 2 || gain <= MIN_GAIN) {
      return false;
    }
    [path[first], path[last]] = [path[last]!, path[first]!];
    return true;
  }

  function tryReversal(first: number, last: number): boolean {
    const gain =
      getCost(first - 1, first) +
      getCost(last, last + 1) -
      getCost(first - 1, last) -
      getCost(first, last + 1);
    if (gain > MIN_GAIN) {
      path.splice(first, 0, ...path.splice(first, last - first + 1).reverse());
    }
    return gain > MIN_GAIN;
  }

  /** Moves path[first..last], in either direction, to follow another index between the same fixed nodes. */
  function tryRelocation(first: number, last: number): boolean {
    const removalGain =
      getCost(first - 1, first) +
      getCost(last, last + 1) -
      getCost(first - 1, last + 1);
    if (removalGain <= MIN_GAIN) {
      return false;
    }
    const runStart = isFixed.lastIndexOf(true, first);
    const firstCosts = costs[path[first]!]!;
    const lastCosts = costs[path[last]!]!;
    for (
      let target = runStart;
      target === runStart || isFixed[target] === false;
      target++
    ) {
      if (target >= first - 1 && target <= last) {
        continue;
      }
      const before = path[target]!;
      const after = path[target + 1];
      const forwardCost =
        firstCosts[before]! +
        (after === undefined ? 0 : lastCosts[after]! - costs[before]![after]!);
      const reversedCost =
        lastCosts[before]! +
        (after === undefined ? 0 : firstCosts[after]! - costs[before]![after]!);
      if (
        removalGain - forwardCost > MIN_GAIN ||
        removalGain - reversedCost > MIN_GAIN
      ) {
        const segment = path.splice(first, last - first + 1);
        path.splice(
          path.indexOf(before) + 1,
          0,
          ...(reversedCost < forwardCost ? segment.reverse() : segment),
        );
        return true;
      }
    }
    return false;
  }

  function applyToRanges(
    tryMove: (first: number, last: number) => boolean,
    canSpanFixed = false,
  ): boolean {
    let isImproved = false;
    for (let first = 1; first < path.length; first++) {
      for (
        let last = first;
        !isFixed[first] &&
        last < path.length &&
        (canSpanFixed || !isFixed[last]);
        last++
      ) {
        isImproved = (!isFixed[last] && tryMove(first, last)) || isImproved;
      }
    }
    return isImproved;
  }

  let isImproved = true;
  while (isImproved) {
    isImproved =
      applyToRanges(tryReversal) ||
      applyToRanges(tryExchange, true) ||
      applyToRanges(tryRelocation);
  }
  return path;
}

/** Local search from the given order and from a nearest-neighbor path; never costs more than the given order. */
export function findHeuristicPath(problem: PathProblem): number[] {
  return minBy(
    [
      improvePath(problem, range(problem.costs.length)),
      improvePath(problem, buildNearestNeighborPath(problem)),
    ],
    path => computePathCost(problem, path),
  );
}
