import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../theme';
import { IconButton } from '../ui';
import type { CameraMode } from './useMapCamera';

const BUTTON_COUNT = 4;

export interface MapButtonLayout {
  size: 'regular' | 'large';
  columnCount: number;
  widthPx: number;
}

/** One column where `availableHeightPx` allows it, otherwise two. */
export function getMapButtonLayout(
  size: MapButtonLayout['size'],
  availableHeightPx: number,
): MapButtonLayout {
  const pitchPx =
    (size === 'large' ? SIZES.largeTouchTarget : SIZES.touchTarget) +
    SPACING.sm;
  const columnCount =
    availableHeightPx + SPACING.sm >= BUTTON_COUNT * pitchPx ? 1 : 2;
  return { size, columnCount, widthPx: columnCount * pitchPx - SPACING.sm };
}

interface MapButtonsProps {
  layout: MapButtonLayout;
  mode: CameraMode;
  fitLabel: string;
  onZoom(levelCount: number): void;
  onFit?(): void;
  onToggleFollow?(): void;
}

export function MapButtons({
  layout: { size, columnCount },
  mode,
  fitLabel,
  onZoom,
  onFit,
  onToggleFollow,
}: MapButtonsProps) {
  const isFollowing = mode === 'follow';
  return (
    <View style={[styles.group, columnCount > 1 && styles.twoColumns]}>
      <View style={styles.group}>
        <IconButton
          icon="plus"
          label="Zoom in"
          variant="floating"
          size={size}
          onPress={() => onZoom(1)}
        />
        <IconButton
          icon="minus"
          label="Zoom out"
          variant="floating"
          size={size}
          onPress={() => onZoom(-1)}
        />
      </View>
      <View style={styles.group}>
        {onToggleFollow && (
          <IconButton
            icon="crosshairs-gps"
            label={isFollowing ? 'Stop following me' : 'Follow me'}
            variant={isFollowing ? 'filled' : 'floating'}
            size={size}
            onPress={onToggleFollow}
          />
        )}
        {onFit && (
          <IconButton
            icon="fit-to-screen-outline"
            label={fitLabel}
            variant="floating"
            size={size}
            onPress={onFit}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm, pointerEvents: 'box-none' },
  twoColumns: { flexDirection: 'row-reverse' },
});
