import {
  isPointInBounds,
  projectToMercator,
  TILE_SIZE_PX,
  type LonLat,
} from '@swathline/domain';
import type { MapViewport } from '../../../device';
import { DARK_THEME } from '../../../theme/themes';
import { MAP_COLORS } from '../../../theme/tokens';
import { MARKER_SIZE_PX } from '../markers/markerContent';
import {
  addLineCasing,
  addPolygonCasing,
  applyOpacity,
  createMarker,
  type FeatureMarker,
  type MapFeatures,
} from './mapFeatures';

const MAX_CORNER_HANDLE_COUNT = 80;
/** A ring with more corners than this leaves out the handles that would overlap. */
export const MAX_UNTHINNED_CORNER_COUNT = 24;
const MIN_HANDLE_SPACING_PX = 28;
const MIN_EDGE_LENGTH_FOR_MIDPOINT_PX = 2 * MARKER_SIZE_PX;

export interface CornerIndex {
  ringIndex: number;
  pointIndex: number;
}

export interface EditorShape {
  /** The outer ring, then the holes. Rings are open (no repeated first point) and can have under 3 corners. */
  rings: readonly LonLat[][];
  /** Limits handles to the corners in view, and midpoints to edges with room for one. */
  viewport: MapViewport | null;
  /** The rings that get handles. */
  handles?: 'none' | 'holes' | 'all';
  selectedCorner?: CornerIndex | null;
  isInvalid?: boolean;
  /** Marked with a red cross. */
  errorPoint?: LonLat | null;
}

type Corner = CornerIndex & { point: LonLat; nextPoint: LonLat | null };

/** A draggable handle that is not a corner, such as a pivot's centre. It reports `{kind: 'handle', id}`. */
export function createHandleMarker(
  id: string,
  point: LonLat,
  accessibilityLabel: string,
): FeatureMarker {
  return {
    ...createMarker(
      { kind: 'handle', id },
      point,
      { shape: 'handle', role: 'corner' },
      accessibilityLabel,
    ),
    isDraggable: true,
  };
}

function computeDistancePx(start: LonLat, end: LonLat, zoom: number): number {
  const [startX, startY] = projectToMercator(start);
  const [endX, endY] = projectToMercator(end);
  return Math.hypot(endX - startX, endY - startY) * TILE_SIZE_PX * 2 ** zoom;
}

function listSpacedCorners(
  ring: LonLat[],
  ringIndex: number,
  zoom: number | undefined,
): Corner[] {
  const isThinned =
    zoom !== undefined && ring.length > MAX_UNTHINNED_CORNER_COUNT;
  const corners: Corner[] = [];
  ring.forEach((point, pointIndex) => {
    const previousPoint = corners.at(-1)?.point;
    if (
      !isThinned ||
      !previousPoint ||
      computeDistancePx(previousPoint, point, zoom) >= MIN_HANDLE_SPACING_PX
    ) {
      const nextPoint =
        ring[pointIndex + 1] ?? (ring.length > 2 ? ring[0]! : null);
      corners.push({ ringIndex, pointIndex, point, nextPoint });
    }
  });
  return corners;
}

function listVisibleCorners({
  rings,
  viewport,
  handles,
}: EditorShape): Corner[] {
  const corners = rings
    .flatMap((ring, ringIndex) =>
      handles === 'none' || (handles === 'holes' && ringIndex === 0)
        ? []
        : listSpacedCorners(ring, ringIndex, viewport?.zoom),
    )
    .filter(
      ({ point, nextPoint }) =>
        !viewport ||
        isPointInBounds(point, viewport.bounds) ||
        (nextPoint && isPointInBounds(nextPoint, viewport.bounds)),
    );
  const stride = Math.ceil(corners.length / MAX_CORNER_HANDLE_COUNT);
  return corners.filter((_, index) => index % stride === 0);
}

function describeCorner({ ringIndex, pointIndex }: CornerIndex): string {
  return `${pointIndex + 1}${ringIndex > 0 ? ` of cutout ${ringIndex}` : ''}`;
}

function createCornerMarker(
  corner: CornerIndex,
  point: LonLat,
  isSelected = false,
): FeatureMarker {
  const { ringIndex, pointIndex } = corner;
  return {
    ...createMarker(
      { kind: 'corner', ringIndex, pointIndex },
      point,
      { shape: 'handle', role: 'corner', isSelected },
      `Corner ${describeCorner(corner)}`,
    ),
    isDraggable: true,
  };
}

function createMidpointMarkers(corner: Corner, zoom: number): FeatureMarker[] {
  const { ringIndex, pointIndex, point, nextPoint } = corner;
  if (!nextPoint) {
    return [];
  }
  return computeDistancePx(point, nextPoint, zoom) <
    MIN_EDGE_LENGTH_FOR_MIDPOINT_PX
    ? []
    : [
        createMarker(
          { kind: 'midpoint', ringIndex, pointIndex },
          [(point[0] + nextPoint[0]) / 2, (point[1] + nextPoint[1]) / 2],
          { shape: 'handle', role: 'midpoint' },
          `Add a corner after ${describeCorner(corner)}`,
        ),
      ];
}

function createEditorMarkers(shape: EditorShape): FeatureMarker[] {
  const { viewport, selectedCorner, errorPoint } = shape;
  const corners = listVisibleCorners(shape);
  const markers = viewport
    ? corners.flatMap(corner => createMidpointMarkers(corner, viewport.zoom))
    : [];
  if (errorPoint) {
    markers.push(
      createMarker(
        { kind: 'boundaryError' },
        errorPoint,
        { shape: 'badge', tone: 'danger', diameterPx: 26, icon: 'close' },
        'Problem in the boundary',
      ),
    );
  }
  markers.push(
    ...corners
      .filter(
        ({ ringIndex, pointIndex }) =>
          ringIndex !== selectedCorner?.ringIndex ||
          pointIndex !== selectedCorner.pointIndex,
      )
      .map(corner => createCornerMarker(corner, corner.point)),
  );
  // The selected corner is exempt from thinning, and drawn on top.
  const selectedPoint =
    selectedCorner &&
    shape.rings[selectedCorner.ringIndex]?.[selectedCorner.pointIndex];
  if (selectedPoint) {
    markers.push(createCornerMarker(selectedCorner, selectedPoint, true));
  }
  return markers;
}

/** The outline being drawn, with a draggable handle on each corner and a pressable one between corners. */
export function buildEditorFeatures(shape: EditorShape): MapFeatures {
  const color = shape.isInvalid
    ? DARK_THEME.colors.danger
    : MAP_COLORS.boundary;
  const rings = shape.rings.filter(ring => ring.length > 2);
  const outline = {
    id: 'editor',
    rings,
    strokeColor: color,
    strokeWidth: 2.5,
    fillColor: applyOpacity(color, 0.2),
  };
  return {
    polygons: rings.length > 0 ? addPolygonCasing(outline) : [],
    polylines: shape.rings.flatMap((points, ringIndex) =>
      points.length === 2
        ? addLineCasing({
            id: `editor:${ringIndex}`,
            points,
            color,
            width: 2.5,
          })
        : [],
    ),
    markers: createEditorMarkers(shape),
  };
}
