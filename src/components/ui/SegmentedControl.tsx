import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, RADIUS, SIZES, SPACING } from '../../theme';
import { AppText } from './AppText';
import { PressableSurface } from './PressableSurface';

export interface SelectOption<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** A raised card, for use over the map. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isFloating = false,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  // Above these scales, words break on a 320 px screen.
  const maxFontScale = options.length > 3 ? 1.15 : 1.4;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isFloating && styles.floating, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <PressableSurface
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            feedback="toggle"
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.fill, isSelected && styles.selectedFill]}>
              <AppText
                variant="label"
                color={isSelected ? 'onTone' : 'secondary'}
                align="center"
                maxFontSizeMultiplier={maxFontScale}
              >
                {option.label}
              </AppText>
            </View>
          </PressableSurface>
        );
      })}
    </View>
  );
}

const FILL_INSET = 3;

const useStyles = createThemedStyles(({ colors, tints, floatingShadow }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.card,
    backgroundColor: tints.neutral.background,
  },
  floating: { backgroundColor: colors.card, boxShadow: floatingShadow },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    padding: FILL_INSET,
    borderRadius: RADIUS.card,
  },
  fill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.card - FILL_INSET,
  },
  selectedFill: { backgroundColor: colors.primary },
}));
