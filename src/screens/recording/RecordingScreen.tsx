import { useEffect, useState } from 'react';
import { RecordingCapped } from '../../components/recording/RecordingCapped';
import { RecordingNotStarted } from '../../components/recording/RecordingNotStarted';
import { RecordingView } from '../../components/recording/RecordingView';
import { useRecorderState } from '../../components/recording/useRecorderState';
import { useStartRecording } from '../../components/recording/useStartRecording';
import { LoadingState, Screen } from '../../components/ui';
import type { MemberScreenProps } from '../../navigation/useAppNavigation';
import type { JobFieldKey } from '../../repositories/recordDraftRepository';

export function RecordingScreen({ route }: MemberScreenProps<'Recording'>) {
  const jobField = route.params;
  const { recording, cappedDraft, isTransitioning } = useRecorderState();
  const { run: start, isPending, errorMessage } = useStartRecording();
  const [attemptedJobField, setAttemptedJobField] = useState<JobFieldKey>();
  const [hasShownRecording, setHasShownRecording] = useState(false);
  if (recording && !hasShownRecording) {
    setHasShownRecording(true);
  }

  useEffect(() => {
    if (jobField) {
      void start(jobField).then(() => setAttemptedJobField(jobField));
    }
  }, [jobField, start]);

  if (recording) {
    return <RecordingView key={recording.draft.id} recording={recording} />;
  }
  const isStarting =
    isPending ||
    isTransitioning ||
    (jobField && jobField !== attemptedJobField);
  if (cappedDraft && !isStarting) {
    return <RecordingCapped draft={cappedDraft} onStart={start} />;
  }
  return isStarting ? (
    <Screen title="Recording">
      <LoadingState />
    </Screen>
  ) : (
    <RecordingNotStarted
      jobField={hasShownRecording ? undefined : jobField}
      errorMessage={errorMessage}
      onStart={start}
    />
  );
}
