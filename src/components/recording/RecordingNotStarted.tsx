import { useLocationProblem } from '../../hooks/useOwnPosition';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { JobFieldKey } from '../../repositories/recordDraftRepository';
import { LocationNotice } from '../map';
import { EmptyState, FooterButton, Screen } from '../ui';

interface RecordingNotStartedProps {
  jobField: JobFieldKey | undefined;
  errorMessage: string | undefined;
  onStart(jobField: JobFieldKey): void;
}

export function RecordingNotStarted({
  jobField,
  errorMessage,
  onStart,
}: RecordingNotStartedProps) {
  const navigation = useAppNavigation();
  const hasLocationProblem = useLocationProblem() !== null;
  if (!jobField) {
    return (
      <Screen title="Recording">
        <EmptyState
          icon="record-circle-outline"
          title="Nothing is being recorded"
          message="Open a job and tap Start recording."
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Recording"
      footer={
        <FooterButton
          label="Start recording"
          disabled={hasLocationProblem}
          onPress={() => onStart(jobField)}
        />
      }
    >
      <LocationNotice />
      <EmptyState
        icon="map-marker-off-outline"
        title="Recording has not started"
        message={
          errorMessage ?? 'You can still complete the field without a track.'
        }
        actionLabel="Complete without a track"
        onAction={() => navigation.replace('RecordForm', jobField)}
      />
    </Screen>
  );
}
