import type { ApplicationRecord } from '@swathline/domain';
import fc from 'fast-check';
import { v4 as createId } from 'uuid';
import { describe, expect, it } from 'vitest';
import {
  buildPhoto,
  buildProductTotal,
  buildRecord,
  buildTrack,
} from '../../test/builders';
import { openDatabaseWithRows } from '../../test/support/openDatabaseWithRows';
import { readRecordDetails } from './recordRepository';
import {
  countExportedRecords,
  findAttentionRecordIds,
  listRecordCustomers,
  searchRecords,
  type RecordSearch,
} from './recordSearchRepository';

const MARK = { memberId: createId(), at: 1 };
const VOIDING = { ...MARK, reason: 'Wrong field', shouldReapply: false };

describe('searchRecords', () => {
  const lambda = buildProductTotal({ name: 'Lambda 1EC' });
  const applicatorId = createId();
  const record = [
    buildRecord({
      fieldName: 'Cañada 80',
      startAt: 1,
      completedBy: applicatorId,
    }),
    buildRecord({
      fieldName: 'Pivot',
      startAt: 2,
      customer: 'O’Neil',
      productTotals: [lambda],
    }),
    buildRecord({
      id: '3f2a801e-0000-4000-8000-000000000000',
      fieldName: 'River',
      startAt: 3,
      customer: 'LARKIN FARMS',
      voiding: VOIDING,
    }),
  ];

  it.each<[string, RecordSearch, string[]]>([
    ['nothing', {}, ['River', 'Pivot', 'Cañada 80']],
    ['words without accents', { searchText: 'larkin CANADA' }, ['Cañada 80']],
    [
      'a product name and an apostrophe',
      { searchText: "o'neil lamb" },
      ['Pivot'],
    ],
    ['a record number', { searchText: '3F2A801E' }, ['River']],
    ['digits that also occur in an id', { searchText: '80' }, ['Cañada 80']],
    ['a LIKE wildcard', { searchText: '%' }, []],
    ['a half-open time range', { timeRange: [2, 3] }, ['Pivot']],
    [
      'a customer in any case',
      { customer: 'larkin farms' },
      ['River', 'Cañada 80'],
    ],
    ['an applicator', { applicatorId }, ['Cañada 80']],
    ['a product', { productId: lambda.productId }, ['Pivot']],
  ])('filters by %s, newest first', async (_name, search, expectedNames) => {
    const records = await searchRecords(
      await openDatabaseWithRows({ record }),
      search,
      10,
    );
    expect(records.map(({ fieldName }) => fieldName)).toEqual(expectedNames);
  });

  it('lists each customer once, and counts no void record for an export', async () => {
    const database = await openDatabaseWithRows({ record });
    expect(await listRecordCustomers(database)).toEqual([
      'Larkin Farms',
      'O’Neil',
    ]);
    expect(
      await countExportedRecords(database, { customer: 'Larkin Farms' }),
    ).toBe(1);
  });
});

it('selects in SQL exactly the records that getRecordReview says need attention', async () => {
  const track = [true, false].map(uploaded => buildTrack({ uploaded }));
  const photo = [{ remoteUrl: '/photos/1' }, { deleted: true }, {}].map(
    buildPhoto,
  );
  const jobId = createId();
  const variants: Partial<ApplicationRecord>[] = [
    {},
    { isPartial: true, acresApplied: 40 },
    { isPartial: true, acresApplied: 10, flags: ['fieldAlreadyFinished'] },
    { acresApplied: 110 },
    { acresApplied: 165 },
    { acresApplied: 166 },
    { flags: ['jobCancelled'] },
    { crop: '' },
    { voiding: VOIDING },
    { review: { ...MARK, revision: 1 } },
    { revision: 2 },
    ...[...track, buildTrack()].map(({ id }) => ({ trackId: id })),
    ...[...photo, buildPhoto()].map(({ id }) => ({ photoIds: [id] })),
  ];
  const variant = fc.constantFrom(...variants);
  const record = fc
    .sample(fc.array(fc.tuple(variant, variant), { maxLength: 3 }), {
      numRuns: 300,
      seed: 1,
    })
    .flatMap(pairs => {
      const fieldId = createId();
      return pairs.map(([first, second]) =>
        buildRecord({ jobId, fieldId, ...first, ...second }),
      );
    });
  const database = await openDatabaseWithRows({ record, track, photo });

  const expectedIds = (await readRecordDetails(database, record))
    .filter(({ review }) => review.needsAttention)
    .map(details => details.record.id);
  const matches = await searchRecords(
    database,
    { needsAttention: true },
    record.length,
  );
  expect(new Set(matches.map(({ id }) => id))).toEqual(new Set(expectedIds));
  expect(record.length - expectedIds.length).toBeGreaterThan(50);
  expect(await findAttentionRecordIds(database, 2)).toEqual({
    ids: [matches[0]!.id, matches[1]!.id],
    totalCount: expectedIds.length,
  });
});
