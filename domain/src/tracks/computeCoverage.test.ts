import { range, sumBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { computeCoverage, LiveCoverage, type CoverageInput } from '.';
import {
  buildOffsetFix,
  buildOffsetPolygon,
  buildRectangleRing,
} from '../../../test/builders/planarShapes';
import { computeAcres } from '../geometry';
import type { TrackPoint } from '../model';

const SQUARE = buildRectangleRing(-400, -400, 400, 400);
const BOUNDARY = buildOffsetPolygon(SQUARE);
const SWATH_WIDTH_FT = 20 / 0.3048;

const matchAcres = (areaM2: number) => expect.closeTo(areaM2 / 4046.8564224, 2);

function computeSquareCoverage(
  points: CoverageInput['points'],
  overrides: Partial<CoverageInput> = {},
) {
  return computeCoverage({
    boundary: BOUNDARY,
    swathWidthFt: SWATH_WIDTH_FT,
    points,
    ...overrides,
  });
}

/** Passes 20 m apart, of 22 fixes 50 m apart; the spray is on over the square, and 40 passes cover it. */
function buildPasses(passCount: number): TrackPoint[] {
  return range(passCount * 22).map(index => {
    const passIndex = Math.floor(index / 22);
    const eastM = ((index % 22) * 50 - 525) * (passIndex % 2 ? -1 : 1);
    return buildOffsetFix(
      index,
      eastM,
      (passIndex % 40) * 20 - 390,
      Math.abs(eastM) < 400,
    );
  });
}

function buildSprayedLine(elapsedSeconds: number[]): TrackPoint[] {
  return elapsedSeconds.map(seconds =>
    buildOffsetFix(seconds, seconds * 10, 0, true),
  );
}

function createLiveCoverage(points: TrackPoint[]): LiveCoverage {
  const coverage = new LiveCoverage(BOUNDARY, SWATH_WIDTH_FT);
  points.forEach(point => coverage.addPoint(point));
  return coverage;
}

describe('computeCoverage', () => {
  it('leaves no skips at the ends of passes and counts overlap once', () => {
    const coverage = computeSquareCoverage(buildPasses(50));
    expect(coverage.coveredAcres).toEqual(matchAcres(800 * 800));
    expect(coverage.passes).toHaveLength(50);
    expect(coverage.swaths).toHaveLength(1);
  });

  it('extends one spraying fix by half a sample each way, with flat ends', () => {
    const points = range(3).map(index =>
      buildOffsetFix(index, index * 60, 0, index === 1),
    );
    expect(computeSquareCoverage(points).coveredAcres).toEqual(
      matchAcres(60 * 20),
    );
  });

  it('draws a pass with 0.5 m of GPS jitter as a rectangle', () => {
    const points = range(61).map(index =>
      buildOffsetFix(index, index * 5, (index % 2) / 2, true),
    );
    const { swaths, coveredAcres } = computeSquareCoverage(points);
    expect(swaths[0]!.coordinates[0]).toHaveLength(5);
    expect(coveredAcres).toEqual(matchAcres(300 * 20));
  });

  it('joins fixes 5 s apart but neither draws nor sprays a longer gap', () => {
    const coverage = computeSquareCoverage(
      buildSprayedLine([0, 5, 10.001, 11.001]),
    );
    expect(coverage.trackLines).toHaveLength(2);
    expect(coverage.coveredAcres).toEqual(matchAcres(60 * 20));
  });

  it('clips swaths to the boundary and its holes', () => {
    const boundary = buildOffsetPolygon(
      buildRectangleRing(-200, -200, 200, 200),
      buildRectangleRing(-50, -50, 50, 50),
    );
    const coverage = computeSquareCoverage(buildPasses(40), { boundary });
    expect(coverage.coveredAcres).toEqual(matchAcres(150_000));
    expect(coverage.swaths.map(computeAcres)).toEqual([matchAcres(150_000)]);
  });

  it('infers nothing without the spray toggle or a swath width', () => {
    const points = buildPasses(2);
    const expected = {
      swaths: [],
      coveredAcres: null,
      trackLines: [points.map(({ lon, lat }) => [lon, lat])],
    };
    expect(
      computeSquareCoverage(
        points.map(point => ({ ...point, spraying: false })),
      ),
    ).toMatchObject(expected);
    expect(computeSquareCoverage(points, { swathWidthFt: null })).toMatchObject(
      expected,
    );
  });

  it('covers nothing while stationary', () => {
    expect(
      computeSquareCoverage(
        range(5).map(index => buildOffsetFix(index, 0, 0, true)),
      ).coveredAcres,
    ).toBe(0);
  });

  it('unites imported swaths of either winding', () => {
    const swaths = [
      buildOffsetPolygon(buildRectangleRing(0, 0, 900, 20)),
      buildOffsetPolygon(buildRectangleRing(0, 30, 900, 10)),
    ];
    expect(computeSquareCoverage([], { swaths }).coveredAcres).toEqual(
      matchAcres(400 * 30),
    );
  });

  it.each([true, false])(
    'finds the gap in an imported log with 10 s samples, hasTimes=%s',
    hasTimes => {
      const points = [-40, -30, -20, 20, 30].map(seconds => ({
        ...buildOffsetFix(seconds, seconds * 10, 0, true),
        ...(!hasTimes && { t: null }),
      }));
      expect(
        computeSquareCoverage(points, { source: 'import' }).coveredAcres,
      ).toEqual(matchAcres(300 * 20));
    },
  );
});

describe('LiveCoverage', () => {
  it.each([1, 7, 25, 40])(
    'draws %d passes without overlap and estimates their acres',
    passCount => {
      const { settled, recent, coveredAcres } = createLiveCoverage(
        buildPasses(passCount),
      ).getSnapshot();
      const expectedAcres = (passCount * 800 * 20) / 4046.8564224;
      const drawnAcres = sumBy(
        [...settled.swaths, ...recent.swaths],
        ({ rings }) => computeAcres({ type: 'Polygon', coordinates: rings }),
      );
      expect(drawnAcres).toBeCloseTo(expectedAcres, 1);
      expect(coveredAcres! / expectedAcres).toBeCloseTo(1, 2);
    },
  );

  it('does not bridge a gap at any index', () => {
    for (const gapIndex of range(18, 24)) {
      const points = buildSprayedLine(
        range(30).map(index => index + (index < gapIndex ? 0 : 6)),
      );
      const { settled, recent } = createLiveCoverage(points).getSnapshot();
      const lengthDeg = sumBy(
        [...settled.trackLines, ...recent.trackLines],
        line => line.points.at(-1)![0] - line.points[0]![0],
      );
      expect(lengthDeg * 85_393.857).toBeCloseTo(280);
    }
  });

  it('keeps the shapes few and the changes per fix small after 6 hours', () => {
    const points = buildPasses(982);
    const coverage = createLiveCoverage(points.slice(0, -100));
    const snapshots = points.slice(-100).map(point => {
      coverage.addPoint(point);
      return coverage.getSnapshot();
    });
    expect(
      new Set(snapshots.map(snapshot => snapshot.settled)).size,
    ).toBeLessThanOrEqual(6);
    for (const { settled, recent, coveredAcres } of snapshots) {
      expect(settled.trackLines.length + settled.swaths.length).toBeLessThan(
        60,
      );
      expect(
        sumBy(recent.trackLines, line => line.points.length),
      ).toBeLessThanOrEqual(21);
      expect(coveredAcres).toBeCloseTo(158.15, 1);
    }
  });
});
