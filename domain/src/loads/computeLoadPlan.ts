import { keyBy } from 'es-toolkit';
import type Fraction from 'fraction.js';
import { toFraction } from '../format';
import { getLoadId, LIMITS, type MixRecipe } from '../model';
import {
  computeMixAmounts,
  createMixRecipe,
  getMinFraction,
  scaleMixAmounts,
  sumFractions,
  type MixAmounts,
} from '../quantities';
import { getLoadAreas, type LoadArea } from './getLoadAreas';
import { getMarkedLoads } from './getMarkedLoads';
import type {
  LoadPlan,
  LoadPlanInput,
  LoadPlanProblem,
  PlannedLoad,
} from './types';

/** Both values are in the job's `capacityUnit`. */
interface LoadSizing {
  capacity: Fraction;
  sizePerAcre: Fraction;
}

const countLoads = (area: LoadArea, { capacity, sizePerAcre }: LoadSizing) =>
  area.remainingAcres.mul(sizePerAcre).div(capacity).ceil();

function getLoadSizing(
  { job }: LoadPlanInput,
  perAcre: MixAmounts,
  areas: LoadArea[],
): LoadSizing | LoadPlanProblem {
  const sizePerAcre = perAcre.total[job.capacityUnit];
  if (perAcre.exceedsTotal) {
    return 'mixExceedsTotal';
  }
  if (!sizePerAcre) {
    return 'missingDensity';
  }
  if (sizePerAcre.equals(0)) {
    return 'emptyMix';
  }
  if (job.capacity === null || job.capacity <= 0) {
    return 'missingCapacity';
  }
  const sizing = { capacity: toFraction(job.capacity), sizePerAcre };
  const loadCount = sumFractions(
    areas.map(area => countLoads(area, sizing).add(area.markedLoads.length)),
  );
  return loadCount.gt(LIMITS.jobLoads) ? 'tooManyLoads' : sizing;
}

function getUnusedIndexes(markedLoads: PlannedLoad[], count: number): number[] {
  const usedIndexes = new Set(markedLoads.map(load => load.index));
  const indexes: number[] = [];
  for (let index = 0; indexes.length < count; index += 1) {
    if (!usedIndexes.has(index)) {
      indexes.push(index);
    }
  }
  return indexes;
}

function planRemainingLoads(
  { job, rigId = '' }: LoadPlanInput,
  { recipe, perAcre }: { recipe: MixRecipe; perAcre: MixAmounts },
  area: LoadArea,
  sizing: LoadSizing,
): PlannedLoad[] {
  const loadCount = countLoads(area, sizing).valueOf();
  if (loadCount === 0) {
    return [];
  }
  const acres = area.remainingAcres.div(loadCount);
  const amounts = scaleMixAmounts(perAcre, acres);
  const mixSnapshot = {
    acres: acres.toFraction(),
    ...(area.unmarkedAcres.gt(0) && {
      unmarkedAcres: area.unmarkedAcres.toFraction(),
    }),
    // Rounding to 0.1 must not carry the displayed size above a capacity such as 100.05.
    amount: getMinFraction(
      acres.mul(sizing.sizePerAcre).round(1),
      sizing.capacity.floor(1),
    ).valueOf(),
    unit: job.capacityUnit,
    rigId,
    recipe,
  };
  return getUnusedIndexes(area.markedLoads, loadCount).map(index => ({
    // Lazy, because lists that only count loads would otherwise pay for one SHA-1 per load.
    get id() {
      return getLoadId(this);
    },
    jobId: job.id,
    fieldId: area.fieldId,
    index,
    status: 'planned',
    mixedMark: null,
    deliveredMark: null,
    mixSnapshot,
    amounts,
    mixDiffers: false,
    exceedsCapacity: false,
  }));
}

/** Marked loads keep their snapshots; the remaining acres split equally into the fewest loads that fit. */
export function computeLoadPlan(input: LoadPlanInput): LoadPlan {
  const { job, products } = input;
  const fieldsById = keyBy(input.fields, field => field.id);
  const jobFields = job.fieldIds.flatMap(fieldId => fieldsById[fieldId] ?? []);
  const hasAllRows =
    jobFields.length === job.fieldIds.length &&
    job.mix.every(line => products.some(({ id }) => id === line.productId));
  const recipe = createMixRecipe(job, products);
  const perAcre = computeMixAmounts(recipe);
  const areas = getLoadAreas(input, jobFields, getMarkedLoads(input, perAcre));
  const sizing = hasAllRows
    ? getLoadSizing(input, perAcre, areas)
    : 'missingRows';
  const groups = areas.map(area => ({
    fieldId: area.fieldId,
    name: area.name,
    isRemoved: area.isRemoved,
    amounts: scaleMixAmounts(perAcre, area.acres),
    remainingAcres: area.remainingAcres,
    loads: [
      ...area.markedLoads,
      ...(typeof sizing === 'string'
        ? []
        : planRemainingLoads(input, { recipe, perAcre }, area, sizing)),
    ].sort((a, b) => a.index - b.index),
  }));
  return {
    recipe,
    perAcre,
    amounts: scaleMixAmounts(
      perAcre,
      sumFractions(areas.map(area => area.acres)),
    ),
    groups,
    loads: groups.flatMap(group => group.loads),
    problem: typeof sizing === 'string' ? sizing : null,
  };
}
