import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, useTheme, type Tone } from '../../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon, type IconName } from '../Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message?: string;
  tone?: Tone;
  actionLabel?: string;
  onAction?(): void;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  actionLabel,
  onAction,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconDisc icon={icon} tone={tone} size={72} />
      <AppText variant="heading" align="center" style={styles.spaced}>
        {title}
      </AppText>
      {message ? (
        <AppText color="muted" align="center">
          {message}
        </AppText>
      ) : null}
      {actionLabel && onAction ? (
        <Button
          variant="outlined"
          label={actionLabel}
          onPress={onAction}
          style={styles.spaced}
        />
      ) : null}
    </View>
  );
}

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone = 'primary', size = 44 }: IconDiscProps) {
  const tint = useTheme().tints[tone];
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: tint.background },
      ]}
    >
      <Icon name={icon} size={size / 2} colorValue={tint.foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: 380,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xl,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  spaced: { marginTop: SPACING.sm },
});
