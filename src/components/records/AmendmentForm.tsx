import {
  createAmendmentFormSchema,
  createAmendmentPrefill,
  getAmendmentDefaults,
  resolveSprayVolume,
  type ApplicationRecord,
  type RecordFormOutput,
} from '@swathline/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useMemberServices } from '../../context/SessionContext';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useLocale } from '../../hooks/useLocale';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUseCase } from '../../hooks/useUseCase';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { removePhotoFiles } from '../../services/recording/photoStorage';
import { amendRecord } from '../../usecases/amendRecord';
import { AppliedStep } from '../recordForm/AppliedStep';
import { EquipmentStep } from '../recordForm/EquipmentStep';
import { PhotosStep } from '../recordForm/PhotosStep';
import { WeatherStep } from '../recordForm/WeatherStep';
import {
  DraftStatusLabel,
  FieldThumbnail,
  FooterButton,
  Screen,
  useToast,
} from '../ui';
import { AmendmentDetailsStep } from './AmendmentDetailsStep';
import { useAmendmentPhotos } from './useAmendmentPhotos';
import { useConfirmAmendment } from './useConfirmAmendment';

/** `initialRecord` is read once. */
export function AmendmentForm({
  initialRecord,
}: {
  initialRecord: ApplicationRecord;
}) {
  const navigation = useAppNavigation();
  const services = useMemberServices();
  const locale = useLocale();
  const showToast = useToast();
  const [{ record, schema, defaults }] = useState(() => ({
    record: initialRecord,
    schema: createAmendmentFormSchema(initialRecord, {
      locale,
      getNowMs: () => services.serverClock.getTimeMs(),
    }),
    defaults: getAmendmentDefaults(initialRecord, locale),
  }));
  const form = useSchemaForm(schema, defaults);
  const draft = useFormDraft(form, `amendment:${record.id}`, {
    onDiscard: () =>
      removePhotoFiles(
        services,
        form
          .getValues('photos')
          .filter(({ id }) => !record.photoIds.includes(id)),
      ),
  });
  const photos = useAmendmentPhotos(
    form,
    record.photoIds,
    draft.draftStatus !== 'failed',
  );
  const sprayText = useWatch({
    control: form.control,
    name: 'details.sprayGalPerAc',
  });
  const sprayGalPerAc = resolveSprayVolume(record, sprayText, locale);
  const confirmAmendment = useConfirmAmendment(record);
  const save = useUseCase(amendRecord);

  async function submitAmendment(output: RecordFormOutput) {
    const outcome =
      (await confirmAmendment(output)) && (await save.run(record, output));
    if (outcome && outcome.isSuccess) {
      showToast({
        message: outcome.result ? 'Record amended.' : 'Nothing was changed.',
      });
      await draft.closeDraft();
      navigation.goBack();
    }
  }

  return (
    <Screen
      title="Amend record"
      subtitle={record.fieldName}
      right={<DraftStatusLabel status={draft.draftStatus} />}
      footer={
        <FooterButton
          label="Review changes"
          isLoading={save.isPending}
          disabled={photos.isAdding}
          onPress={form.handleSubmit(submitAmendment, () =>
            showToast({
              message: 'Correct the marked values.',
              tone: 'danger',
            }),
          )}
        />
      }
    >
      <AppliedStep
        form={form}
        prefill={createAmendmentPrefill({ ...record, sprayGalPerAc })}
        thumbnail={
          <FieldThumbnail
            field={{
              boundary: record.fieldBoundary,
              centroid: record.fieldCentroid,
            }}
            size={88}
          />
        }
      />
      <WeatherStep form={form} />
      <EquipmentStep form={form} method={record.method} />
      <PhotosStep form={form} photoGrid={photos} />
      <AmendmentDetailsStep form={form} record={record} />
    </Screen>
  );
}
