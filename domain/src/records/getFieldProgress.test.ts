import { expect, it } from 'vitest';
import { buildJobScenario } from '../../../test/builders';
import { getRoleVocabulary } from '../format';
import { formatFieldProgress, getFieldProgress } from '.';

const { job, field, buildJobRecord, buildJobTrack } = buildJobScenario();
const track = buildJobTrack();
const partialRecord = buildJobRecord({
  trackId: track.id,
  isPartial: true,
  acresApplied: 60.3,
});
const voiding = {
  reason: 'Rain',
  shouldReapply: true,
  memberId: job.id,
  at: 1,
};

it.each([
  ['Not flown', [], []],
  [
    'Not flown',
    [
      buildJobTrack({ isMistake: true }),
      buildJobTrack({ source: 'import' }),
      buildJobTrack({ fieldId: job.id }),
    ],
    [],
  ],
  ['Not flown', [track], [buildJobRecord({ trackId: track.id, voiding })]],
  ['Being flown', [buildJobTrack({ endAt: null })], []],
  ['Flown, record to finish', [track], []],
  ['Flown, record to finish', [track, buildJobTrack()], [partialRecord]],
  ['Partly flown, 89.70 ac left', [track], [partialRecord]],
  ['Finished', [track], [buildJobRecord()]],
])('reads "%s" in case %#', (expected, tracks, records) => {
  expect(
    formatFieldProgress(
      getFieldProgress(job, field, { tracks, records }),
      getRoleVocabulary('pilot'),
    ),
  ).toBe(expected);
});

it('uses the vocabulary of a ground applicator', () => {
  expect(
    formatFieldProgress(
      { state: 'recordToFinish', remainingAcres: 1 },
      getRoleVocabulary('applicator'),
    ),
  ).toBe('Applied, record to finish');
});
