import { useMemberServices } from '../../context/SessionContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type {
  JobFieldKey,
  RecordDraft,
} from '../../repositories/recordDraftRepository';
import { EmptyState, FooterButton, Screen } from '../ui';

interface RecordingCappedProps {
  draft: RecordDraft;
  onStart(jobField: JobFieldKey): void;
}

export function RecordingCapped({ draft, onStart }: RecordingCappedProps) {
  const navigation = useAppNavigation();
  const { trackRecorder } = useMemberServices();

  function openRecordForm() {
    navigation.replace('RecordForm', { draftId: draft.id });
    trackRecorder.dismissCapNotice();
  }

  return (
    <Screen
      title={draft.prefill.subject.fieldName}
      footer={
        <>
          <FooterButton
            variant="outlined"
            label="New recording"
            onPress={() => onStart(draft)}
          />
          <FooterButton label="Finish record" onPress={openRecordForm} />
        </>
      }
    >
      <EmptyState
        icon="timer-alert-outline"
        tone="warning"
        title="Recording stopped at 6 hours"
        message="The track is kept. Finish its record, or start a new recording to keep going."
      />
    </Screen>
  );
}
