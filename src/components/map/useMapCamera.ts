import type { Bounds, LonLat } from '@swathline/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { MapCamera, MapViewport } from '../../device';
import {
  centerCamera,
  fitCamera,
  getFocusPoint,
  type MapInsets,
  type MapSize,
} from './camera';

const MIN_FOLLOW_ZOOM = 10;

/** fit: shows `bounds` through every layout change. follow: centres the own position. free: left to the user. */
type CameraMode = 'fit' | 'follow' | 'free';

interface MapCameraOptions {
  /** null while loading. */
  bounds: Bounds | null;
  /** A change returns a free camera to `bounds`. */
  fitKey: string;
  /** null before the first layout. */
  size: MapSize | null;
  insets: MapInsets;
  ownPoint: LonLat | null;
  initialMode: CameraMode;
}

export function useMapCamera({
  bounds,
  fitKey,
  size,
  insets,
  ownPoint,
  initialMode,
}: MapCameraOptions) {
  const [camera, setCamera] = useState<MapCamera | null>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [selection, setSelection] = useState({
    mode: initialMode,
    fitKey,
    requestCount: 0,
  });
  const mode =
    selection.mode === 'free' && selection.fitKey !== fitKey
      ? 'fit'
      : selection.mode;
  // Where the view is or is moving to, so that repeated zoom presses add up.
  const targetRef = useRef<MapCamera | null>(null);

  function setMode(nextMode: CameraMode): void {
    setSelection(({ requestCount }) => ({
      mode: nextMode,
      fitKey,
      requestCount: requestCount + 1,
    }));
  }

  function moveCamera(nextCamera: MapCamera): void {
    targetRef.current = nextCamera;
    setCamera(nextCamera);
  }

  function releaseCamera(): void {
    if (mode !== 'free') {
      setMode('free');
    }
  }

  const followedPoint = mode === 'follow' ? ownPoint : null;
  const applyMode = useEffectEvent(() => {
    if (!size || !bounds || mode === 'free') {
      return;
    }
    const fittedCamera = fitCamera(bounds, size, insets);
    const { zoom } = targetRef.current ?? fittedCamera;
    moveCamera(
      followedPoint ? centerCamera(followedPoint, zoom, insets) : fittedCamera,
    );
  });
  const modeInputsKey = JSON.stringify([
    mode,
    selection.requestCount,
    bounds,
    size,
    insets,
    followedPoint,
  ]);
  useEffect(() => applyMode(), [modeInputsKey]);

  return {
    camera,
    viewport,
    mode,
    releaseCamera,
    /** Keeps an edit from moving the map under the finger. */
    stopFitting(): void {
      if (mode === 'fit') {
        setMode('free');
      }
    },
    showBounds: () => setMode('fit'),
    followOwnPosition(): void {
      const target = targetRef.current;
      targetRef.current = target && {
        ...target,
        zoom: Math.max(target.zoom, MIN_FOLLOW_ZOOM),
      };
      setMode('follow');
    },
    changeZoom(levelCount: number): void {
      const target = targetRef.current;
      if (!target) {
        return;
      }
      if (!followedPoint) {
        releaseCamera();
      }
      moveCamera(
        centerCamera(
          followedPoint ?? getFocusPoint(target, insets),
          target.zoom + levelCount,
          insets,
        ),
      );
    },
    handleViewportChange(nextViewport: MapViewport): void {
      // A movement that a zoom press interrupts still ends at the old zoom.
      const isZoomUnchanged =
        viewport && Math.abs(viewport.zoom - nextViewport.zoom) < 0.01;
      targetRef.current = {
        center: nextViewport.center,
        zoom:
          isZoomUnchanged && targetRef.current
            ? targetRef.current.zoom
            : nextViewport.zoom,
      };
      setViewport(nextViewport);
    },
  };
}

export type MapCameraControls = ReturnType<typeof useMapCamera>;
