import { StyleSheet, View } from 'react-native';
import { MAP_COLORS, RADIUS, SPACING } from '../../../theme';
import { AppText } from '../../ui';
import {
  COURSE_LABEL_HEIGHT_PX,
  type CourseLabelContent,
} from './markerContent';

export function CourseLabelMarker({ text, isAbovePoint }: CourseLabelContent) {
  return (
    <View style={[styles.frame, !isAbovePoint && styles.belowPoint]}>
      <View style={styles.label}>
        <AppText
          variant="label"
          allowFontScaling={false}
          numberOfLines={1}
          style={styles.text}
        >
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: COURSE_LABEL_HEIGHT_PX, alignItems: 'center' },
  belowPoint: { justifyContent: 'flex-end' },
  label: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: MAP_COLORS.lightCasing,
    backgroundColor: MAP_COLORS.directTo,
  },
  text: { color: MAP_COLORS.lightCasing },
});
