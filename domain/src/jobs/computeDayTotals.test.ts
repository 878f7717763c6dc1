import { keyBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import {
  buildJobScenario,
  buildMarkedLoad,
  buildProduct,
} from '../../../test/builders';
import { computeDayTotals, createJobDetails, type JobDetails } from '.';

// 1 gal/ac of product and 2 gal/ac of water: one load of 50 ac on the first field, two on the second.
const { job, fields, products, buildJobRecord, buildJobTrack } =
  buildJobScenario({
    fieldAcres: [50, 100],
    products: [buildProduct()],
    capacity: 150,
  });

const buildDetails = (rows: Partial<JobDetails> = {}) =>
  createJobDetails({
    job,
    products,
    assignee: undefined,
    loads: [],
    records: [],
    tracks: [],
    firstStopNumber: 1,
    fieldsById: keyBy(fields, field => field.id),
    hazardsByFieldId: new Map(),
    ...rows,
  });

describe('computeDayTotals', () => {
  it('sums products and water across the jobs that are not canceled', () => {
    const { products: totals, water } = computeDayTotals([
      buildDetails(),
      buildDetails(),
      buildDetails({ job: { ...job, status: 'cancelled' } }),
    ]);
    expect(
      [...totals, water].map(({ amount }) => [
        amount.gal?.valueOf(),
        amount.lb?.valueOf(),
      ]),
    ).toEqual([
      [300, 2730],
      [600, 5004],
    ]);
  });

  it.each<[number, string, Partial<JobDetails>]>([
    [
      100,
      'a marked load',
      { loads: [buildMarkedLoad(buildDetails().loadPlan.loads[1]!)] },
    ],
    [
      130,
      'a partial record',
      { records: [buildJobRecord({ acresApplied: 20, isPartial: true })] },
    ],
    [100, 'a flown field without a record', { tracks: [buildJobTrack()] }],
  ])('leaves %d of 150 gal to mix after %s', (expectedGal, _name, rows) => {
    const { products: totals, water } = computeDayTotals([buildDetails(rows)]);
    expect(totals[0]?.remainingAmount.gal?.valueOf()).toBe(expectedGal);
    expect(water.remainingAmount.gal?.valueOf()).toBe(2 * expectedGal);
  });
});
