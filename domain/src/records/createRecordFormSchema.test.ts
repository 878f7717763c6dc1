import { describe, expect, it } from 'vitest';
import {
  buildField,
  buildJob,
  buildMember,
  buildMixLine,
  buildOperation,
  buildProduct,
} from '../../../test/builders';
import { createRecordFormSchema } from './createRecordFormSchema';
import {
  createRecordPrefill,
  createRecordProduct,
} from './createRecordPrefill';
import { deductRecordedAcres } from './deductRecordedAcres';
import type { RecordFormValues } from './recordFormValues';
import { formatRecordTimes } from './recordTimes';

const product = buildProduct({ rate: 16, rateUnit: 'fl oz/ac' });
const field = buildField();
const prefill = createRecordPrefill({
  operation: buildOperation(),
  job: buildJob({ fieldIds: [field.id], mix: [buildMixLine(product)] }),
  field,
  member: buildMember(),
  products: [product],
  loads: [],
  records: [],
});

function parseForm(
  values: Partial<RecordFormValues>,
  [start, end] = ['2026-07-14T07:48:20-05:00', '2026-07-14T09:06:45-05:00'],
) {
  const initialTimes = { startAt: Date.parse(start), endAt: Date.parse(end) };
  const { data, error } = createRecordFormSchema({
    prefill,
    initialTimes,
    locale: 'en-US',
    getNowMs: () => initialTimes.endAt,
  }).safeParse({
    ...formatRecordTimes(initialTimes, 'America/Chicago'),
    acresApplied: '150',
    isPartial: false,
    productCorrections: {},
    windMph: '6',
    windDir: '160',
    tempF: '74',
    rigId: 'N000AG',
    licenceNo: 'CA-000123',
    notes: '',
    photos: [],
    ...values,
  });
  return {
    content: data?.content,
    errors: Object.fromEntries(
      error?.issues.map(issue => [issue.path.join(), issue.message]) ?? [],
    ),
  };
}

describe('createRecordFormSchema', () => {
  it.each([
    ['within a day', '2026-07-14T07:48:20-05:00', '2026-07-14T07:48:50-05:00'],
    [
      'across midnight',
      '2026-07-14T23:40:20-05:00',
      '2026-07-15T00:25:45-05:00',
    ],
    [
      'across the end of daylight saving',
      '2026-11-01T01:50:00-05:00',
      '2026-11-01T01:10:00-06:00',
    ],
  ])('keeps unedited times exactly, %s', (_title, start, end) => {
    expect(parseForm({}, [start, end]).content).toMatchObject({
      startAt: Date.parse(start),
      endAt: Date.parse(end),
    });
  });

  it('puts an end time before the start time on the next day', () => {
    expect(
      parseForm({ date: '2026-07-13', startTime: '23:30', endTime: '00:15' })
        .content,
    ).toMatchObject({
      startAt: Date.parse('2026-07-14T04:30:00Z'),
      endAt: Date.parse('2026-07-14T05:15:00Z'),
    });
  });

  it('reports every problem at once', () => {
    expect(
      parseForm({
        endTime: '07:40',
        isPartial: true,
        windDir: '',
        tempF: '',
        licenceNo: ' ',
        productCorrections: { [product.id]: { amountText: '12 gal' } },
      }).errors,
    ).toEqual({
      endTime: 'The end time is before the start time.',
      acresApplied: 'Enter the acres done, less than 150.00 ac.',
      windDir: 'Enter where the wind comes from.',
      tempF: 'Enter a number.',
      licenceNo: 'Enter your license number.',
      productCorrections: 'Correct the marked product.',
    });
  });

  it('refuses a record that ends in the future', () => {
    expect(parseForm({ date: '2026-07-15' }).errors).toEqual({
      endTime: 'This ends in the future. Check the date and the times.',
    });
  });

  it.each(['', '160'])('stores no direction for calm, windDir=%j', windDir => {
    expect(parseForm({ windMph: '0', windDir }).content?.windDir).toBeNull();
  });

  it.each([
    [{}, [{ amount: 10, unit: 'gal' }]],
    [{ amountText: '12 1/2' }, [{ amount: 12.5, unit: 'gal' }]],
    [
      { rate: { text: '4', unit: 'oz/ac' } },
      [{ rate: 4, amount: 20, unit: 'lb' }],
    ],
    [{ isRemoved: true, amountText: 'x' }, []],
  ] as const)(
    'computes the totals of 80 ac for correction=%j',
    (correction, expectedTotals) => {
      expect(
        parseForm({
          acresApplied: '80',
          productCorrections: { [product.id]: correction },
        }).content?.productTotals,
      ).toMatchObject(expectedTotals);
    },
  );

  it('applies an added product to the acres', () => {
    const addedProduct = createRecordProduct(
      buildProduct({ name: 'Crop oil', rate: 1, rateUnit: 'qt/ac' }),
    );
    expect(
      parseForm({
        productCorrections: { [addedProduct.productId]: { addedProduct } },
      }).content?.productTotals,
    ).toMatchObject([{ amount: 18.75 }, { name: 'Crop oil', amount: 37.5 }]);
  });
});

describe('deductRecordedAcres', () => {
  it('takes the acres from the first marked loads', () => {
    const markedMixes = ['40', '100/3', '20'].map(acres => ({
      acres,
      recipe: prefill.recipe,
    }));
    expect(deductRecordedAcres({ ...prefill, markedMixes }, 50)).toMatchObject({
      acresApplied: 100,
      markedMixes: [{ acres: '70/3' }, { acres: '20' }],
    });
  });
});
