import type { StyleProp, ViewStyle } from 'react-native';
import {
  createThemedStyles,
  RADIUS,
  SIZES,
  useTheme,
  type Tone,
} from '../../theme';
import { getButtonAppearance, type ButtonVariant } from './Button';
import { Icon, type IconName } from './Icon';
import { PressableSurface } from './PressableSurface';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers; not shown. */
  label: string;
  onPress(): void;
  /** floating is a raised card, for use over the map. */
  variant?: ButtonVariant | 'floating';
  tone?: Tone;
  size?: 'regular' | 'large';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'text',
  tone,
  size = 'regular',
  disabled = false,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  const buttonVariant = variant === 'floating' ? 'text' : variant;
  const { foreground, surface } = getButtonAppearance(
    useTheme(),
    buttonVariant,
    tone ?? 'primary',
    disabled,
  );
  const enabledColor = buttonVariant === 'text' && !tone ? 'text' : foreground;
  return (
    <PressableSurface
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        size === 'large' && styles.large,
        variant === 'floating' && styles.floating,
        surface,
        style,
      ]}
    >
      <Icon
        name={icon}
        size={24}
        color={disabled ? 'inputBorder' : enabledColor}
      />
    </PressableSurface>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
  large: { width: SIZES.largeTouchTarget, height: SIZES.largeTouchTarget },
  floating: { backgroundColor: colors.card, boxShadow: floatingShadow },
}));
