import { groupBy, uniqBy } from 'es-toolkit';
import {
  scaleMixAmounts,
  sumAmounts,
  sumFractions,
  type Amount,
  type MixAmounts,
  type ProductAmount,
} from '../quantities';
import { getUnflownLoadGroups } from './dayProgress';
import type { JobDetails } from './jobDetails';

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

/** What the truck must carry for `jobs`. Canceled jobs are left out. */
export function computeDayTotals(jobs: readonly JobDetails[]): DayTotals {
  const activeJobs = jobs.filter(({ job }) => job.status !== 'cancelled');
  const mixes = activeJobs.map(({ loadPlan }) => loadPlan.amounts);
  const remainingMixes = activeJobs.flatMap(details => {
    const acres = sumFractions(
      getUnflownLoadGroups(details).map(group => group.remainingAcres),
    );
    return acres.gt(0) ? scaleMixAmounts(details.loadPlan.perAcre, acres) : [];
  });
  const getAmount = sumByProductId(mixes);
  const getRemainingAmount = sumByProductId(remainingMixes);
  return {
    products: uniqBy(
      activeJobs.flatMap(({ loadPlan }) => loadPlan.recipe.lines),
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
