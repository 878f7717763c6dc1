import { expect, it } from 'vitest';
import { buildProductTotal, buildRecordContent } from '../../../test/builders';
import { formatReentry, getReentry } from '.';

it.each([
  [[4, 24, 0], 'Jul 15, 2026, 8:00 AM CDT'],
  [[24, null], 'Not known. See the product labels.'],
  [[0], 'No restricted-entry interval'],
  [[], 'No restricted-entry interval'],
])(
  'states the re-entry for reiHours=%j after an end at 8:00 AM',
  (intervalsHours, expected) => {
    const record = buildRecordContent({
      productTotals: intervalsHours.map(reiHours =>
        buildProductTotal({ reiHours }),
      ),
    });
    expect(formatReentry(getReentry(record), record.timezone)).toBe(expected);
  },
);
