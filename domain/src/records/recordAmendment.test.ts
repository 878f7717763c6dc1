import { omit } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import {
  buildProductTotal,
  buildRecordContent,
  TEST_TIME_MS,
} from '../../../test/builders';
import type { RecordContent } from '../model';
import {
  createAmendmentFormSchema,
  getAmendmentDefaults,
} from './recordAmendment';
import type { RecordFormValues } from './recordFormValues';

const FUNGICIDE = buildProductTotal({
  rate: 12,
  rateUnit: 'fl oz/ac',
  amount: 14.06,
});
const SURFACTANT = buildProductTotal({
  rate: 1,
  rateUnit: '% v/v',
  amount: 4.5,
});
const TYPED_OVER = buildProductTotal({ amount: 140, reiHours: null });
const UREA = buildProductTotal({
  rate: 150,
  rateUnit: 'lb/ac',
  amount: 22_500,
  unit: 'lb',
});
const RECORD = buildRecordContent({
  productTotals: [FUNGICIDE, SURFACTANT, TYPED_OVER],
});

function submitAmendment(
  record: RecordContent,
  editValues?: (values: Required<RecordFormValues>) => void,
  locale = 'en-US',
) {
  const defaults = getAmendmentDefaults(record, locale);
  const values = { ...defaults, details: defaults.details! };
  editValues?.(values);
  return createAmendmentFormSchema(record, {
    locale,
    getNowMs: () => TEST_TIME_MS,
  }).safeParse(values);
}

describe('createAmendmentFormSchema', () => {
  it.each<[string, Partial<RecordContent>]>([
    ['a liquid mix', { ...RECORD, startAt: TEST_TIME_MS + 12_345 }],
    ['a dry product', { productTotals: [UREA], sprayGalPerAc: null }],
    [
      'a water run in calm air',
      { productTotals: [], windMph: 0, windDir: null },
    ],
    ['a partial record', { isPartial: true, acresApplied: 60.25 }],
    [
      'an unknown spray volume',
      {
        productTotals: [UREA, { ...SURFACTANT, amount: null }],
        sprayGalPerAc: null,
      },
    ],
    [
      'an unknown spray volume of liquid products',
      {
        productTotals: [FUNGICIDE, { ...SURFACTANT, amount: null }],
        sprayGalPerAc: null,
      },
    ],
    [
      'averaged rates',
      {
        productTotals: [{ ...FUNGICIDE, rate: 1800 / 151.37 }],
        sprayGalPerAc: 3 / 0.9975,
      },
    ],
  ])('returns %s unchanged from an unedited form', (_name, overrides) => {
    const record = buildRecordContent(overrides);
    for (const locale of ['en-US', 'de-DE']) {
      expect(submitAmendment(record, undefined, locale).data?.content).toEqual(
        omit(record, ['trackId', 'importedTrackId', 'photoIds']),
      );
    }
  });

  it('rescales amounts to new acres and spray volume, except a typed one', () => {
    const { data } = submitAmendment(RECORD, values => {
      values.acresApplied = '128';
      values.details.sprayGalPerAc = '5';
    });
    expect(data?.content.productTotals.map(total => total.amount)).toEqual([
      12, 6.4, 140,
    ]);
  });

  it('supplies missing texts and label values', () => {
    const { data } = submitAmendment(RECORD, ({ details }) => {
      details.texts.crop = ' Soybeans ';
      details.labels[TYPED_OVER.productId] = {
        epaRegistrationNo: '1-2',
        reiHours: '12',
      };
    });
    expect(data?.content.crop).toBe('Soybeans');
    expect(data?.content.productTotals[2]).toEqual({
      ...TYPED_OVER,
      epaRegistrationNo: '1-2',
      reiHours: 12,
    });
  });

  it('reports the problems of the steps and of the details together', () => {
    const { error } = submitAmendment(RECORD, values => {
      values.tempF = '';
      values.details.sprayGalPerAc = 'five';
    });
    expect(error?.issues.map(issue => issue.path.join('.'))).toEqual([
      'tempF',
      'details.sprayGalPerAc',
    ]);
  });
});
