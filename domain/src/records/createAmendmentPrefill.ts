import { pick } from 'es-toolkit';
import { NIL } from 'uuid';
import {
  recordSubjectSchema,
  type MixRecipe,
  type MixRecipeLine,
  type ProductTotal,
  type RecordContent,
} from '../model';
import { computeAppliedMix } from './computeAppliedMix';
import { recordProductSchema, type RecordPrefill } from './createRecordPrefill';

/** Keeps the spray volume unknown. Without it, the liquid products alone would count as the whole spray. */
const UNKNOWN_VOLUME_LINE: MixRecipeLine = {
  productId: NIL,
  name: '',
  form: 'dry',
  rate: 1,
  rateUnit: 'lb/ac',
  density: null,
};

function rebuildRecipe({
  productTotals,
  sprayGalPerAc,
}: RecordContent): MixRecipe {
  const lines = productTotals.map((total): MixRecipeLine => ({
    ...pick(total, ['productId', 'name', 'rate', 'rateUnit']),
    form: total.unit === 'lb' ? 'dry' : 'liquid',
    density: null,
  }));
  return sprayGalPerAc === null
    ? {
        carrierBasis: 'water',
        carrierGalPerAc: 0,
        lines: [...lines, UNKNOWN_VOLUME_LINE],
      }
    : { carrierBasis: 'totalSpray', carrierGalPerAc: sprayGalPerAc, lines };
}

/** Rebuilds the form's mix from the record alone, so later edits of the job or its products stay out of it. */
export function createAmendmentPrefill(record: RecordContent): RecordPrefill {
  return {
    ...pick(record, ['rigId', 'licenceNo']),
    subject: pick(record, recordSubjectSchema.keyof().options),
    acresApplied: record.fieldAcres,
    markedMixes: [],
    recipe: rebuildRecipe(record),
    products: record.productTotals.map(total =>
      recordProductSchema.parse(total),
    ),
  };
}

/** The totals that differ from what their rate gives. `effectiveRate` is in the total's `rateUnit`. */
export function listTypedTotals(
  record: RecordContent,
): (ProductTotal & { effectiveRate: number | null })[] {
  const computedTotals = computeAppliedMix(
    createAmendmentPrefill(record),
    record.acresApplied,
  ).productTotals;
  return record.productTotals.flatMap((total, index) => {
    const { amount, rate } = total;
    const computedAmount = computedTotals[index]?.amount;
    if (!amount || amount === computedAmount) {
      return [];
    }
    const effectiveRate = computedAmount
      ? (rate * amount) / computedAmount
      : null;
    return { ...total, effectiveRate };
  });
}
