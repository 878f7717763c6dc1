import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  createThemedStyles,
  RADIUS,
  SIZES,
  SPACING,
  useTheme,
  type Tone,
} from '../../../theme';

interface CardProps {
  /** Colours the status edge; without it the card has none. */
  tone?: Tone;
  /** Raised, for use over the map. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ tone, isFloating = false, style, children }: CardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        tone && [styles.statusEdge, { borderLeftColor: colors[tone] }],
        isFloating && styles.floating,
        style,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  card: {
    gap: SPACING.gap,
    padding: SPACING.md,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.section,
  },
  statusEdge: { borderLeftWidth: SIZES.statusEdge },
  floating: { boxShadow: floatingShadow },
}));
