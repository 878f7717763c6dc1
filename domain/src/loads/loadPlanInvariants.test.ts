import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  buildJobScenario,
  buildMarkedLoad,
  buildProduct,
} from '../../../test/builders';
import { toFraction } from '../format';
import { carrierBasisSchema, loadSchema, rateUnitSchema } from '../model';
import { sumAmounts } from '../quantities';
import {
  computeLoadPlan,
  describeLoad,
  type LoadPlan,
  type LoadPlanInput,
} from '.';

const generateHundredths = (min: number, max: number) =>
  fc.integer({ min: min * 100, max: max * 100 }).map(value => value / 100);

const capacityArbitrary = fc.oneof(
  fc.record({
    capacity: generateHundredths(80, 800),
    capacityUnit: fc.constant('gal' as const),
  }),
  fc.record({
    capacity: generateHundredths(800, 8000),
    capacityUnit: fc.constant('lb' as const),
  }),
);

const scenarioArbitrary = fc
  .tuple(
    capacityArbitrary,
    fc.record({
      fieldAcres: fc.tuple(
        generateHundredths(0.01, 640),
        generateHundredths(1, 80),
      ),
      products: fc.array(
        fc
          .record({
            rate: generateHundredths(0.01, 1),
            rateUnit: fc.constantFrom(...rateUnitSchema.options),
            density: generateHundredths(5, 13),
          })
          .map(buildProduct),
        { maxLength: 4 },
      ),
      carrierGalPerAc: generateHundredths(4, 10),
      carrierBasis: fc.constantFrom(...carrierBasisSchema.options),
      combinesFields: fc.boolean(),
    }),
  )
  .map(([capacity, options]): LoadPlanInput =>
    buildJobScenario({ ...capacity, ...options }),
  );

function assertInvariants({ job }: LoadPlanInput, plan: LoadPlan): void {
  const capacity = job.capacity!;
  expect(plan.problem).toBeNull();
  const oversizedLoads = plan.loads.filter(
    load =>
      load.status === 'planned' &&
      (load.amounts.total[job.capacityUnit]!.gt(toFraction(capacity)) ||
        Number.parseFloat(
          describeLoad(load, 'gal').sizeText.replaceAll(',', ''),
        ) > capacity),
  );
  expect(oversizedLoads).toEqual([]);
  for (const { loads, amounts } of plan.groups) {
    expect(new Set(loads.map(load => load.index)).size).toBe(loads.length);
    expect(sumAmounts(loads.map(load => load.amounts.water))).toEqual(
      amounts.water,
    );
    amounts.products.forEach(({ amount }, index) => {
      expect(
        sumAmounts(loads.map(load => load.amounts.products[index]!.amount)),
      ).toEqual(amount);
    });
    expect(
      sumAmounts([
        amounts.water,
        ...amounts.products.map(({ amount }) => amount),
      ]),
    ).toEqual(amounts.total);
  }
}

const summarizePlan = (plan: LoadPlan) =>
  plan.loads.map(
    load => `${load.fieldId} ${load.index} ${load.mixSnapshot.acres}`,
  );

it('keeps loads within capacity and summing to the field through marks and re-plans', () => {
  fc.assert(
    fc.property(
      scenarioArbitrary,
      fc.array(fc.tuple(fc.integer({ min: 2, max: 5 }), capacityArbitrary), {
        minLength: 1,
        maxLength: 3,
      }),
      (scenario, steps) => {
        let input = scenario;
        let plan = computeLoadPlan(input);
        assertInvariants(input, plan);
        for (const [markInterval, capacity] of steps) {
          const loads = plan.loads
            .filter(
              (load, position) =>
                load.status !== 'planned' || position % markInterval === 1,
            )
            .map(load => loadSchema.parse(buildMarkedLoad(load)));
          // Marking alone changes no load.
          expect(summarizePlan(computeLoadPlan({ ...input, loads }))).toEqual(
            summarizePlan(plan),
          );
          input = { ...input, loads, job: { ...input.job, ...capacity } };
          plan = computeLoadPlan(input);
          assertInvariants(input, plan);
        }
      },
    ),
    { seed: 137, numRuns: 100 },
  );
});
