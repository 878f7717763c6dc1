import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  RADIUS,
  SIZES,
  SPACING,
  useTheme,
  type ColorName,
  type Theme,
  type Tone,
} from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableSurface } from './PressableSurface';

export type ButtonVariant = 'filled' | 'outlined' | 'text';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  tone?: Tone;
  /** large is 52 px high, for footers and for use in flight. */
  size?: 'regular' | 'large';
  icon?: IconName;
  disabled?: boolean;
  isLoading?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function getButtonAppearance(
  { colors }: Theme,
  variant: ButtonVariant,
  tone: Tone,
  disabled: boolean,
): { foreground: ColorName; surface: ViewStyle } {
  if (variant === 'filled') {
    const fill = disabled ? colors.inset : colors[tone];
    return {
      foreground: disabled ? 'muted' : 'onTone',
      surface: { backgroundColor: fill },
    };
  }
  const outline = {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: disabled ? colors.border : colors[tone],
  };
  return {
    foreground: disabled ? 'muted' : tone,
    surface: variant === 'outlined' ? outline : {},
  };
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'primary',
  size = 'regular',
  icon,
  disabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const theme = useTheme();
  const { foreground, surface } = getButtonAppearance(
    theme,
    variant,
    tone,
    disabled,
  );
  return (
    <PressableSurface
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        size === 'large' && styles.large,
        variant === 'text' && styles.textVariant,
        surface,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={theme.colors[foreground]} />
      ) : (
        icon && <Icon name={icon} color={foreground} />
      )}
      <AppText
        variant={size === 'large' ? 'bodyStrong' : 'label'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  large: { minHeight: SIZES.largeTouchTarget },
  textVariant: { paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1 },
});
