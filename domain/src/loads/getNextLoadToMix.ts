import type { LoadPlan, PlannedLoad } from './types';

/** The first unmarked load of `plans`, which are in route order. */
export function getNextLoadToMix(
  plans: readonly LoadPlan[],
): PlannedLoad | undefined {
  return plans
    .flatMap(plan => plan.loads)
    .find(load => load.status === 'planned');
}
