import { minBy } from 'es-toolkit';
import { getMovableNodes, type PathProblem } from './pathProblem';

interface PartialPath {
  /** Bit i is set if movableNodes[i] is on the path. */
  visitedMask: number;
  lastNode: number;
  cost: number;
  previous?: PartialPath;
}

/** Held-Karp dynamic programming: O(2^m × m²) for m movable nodes. */
export function findOptimalPath(problem: PathProblem): number[] {
  const { costs, isFixed } = problem;
  const movableSteps = getMovableNodes(problem).map((node, index) => ({
    node,
    bit: 2 ** index,
  }));
  let paths: PartialPath[] = [{ visitedMask: 0, lastNode: 0, cost: 0 }];
  for (let index = 1; index < costs.length; index++) {
    const steps = isFixed[index] ? [{ node: index, bit: 0 }] : movableSteps;
    const bestByState = new Map<number, PartialPath>();
    for (const previous of paths) {
      for (const { node, bit } of steps) {
        // eslint-disable-next-line no-bitwise
        if (previous.visitedMask & bit) {
          continue;
        }
        const visitedMask = previous.visitedMask + bit;
        const cost = previous.cost + costs[previous.lastNode]![node]!;
        const state = visitedMask * costs.length + node;
        if (cost < (bestByState.get(state)?.cost ?? Infinity)) {
          bestByState.set(state, {
            visitedMask,
            lastNode: node,
            cost,
            previous,
          });
        }
      }
    }
    paths = [...bestByState.values()];
  }
  const nodes: number[] = [];
  for (
    let path = minBy(paths, ({ cost }) => cost);
    path;
    path = path.previous
  ) {
    nodes.push(path.lastNode);
  }
  return nodes.reverse();
}
