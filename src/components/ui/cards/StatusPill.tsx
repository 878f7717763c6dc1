import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, useTheme, type Tone } from '../../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

export interface StatusPillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function StatusPill({ label, tone, icon }: StatusPillProps) {
  const tint = useTheme().tints[tone];
  return (
    <View style={[styles.pill, { backgroundColor: tint.background }]}>
      {icon && <Icon name={icon} size={14} colorValue={tint.foreground} />}
      <AppText
        variant="captionStrong"
        maxFontSizeMultiplier={1.4}
        style={[styles.label, { color: tint.foreground }]}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
