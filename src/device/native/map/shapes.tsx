import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { PixelRatio } from 'react-native';
import type { MapPolygon, MapPolyline } from '../../map';
import { convertToLatLng } from './regions';
import type { MapDependencies } from './types';

const DASH_PATTERN = [8, 6];

interface ShapeProps<Shape> {
  dependencies: MapDependencies;
  shape: Shape;
  zIndex: number | undefined;
}

function PolygonShape({
  dependencies: { maps },
  shape,
  zIndex,
}: ShapeProps<MapPolygon>) {
  const [outerRing = [], ...holes] = shape.rings.map(ring =>
    ring.map(convertToLatLng),
  );
  // The Android SDK throws for an empty ring.
  return outerRing.length === 0 ? null : (
    <maps.Polygon
      coordinates={outerRing}
      holes={holes}
      strokeColor={shape.strokeColor}
      strokeWidth={shape.strokeWidth}
      fillColor={shape.fillColor}
      lineJoin="round"
      tappable={false}
      zIndex={zIndex}
    />
  );
}

function PolylineShape({
  dependencies: { maps, platform },
  shape,
  zIndex,
}: ShapeProps<MapPolyline>) {
  // Android measures dashes in physical pixels, draws them as dots with a round cap, and never clears a pattern.
  const dashScale = platform === 'android' ? PixelRatio.get() : 1;
  return shape.points.length < 2 ? null : (
    <maps.Polyline
      key={shape.isDashed ? 'dashed' : 'solid'}
      coordinates={shape.points.map(convertToLatLng)}
      strokeColor={shape.color}
      strokeWidth={shape.width}
      lineCap={shape.isDashed ? 'butt' : 'round'}
      lineDashPattern={
        shape.isDashed
          ? DASH_PATTERN.map(length => length * dashScale)
          : undefined
      }
      tappable={false}
      zIndex={zIndex}
    />
  );
}

// Compared by value: a scene is rebuilt for every location fix, and most of its shapes are unchanged.
export const NativePolygon = memo(PolygonShape, isEqual);
export const NativePolyline = memo(PolylineShape, isEqual);
