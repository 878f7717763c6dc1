import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getMixKey, orderByShortestRoute, type OrderableStop } from '.';
import { buildJob, buildMixLine } from '../../../test/builders';
import { buildOffsetPoint } from '../../../test/builders/planarShapes';
import { computeDistanceNm } from '../geometry';
import type { JobStatus } from '../model';

const START = buildOffsetPoint(0, 0);

function buildStop(
  northNm: number,
  mixKey = 'A',
  status: JobStatus = 'sent',
): OrderableStop {
  return { point: buildOffsetPoint(0, northNm * 1852), mixKey, status };
}

function sampleRoutes(
  stopCount: number,
  mixKeys: string[],
  statuses: JobStatus[],
): OrderableStop[][] {
  const offsetM = fc.noBias(fc.integer({ min: -30_000, max: 30_000 }));
  const stop = fc.record({
    point: fc
      .tuple(offsetM, offsetM)
      .map(offsets => buildOffsetPoint(...offsets)),
    mixKey: fc.constantFrom(...mixKeys),
    status: fc.constantFrom(...statuses),
  });
  return fc.sample(
    fc.array(stop, { minLength: stopCount, maxLength: stopCount }),
    { seed: stopCount, numRuns: 4 },
  );
}

function findBruteForceLengthNm(stops: OrderableStop[]): number {
  const distances = [...stops.map(stop => stop.point), START].map(from =>
    stops.map(stop => computeDistanceNm(from, stop.point)),
  );
  function searchOrders(last: number, remaining: number[]): number {
    const position = stops.length - remaining.length;
    const lengths = remaining
      .filter(
        next =>
          next === position ||
          (stops[next]!.status === 'sent' &&
            stops[position]!.status === 'sent'),
      )
      .map(
        next =>
          distances[last]![next]! +
          searchOrders(
            next,
            remaining.filter(index => index !== next),
          ),
      );
    return remaining.length === 0 ? 0 : Math.min(...lengths);
  }
  return searchOrders(stops.length, range(stops.length));
}

it.each([0, 1, 2, 5, 8, 9])(
  'orderByShortestRoute matches brute force for %d stops',
  stopCount => {
    for (const stops of [
      ...sampleRoutes(stopCount, ['A'], ['sent']),
      ...sampleRoutes(stopCount, ['A'], ['sent', 'sent', 'started']),
    ]) {
      expect(orderByShortestRoute(START, stops).lengthNm).toBeCloseTo(
        findBruteForceLengthNm(stops),
        6,
      );
    }
  },
);

it.each([8, 60])(
  'orderByShortestRoute moves only unstarted stops and never lengthens a route of %d',
  stopCount => {
    for (const stops of sampleRoutes(
      stopCount,
      ['A'],
      ['sent', 'sent', 'sent', 'started', 'paused', 'completed'],
    )) {
      const result = orderByShortestRoute(START, stops);
      const maskMovable = (stop: OrderableStop) =>
        stop.status === 'sent' ? null : stop;
      expect(result.stops.map(maskMovable)).toEqual(stops.map(maskMovable));
      expect(new Set(result.stops)).toEqual(new Set(stops));
      expect(result.savedNm).toBeGreaterThanOrEqual(0);
      expect(orderByShortestRoute(START, result.stops)).toMatchObject({
        isChanged: false,
        savedNm: 0,
      });
    }
  },
);

it.each([9, 60])(
  'orderByShortestRoute keeps each mix together among %d stops',
  stopCount => {
    for (const stops of sampleRoutes(
      stopCount,
      ['A', 'B', 'C'],
      ['draft', 'sent'],
    )) {
      const mixKeys = orderByShortestRoute(START, stops).stops.map(
        stop => stop.mixKey,
      );
      expect(
        mixKeys.filter((key, index) => key !== mixKeys[index - 1]),
      ).toHaveLength(new Set(mixKeys).size);
    }
  },
);

it('orderByShortestRoute sorts 60 collinear stops', () => {
  const result = orderByShortestRoute(
    START,
    range(60).map(index => buildStop(((index * 37) % 60) + 1)),
  );
  expect(result.stops).toEqual(range(1, 61).map(northNm => buildStop(northNm)));
  expect(result.lengthNm).toBeCloseTo(60, 1);
});

it('orderByShortestRoute continues the started mix and reports the added distance', () => {
  const [started, otherMix, sameMix] = [
    buildStop(1, 'A', 'started'),
    buildStop(2, 'B'),
    buildStop(3),
  ];
  expect(
    orderByShortestRoute(START, [started, otherMix, sameMix]),
  ).toMatchObject({
    stops: [started, sameMix, otherMix],
    previousLengthNm: expect.closeTo(3),
    savedNm: expect.closeTo(-1),
  });
});

it('orderByShortestRoute starts at an end stop for start=null', () => {
  expect(
    orderByShortestRoute(null, [buildStop(5), buildStop(1), buildStop(9)])
      .lengthNm,
  ).toBeCloseTo(8);
});

it('getMixKey ignores product order but not rates', () => {
  const [first, second] = [
    buildMixLine({ id: 'a', rate: 1, rateUnit: 'gal/ac' }),
    buildMixLine({ id: 'b', rate: 1, rateUnit: 'gal/ac' }),
  ];
  const mixKey = getMixKey(buildJob({ mix: [first, second] }));
  expect(getMixKey(buildJob({ mix: [second, first] }))).toBe(mixKey);
  expect(
    getMixKey(buildJob({ mix: [first, { ...second, rate: 99 }] })),
  ).not.toBe(mixKey);
});
