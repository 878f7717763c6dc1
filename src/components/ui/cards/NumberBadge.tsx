import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, useTheme, type Tone } from '../../../theme';
import { AppText } from '../AppText';

interface NumberBadgeProps {
  number: number;
  tone?: Tone;
}

export function NumberBadge({ number, tone = 'primary' }: NumberBadgeProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[tone] }]}>
      <AppText variant="label" color="onTone" maxFontSizeMultiplier={1.3}>
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
