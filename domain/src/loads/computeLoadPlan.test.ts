import { describe, expect, it } from 'vitest';
import {
  buildJobScenario,
  buildLoad,
  buildMarkedLoad,
  buildMixLine,
  buildProduct,
} from '../../../test/builders';
import { COMBINED_FIELD_ID, getLoadId, type Job } from '../model';
import { computeLoadPlan, describeLoad, type LoadPlanInput } from '.';

const getSizes = (input: LoadPlanInput) =>
  computeLoadPlan(input).loads.map(load => load.mixSnapshot.amount);
const summarizeLoads = (input: LoadPlanInput) =>
  computeLoadPlan(input).loads.map(
    load => `${load.index} ${load.status} ${load.amounts.acres} ac`,
  );
const describeFirstLoad = (input: LoadPlanInput) =>
  describeLoad(computeLoadPlan(input).loads[0]!, 'gal');
const editJob = (input: LoadPlanInput, edit: Partial<Job>) => ({
  ...input,
  job: { ...input.job, ...edit },
});

/** Marks the loads at `positions` of the plan's list. */
function markLoads(input: LoadPlanInput, positions: number[]): LoadPlanInput {
  const { loads } = computeLoadPlan(input);
  return {
    ...input,
    loads: [
      ...(input.loads ?? []),
      ...positions.map(position => buildMarkedLoad(loads[position]!)),
    ],
  };
}

const product = buildProduct();

describe('computeLoadPlan', () => {
  it.each([
    [150, 2, 100, 300, 3, 100],
    [158.12, 2, 100, 316.24, 4, 79.1],
    [450, 2.2, 330, 990, 3, 330],
    [120, 5 / 6, 100, 100, 1, 100],
    [100.05, 1, 100.05, 100.05, 1, 100],
  ])(
    'plans acres=%d, carrierGalPerAc=%d, capacity=%d as %d gal in %d loads of %d',
    (acres, carrierGalPerAc, capacity, totalGal, loadCount, size) => {
      const input = buildJobScenario({
        fieldAcres: [acres],
        carrierGalPerAc,
        capacity,
      });
      expect(computeLoadPlan(input).amounts.total.gal?.valueOf()).toBe(
        totalGal,
      );
      expect(getSizes(input)).toEqual(Array(loadCount).fill(size));
    },
  );

  it.each([
    ['water', 5, 90, '30 gal'],
    ['totalSpray', 3, 100, '50 gal'],
  ] as const)(
    'plans a product at 1 gal/ac with carrierBasis=%s',
    (carrierBasis, loadCount, size, measureText) => {
      const input = buildJobScenario({ products: [product], carrierBasis });
      expect(getSizes(input)).toEqual(Array(loadCount).fill(size));
      expect(describeFirstLoad(input).products).toMatchObject([
        { measureText },
      ]);
    },
  );

  it('describes a 500 gal load at a total of 20 gal/ac with 3 pt/ac', () => {
    const input = buildJobScenario({
      products: [buildProduct({ rate: 3, rateUnit: 'pt/ac', density: null })],
      carrierBasis: 'totalSpray',
      carrierGalPerAc: 20,
      capacity: 500,
    });
    expect(describeFirstLoad(input)).toMatchObject({
      title: 'Load 1',
      sizeText: '500.0 gal',
      acresText: '25.00 ac',
      products: [
        { measureText: '9 gal 48 fl oz', amountTexts: ['9.38 gal', null] },
      ],
      water: {
        fillText: 'Fill to 500.0 gal',
        amountTexts: ['490.6 gal', '4,091.8 lb'],
      },
    });
  });

  it('plans by weight for capacityUnit=lb', () => {
    const urea = buildProduct({
      form: 'dry',
      rate: 100,
      rateUnit: 'lb/ac',
      density: null,
    });
    const input = buildJobScenario({
      products: [urea],
      carrierGalPerAc: 0,
      capacity: 4000,
      capacityUnit: 'lb',
    });
    expect(getSizes(input)).toEqual([3750, 3750, 3750, 3750]);
    expect(describeFirstLoad(input).water).toBeNull();
    expect(
      getSizes(buildJobScenario({ capacity: 834, capacityUnit: 'lb' })),
    ).toEqual([834, 834, 834]);
  });

  it('splits the total acres of combined fields', () => {
    const input = buildJobScenario({
      fieldAcres: [40, 40, 40, 40, 40],
      capacity: 400,
    });
    expect(getSizes(input)).toEqual([80, 80, 80, 80, 80]);
    const { loads } = computeLoadPlan({
      ...editJob(input, { combinesFields: true }),
      rigId: 'N1',
    });
    expect(loads).toMatchObject([
      {
        id: getLoadId({
          jobId: input.job.id,
          fieldId: COMBINED_FIELD_ID,
          index: 0,
        }),
        mixSnapshot: { amount: 400, acres: '200', rigId: 'N1' },
      },
    ]);
  });

  const dryProduct = buildProduct({ rateUnit: 'lb/ac', density: null });
  it.each([
    ['missingDensity', buildJobScenario({ products: [dryProduct] })],
    ['missingCapacity', buildJobScenario({ capacity: null })],
    ['emptyMix', buildJobScenario({ carrierGalPerAc: 0 })],
    ['tooManyLoads', buildJobScenario({ capacity: 1e-9 })],
    [
      'mixExceedsTotal',
      buildJobScenario({
        products: [product],
        carrierBasis: 'totalSpray',
        carrierGalPerAc: 0.5,
      }),
    ],
    [
      'missingRows',
      { ...buildJobScenario({ products: [product] }), products: [] },
    ],
    ['missingRows', { ...buildJobScenario(), fields: [] }],
  ])('plans no load with problem=%s', (problem, input) => {
    expect(computeLoadPlan(input)).toMatchObject({ problem, loads: [] });
  });

  it('needs no density for carrierBasis=totalSpray', () => {
    expect(
      describeFirstLoad(
        buildJobScenario({
          products: [dryProduct],
          carrierBasis: 'totalSpray',
        }),
      ).water,
    ).toEqual({ fillText: 'Fill to 100.0 gal', amountTexts: [null, null] });
  });
});

