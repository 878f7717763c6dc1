import {
  formatNumber,
  getSignificantDecimals,
  toFraction,
  type Numeric,
} from '../format';
import type { AmountUnit } from '../model';
import { FL_OZ_PER_GAL, OZ_PER_LB } from './rateUnits';

const SUBUNITS = {
  gal: { label: 'fl oz', countPerUnit: FL_OZ_PER_GAL },
  lb: { label: 'oz', countPerUnit: OZ_PER_LB },
};

/** An amount as a loader measures it, to at least three significant digits: "12 gal 114 fl oz", "1 lb 4.5 oz". */
export function formatMeasure(amount: Numeric, unit: AmountUnit): string {
  const { label, countPerUnit } = SUBUNITS[unit];
  const exactOunces = toFraction(amount).mul(countPerUnit);
  const decimals = getSignificantDecimals(exactOunces, 0);
  // Rounding precedes the split, so 127.9 fl oz carries into 1 gal.
  const totalOunces = exactOunces.round(decimals);
  const wholeUnits = totalOunces.div(countPerUnit).floor();
  const ounces = totalOunces.mod(countPerUnit);
  const wholeText = `${formatNumber(wholeUnits)} ${unit}`;
  const ounceText = `${formatNumber(ounces, decimals, 0)} ${label}`;
  if (ounces.equals(0)) {
    return wholeText;
  }
  return wholeUnits.equals(0) ? ounceText : `${wholeText} ${ounceText}`;
}
