import {
  joinDetails,
  type RecordFormOutput,
  type RecordFormValues,
} from '@swathline/domain';
import { useWatch, type FieldErrors } from 'react-hook-form';
import { useDeviceAdapters } from '../../context/DeviceAdaptersContext';
import { useUseCase } from '../../hooks/useUseCase';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { OpenedRecordDraft } from '../../usecases/openRecordDraft';
import { saveRecord } from '../../usecases/saveRecord';
import { useDiscardDraft } from '../recording/useDiscardDraft';
import {
  Button,
  DraftStatusLabel,
  FooterButton,
  Row,
  Screen,
  useToast,
} from '../ui';
import { AppliedStep } from './AppliedStep';
import { DraftNotices } from './DraftNotices';
import { DraftTrackThumbnail } from './DraftTrackThumbnail';
import { EquipmentStep } from './EquipmentStep';
import { LastWeatherOffer } from './LastWeatherOffer';
import { PhotosStep } from './PhotosStep';
import { RecordStepColumns } from './RecordStepColumns';
import { useConfirmRecord } from './useConfirmRecord';
import { useFormPhotos } from './useFormPhotos';
import { useRecordDraftForm } from './useRecordDraftForm';
import { WeatherStep } from './WeatherStep';

export function RecordDraftForm(opened: OpenedRecordDraft) {
  const { draft } = opened;
  const { subject } = draft.prefill;
  const navigation = useAppNavigation();
  const { haptics } = useDeviceAdapters();
  const showToast = useToast();
  const { form, draftStatus, writeChanges, closeDraft } =
    useRecordDraftForm(opened);
  const photos = useFormPhotos(form, writeChanges);
  const isPartial = useWatch({ control: form.control, name: 'isPartial' });
  const confirmRecord = useConfirmRecord(draft.prefill);
  const save = useUseCase(saveRecord);
  const discardDraft = useDiscardDraft(draft);

  async function closeForm() {
    await closeDraft();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function submitRecord(output: RecordFormOutput) {
    const content = await confirmRecord(form.getValues(), output.content);
    if (
      content &&
      (await save.run(draft.id, { ...output, content })).isSuccess
    ) {
      haptics.playFeedback('success');
      showToast({ message: `Record saved for ${subject.fieldName}.` });
      await closeForm();
    }
  }

  // Submitting focuses an invalid text input; these two have none and may be scrolled out of view.
  function showUnfocusedError(errors: FieldErrors<RecordFormValues>) {
    const message = (errors.endTime ?? errors.productCorrections)?.message;
    if (typeof message === 'string') {
      showToast({ message, tone: 'danger' });
    }
  }

  return (
    <Screen
      title="Application record"
      subtitle={joinDetails([subject.fieldName, subject.customer])}
      right={<DraftStatusLabel status={draftStatus} />}
      footer={
        <FooterButton
          label={isPartial ? 'Save partial record' : 'Save and complete field'}
          isLoading={save.isPending}
          disabled={photos.isAdding}
          onPress={form.handleSubmit(submitRecord, showUnfocusedError)}
        />
      }
    >
      <DraftNotices {...opened} />
      <RecordStepColumns
        firstStep={
          <AppliedStep
            form={form}
            prefill={draft.prefill}
            thumbnail={<DraftTrackThumbnail draft={draft} />}
            note={
              draft.track?.pointCount ? undefined : 'No track: check the times'
            }
          />
        }
      >
        <WeatherStep form={form} offer={<LastWeatherOffer form={form} />} />
        <EquipmentStep form={form} method={subject.method} />
        <PhotosStep form={form} photoGrid={photos} />
      </RecordStepColumns>
      {draftStatus !== 'empty' && (
        <Row canWrap justify="space-between">
          <Button
            variant="text"
            icon="clipboard-clock-outline"
            label="Finish later"
            onPress={navigation.goBack}
          />
          <Button
            variant="text"
            tone="danger"
            label={draft.track ? 'Started by mistake' : 'Discard draft'}
            onPress={async () => (await discardDraft()) && closeForm()}
          />
        </Row>
      )}
    </Screen>
  );
}