describe('computeLoadPlan with marked loads', () => {
  const scenario = buildJobScenario({
    products: [product],
    carrierBasis: 'totalSpray',
  });
  const addPartialRecord = (input: LoadPlanInput, acresApplied: number) => ({
    ...input,
    records: [
      ...(input.records ?? []),
      scenario.buildJobRecord({ acresApplied, isPartial: true }),
    ],
  });

  it('re-plans the remaining acres on unused indexes and flags an oversized load', () => {
    const input = editJob(markLoads(scenario, [1]), { capacity: 50 });
    expect(summarizeLoads(input)).toEqual([
      '0 planned 25 ac',
      '1 mixed 50 ac',
      '2 planned 25 ac',
      '3 planned 25 ac',
      '4 planned 25 ac',
    ]);
    expect(
      computeLoadPlan(input).loads.filter(load => load.exceedsCapacity),
    ).toMatchObject([{ index: 1, mixDiffers: false }]);
  });

  it('keeps the contents of a marked load when the mix changes', () => {
    const { loads } = computeLoadPlan(
      editJob(markLoads(scenario, [0]), {
        mix: [buildMixLine(product, { rate: 0.5 })],
      }),
    );
    expect(
      loads.map(load => [
        load.mixDiffers,
        load.amounts.products[0]?.amount.gal?.valueOf(),
      ]),
    ).toEqual([
      [true, 50],
      [false, 25],
      [false, 25],
    ]);
  });

  it('does not flag a renamed product or the same mix in other units', () => {
    const input = editJob(markLoads(scenario, [0]), {
      mix: [buildMixLine(product, { rate: 4, rateUnit: 'qt/ac' })],
      carrierBasis: 'water',
      carrierGalPerAc: 1,
    });
    expect(
      computeLoadPlan({ ...input, products: [{ ...product, name: 'Renamed' }] })
        .loads[0],
    ).toMatchObject({
      status: 'mixed',
      mixDiffers: false,
      exceedsCapacity: false,
    });
  });

  it('plans a load again after its mark is undone', () => {
    const loads = [
      buildLoad({
        jobId: scenario.job.id,
        fieldId: scenario.field.id,
        status: 'planned',
      }),
    ];
    expect(summarizeLoads({ ...scenario, loads })).toEqual([
      '0 planned 50 ac',
      '1 planned 50 ac',
      '2 planned 50 ac',
    ]);
  });

  it('subtracts the greater of the marked and the recorded acres', () => {
    expect(
      summarizeLoads(addPartialRecord(markLoads(scenario, [0, 1]), 30)),
    ).toEqual(['0 mixed 50 ac', '1 mixed 50 ac', '2 planned 50 ac']);
    expect(
      summarizeLoads(addPartialRecord(markLoads(scenario, [0]), 110)),
    ).toEqual(['0 mixed 50 ac', '1 planned 40 ac']);
  });

  it('plans no further load once the remainder of a partly recorded field is marked', () => {
    const input = markLoads(addPartialRecord(scenario, 100), [0]);
    expect(summarizeLoads(input)).toEqual(['0 mixed 50 ac']);
    expect(summarizeLoads(addPartialRecord(input, 20))).toEqual([
      '0 mixed 50 ac',
    ]);
  });

  it('plans nothing for a finished field or a canceled job', () => {
    const input = markLoads(scenario, [0]);
    expect(
      summarizeLoads({
        ...input,
        records: [scenario.buildJobRecord({ acresApplied: 140 })],
      }),
    ).toEqual(['0 mixed 50 ac']);
    expect(summarizeLoads(editJob(input, { status: 'cancelled' }))).toEqual([
      '0 mixed 50 ac',
    ]);
  });

  it('plans new loads for a field that is to be applied again', () => {
    const record = scenario.buildJobRecord({
      voiding: {
        reason: 'Rain',
        shouldReapply: true,
        memberId: scenario.member.id,
        at: 1,
      },
    });
    expect(
      summarizeLoads({
        ...markLoads(scenario, [0, 1, 2]),
        records: [record],
      }).slice(3),
    ).toEqual(['3 planned 50 ac', '4 planned 50 ac', '5 planned 50 ac']);
  });

  it('lists the marked loads of a removed field last', () => {
    const input = markLoads(buildJobScenario({ fieldAcres: [100, 40] }), [0]);
    expect(
      computeLoadPlan(editJob(input, { fieldIds: input.job.fieldIds.slice(1) }))
        .groups,
    ).toMatchObject([
      { name: 'Field 2', isRemoved: false, loads: [{ status: 'planned' }] },
      { name: 'Field 1', isRemoved: true, loads: [{ status: 'mixed' }] },
    ]);
  });

  it.each([
    [true, ['0 planned 50 ac', '0 mixed 50 ac']],
    [false, ['0 planned 30 ac', '1 planned 30 ac', '0 mixed 40 ac']],
  ])(
    'counts a load that was marked while combinesFields was %s',
    (combinesFields, expected) => {
      const input = markLoads(
        buildJobScenario({ fieldAcres: [40, 60], combinesFields }),
        [0],
      );
      expect(
        summarizeLoads(editJob(input, { combinesFields: !combinesFields })),
      ).toEqual(expected);
    },
  );
});
