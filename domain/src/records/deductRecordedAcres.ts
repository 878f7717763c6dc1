import Fraction from 'fraction.js';
import { toFraction } from '../format';
import { subtractClamped } from '../quantities';
import type { RecordPrefill } from './createRecordPrefill';

/** `prefill` after another record of its field has covered `recordedAcres` and used the first loads. */
export function deductRecordedAcres(
  prefill: RecordPrefill,
  recordedAcres: number,
): RecordPrefill {
  let unallocatedAcres = toFraction(recordedAcres);
  return {
    ...prefill,
    acresApplied: subtractClamped(
      toFraction(prefill.acresApplied),
      unallocatedAcres,
    ).valueOf(),
    markedMixes: prefill.markedMixes.flatMap(mix => {
      const mixAcres = new Fraction(mix.acres);
      const acres = subtractClamped(mixAcres, unallocatedAcres);
      unallocatedAcres = subtractClamped(unallocatedAcres, mixAcres);
      return acres.gt(0) ? [{ ...mix, acres: acres.toFraction() }] : [];
    }),
  };
}
