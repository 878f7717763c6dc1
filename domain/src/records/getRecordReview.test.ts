import { expect, it } from 'vitest';
import {
  buildJobScenario,
  buildPhoto,
  buildProductTotal,
} from '../../../test/builders';
import type { ApplicationRecord } from '../model';
import { getRecordReview, type RecordReviewInput } from '.';

const { member, buildJobRecord, buildJobTrack } = buildJobScenario();
const author = { memberId: member.id, at: 1 };
const voiding = { reason: 'Duplicate', shouldReapply: false, ...author };
const reviewRecord = (
  record: ApplicationRecord,
  input: Partial<RecordReviewInput> = {},
) =>
  getRecordReview({
    record,
    records: [record],
    tracks: [],
    photos: [],
    ...input,
  });

it.each<[string, Partial<ApplicationRecord>, string[]]>([
  ['finishes the same field', {}, ['duplicate']],
  [
    'partly repeats the finished field',
    { isPartial: true, flags: ['fieldAlreadyFinished'] },
    ['duplicate'],
  ],
  [
    'is the earlier part of the field',
    { isPartial: true, acresApplied: 50 },
    [],
  ],
  [
    'takes the total beyond the field',
    { isPartial: true, acresApplied: 100 },
    ['acresExceedField'],
  ],
  ['is void', { voiding, flags: ['fieldAlreadyFinished'], crop: '' }, []],
  ['is on another job', { jobId: member.id }, []],
])('reviews two records of which one %s', (_title, values, kinds) => {
  const records = [
    buildJobRecord({ acresApplied: 100 }),
    buildJobRecord(values),
  ];
  expect(
    records.map(record =>
      reviewRecord(record, { records }).items.map(item => item.kind),
    ),
  ).toEqual([kinds, kinds]);
});

it('lists flags, missing items and files that have not arrived', () => {
  const track = buildJobTrack({ uploaded: false });
  const photos = [
    buildPhoto(),
    buildPhoto({ remoteUrl: '/photos/1' }),
    buildPhoto({ deleted: true }),
  ];
  const record = buildJobRecord({
    flags: ['jobCancelled'],
    crop: '',
    pilotCertificateNo: '',
    trackId: track.id,
    photoIds: [...photos, buildPhoto()].map(photo => photo.id),
    productTotals: [buildProductTotal({ amount: null, reiHours: null })],
  });
  expect(
    reviewRecord(record, { tracks: [track], photos }).items.map(
      item => item.text,
    ),
  ).toEqual([
    'The job was canceled before this record arrived.',
    'Missing: Crop, Pilot certificate, Total of Azoxy 2SC, REI of Azoxy 2SC.',
    'Still uploading: the track and 2 photos.',
  ]);
});

it('needs attention again when a reviewed record is amended', () => {
  const record = buildJobRecord({
    crop: '',
    review: { revision: 1, ...author },
  });
  expect(reviewRecord(record)).toMatchObject({
    isReviewed: true,
    needsAttention: false,
  });
  expect(reviewRecord({ ...record, revision: 2 })).toMatchObject({
    isReviewed: false,
    needsAttention: true,
  });
});
