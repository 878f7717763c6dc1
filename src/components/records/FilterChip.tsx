import {
  createThemedStyles,
  RADIUS,
  SIZES,
  SPACING,
  useTheme,
  type Tone,
} from '../../theme';
import {
  AppText,
  Icon,
  PressableSurface,
  type IconName,
  type PressableSurfaceProps,
} from '../ui';

interface FilterChipProps extends Pick<
  PressableSurfaceProps,
  'onPress' | 'aria-label'
> {
  label: string;
  isActive: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  tone?: Tone;
  trailingIcon?: IconName;
}

export function FilterChip({
  label,
  isActive,
  role = 'button',
  tone = 'primary',
  trailingIcon,
  ...surfaceProps
}: FilterChipProps) {
  const styles = useStyles();
  const { colors, tints } = useTheme();
  const color =
    isActive || tone !== 'primary' ? tints[tone].foreground : colors.secondary;
  return (
    <PressableSurface
      {...surfaceProps}
      role={role}
      aria-checked={role === 'button' ? undefined : isActive}
      style={[
        styles.chip,
        isActive && {
          backgroundColor: tints[tone].background,
          borderColor: color,
        },
      ]}
    >
      <AppText
        variant="label"
        numberOfLines={1}
        style={[styles.label, { color }]}
      >
        {label}
      </AppText>
      {trailingIcon && (
        <Icon name={trailingIcon} size={18} colorValue={color} />
      )}
    </PressableSurface>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
    maxWidth: 260,
    paddingHorizontal: SPACING.gap,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
}));
