import { useWindowDimensions, View } from 'react-native';
import {
  createThemedStyles,
  RADIUS,
  SIZES,
  SPACING,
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
const COMPACT_CHARACTER_WIDTH = 10.5;

export function StatTiles({ stats }: { stats: readonly Stat[] }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const maxValueLength = Math.max(...stats.map(stat => stat.value.length));
  const isCompact = useWindowDimensions().width < 375 || maxValueLength > 6;
  const minColumnWidth =
    Math.max(maxValueLength, 6) * COMPACT_CHARACTER_WIDTH + 2 * TILE_PADDING;
  return (
    <EqualColumns minColumnWidth={minColumnWidth - SPACING.xs}>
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
          <AppText
            variant={isCompact ? 'heading' : 'title'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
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
