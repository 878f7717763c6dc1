import type { JobPlan, MixRecipe, Product } from '../model';

export type RecipeProduct = Pick<Product, 'id' | 'name' | 'form' | 'density'>;

const MISSING_PRODUCT = {
  name: 'Unknown product',
  form: 'liquid',
  density: null,
} as const;

/** A line whose product is not in `products` keeps its rate, so the mix never silently loses a product. */
export function createMixRecipe(
  job: Pick<JobPlan, 'mix' | 'carrierGalPerAc' | 'carrierBasis'>,
  products: readonly RecipeProduct[],
): MixRecipe {
  return {
    carrierGalPerAc: job.carrierGalPerAc,
    carrierBasis: job.carrierBasis,
    lines: job.mix.map(line => {
      const { name, form, density } =
        products.find(product => product.id === line.productId) ??
        MISSING_PRODUCT;
      return { ...line, name, form, density };
    }),
  };
}
