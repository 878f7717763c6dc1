import type { Bounds, LonLat } from '@swathline/domain';
import type { ReactElement } from 'react';

/** Tiles are read only from device files: `<directoryPath>/z/x/y`, without an extension. */
export interface MapTileLayer {
  /** FileStorage path. */
  directoryPath: string;
  /** Above this zoom, and where a tile is missing, an ancestor up to three levels higher is scaled. Otherwise the map is grey. */
  maxNativeZoom: number;
  /** A change makes the renderer read the files again. */
  revision: number;
}

export interface MapPolygon {
  id: string;
  /** The outer ring, then the holes. */
  rings: LonLat[][];
  strokeColor: string;
  strokeWidth: number;
  fillColor: string;
}

export interface MapPolyline {
  id: string;
  points: LonLat[];
  color: string;
  width: number;
  isDashed?: boolean;
}

export interface MapMarker<Content> {
  id: string;
  point: LonLat;
  /** JSON-serialisable input of `renderMarker`; the marker is redrawn when it changes. */
  content: Content;
  widthPx: number;
  heightPx: number;
  /** The position of `point` within the marker, as fractions; the centre by default. */
  anchor?: { x: number; y: number };
  accessibilityLabel: string;
  isDraggable?: boolean;
}

/** Drawn in order: tiles, polygons, polylines, markers; within a list, later items are on top. */
export interface MapScene<Content> {
  tileLayer: MapTileLayer | null;
  polygons: MapPolygon[];
  polylines: MapPolyline[];
  markers: MapMarker<Content>[];
}

/** Web Mercator zoom, fractional, for 256 px tiles in density-independent pixels. North is always up. */
export interface MapCamera {
  center: LonLat;
  zoom: number;
}

export interface MapViewport extends MapCamera {
  bounds: Bounds;
}

export interface MapRendererProps<Content> {
  scene: MapScene<Content>;
  /** The view moves whenever this is a new object, and is otherwise free to pan. */
  camera: MapCamera;
  renderMarker(content: Content): ReactElement;
  /** Called once the map is laid out, and after each movement ends. */
  onViewportChange(viewport: MapViewport): void;
  onUserPan?(): void;
  /** Called for a press anywhere except on a marker, polygons included. */
  onPress?(point: LonLat): void;
  onMarkerPress?(markerId: string): void;
  onMarkerDragEnd?(markerId: string, point: LonLat): void;
}

/** Fills its parent view. */
export type MapRenderer = <Content>(
  props: MapRendererProps<Content>,
) => ReactElement;
