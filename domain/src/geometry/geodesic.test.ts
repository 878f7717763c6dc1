import { assert, expect, it } from 'vitest';
import {
  computeAcres,
  computeBearingDeg,
  computeDestination,
  computeDistanceNm,
  computeLabelPoint,
  isPointInPolygon,
  validateBoundary,
} from '.';
import type { LonLat } from '../model';

// Expected values are from Planimeter and GeodSolve of GeographicLib 2.1.2.

// prettier-ignore
const POLYGONS: [name: string, acres: number, isCentroidInside: boolean, rings: LonLat[][]][] = [
  ['one acre square california', 1.0, true, [[[-119.9003563, 36.599714], [-119.8996437, 36.599714], [-119.8996437, 36.600286], [-119.9003563, 36.600286]]]],
  ['triangle arkansas', 12.5, true, [[[-91.5, 34.5], [-91.4959917, 34.5], [-91.4991983, 34.5024775]]]],
  ['clockwise square iowa', 40.0, true, [[[-93.8024326, 42.0018078], [-93.7975674, 42.0018078], [-93.7975674, 41.9981922], [-93.8024326, 41.9981922]]]],
  ['narrow strip louisiana', 25.0, true, [[[-92.4117082, 30.1997976], [-92.3882918, 30.2003036], [-92.3882918, 30.2007083], [-92.4117082, 30.2002024]]]],
  ['150 acres kansas', 150.0, true, [[[-100.8044445, 37.9964976], [-100.7955555, 37.9964976], [-100.7955555, 38.0035024], [-100.8044445, 38.0035024]]]],
  ['square with hole north dakota', 600.0, true, [[[-98.9107783, 47.8927739], [-98.8892217, 47.8927739], [-98.8892217, 47.9072261], [-98.9107783, 47.9072261]], [[-98.8989222, 47.9007226], [-98.8989222, 47.9043356], [-98.893533, 47.9043356], [-98.893533, 47.9007226]]]],
  ['concave u shape victoria', 320.0, false, [[[143.4887562, -38.0059068], [143.5112438, -38.0059068], [143.5112438, -37.9940932], [143.5074958, -37.9940932], [143.5074958, -38.0029534], [143.4925042, -38.0029534], [143.4925042, -37.9940932], [143.4887562, -37.9940932]]]],
  ['equator crossing kenya', 1000.0, true, [[[35.990934, -0.009066], [36.009066, -0.009066], [36.009066, 0.009066], [35.990934, 0.009066]]]],
  ['prime meridian crossing england', 80.0, true, [[[-0.0042136, 52.6974466], [0.0042136, 52.6974466], [0.0042136, 52.7025534], [-0.0042136, 52.7025534]]]],
  ['latitude 60 sweden', 2500.01, true, [[[17.4598306, 59.9899576], [17.5401694, 59.9919661], [17.534144, 60.0100424], [17.5, 60.0140593], [17.4598306, 60.0100424]]]],
  ['below limit mato grosso', 4998.99, true, [[[-55.8207638, -12.6202637], [-55.7792362, -12.6202637], [-55.7792362, -12.5797363], [-55.8207638, -12.5797363]]]],
];

const POINT_PAIRS: [
  from: LonLat,
  to: LonLat,
  bearingDeg: number,
  distanceNm: number,
][] = [
  [[-102.3, 40.58], [-102.2993, 40.5807], 37.323374, 0.05278],
  [[-91, 35], [-91, 35.5], 0.0, 29.952798],
  [[-93.6, 42.5], [-93.6, 42], 180.0, 29.988699],
  [[-100, 45], [-99, 45], 89.646442, 42.573615],
  [[36.5, 0], [36, 0], 270.0, 30.053858],
  [[-100, 38], [-100.001, 38.3], 359.849492, 17.980513],
  [[-120.112, 36.988], [-120.52, 36.61], 221.081252, 29.993003],
  [[143, -37.5], [143.8, -38], 128.451794, 48.44729],
  [[17, 60], [18.2, 60.4], 55.67364, 43.24873],
  [[0.3, 52.6], [-0.4, 52.8], 295.466707, 28.236155],
  [[179.4, -16.5], [-179.9, -16.8], 114.068792, 44.127579],
  [[-98.82, 33.35], [-97.18, 47.95], 4.364541, 878.575416],
];

it.each(POLYGONS)(
  '%s has %d acres',
  (_name, acres, isCentroidInside, coordinates) => {
    expect(computeAcres({ type: 'Polygon', coordinates })).toBe(acres);
    const result = validateBoundary({ type: 'Polygon', coordinates });
    assert(result.isValid);
    expect(result.acres).toBe(acres);
    expect(isPointInPolygon(result.centroid, result.boundary)).toBe(
      isCentroidInside,
    );
    expect(isPointInPolygon(computeLabelPoint(result), result.boundary)).toBe(
      true,
    );
  },
);

it.each(POINT_PAIRS)(
  '%j to %j is %d° and %d NM',
  (from, to, bearingDeg, distanceNm) => {
    expect(computeBearingDeg(from, to)).toBeCloseTo(bearingDeg, 5);
    expect(computeDistanceNm(from, to)).toBeCloseTo(distanceNm, 5);
    expect(computeDestination(from, bearingDeg, distanceNm * 1852)).toEqual(
      to.map(value => expect.closeTo(value, 6)),
    );
  },
);
