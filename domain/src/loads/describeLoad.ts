import { formatAcres, formatTotal, toFraction } from '../format';
import type { AmountUnit } from '../model';
import {
  describeProductAmount,
  describeTotal,
  type AmountTexts,
  type ProductAmountDescription,
} from '../quantities';
import type { PlannedLoad } from './types';

export interface LoadDescription {
  /** "Load 1" */
  title: string;
  /** In the capacity's unit: "412.5 gal". */
  sizeText: string;
  /** The size in both units. */
  sizeTexts: AmountTexts;
  acresText: string;
  products: ProductAmountDescription[];
  /** null for a load without water. */
  water: {
    /** "Fill to 412.5 gal" */
    fillText: string;
    amountTexts: AmountTexts;
  } | null;
}

/** The texts of a load card. A null text stands for MISSING_DENSITY_LABEL. */
export function describeLoad(
  { index, amounts, mixSnapshot }: PlannedLoad,
  leadingUnit: AmountUnit,
): LoadDescription {
  const sizeText = formatTotal(mixSnapshot.amount, mixSnapshot.unit);
  const size = {
    ...amounts.total,
    [mixSnapshot.unit]: toFraction(mixSnapshot.amount),
  };
  return {
    title: `Load ${index + 1}`,
    sizeText,
    sizeTexts: describeTotal(size, leadingUnit),
    acresText: formatAcres(amounts.acres),
    products: amounts.products.map(product =>
      describeProductAmount(product, leadingUnit),
    ),
    water: amounts.water.gal?.equals(0)
      ? null
      : {
          fillText: `Fill to ${size.gal ? formatTotal(size.gal, 'gal') : sizeText}`,
          amountTexts: describeTotal(amounts.water, leadingUnit),
        },
  };
}
