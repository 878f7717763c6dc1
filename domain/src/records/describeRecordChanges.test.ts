import { expect, it } from 'vitest';
import { buildProductTotal, buildRecord } from '../../../test/builders';
import type { ApplicationRecord } from '../model';
import { describeRecordChanges } from '.';

const azoxy = buildProductTotal();
const record = buildRecord({
  productTotals: [azoxy],
  photoIds: [azoxy.productId],
});

it.each<[string[], Partial<ApplicationRecord>]>([
  [[], { revision: 2 }],
  [
    [
      'End: Jul 14, 2026, 8:00 AM CDT > Jul 14, 2026, 8:05 AM CDT',
      'Wind from: 160° > None',
      'Notes: None > Calm',
    ],
    { endAt: record.endAt + 300_000, windDir: null, notes: 'Calm' },
  ],
  [
    ['Azoxy 2SC total: 150.00 gal > 140.00 gal'],
    { productTotals: [{ ...azoxy, amount: 140 }] },
  ],
  [
    [
      'Lambda 1EC: None > 150.00 gal at 1 gal/ac',
      'Azoxy 2SC: 150.00 gal at 1 gal/ac > None',
    ],
    { productTotals: [buildProductTotal({ name: 'Lambda 1EC' })] },
  ],
  [['Photos: 1 photo > 1 photo (changed)'], { photoIds: [record.id] }],
  [
    ['Void: No > Rain (to be applied again)'],
    {
      voiding: {
        reason: 'Rain',
        shouldReapply: true,
        memberId: record.id,
        at: 1,
      },
    },
  ],
])('describes %j', (expected, amendment) => {
  expect(
    describeRecordChanges(record, { ...record, ...amendment }).map(
      ({ label, before, after }) => `${label}: ${before} > ${after}`,
    ),
  ).toEqual(expected);
});
