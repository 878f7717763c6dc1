import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type MapView from 'react-native-maps';
import type { MapViewProps } from 'react-native-maps';
import type { MapCamera, MapViewport } from '../../map';
import type { PlatformName } from '../types';
import {
  computeViewport,
  convertCameraToRegion,
  convertRegionToCamera,
  convertToLatLng,
} from './regions';
import type { ViewSize } from './types';

interface NativeCameraOptions {
  camera: MapCamera;
  size: ViewSize;
  platform: PlatformName;
  onViewportChange(viewport: MapViewport): void;
}

// Android takes a camera, because fitting a region throws while the native view has no size.
function convertToAndroidCamera({ center, zoom }: MapCamera) {
  return { center: convertToLatLng(center), zoom, heading: 0, pitch: 0 };
}

/** Moves the map when `camera` is a new object, keeps center and zoom when `size` changes, and reports each viewport. */
export function useNativeCamera({
  camera,
  size,
  platform,
  onViewportChange,
}: NativeCameraOptions) {
  const mapRef = useRef<MapView>(null);
  const currentCamera = useRef(camera);
  const [isReady, setIsReady] = useState(false);
  const [initialProps] = useState(() =>
    platform === 'android'
      ? { initialCamera: convertToAndroidCamera(camera) }
      : { initialRegion: convertCameraToRegion(camera, size) },
  );

  const reportViewport = () =>
    onViewportChange(computeViewport(currentCamera.current, size));
  const applyCurrentCamera = useEffectEvent(() => {
    if (platform === 'android') {
      mapRef.current?.setCamera(convertToAndroidCamera(currentCamera.current));
    } else {
      mapRef.current?.animateToRegion(
        convertCameraToRegion(currentCamera.current, size),
        0,
      );
    }
    // No native event follows when the map is already there.
    reportViewport();
  });

  useEffect(() => {
    currentCamera.current = camera;
  }, [camera]);
  useEffect(() => {
    if (isReady) {
      applyCurrentCamera();
    }
  }, [camera, size, isReady]);

  const cameraProps: MapViewProps = {
    ...initialProps,
    onMapReady: () => setIsReady(true),
    onRegionChangeComplete(region) {
      if (isReady && region.longitudeDelta !== 0) {
        currentCamera.current = convertRegionToCamera(region, size, platform);
        reportViewport();
      }
    },
  };
  return { mapRef, cameraProps, isReady };
}
