import { View } from 'react-native';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { createThemedStyles, SPACING } from '../../theme';
import { IconLabel } from '../ui';

export function ConnectivityBanner() {
  const styles = useStyles();
  const isOnline = useSyncStatus(status => status.isOnline);
  return isOnline ? null : (
    <View role="status" aria-live="polite" style={styles.banner}>
      <IconLabel
        icon="signal-off"
        color="secondary"
        label="No signal. You can keep working."
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  banner: {
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    backgroundColor: tints.neutral.background,
  },
}));
