import { isEqual } from 'es-toolkit';
import { convertToAcres, simplifyLine } from '../geometry';
import type { LonLat, Polygon } from '../model';
import { CoverageRaster } from './CoverageRaster';
import { findSprayedPasses, splitTrackAtGaps } from './splitTrack';
import { SwathClipper, uniteRegions, type Region } from './SwathClipper';
import type { TrackLogPoint } from './trackLog';

/** Only the newest fixes, at most this many, are processed again for each snapshot. */
const CHUNK_POINT_COUNT = 20;
/** This many chunks of one level merge into one of the next, which keeps the number of shapes small. */
const MERGE_FACTOR = 4;
/** Bounds the cost of a merge: the largest chunk holds 1,280 fixes. */
const MAX_CHUNK_LEVEL = 3;
const LINE_TOLERANCE_M = 2;

export interface CoverageShapes {
  trackLines: { id: string; points: LonLat[] }[];
  swaths: { id: string; rings: LonLat[][] }[];
}

export interface LiveCoverageSnapshot {
  /** The older part of the track. It is replaced once in 20 fixes, and a shape that it retains is the same object. */
  settled: CoverageShapes;
  /** The newest fixes. */
  recent: CoverageShapes;
  /** An estimate; null while nothing is sprayed, or without a swath width. */
  coveredAcres: number | null;
}

interface Chunk {
  level: number;
  region: Region;
  shapes: CoverageShapes;
}

function joinLines(lines: LonLat[][]): LonLat[][] {
  const joined: LonLat[][] = [];
  for (const line of lines) {
    const previous = joined[joined.length - 1];
    if (previous && isEqual(previous[previous.length - 1], line[0])) {
      previous.push(...line.slice(1));
    } else {
      joined.push([...line]);
    }
  }
  return joined;
}

/** The track and swaths of a recording in progress. The work per fix does not grow with the track. */
export class LiveCoverage {
  private readonly clipper: SwathClipper;
  private readonly raster: CoverageRaster;
  private readonly swathWidthFt: number | null;
  private readonly chunks: Chunk[] = [];
  private nextChunkId = 0;
  private recentPoints: TrackLogPoint[] = [];
  private settled: CoverageShapes = { trackLines: [], swaths: [] };
  private hasSprayed = false;

  constructor(boundary: Polygon, swathWidthFt: number | null) {
    this.clipper = new SwathClipper(boundary);
    this.raster = new CoverageRaster(this.clipper.boundaryRegion);
    this.swathWidthFt = swathWidthFt;
  }

  addPoint(point: TrackLogPoint): void {
    this.hasSprayed ||= point.spraying;
    if (this.recentPoints.length > CHUNK_POINT_COUNT) {
      this.settleRecentPoints(point);
    }
    this.recentPoints.push(point);
  }

  getSnapshot(): LiveCoverageSnapshot {
    const region = this.computeRegion(this.recentPoints);
    return {
      settled: this.settled,
      recent: this.createShapes(
        'recent',
        splitTrackAtGaps(this.recentPoints),
        region,
      ),
      coveredAcres:
        this.hasSprayed && this.swathWidthFt
          ? convertToAcres(this.raster.estimateAreaM2(region))
          : null,
    };
  }

  private computeRegion(points: TrackLogPoint[]): Region {
    return this.swathWidthFt
      ? this.clipper.clipToBoundary(
          this.clipper.bufferPasses(
            findSprayedPasses(points),
            this.swathWidthFt,
          ),
        )
      : [];
  }

  private createShapes(
    idPrefix: string,
    lines: LonLat[][],
    region: Region,
  ): CoverageShapes {
    return {
      trackLines: lines.map((points, index) => ({
        id: `${idPrefix}-line-${index}`,
        points,
      })),
      swaths: this.clipper.convertToPolygons(region).map((polygon, index) => ({
        id: `${idPrefix}-swath-${index}`,
        rings: polygon.coordinates,
      })),
    };
  }

  private settleRecentPoints(nextPoint: TrackLogPoint): void {
    // Each chunk sees the adjacent chunk's fix as not spraying, so both swaths end at the same midpoint.
    const points = this.recentPoints;
    const region = this.computeRegion([
      ...points,
      { ...nextPoint, spraying: false },
    ]);
    this.recentPoints = [{ ...points[points.length - 1]!, spraying: false }];
    this.raster.markRegion(region);
    this.appendChunk(
      0,
      splitTrackAtGaps(points).map(line =>
        simplifyLine(line, LINE_TOLERANCE_M),
      ),
      region,
    );
    this.settled = {
      trackLines: this.chunks.flatMap(chunk => chunk.shapes.trackLines),
      swaths: this.chunks.flatMap(chunk => chunk.shapes.swaths),
    };
  }

  private appendChunk(level: number, lines: LonLat[][], region: Region): void {
    const firstSiblingIndex = this.chunks.length - (MERGE_FACTOR - 1);
    if (
      level < MAX_CHUNK_LEVEL &&
      this.chunks[firstSiblingIndex]?.level === level
    ) {
      const siblings = this.chunks.splice(firstSiblingIndex);
      const siblingLines = siblings.flatMap(chunk =>
        chunk.shapes.trackLines.map(line => line.points),
      );
      this.appendChunk(
        level + 1,
        joinLines([...siblingLines, ...lines]),
        uniteRegions([...siblings.map(chunk => chunk.region), region]),
      );
    } else {
      this.chunks.push({
        level,
        region,
        shapes: this.createShapes(`chunk-${this.nextChunkId++}`, lines, region),
      });
    }
  }
}
