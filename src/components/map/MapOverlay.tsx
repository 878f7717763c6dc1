import type { ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '../../theme';

export const OVERLAY_PADDING_PX = SPACING.gap;

interface MapOverlayProps {
  header?: ReactNode;
  footer?: ReactNode;
  layerToggle: ReactNode;
  buttons: ReactNode;
  captions: ReactNode;
  /** The height includes the padding at that edge of the map. */
  onHeaderLayout(event: LayoutChangeEvent): void;
  onFooterLayout(event: LayoutChangeEvent): void;
}

/** Arranges everything that floats over the map. Touches between the controls reach the map. */
export function MapOverlay({
  header,
  footer,
  layerToggle,
  buttons,
  captions,
  onHeaderLayout,
  onFooterLayout,
}: MapOverlayProps) {
  const paddingBottom = Math.max(
    useSafeAreaInsets().bottom,
    footer ? OVERLAY_PADDING_PX : 0,
  );
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View
        onLayout={onHeaderLayout}
        style={[styles.slot, Boolean(header) && styles.header]}
      >
        {header}
      </View>
      <View style={styles.middle}>
        <View style={styles.leftColumn}>
          <View style={styles.toggleRow}>{layerToggle}</View>
          {captions}
        </View>
        {buttons}
      </View>
      <View onLayout={onFooterLayout} style={[styles.slot, { paddingBottom }]}>
        {footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { paddingHorizontal: OVERLAY_PADDING_PX, pointerEvents: 'box-none' },
  slot: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.dialogWidth,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  header: { flexShrink: 0, paddingTop: OVERLAY_PADDING_PX },
  middle: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingTop: OVERLAY_PADDING_PX,
    paddingBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
  leftColumn: {
    flex: 1,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  toggleRow: { flexDirection: 'row', pointerEvents: 'box-none' },
});
