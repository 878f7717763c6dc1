import { formatAcres, joinDetails } from '@swathline/domain';
import { useMemberServices } from '../../context/SessionContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUseCase } from '../../hooks/useUseCase';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { RecordDraft } from '../../repositories/recordDraftRepository';
import { startRecording } from '../../usecases/startRecording';
import {
  FooterButton,
  IconButton,
  ScreenFooter,
  useActionSheet,
  useToast,
} from '../ui';
import { useDiscardDraft } from './useDiscardDraft';
import { useNextStops } from './useNextStops';

const MAX_NEXT_STOP_COUNT = 8;

export function RecordingFooter({ draft }: { draft: RecordDraft }) {
  const navigation = useAppNavigation();
  const { trackRecorder } = useMemberServices();
  const showActionSheet = useActionSheet();
  const showToast = useToast();
  const nextStops = useNextStops(draft);
  const start = useUseCase(startRecording);
  const close = useAsyncAction(() => trackRecorder.closeRecording());
  const discardDraft = useDiscardDraft(draft);
  const { fieldName } = draft.prefill.subject;

  async function stopRecording() {
    if ((await close.run()).isSuccess) {
      navigation.replace('RecordForm', { draftId: draft.id });
    }
  }

  async function chooseNextField() {
    const nextStop = await showActionSheet({
      title: 'Next field',
      subtitle: `The record of ${fieldName} waits for you on Today.`,
      actions: nextStops.slice(0, MAX_NEXT_STOP_COUNT).map(stop => ({
        value: stop,
        icon: 'record-circle-outline',
        label: stop.field.name,
        detail: joinDetails([
          `Stop ${stop.stopNumber}`,
          formatAcres(stop.progress.remainingAcres),
          stop.jobId !== draft.jobId && 'Another job: check the mix',
        ]),
      })),
    });
    if (nextStop) {
      await start.run(nextStop);
    }
  }

  async function chooseOtherAction() {
    const action = await showActionSheet({
      title: fieldName,
      actions: [
        {
          value: 'finishLater',
          icon: 'clipboard-clock-outline',
          label: 'Finish later',
          detail: 'Stops recording. The record waits for you on Today.',
        },
        {
          value: 'discard',
          icon: 'undo-variant',
          label: 'Started by mistake',
          isDestructive: true,
        },
      ],
    });
    if (action === 'finishLater' && (await close.run()).isSuccess) {
      showToast({ message: 'Track saved. Finish its record from Today.' });
      navigation.goBack();
    } else if (action === 'discard' && (await discardDraft())) {
      navigation.goBack();
    }
  }

  return (
    <ScreenFooter>
      <IconButton
        variant="outlined"
        size="large"
        icon="dots-horizontal"
        label="More actions"
        onPress={chooseOtherAction}
      />
      {nextStops.length > 0 && (
        <FooterButton
          variant="outlined"
          label="Next field"
          isLoading={start.isPending}
          onPress={chooseNextField}
        />
      )}
      <FooterButton
        variant="outlined"
        tone="danger"
        icon="stop"
        label="Stop"
        isLoading={close.isPending}
        onPress={stopRecording}
      />
    </ScreenFooter>
  );
}
