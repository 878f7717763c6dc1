import {
  findNextLoad,
  isSameMix,
  type JobDetails,
  type LoadKey,
  type PlannedLoad,
} from '@swathline/domain';

export interface LoadSelection {
  /** The load as it was when the member opened it. */
  openedLoad: PlannedLoad;
  /** The member mixed `openedLoad` before the job changed. */
  keepsOpenedRecipe?: boolean;
}

export interface ShownLoad {
  load: PlannedLoad;
  /**
   * changed: the plan's recipe, which is not the opened one. outdated: the opened recipe, which is not the plan's.
   * unplanned: the opened recipe of a load that the plan no longer has.
   */
  recipeState: 'current' | 'changed' | 'outdated' | 'unplanned';
}

/** Unique within a job, and cheaper than the load's id. */
export function getLoadListKey({ fieldId, index }: LoadKey): string {
  return `${fieldId}/${index}`;
}

/** The next load to mix, else the next to deliver, else the first. */
export function findDefaultLoad(details: JobDetails): PlannedLoad | undefined {
  const { loads } = details.loadPlan;
  return (
    findNextLoad([details])?.load ??
    loads.find(load => load.status === 'mixed') ??
    loads[0]
  );
}

function hasSameContents(first: PlannedLoad, second: PlannedLoad): boolean {
  return (
    first.amounts.acres.equals(second.amounts.acres) &&
    isSameMix(first.amounts, second.amounts)
  );
}

/** A loader may be measuring the opened recipe, so a sync never replaces it without saying so. */
export function resolveShownLoad(
  loads: readonly PlannedLoad[],
  { openedLoad, keepsOpenedRecipe }: LoadSelection,
): ShownLoad {
  const key = getLoadListKey(openedLoad);
  const load = loads.find(candidate => getLoadListKey(candidate) === key);
  if (
    load &&
    (load.status !== 'planned' || hasSameContents(load, openedLoad))
  ) {
    return { load, recipeState: 'current' };
  }
  if (load && !keepsOpenedRecipe) {
    return { load, recipeState: 'changed' };
  }
  return {
    load: {
      ...openedLoad,
      status: 'planned',
      mixedMark: null,
      deliveredMark: null,
    },
    recipeState: load ? 'outdated' : 'unplanned',
  };
}
