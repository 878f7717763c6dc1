import { expect, it } from 'vitest';
import { buildProductTotal, buildRecordContent } from '../../../test/builders';
import { getMissingItems } from './getMissingItems';

it.each([
  [{ reiHours: 0 }, []],
  [{ reiHours: 4 }, ['EPA number of Azoxy 2SC']],
  [{ reiHours: 0, isRestrictedUse: true }, ['EPA number of Azoxy 2SC']],
])(
  'getMissingItems for %j without an EPA number returns %j',
  (label, expectedItems) => {
    const productTotals = [
      buildProductTotal({ ...label, epaRegistrationNo: '' }),
    ];
    expect(getMissingItems(buildRecordContent({ productTotals }))).toEqual(
      expectedItems,
    );
  },
);
