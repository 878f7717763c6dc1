import { memoize } from 'es-toolkit';
import Fraction from 'fraction.js';
import { toFraction } from '../format';
import type { MixRecipe } from '../model';
import {
  computeMixAmounts,
  isSameMix,
  scaleMixAmounts,
  type MixAmounts,
  type RecipeProduct,
} from '../quantities';
import type { LoadPlanInput, PlannedLoad } from './types';

/** A density set after the mark fills in unknown values and changes no known one. */
function fillDensities(
  recipe: MixRecipe,
  products: readonly RecipeProduct[],
): MixRecipe {
  return {
    ...recipe,
    lines: recipe.lines.map(line => ({
      ...line,
      density:
        line.density ??
        products.find(product => product.id === line.productId)?.density ??
        null,
    })),
  };
}

/** The mixed and delivered loads, with the contents of their snapshots. */
export function getMarkedLoads(
  {
    job,
    products,
    loads = [],
  }: Pick<LoadPlanInput, 'job' | 'products' | 'loads'>,
  jobPerAcre: MixAmounts,
): PlannedLoad[] {
  const evaluateRecipe = memoize(
    (recipe: MixRecipe) => {
      const perAcre = computeMixAmounts(fillDensities(recipe, products));
      return {
        mixDiffers: !isSameMix(perAcre, jobPerAcre),
        getAmounts: memoize((acres: string) =>
          scaleMixAmounts(perAcre, new Fraction(acres)),
        ),
      };
    },
    { getCacheKey: recipe => JSON.stringify(recipe) },
  );
  return loads.flatMap(({ mixSnapshot, ...load }) => {
    if (!mixSnapshot) {
      return [];
    }
    const { mixDiffers, getAmounts } = evaluateRecipe(mixSnapshot.recipe);
    const amounts = getAmounts(mixSnapshot.acres);
    const size = amounts.total[job.capacityUnit];
    return {
      ...load,
      mixSnapshot,
      amounts,
      mixDiffers,
      exceedsCapacity:
        job.capacity !== null &&
        size !== null &&
        size.gt(toFraction(job.capacity)),
    };
  });
}
