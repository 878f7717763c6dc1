import {
  computeBearingDeg,
  computeDestination,
  computeDistanceM,
  createLocalProjection,
  createPivotBoundary,
  normalizeBearingDeg,
  type LonLat,
} from '@swathline/domain';
import { minBy, range } from 'es-toolkit';
import type { CornerIndex } from '../map';

interface Pivot {
  center: LonLat;
  /** 0 until the edge is placed. */
  radiusM: number;
  startBearingDeg: number;
  /** null for a full circle. */
  endBearingDeg: number | null;
}

export type PivotHandle = 'center' | 'start' | 'end';

/** A boundary while it is edited. */
export interface Outline {
  /** The outer ring, then the cutouts, each without a repeated first point. */
  rings: LonLat[][];
  /** The ring that takes new corners in tap order. */
  openRingIndex: number | null;
  /** Generates the outer ring, until one of its corners is edited. */
  pivot: Pivot | null;
}

export const MIN_CORNER_COUNT = 3;

/** Replaces `deleteCount` corners with `points`. An emptied cutout is removed. */
function spliceCorners(
  outline: Outline,
  { ringIndex, pointIndex }: CornerIndex,
  deleteCount: number,
  ...points: LonLat[]
): Outline {
  const ring = [...(outline.rings[ringIndex] ?? [])];
  ring.splice(pointIndex, deleteCount, ...points);
  if (ringIndex > 0 && ring.length === 0) {
    return deleteCutout(outline, ringIndex);
  }
  const rings = [...outline.rings];
  rings[ringIndex] = ring;
  return { ...outline, rings, pivot: ringIndex === 0 ? null : outline.pivot };
}

function appendCorner(outline: Outline, ringIndex: number, point: LonLat) {
  return {
    ...spliceCorners(outline, { ringIndex, pointIndex: Infinity }, 0, point),
    openRingIndex: ringIndex,
  };
}

/** The index of the edge that a corner at `point` lengthens least. */
function findInsertionEdgeIndex(ring: LonLat[], point: LonLat): number {
  const offsets = ring.map(createLocalProjection(point).project);
  return minBy(range(ring.length), index => {
    const [startX, startY] = offsets[index]!;
    const [endX, endY] = offsets[(index + 1) % ring.length]!;
    return (
      Math.hypot(startX, startY) +
      Math.hypot(endX, endY) -
      Math.hypot(endX - startX, endY - startY)
    );
  })!;
}

export function insertCornerAfter(
  outline: Outline,
  { ringIndex, pointIndex }: CornerIndex,
  point: LonLat,
): Outline {
  const corner = { ringIndex, pointIndex: pointIndex + 1 };
  return spliceCorners(outline, corner, 0, point);
}

/** Extends an outer ring that is being drawn; a finished one takes the corner on its closest edge. */
export function addOuterCorner(outline: Outline, point: LonLat): Outline {
  const [ring = []] = outline.rings;
  if (outline.openRingIndex === 0 || ring.length < MIN_CORNER_COUNT) {
    return appendCorner(outline, 0, point);
  }
  const pointIndex = findInsertionEdgeIndex(ring, point);
  return insertCornerAfter(outline, { ringIndex: 0, pointIndex }, point);
}

export function hasOuterRing({ rings: [ring = []] }: Outline): boolean {
  return ring.length >= MIN_CORNER_COUNT;
}

/** Extends the open cutout, or begins another. */
export function addCutoutCorner(outline: Outline, point: LonLat): Outline {
  const ringIndex = outline.openRingIndex || outline.rings.length;
  return appendCorner(outline, ringIndex, point);
}

export function closeRing(outline: Outline): Outline {
  return { ...outline, openRingIndex: null };
}

export function moveCorner(
  outline: Outline,
  corner: CornerIndex,
  point: LonLat,
): Outline {
  return spliceCorners(outline, corner, 1, point);
}

export function deleteCorner(outline: Outline, corner: CornerIndex): Outline {
  return spliceCorners(outline, corner, 1);
}

export function deleteCutout(outline: Outline, ringIndex: number): Outline {
  const rings = outline.rings.filter((_, index) => index !== ringIndex);
  return closeRing({ ...outline, rings });
}

function applyPivot(outline: Outline, pivot: Pivot): Outline {
  const { center, radiusM, startBearingDeg, endBearingDeg } = pivot;
  if (radiusM === 0) {
    return { ...outline, pivot };
  }
  const [ring = []] = createPivotBoundary(center, radiusM, {
    startBearingDeg,
    endBearingDeg: endBearingDeg ?? startBearingDeg,
  }).coordinates;
  const rings = [ring.slice(0, -1), ...outline.rings.slice(1)];
  return closeRing({ ...outline, rings, pivot });
}

export function movePivotHandle(
  outline: Outline,
  handle: PivotHandle,
  point: LonLat,
): Outline {
  const pivot = outline.pivot ?? {
    center: point,
    radiusM: 0,
    startBearingDeg: 0,
    endBearingDeg: null,
  };
  const bearingDeg = computeBearingDeg(pivot.center, point);
  const changesByHandle = {
    center: { center: point },
    start: {
      startBearingDeg: bearingDeg,
      radiusM: computeDistanceM(pivot.center, point),
    },
    end: { endBearingDeg: bearingDeg },
  };
  return applyPivot(outline, { ...pivot, ...changesByHandle[handle] });
}

/** The first point is the centre; each later one sets the edge. */
export function addPivotPoint(outline: Outline, point: LonLat): Outline {
  return movePivotHandle(outline, outline.pivot ? 'start' : 'center', point);
}

/** Switches between a full circle and a half circle whose ends can be moved. */
export function togglePivotSector(outline: Outline): Outline {
  const { pivot } = outline;
  if (!pivot) {
    return outline;
  }
  const endBearingDeg =
    pivot.endBearingDeg === null
      ? normalizeBearingDeg(pivot.startBearingDeg + 180)
      : null;
  return applyPivot(outline, { ...pivot, endBearingDeg });
}

export function listPivotHandles({ pivot }: Outline): [PivotHandle, LonLat][] {
  if (!pivot) {
    return [];
  }
  const { center, radiusM, startBearingDeg, endBearingDeg } = pivot;
  const handles: [PivotHandle, LonLat][] = [['center', center]];
  if (radiusM > 0) {
    handles.push([
      'start',
      computeDestination(center, startBearingDeg, radiusM),
    ]);
  }
  if (endBearingDeg !== null) {
    handles.push(['end', computeDestination(center, endBearingDeg, radiusM)]);
  }
  return handles;
}
