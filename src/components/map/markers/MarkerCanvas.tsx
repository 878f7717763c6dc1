import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { MARKER_SIZE_PX } from './markerContent';

const VIEW_BOX = `${-MARKER_SIZE_PX / 2} ${-MARKER_SIZE_PX / 2} ${MARKER_SIZE_PX} ${MARKER_SIZE_PX}`;

interface MarkerCanvasProps {
  /** SVG elements, with the origin in the middle of the marker. */
  children: ReactNode;
  rotationDeg?: number;
}

export function MarkerCanvas({ children, rotationDeg = 0 }: MarkerCanvasProps) {
  return (
    <View
      style={[styles.canvas, { transform: [{ rotate: `${rotationDeg}deg` }] }]}
    >
      <Svg width={MARKER_SIZE_PX} height={MARKER_SIZE_PX} viewBox={VIEW_BOX}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {
    width: MARKER_SIZE_PX,
    height: MARKER_SIZE_PX,
  },
});
