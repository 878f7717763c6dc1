import { StyleSheet, View } from 'react-native';
import { useLocationProblem } from '../../hooks/useOwnPosition';
import { usePermission } from '../../hooks/usePermission';
import { SIZES, SPACING } from '../../theme';
import { describePermissionProblem } from '../permissions/permissionTexts';
import { IconButton, useToast } from '../ui';
import type { MapCameraControls } from './useMapCamera';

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
  view: MapCameraControls;
  fitLabel: string;
  onFitPress(): void;
  canFollow: boolean;
}

function FollowButton({
  layout,
  view,
}: Pick<MapButtonsProps, 'layout' | 'view'>) {
  const { ensurePermission, openSettings } = usePermission('location');
  const locationProblem = useLocationProblem();
  const showToast = useToast();
  const isFollowing = view.mode === 'follow';

  async function startFollowing(): Promise<void> {
    if (locationProblem === 'servicesDisabled') {
      const { message } = describePermissionProblem('location', 'unavailable');
      showToast({
        message,
        tone: 'warning',
        actionLabel: 'Open settings',
        onAction: openSettings,
      });
    } else if (await ensurePermission()) {
      view.followOwnPosition();
    }
  }

  return (
    <IconButton
      icon="crosshairs-gps"
      label={isFollowing ? 'Stop following me' : 'Follow me'}
      variant={isFollowing ? 'filled' : 'floating'}
      size={layout.size}
      onPress={isFollowing ? view.releaseCamera : startFollowing}
    />
  );
}

export function MapButtons({
  layout,
  view,
  fitLabel,
  onFitPress,
  canFollow,
}: MapButtonsProps) {
  const appearance = { variant: 'floating', size: layout.size } as const;
  return (
    <View style={[styles.group, layout.columnCount > 1 && styles.twoColumns]}>
      <View style={styles.group}>
        {canFollow && <FollowButton layout={layout} view={view} />}
        <IconButton
          {...appearance}
          icon="fit-to-screen-outline"
          label={fitLabel}
          onPress={onFitPress}
        />
      </View>
      <View style={styles.group}>
        <IconButton
          {...appearance}
          icon="plus"
          label="Zoom in"
          onPress={() => view.changeZoom(1)}
        />
        <IconButton
          {...appearance}
          icon="minus"
          label="Zoom out"
          onPress={() => view.changeZoom(-1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm, pointerEvents: 'box-none' },
  twoColumns: { flexDirection: 'row' },
});
