import { convertToAcres, simplifyLine } from '../geometry';
import type { LonLat, Polygon, Track } from '../model';
import { findSprayedPasses, splitTrackAtGaps } from './splitTrack';
import {
  computeRegionAreaM2,
  SwathClipper,
  uniteRegions,
} from './SwathClipper';
import type { TrackLogPoint } from './trackLog';

/** Within each source's GPS error. The time to unite swaths grows with vertices × passes. */
const PASS_TOLERANCES_M = { phone: 1, import: 0.25 };

export interface CoverageInput {
  boundary: Polygon;
  points: readonly TrackLogPoint[];
  /** Swath polygons of an imported log. If there are any, no swaths are derived from `points`. */
  swaths?: readonly Polygon[];
  swathWidthFt: number | null;
  source?: Track['source'];
}

export interface Coverage {
  /** The whole track, split at gaps. */
  trackLines: LonLat[][];
  /** Centerlines of the sprayed passes, not clipped. */
  passes: LonLat[][];
  /** The sprayed area inside the boundary, as polygons that do not overlap. */
  swaths: Polygon[];
  /** null if unknown: the spray toggle was never used, or there is no swath width. */
  coveredAcres: number | null;
}

export function computeCoverage({
  boundary,
  points,
  swaths = [],
  swathWidthFt,
  source = 'phone',
}: CoverageInput): Coverage {
  const trackLines = splitTrackAtGaps(points, source);
  const passes = findSprayedPasses(points, source);
  const clipper = new SwathClipper(boundary);
  const regions =
    swaths.length === 0 && swathWidthFt
      ? passes
          .map(pass => simplifyLine(pass, PASS_TOLERANCES_M[source]))
          .map(pass => clipper.bufferPasses([pass], swathWidthFt))
      : swaths.map(swath => clipper.projectPolygon(swath));
  if (regions.length === 0) {
    return { trackLines, passes, swaths: [], coveredAcres: null };
  }
  const covered = clipper.clipToBoundary(uniteRegions(regions));
  return {
    trackLines,
    passes,
    swaths: clipper.convertToPolygons(covered),
    coveredAcres: convertToAcres(computeRegionAreaM2(covered)),
  };
}
