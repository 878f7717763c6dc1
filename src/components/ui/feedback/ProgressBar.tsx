import { View } from 'react-native';
import {
  createThemedStyles,
  RADIUS,
  useTheme,
  type Tone,
} from '../../../theme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** An integer from 0 to 100. */
  percent: number;
  tone?: Tone;
}

export function ProgressBar({
  label,
  percent,
  tone = 'primary',
}: ProgressBarProps) {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[tone];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  fill: { height: 8 },
}));
