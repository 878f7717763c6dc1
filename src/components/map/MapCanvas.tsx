import type { LonLat } from '@swathline/domain';
import { StyleSheet, View } from 'react-native';
import { useDeviceAdapters } from '../../context/DeviceAdaptersContext';
import type { MapRendererProps, MapTileLayer } from '../../device';
import type { MapFrame } from './camera';
import type { MapViewProps } from './MapViewProps';
import type { MarkerContent } from './markers/markerContent';
import { renderMarker } from './markers/renderMarker';
import { layOutMarkers } from './scene/layOutMarkers';
import { mergeFeatures } from './scene/mapFeatures';

interface MapCanvasProps
  extends
    Pick<MapViewProps, 'features' | 'onMarkerPress' | 'onMarkerDragEnd'>,
    Pick<
      MapRendererProps<MarkerContent>,
      'camera' | 'onPress' | 'onUserPan' | 'onViewportChange'
    > {
  tileLayer: MapTileLayer | null;
  frame: MapFrame;
  isInteractive: boolean;
}

export function MapCanvas({
  features,
  tileLayer,
  frame,
  isInteractive,
  onMarkerPress,
  onMarkerDragEnd,
  ...rendererProps
}: MapCanvasProps) {
  const { MapRenderer } = useDeviceAdapters();
  const { markers, ...shapes } = mergeFeatures(features);
  const scene = {
    ...shapes,
    markers: layOutMarkers(markers, frame),
    tileLayer,
  };

  const bindMarkerHandler =
    (handler: MapViewProps['onMarkerPress']) =>
    (markerId: string, point?: LonLat) => {
      const marker = scene.markers.find(({ id }) => id === markerId);
      if (marker) {
        handler?.(marker.target, point ?? marker.point);
      }
    };

  return (
    <View style={[StyleSheet.absoluteFill, !isInteractive && styles.inert]}>
      <MapRenderer
        {...rendererProps}
        scene={scene}
        renderMarker={renderMarker}
        onMarkerPress={onMarkerPress && bindMarkerHandler(onMarkerPress)}
        onMarkerDragEnd={bindMarkerHandler(onMarkerDragEnd)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
