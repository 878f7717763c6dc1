import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useMemberServices } from '../../context/SessionContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useCurrentRouteName } from '../../navigation/useCurrentRouteName';
import type { Recording } from '../../services/recording/Recording';
import { SIZES, SPACING, useTheme } from '../../theme';
import { AppText, Icon, NoticeBanner, PressableSurface } from '../ui';
import { useElapsedText } from './useElapsedText';
import { useFixProblem } from './useFixProblem';
import { useIsInterrupted } from './useIsInterrupted';
import { useRecorderState } from './useRecorderState';

function OpenRecordingBar({ recording }: { recording: Recording }) {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const state = useStore(recording.store);
  const fixProblem = useFixProblem(recording);
  const isInterrupted = useIsInterrupted(recording);
  const elapsedText = useElapsedText(recording);
  const problem =
    (isInterrupted && 'Recording interrupted') ||
    (state.hasWriteFailure && 'Track not saved yet') ||
    (fixProblem && 'Recording without GPS');
  const label = `${problem || 'Recording'} · ${recording.draft.prefill.subject.fieldName}`;
  return (
    <PressableSurface
      aria-label={`${label}. Return to the recording`}
      onPress={() => navigation.navigate('Recording', undefined, { pop: true })}
      style={[
        styles.bar,
        { backgroundColor: problem ? colors.warning : colors.danger },
      ]}
    >
      <Icon name={problem ? 'alert' : 'record'} color="onTone" />
      <AppText
        variant="label"
        color="onTone"
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText variant="label" color="onTone">
        {isInterrupted ? 'Resume' : elapsedText}
      </AppText>
      <Icon name="chevron-right" color="onTone" />
    </PressableSurface>
  );
}

/** Above every other screen: the way back to an open recording, or the notice that one reached its limit. */
export function RecordingBar() {
  const { trackRecorder } = useMemberServices();
  const { recording, cappedDraft } = useRecorderState();
  if (useCurrentRouteName() === 'Recording') {
    return null;
  }
  if (recording) {
    return <OpenRecordingBar recording={recording} />;
  }
  return (
    cappedDraft && (
      <NoticeBanner
        tone="warning"
        title="Recording stopped at 6 hours"
        message={`The track of ${cappedDraft.prefill.subject.fieldName} is kept.`}
        onDismiss={() => trackRecorder.dismissCapNotice()}
        style={styles.notice}
      />
    )
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
  },
  label: { flex: 1 },
  notice: { borderRadius: 0 },
});
