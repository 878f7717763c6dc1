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
  handles?: 'none' | 'corners' | 'cornersAndMidpoints';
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

function listVisibleCorners({ rings, viewport }: EditorShape): Corner[] {
  const corners = rings
    .flatMap((ring, ringIndex) =>
      ring.map((point, pointIndex) => ({
        ringIndex,
        pointIndex,
        point,
        nextPoint: ring[pointIndex + 1] ?? (ring.length > 2 ? ring[0]! : null),
      })),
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
  corner: Corner,
  selectedCorner?: CornerIndex | null,
): FeatureMarker {
  const { ringIndex, pointIndex, point } = corner;
  const isSelected =
    selectedCorner?.ringIndex === ringIndex &&
    selectedCorner.pointIndex === pointIndex;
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
  const [startX, startY] = projectToMercator(point);
  const [endX, endY] = projectToMercator(nextPoint);
  const lengthPx =
    Math.hypot(endX - startX, endY - startY) * TILE_SIZE_PX * 2 ** zoom;
  return lengthPx < MIN_EDGE_LENGTH_FOR_MIDPOINT_PX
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
  const {
    viewport,
    handles = 'cornersAndMidpoints',
    selectedCorner,
    errorPoint,
  } = shape;
  const corners = handles === 'none' ? [] : listVisibleCorners(shape);
  const markers =
    viewport && handles === 'cornersAndMidpoints'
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
  return [
    ...markers,
    ...corners.map(corner => createCornerMarker(corner, selectedCorner)),
  ];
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
