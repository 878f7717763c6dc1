import { StyleSheet, View } from 'react-native';
import type { MapRendererProps } from '../../map';
import { NativeMarker } from './NativeMarker';
import { convertToLonLat } from './regions';
import { NativePolygon, NativePolyline } from './shapes';
import { TileOverlays } from './TileOverlays';
import type { MapDependencies, ViewSize } from './types';
import { useNativeCamera } from './useNativeCamera';

// zIndex must increase in child order: React Native otherwise removes and inserts the views to sort them.
const FIRST_POLYLINE_Z_INDEX = 100_000;
const FIRST_MARKER_Z_INDEX = 200_000;

interface NativeMapProps<Content> extends MapRendererProps<Content> {
  dependencies: MapDependencies;
  size: ViewSize;
}

export function NativeMap<Content>(props: NativeMapProps<Content>) {
  const { dependencies, scene, onPress, onUserPan } = props;
  const { maps, platform } = dependencies;
  const MapView = maps.default;
  const { mapRef, cameraProps, isReady } = useNativeCamera({
    ...props,
    platform,
  });
  // MapKit has no z-index for shapes.
  const getShapeZIndex = (index: number) =>
    platform === 'android' ? index : undefined;

  return (
    <>
      <MapView
        ref={mapRef}
        {...cameraProps}
        style={StyleSheet.absoluteFill}
        mapType={platform === 'android' ? 'none' : 'standard'}
        rotateEnabled={false}
        pitchEnabled={false}
        showsCompass={false}
        showsMyLocationButton={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        // iOS never sets isGesture in region events.
        onPanDrag={onUserPan && (() => onUserPan())}
        onPress={({ nativeEvent }) => {
          // marker-press bubbles to the map, as do polygon-press and polyline-press on iOS,
          // where the map's own press event follows them.
          if (!nativeEvent.action?.endsWith('-press')) {
            onPress?.(convertToLonLat(nativeEvent.coordinate));
          }
        }}
      >
        <TileOverlays dependencies={dependencies} tileLayer={scene.tileLayer} />
        {scene.polygons.map((polygon, index) => (
          <NativePolygon
            key={polygon.id}
            dependencies={dependencies}
            shape={polygon}
            zIndex={getShapeZIndex(index)}
          />
        ))}
        {scene.polylines.map((polyline, index) => (
          <NativePolyline
            key={polyline.id}
            dependencies={dependencies}
            shape={polyline}
            zIndex={getShapeZIndex(FIRST_POLYLINE_Z_INDEX + index)}
          />
        ))}
        {scene.markers.map((marker, index) => (
          <NativeMarker
            key={marker.id}
            dependencies={dependencies}
            marker={marker}
            zIndex={FIRST_MARKER_Z_INDEX + index}
            renderMarker={props.renderMarker}
            onMarkerPress={props.onMarkerPress}
            onMarkerDragEnd={props.onMarkerDragEnd}
          />
        ))}
      </MapView>
      {/* The library mounts no overlay until the map is ready, and the vendor's base map would show. */}
      {!isReady && <View style={styles.placeholder} />}
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { position: 'absolute', inset: 0, backgroundColor: '#9CA3AF' },
});
