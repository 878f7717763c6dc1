import type { TileLayerName } from '@swathline/domain';
import { compact } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { SegmentedControl } from '../ui';
import { getVisibleBounds } from './camera';
import { describeTileProblem } from './describeTileProblem';
import { MapButtons } from './MapButtons';
import { MapCanvas } from './MapCanvas';
import { MapCaptions } from './MapCaptions';
import { MapOverlay } from './MapOverlay';
import type { MapViewProps } from './MapViewProps';
import { TILE_LAYER_OPTIONS } from './tileLayerOptions';
import { useFallbackBounds } from './useFallbackBounds';
import { useLayerName } from './useLayerName';
import { useMapCamera } from './useMapCamera';
import { useMapLayout } from './useMapLayout';
import { useOperationFeatures } from './useOperationFeatures';
import { useOwnPositionFeatures } from './useOwnPositionFeatures';
import { useTileLayer } from './useTileLayer';

/** The app's map. It fills the space that its parent leaves. */
export function MapView({
  controls = 'regular',
  hasLayerToggle = controls !== 'none',
  showsOwnPosition = true,
  ...props
}: MapViewProps) {
  const styles = useStyles();
  const [layerName, setLayerName] = useLayerName(props.initialLayerName);
  const layout = useMapLayout({
    buttonSize: controls === 'none' ? null : controls,
    hasLayerToggle,
  });
  const { size, insets } = layout;
  const ownPosition = useOwnPositionFeatures(showsOwnPosition);
  // The bounds of no points are infinite.
  const fitBounds = props.fitBounds?.every(Number.isFinite)
    ? props.fitBounds
    : null;
  const fallbackBounds = useFallbackBounds(
    !fitBounds,
    ownPosition.point,
    layerName,
  );
  const view = useMapCamera({
    bounds: fitBounds ?? fallbackBounds,
    fitKey: props.fitKey ?? String(fitBounds),
    size,
    insets,
    ownPoint: ownPosition.point,
    initialMode: props.startsFollowing ? 'follow' : 'fit',
  });
  const tiles = useTileLayer(layerName, view.viewport);
  const operation = useOperationFeatures(
    props.operationLayer ? view.viewport : null,
    props.operationLayer,
  );
  const reportUncoveredBounds = useEffectEvent(() => {
    if (view.viewport && size) {
      props.onUncoveredBoundsChange?.(
        getVisibleBounds(view.viewport, size, insets),
      );
    }
  });
  const layoutKey = JSON.stringify([size, insets]);
  useEffect(() => reportUncoveredBounds(), [view.viewport, layoutKey]);
  const notices = compact([
    view.mode === 'follow' &&
      !ownPosition.point &&
      'Waiting for your position.',
    operation.isTruncated && 'Zoom in to see every field and hazard.',
    tiles.problem && describeTileProblem(tiles.problem, layerName),
  ]);

  return (
    <View testID="mapFrame" style={styles.map} onLayout={layout.onMapLayout}>
      {size && view.camera && (
        <MapCanvas
          features={[
            operation.features,
            ...(props.isOwnPositionBelowFeatures
              ? [ownPosition.features, ...props.features]
              : [...props.features, ownPosition.features]),
          ]}
          tileLayer={tiles.tileLayer}
          camera={view.camera}
          frame={{ camera: view.viewport ?? view.camera, size, insets }}
          isInteractive={controls !== 'none'}
          onUserPan={view.releaseCamera}
          onViewportChange={viewport => {
            view.handleViewportChange(viewport);
            props.onViewportChange?.(viewport);
          }}
          onPress={point => {
            view.stopFitting();
            props.onPress?.(point, operation.findFieldIdAt(point));
          }}
          onMarkerPress={props.onMarkerPress}
          onMarkerDragEnd={(target, point) => {
            view.stopFitting();
            props.onMarkerDragEnd?.(target, point);
          }}
        />
      )}
      {props.renderFrame?.(insets)}
      <MapOverlay
        header={props.header}
        footer={props.footer}
        onHeaderLayout={layout.onHeaderLayout}
        onFooterLayout={layout.onFooterLayout}
        layerToggle={
          hasLayerToggle && (
            <SegmentedControl<TileLayerName>
              isFloating
              label="Map layer"
              options={TILE_LAYER_OPTIONS}
              value={layerName}
              onChange={setLayerName}
            />
          )
        }
        buttons={
          layout.buttonLayout && (
            <MapButtons
              layout={layout.buttonLayout}
              view={view}
              fitLabel={props.fitLabel ?? 'Show everything'}
              onFitPress={() => {
                view.showBounds();
                props.onFitPress?.();
              }}
              canFollow={showsOwnPosition}
            />
          )
        }
        captions={<MapCaptions notices={notices} layerInfo={tiles.info} />}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.border },
}));
