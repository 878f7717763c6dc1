import type { Bounds, LonLat } from '@swathline/domain';
import { compact, uniqBy } from 'es-toolkit';
import type { MapMarker, MapPolygon, MapPolyline } from '../../../device';
import { MAP_COLORS } from '../../../theme/tokens';
import {
  getMarkerSize,
  MARKER_SIZE_PX,
  type MarkerContent,
} from '../markers/markerContent';

/** What a marker stands for; press and drag handlers receive it. */
export type MarkerTarget =
  | { kind: 'stop' | 'hazard' | 'obstacle' | 'driver' | 'handle'; id: string }
  /** A midpoint lies between the corners `pointIndex` and `pointIndex + 1`. */
  | { kind: 'corner' | 'midpoint'; ringIndex: number; pointIndex: number }
  | { kind: 'ownPosition' | 'directTo' | 'boundaryError' };

export interface FeatureMarker extends MapMarker<MarkerContent> {
  target: MarkerTarget;
  /** Of the field that a stop's marker must not cover. */
  fieldBounds?: Bounds;
}

export interface MapFeatures {
  polygons?: MapPolygon[];
  polylines?: MapPolyline[];
  markers?: FeatureMarker[];
}

export type OptionalMapFeatures = MapFeatures | false | null | undefined;

const getCasingWidth = (width: number) => Math.min(width * 2.5, width + 3);
export const TRANSPARENT = '#00000000';

function keepLastById<Item extends { id: string }>(items: Item[]): Item[] {
  return uniqBy(items.reverse(), item => item.id).reverse();
}

/** Later items are drawn on top, and replace earlier ones with the same id. */
export function mergeFeatures(
  featuresList: readonly OptionalMapFeatures[],
): Required<MapFeatures> {
  const parts = compact(featuresList);
  return {
    polygons: keepLastById(parts.flatMap(part => part.polygons ?? [])),
    polylines: keepLastById(parts.flatMap(part => part.polylines ?? [])),
    markers: keepLastById(parts.flatMap(part => part.markers ?? [])),
  };
}

/** `color` is #RRGGBB and `opacity` is in [0, 1]. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export function createMarker(
  target: MarkerTarget,
  point: LonLat,
  content: MarkerContent,
  accessibilityLabel: string,
): FeatureMarker {
  const size = getMarkerSize(content);
  return {
    id: Object.values(target).join(':'),
    target,
    point,
    content,
    accessibilityLabel,
    ...size,
    anchor: {
      x: MARKER_SIZE_PX / 2 / size.widthPx,
      y: content.shape === 'badge' && content.isPin ? 1 : 0.5,
    },
  };
}

/** Puts a wider line underneath, so that `line` reads on both imagery and charts. */
export function addLineCasing(
  line: MapPolyline,
  casingColor: string = MAP_COLORS.darkCasing,
): MapPolyline[] {
  return [
    {
      id: `${line.id}:casing`,
      points: line.points,
      color: casingColor,
      width: getCasingWidth(line.width),
    },
    line,
  ];
}

export function addPolygonCasing(polygon: MapPolygon): MapPolygon[] {
  return [
    {
      ...polygon,
      id: `${polygon.id}:casing`,
      strokeColor: MAP_COLORS.darkCasing,
      strokeWidth: getCasingWidth(polygon.strokeWidth),
    },
    { ...polygon, fillColor: TRANSPARENT },
  ];
}
