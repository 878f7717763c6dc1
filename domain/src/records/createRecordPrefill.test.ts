import { describe, expect, it } from 'vitest';
import {
  buildJobScenario,
  buildMarkedLoad,
  buildMixLine,
  buildProduct,
  buildRecordContent,
} from '../../../test/builders';
import { computeLoadPlan } from '../loads';
import { recordContentSchema } from '../model';
import {
  computeAppliedMix,
  createRecordPrefill,
  createRecordProduct,
  recordPrefillSchema,
  type RecordPrefillInput,
} from '.';

const azoxy = buildProduct({ rate: 12, rateUnit: 'fl oz/ac' });
const lambda = buildProduct({
  name: 'Lambda 1EC',
  rate: 1,
  rateUnit: 'pt/ac',
  isRestrictedUse: true,
  reiHours: 24,
});
const scenario = buildJobScenario({
  products: [azoxy],
  carrierBasis: 'totalSpray',
});

const createPrefill = (overrides: Partial<RecordPrefillInput> = {}) =>
  createRecordPrefill({ ...scenario, loads: [], records: [], ...overrides });
const summarizeProducts = (
  ...parameters: Parameters<typeof computeAppliedMix>
) =>
  computeAppliedMix(...parameters).productTotals.map(
    ({ name, amount, unit, rate, rateUnit }) =>
      `${name}: ${amount} ${unit} at ${rate} ${rateUnit}`,
  );

describe('createRecordPrefill', () => {
  it('yields valid record content after a JSON round trip', () => {
    const prefill = recordPrefillSchema.parse(
      JSON.parse(JSON.stringify(createPrefill())),
    );
    const content = buildRecordContent({
      ...prefill.subject,
      ...computeAppliedMix(prefill, prefill.acresApplied),
    });
    expect(prefill).toMatchObject({
      acresApplied: 150,
      rigId: 'N000AG',
      licenceNo: 'CA-000123',
    });
    expect(recordContentSchema.parse(content)).toMatchObject({
      fieldName: 'Field 1',
      fieldCustomer: '',
      method: 'aerial',
      sprayGalPerAc: 2,
      productTotals: [
        {
          productId: azoxy.id,
          rate: 12,
          amount: 14.06,
          unit: 'gal',
          epaRegistrationNo: '00000-101',
          reiHours: 4,
        },
      ],
    });
  });

  it('copies a differing field customer and the ground method', () => {
    const { subject } = createPrefill({
      field: { ...scenario.field, customer: 'Cedar Bend Ag' },
      member: { ...scenario.member, role: 'applicator' },
    });
    expect(subject).toMatchObject({
      customer: 'Larkin Farms',
      fieldCustomer: 'Cedar Bend Ag',
      method: 'ground',
      pilotCertificateNo: '',
    });
  });

  it('starts from the exact remainder after partial records', () => {
    const records = [40.1, 20.2].map(acresApplied =>
      scenario.buildJobRecord({ acresApplied, isPartial: true }),
    );
    expect(createPrefill({ records }).acresApplied).toBe(89.7);
  });
});

describe('computeAppliedMix', () => {
  const loads = computeLoadPlan(scenario).loads.map(buildMarkedLoad);
  const editedJob = {
    job: { ...scenario.job, mix: [buildMixLine(lambda)] },
    products: [azoxy, lambda],
    loads: loads.slice(0, 1),
  };

  it('draws the acres from the marked loads first, then from the edited mix', () => {
    const prefill = createPrefill(editedJob);
    expect(summarizeProducts(prefill, 40)).toEqual([
      'Azoxy 2SC: 3.75 gal at 12 fl oz/ac',
    ]);
    expect(summarizeProducts(prefill, 100)).toEqual([
      'Azoxy 2SC: 4.69 gal at 6 fl oz/ac',
      'Lambda 1EC: 6.25 gal at 0.5 pt/ac',
    ]);
  });

  it('skips the part of the marked loads that earlier records used', () => {
    const prefill = createPrefill({
      ...editedJob,
      records: [scenario.buildJobRecord({ acresApplied: 30, isPartial: true })],
    });
    expect(summarizeProducts(prefill, 80)).toEqual([
      'Azoxy 2SC: 1.88 gal at 3 fl oz/ac',
      'Lambda 1EC: 7.5 gal at 0.75 pt/ac',
    ]);
  });

  it('lists no product of the edited mix when marked loads cover the field', () => {
    expect(
      summarizeProducts(createPrefill({ ...editedJob, loads }), 160),
    ).toEqual(['Azoxy 2SC: 15 gal at 12 fl oz/ac']);
  });

  it('rescales every amount except a typed one', () => {
    const edits = {
      [azoxy.id]: { total: { amount: 15, unit: 'gal' as const } },
      [lambda.id]: { addedProduct: createRecordProduct(lambda) },
    };
    expect(summarizeProducts(createPrefill(), 80, edits)).toEqual([
      'Azoxy 2SC: 15 gal at 12 fl oz/ac',
      'Lambda 1EC: 10 gal at 1 pt/ac',
    ]);
  });

  it('applies a corrected rate and a removal', () => {
    expect(
      summarizeProducts(createPrefill(), 80, {
        [azoxy.id]: { rate: { rate: 2, rateUnit: 'lb/100 gal' } },
      }),
    ).toEqual(['Azoxy 2SC: 3.2 lb at 2 lb/100 gal']);
    expect(
      summarizeProducts(createPrefill(), 80, {
        [azoxy.id]: { isRemoved: true },
      }),
    ).toEqual([]);
  });

  it('keeps the products and rates for acresApplied=0', () => {
    expect(summarizeProducts(createPrefill(), 0)).toEqual([
      'Azoxy 2SC: 0 gal at 12 fl oz/ac',
    ]);
  });

  it.each([
    ['a missing density', 2, 'lb/100 gal', null, null],
    ['a dry mix', 0, 'lb/ac', 6, 150],
  ] as const)(
    'states no spray volume for %s',
    (_title, carrierGalPerAc, rateUnit, density, amount) => {
      const prefill = createPrefill(
        buildJobScenario({
          carrierGalPerAc,
          products: [buildProduct({ form: 'dry', rateUnit, density })],
        }),
      );
      expect(computeAppliedMix(prefill, 150)).toMatchObject({
        sprayGalPerAc: null,
        productTotals: [{ amount, unit: 'lb' }],
      });
    },
  );
});
