import {
  computeLoadPlan,
  type Job,
  type LoadPlanInput,
} from '@swathline/domain';
import { describe, expect, it } from 'vitest';
import {
  buildJobScenario,
  buildMarkedLoad,
  buildProduct,
} from '../../../test/builders';
import { resolveShownLoad } from './shownLoad';

// 150 ac at 3 gal/ac in a 100 gal hopper: 5 loads of 90 gal.
const product = buildProduct({ density: null });
const scenario = buildJobScenario({ products: [product] });
const openedLoad = computeLoadPlan(scenario).loads[1]!;

function resolveAfterChange(
  jobChanges: Partial<Job>,
  inputChanges: Partial<LoadPlanInput> = {},
  keepsOpenedRecipe = false,
) {
  const { loads } = computeLoadPlan({
    ...scenario,
    ...inputChanges,
    job: { ...scenario.job, ...jobChanges },
  });
  const { load, recipeState } = resolveShownLoad(loads, {
    openedLoad,
    keepsOpenedRecipe,
  });
  return [recipeState, load.status, load.mixSnapshot.amount];
}

describe('resolveShownLoad', () => {
  it('stays on a load that another member marks', () => {
    expect(
      resolveAfterChange({}, { loads: [buildMarkedLoad(openedLoad)] }),
    ).toEqual(['current', 'mixed', 90]);
  });

  it('does not report a density that changes no amount', () => {
    expect(
      resolveAfterChange({}, { products: [{ ...product, density: 9 }] }),
    ).toEqual(['current', 'planned', 90]);
  });

  it('reports a changed rate or load size', () => {
    expect(resolveAfterChange({ carrierGalPerAc: 3 })).toEqual([
      'changed',
      'planned',
      100,
    ]);
    expect(resolveAfterChange({ capacity: 150 })).toEqual([
      'changed',
      'planned',
      150,
    ]);
  });

  it('shows the opened recipe on request, or when the load is no longer planned', () => {
    expect(resolveAfterChange({ capacity: 150 }, {}, true)).toEqual([
      'outdated',
      'planned',
      90,
    ]);
    expect(resolveAfterChange({ status: 'cancelled' })).toEqual([
      'unplanned',
      'planned',
      90,
    ]);
  });
});
