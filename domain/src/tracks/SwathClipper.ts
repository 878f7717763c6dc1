import {
  areaPaths,
  booleanOpWithPolyTree,
  ClipType,
  EndType,
  FillRule,
  inflatePaths,
  intersect,
  isPositive,
  JoinType,
  PolyTree64,
  stripDuplicates,
  union,
  type Path64,
  type Paths64,
  type PolyPath64,
} from 'clipper2-ts';
import { chunk, range } from 'es-toolkit';
import {
  computePolygonBounds,
  createLocalProjection,
  getBoundsCenter,
  METERS_PER_FOOT,
  type LocalProjection,
} from '../geometry';
import type { LonLat, Polygon } from '../model';

const REGION_UNITS_PER_METER = 100;
const ARC_TOLERANCE_UNITS = 10;
const MITER_LIMIT = 2;
/** Adjacent swaths leave thousands of smaller slivers, which count in the acres but are not drawn. */
const MIN_VISIBLE_AREA_M2 = 2;
/** Consecutive shapes are adjacent, so uniting small groups first removes most edges early. */
const UNION_GROUP_SIZE = 32;

/** Rings in integer centimeters from the field; outer rings are counterclockwise and holes clockwise. */
export type Region = Paths64;

export function uniteRegions(regions: Region[]): Region {
  return regions.length <= UNION_GROUP_SIZE
    ? union(regions.flat(), FillRule.NonZero)
    : uniteRegions(chunk(regions, UNION_GROUP_SIZE).map(uniteRegions));
}

export function computeRegionAreaM2(region: Region): number {
  return areaPaths(region) / REGION_UNITS_PER_METER ** 2;
}

function getVisibleChildren(node: PolyPath64): PolyPath64[] {
  return range(node.count)
    .map(index => node.child(index))
    .filter(
      child =>
        Math.abs(computeRegionAreaM2([child.poly!])) >= MIN_VISIBLE_AREA_M2,
    );
}

/** Polygon operations in the plane of one field. */
export class SwathClipper {
  private readonly projection: LocalProjection;
  readonly boundaryRegion: Region;

  constructor(boundary: Polygon) {
    const [, centerLat] = getBoundsCenter(computePolygonBounds(boundary));
    this.projection = createLocalProjection([
      boundary.coordinates[0]![0]![0],
      centerLat,
    ]);
    this.boundaryRegion = this.projectPolygon(boundary);
  }

  private projectPath(points: readonly LonLat[]): Path64 {
    return points.map(point => {
      const offsetM = this.projection.project(point);
      return {
        x: Math.round(offsetM[0] * REGION_UNITS_PER_METER),
        y: Math.round(offsetM[1] * REGION_UNITS_PER_METER),
      };
    });
  }

  private unprojectRing(path: Path64): LonLat[] {
    return [...path, path[0]!].map(({ x, y }) =>
      this.projection.unproject([
        x / REGION_UNITS_PER_METER,
        y / REGION_UNITS_PER_METER,
      ]),
    );
  }

  projectPolygon(polygon: Polygon): Region {
    return polygon.coordinates.map((ring, index) => {
      const path = this.projectPath(ring);
      return isPositive(path) === (index === 0) ? path : path.reverse();
    });
  }

  /** Returns the union of the passes' swaths, with flat ends. */
  bufferPasses(passes: readonly LonLat[][], swathWidthFt: number): Region {
    // Clipper draws a circle around a path without length.
    const paths = passes
      .map(pass => stripDuplicates(this.projectPath(pass), false))
      .filter(path => path.length > 1);
    const halfWidthUnits =
      (swathWidthFt * METERS_PER_FOOT * REGION_UNITS_PER_METER) / 2;
    return inflatePaths(
      paths,
      halfWidthUnits,
      JoinType.Round,
      EndType.Butt,
      MITER_LIMIT,
      ARC_TOLERANCE_UNITS,
    );
  }

  clipToBoundary(region: Region): Region {
    return region.length > 0
      ? intersect(region, this.boundaryRegion, FillRule.NonZero)
      : region;
  }

  convertToPolygons(region: Region): Polygon[] {
    const tree = new PolyTree64();
    booleanOpWithPolyTree(ClipType.Union, region, null, tree, FillRule.NonZero);
    const collectPolygons = (parent: PolyPath64): Polygon[] =>
      getVisibleChildren(parent).flatMap(outer => {
        const holes = getVisibleChildren(outer);
        const coordinates = [outer, ...holes].map(node =>
          this.unprojectRing(node.poly!),
        );
        return [
          { type: 'Polygon', coordinates },
          ...holes.flatMap(collectPolygons),
        ];
      });
    return collectPolygons(tree);
  }
}
