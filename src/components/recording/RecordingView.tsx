import { formatAcres, formatNumber } from '@swathline/domain';
import { clamp } from 'es-toolkit';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import type { Recording } from '../../services/recording/Recording';
import { SPACING } from '../../theme';
import { SafeAreaOverride, Screen, StatusPill } from '../ui';
import { GpsStatusLine } from './GpsStatusLine';
import { RecordingFooter } from './RecordingFooter';
import { RecordingMap } from './RecordingMap';
import { RecordingStats } from './RecordingStats';
import { SprayToggle } from './SprayToggle';
import { useIsInterrupted } from './useIsInterrupted';
import { useKeepAwake } from './useKeepAwake';

const MIN_TOGGLE_HEIGHT = 72;
const MAX_TOGGLE_HEIGHT = 240;
/** In portrait, the toggle gets half of the window's height above this. */
const RESERVED_HEIGHT = 440;
/** Above this, the stats follow the toggle, because they would push it out of the panel's viewport. */
const MAX_STATS_FIRST_FONT_SCALE = 1.3;

/** The controls sit under the map, or beside it in landscape. A rotation keeps the map mounted. */
export function RecordingView({ recording }: { recording: Recording }) {
  const { prefill, track } = recording.draft;
  const { width, height, fontScale } = useWindowDimensions();
  const isLandscape = width > height;
  const areStatsFirst = fontScale <= MAX_STATS_FIRST_FONT_SCALE;
  const isInterrupted = useIsInterrupted(recording);
  const swathText = track.swathWidthFt
    ? `${formatNumber(track.swathWidthFt, 1, 0)} ft swath`
    : 'No swath width in your profile';
  useKeepAwake();

  return (
    <Screen isScrollable={false}>
      <View style={[styles.fill, isLandscape && styles.row]}>
        <SafeAreaOverride bottom={isLandscape ? undefined : 0}>
          <Screen
            title={prefill.subject.fieldName}
            subtitle={`${formatAcres(prefill.subject.fieldAcres)} · ${swathText}`}
            right={
              isInterrupted ? (
                <StatusPill tone="warning" icon="pause" label="Interrupted" />
              ) : (
                <StatusPill tone="danger" icon="record" label="Recording" />
              )
            }
            isScrollable={false}
          >
            <RecordingMap recording={recording} />
          </Screen>
        </SafeAreaOverride>
        <View style={isLandscape ? styles.sidePanel : styles.bottomPanel}>
          <ScrollView contentContainerStyle={styles.controls}>
            {areStatsFirst && <RecordingStats recording={recording} />}
            <SprayToggle
              recording={recording}
              minHeight={clamp(
                (height - RESERVED_HEIGHT) / 2,
                MIN_TOGGLE_HEIGHT,
                MAX_TOGGLE_HEIGHT,
              )}
            />
            <GpsStatusLine recording={recording} />
            {!areStatsFirst && <RecordingStats recording={recording} />}
          </ScrollView>
          <RecordingFooter draft={recording.draft} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  sidePanel: { width: '44%', minWidth: 320, maxWidth: 420 },
  bottomPanel: { maxHeight: '60%' },
  controls: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.gap,
  },
});
