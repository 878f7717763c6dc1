import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { RADIUS, SIZES } from '../../theme';
import { PressableSurface, StatusPill } from '../ui';
import { summarizeSyncStatus } from './summarizeSyncStatus';

/** For the right slot of a tab's title bar. Opens the sync screen. */
export function SyncBadge() {
  const navigation = useAppNavigation();
  const summary = useSyncStatus(useShallow(summarizeSyncStatus));
  return (
    <PressableSurface
      aria-label={`Sync status: ${summary.label}`}
      onPress={() => navigation.navigate('SyncStatus')}
      style={styles.badge}
    >
      <StatusPill {...summary} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    borderRadius: RADIUS.card,
  },
});
