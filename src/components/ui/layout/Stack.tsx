import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '../../../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

export function Column({
  gap = 'gap',
  align,
  justify,
  isFlexible = false,
  style,
  ...viewProps
}: StackProps) {
  return (
    <View
      {...viewProps}
      style={[
        { gap: SPACING[gap], alignItems: align, justifyContent: justify },
        isFlexible && styles.flexible,
        style,
      ]}
    />
  );
}

export function Row({
  canWrap = false,
  style,
  ...stackProps
}: StackProps & { canWrap?: boolean }) {
  return (
    <Column
      gap="sm"
      align="center"
      {...stackProps}
      style={[styles.row, canWrap && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
