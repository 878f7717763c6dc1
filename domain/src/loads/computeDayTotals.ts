import { groupBy, uniqBy } from 'es-toolkit';
import {
  sumAmounts,
  type Amount,
  type MixAmounts,
  type ProductAmount,
} from '../quantities';
import type { LoadPlan } from './types';

export interface DayTotal {
  /** For the jobs' whole area. */
  amount: Amount;
  /** Still to mix. */
  remainingAmount: Amount;
}

export interface DayTotals {
  /** In order of first use; `line` is that first use. */
  products: (ProductAmount & DayTotal)[];
  water: DayTotal;
}

function sumByProductId(mixes: MixAmounts[]): (productId: string) => Amount {
  const productsById = groupBy(
    mixes.flatMap(mix => mix.products),
    ({ line }) => line.productId,
  );
  return productId =>
    sumAmounts((productsById[productId] ?? []).map(({ amount }) => amount));
}

/** What the truck must carry for `plans`. Canceled jobs are left out. */
export function computeDayTotals(plans: readonly LoadPlan[]): DayTotals {
  const activePlans = plans.filter(plan => !plan.isCancelled);
  const mixes = activePlans.map(plan => plan.amounts);
  const remainingMixes = activePlans.map(plan => plan.remainingAmounts);
  const getAmount = sumByProductId(mixes);
  const getRemainingAmount = sumByProductId(remainingMixes);
  return {
    products: uniqBy(
      activePlans.flatMap(plan => plan.recipe.lines),
      line => line.productId,
    ).map(line => ({
      line,
      amount: getAmount(line.productId),
      remainingAmount: getRemainingAmount(line.productId),
    })),
    water: {
      amount: sumAmounts(mixes.map(mix => mix.water)),
      remainingAmount: sumAmounts(remainingMixes.map(mix => mix.water)),
    },
  };
}
