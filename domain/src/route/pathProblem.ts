/**
 * An open path through nodes 0 to n - 1. A path lists the nodes in order, and
 * a fixed node's index in it is its own number. Node 0, the start, is fixed.
 */
export interface PathProblem {
  /** Symmetric. */
  costs: number[][];
  isFixed: boolean[];
}

export function computePathCost(
  { costs }: PathProblem,
  path: readonly number[],
): number {
  return path
    .slice(1)
    .reduce((sum, node, index) => sum + costs[path[index]!]![node]!, 0);
}

export function getMovableNodes({ isFixed }: PathProblem): number[] {
  return isFixed.flatMap((isNodeFixed, node) => (isNodeFixed ? [] : [node]));
}
