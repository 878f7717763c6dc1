import { sumBy } from 'es-toolkit';
import { useWindowDimensions, View } from 'react-native';
import {
  createThemedStyles,
  RADIUS,
  SIZES,
  SPACING,
  TYPOGRAPHY,
  useTheme,
  type Tone,
} from '../../../theme';
import { AppText } from '../AppText';
import { EqualColumns } from '../layout/EqualColumns';

export interface Stat {
  value: string;
  label: string;
  tone?: Tone;
}

const DEFAULT_TONES: readonly Tone[] = ['primary', 'info', 'success'];
const TILE_PADDING = 10;
const TILE_INSET = TILE_PADDING + SPACING.xs + 2;
const MAX_REGULAR_WIDTH_EM = 3.5;

/** An upper estimate for bold tabular text. */
function estimateWidthEm(text: string): number {
  return sumBy([...text], character => {
    if (/[ .,:]/.test(character)) {
      return 0.3;
    }
    return /[\da-z]/.test(character) ? 0.58 : 0.9;
  });
}

/** Tiles move to a further line before a value is cut short. */
export function StatTiles({ stats }: { stats: readonly Stat[] }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const widthEm = Math.max(
    3,
    ...stats.map(stat => estimateWidthEm(stat.value)),
  );
  const isCompact =
    useWindowDimensions().width < 375 || widthEm > MAX_REGULAR_WIDTH_EM;
  const variant = isCompact ? 'heading' : 'title';
  return (
    <EqualColumns
      minColumnWidth={widthEm * TYPOGRAPHY[variant].fontSize + TILE_INSET}
    >
      {stats.map(({ value, label, tone }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[
            styles.tile,
            {
              borderTopColor: colors[tone ?? DEFAULT_TONES[index] ?? 'neutral'],
            },
          ]}
        >
          <AppText variant={variant} numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </AppText>
          <AppText variant="caption" color="muted">
            {label}
          </AppText>
        </View>
      ))}
    </EqualColumns>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    paddingLeft: TILE_PADDING,
    paddingRight: SPACING.xs,
    paddingTop: 6,
    paddingBottom: SPACING.sm,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderTopWidth: SIZES.statusEdge,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
  },
}));
