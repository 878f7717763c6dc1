import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { FixSampler } from './FixSampler';

function listAcceptedTimes(timesMs: number[], accuracyM: number | null = 5) {
  const sampler = new FixSampler();
  return timesMs.filter(timestampMs =>
    sampler.acceptFix({
      timestampMs,
      accuracyM,
      lat: 40.8,
      lon: -98.5,
      altitudeM: null,
      speedMps: null,
      headingDeg: null,
    }),
  );
}

describe('FixSampler', () => {
  it.each([10, 150, 400])(
    'keeps every 1 Hz fix with jitterMs=±%i',
    jitterMs => {
      const timesMs = range(100).map(
        index => index * 1000 + (index % 2 ? -jitterMs : jitterMs),
      );
      expect(listAcceptedTimes(timesMs)).toEqual(timesMs);
    },
  );

  it('thins 10 Hz fixes to 1 Hz', () => {
    expect(listAcceptedTimes(range(0, 4000, 100))).toEqual([
      0, 200, 1200, 2200, 3200,
    ]);
  });

  it('drops repeated and late fixes, and continues after the clock is set back', () => {
    expect(
      listAcceptedTimes([60_000, 61_000, 61_000, 60_500, 62_000, 3000, 4000]),
    ).toEqual([60_000, 61_000, 62_000, 3000, 4000]);
  });

  it.each([
    [30, 1],
    [30.1, 0],
    [null, 0],
  ])('with accuracyM=%s accepts %i fixes', (accuracyM, expectedCount) => {
    expect(listAcceptedTimes([0], accuracyM)).toHaveLength(expectedCount);
  });
});
