import { sortBy } from 'es-toolkit';
import { COMBINED_FIELD_ID, type Job, type MixSnapshot } from '../model';
import {
  computeMixAmounts,
  createMixRecipe,
  subtractClamped,
} from '../quantities';
import { getUsedLoadAcres } from './getLoadAreas';
import { getMarkedLoads } from './getMarkedLoads';
import { sumAppliedAcres } from './recordedAcres';
import type { LoadPlanInput } from './types';

/**
 * The contents of the marked loads for `fieldId` that no record has used yet, in the order in which they
 * were marked. Empty when every marked load holds the job's mix.
 */
export function getUpcomingMixes(
  input: Pick<LoadPlanInput, 'products' | 'loads' | 'records'> & { job: Job },
  fieldId: string,
): Pick<MixSnapshot, 'acres' | 'recipe'>[] {
  const { job, products, records = [] } = input;
  const groupId = job.combinesFields ? COMBINED_FIELD_ID : fieldId;
  const loads = sortBy(
    getMarkedLoads(
      input,
      computeMixAmounts(createMixRecipe(job, products)),
    ).filter(load => load.fieldId === groupId),
    [load => (load.mixedMark ?? load.deliveredMark)?.at, 'index'],
  );
  if (!loads.some(load => load.mixDiffers)) {
    return [];
  }
  let usedAcres = getUsedLoadAcres(
    loads,
    sumAppliedAcres(
      job,
      records.filter(
        record => job.combinesFields || record.fieldId === fieldId,
      ),
    ),
  );
  return loads.flatMap(({ amounts, mixSnapshot }) => {
    const acres = subtractClamped(amounts.acres, usedAcres);
    usedAcres = subtractClamped(usedAcres, amounts.acres);
    const lines = amounts.products.map(({ line }) => line);
    return acres.gt(0)
      ? { acres: acres.toFraction(), recipe: { ...mixSnapshot.recipe, lines } }
      : [];
  });
}
