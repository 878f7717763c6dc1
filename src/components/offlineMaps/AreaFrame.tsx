import { StyleSheet, View } from 'react-native';
import { MAP_COLORS } from '../../theme';
import { applyOpacity } from '../map';
import type { MapInsets } from '../map/camera';

/** Outlines the part of the map inside `insets`, and dims the rest. */
export function AreaFrame({ top, right, bottom, left }: MapInsets) {
  const borderWidths = {
    borderTopWidth: top,
    borderRightWidth: right,
    borderBottomWidth: bottom,
    borderLeftWidth: left,
  };
  return (
    <View style={[StyleSheet.absoluteFill, styles.mask, borderWidths]}>
      <View style={styles.outline} />
    </View>
  );
}

const styles = StyleSheet.create({
  mask: {
    borderColor: applyOpacity(MAP_COLORS.darkCasing, 0.5),
    pointerEvents: 'none',
  },
  outline: { flex: 1, borderWidth: 3, borderColor: MAP_COLORS.lightCasing },
});
