import { useState } from 'react';
import { View } from 'react-native';
import type { MapMarker, MapRendererProps } from '../../map';
import { convertToLatLng, convertToLonLat } from './regions';
import type { MapDependencies } from './types';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface NativeMarkerProps<Content> extends Pick<
  MapRendererProps<Content>,
  'renderMarker' | 'onMarkerPress' | 'onMarkerDragEnd'
> {
  dependencies: MapDependencies;
  marker: MapMarker<Content>;
  zIndex: number;
}

export function NativeMarker<Content>({
  dependencies: { maps },
  marker,
  zIndex,
  renderMarker,
  onMarkerPress,
  onMarkerDragEnd,
}: NativeMarkerProps<Content>) {
  const {
    id,
    content,
    widthPx: width,
    heightPx: height,
    anchor = CENTER_ANCHOR,
  } = marker;
  const [dragCount, setDragCount] = useState(0);
  return (
    <maps.Marker
      // A remount returns the marker to marker.point after a refused drag; an iOS marker never shrinks without one.
      key={`${dragCount}:${width}:${height}`}
      coordinate={convertToLatLng(marker.point)}
      // Android reads anchor, and iOS reads centerOffset.
      anchor={anchor}
      centerOffset={{
        x: (0.5 - anchor.x) * width,
        y: (0.5 - anchor.y) * height,
      }}
      draggable={marker.isDraggable}
      zIndex={zIndex}
      onPress={() => onMarkerPress?.(id)}
      onDragEnd={({ nativeEvent }) => {
        setDragCount(count => count + 1);
        onMarkerDragEnd?.(id, convertToLonLat(nativeEvent.coordinate));
      }}
    >
      {/* Android rasterizes the marker only for a few frames after this view's layout, so new content remounts it. */}
      <View
        key={JSON.stringify(content)}
        collapsable={false}
        accessible
        role="button"
        aria-label={marker.accessibilityLabel}
        style={{ width, height }}
      >
        {renderMarker(content)}
      </View>
    </maps.Marker>
  );
}
