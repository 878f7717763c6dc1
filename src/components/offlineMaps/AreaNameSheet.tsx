import { offlineAreaInputSchema, type AreaSelection } from '@swathline/domain';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUseCase } from '../../hooks/useUseCase';
import { downloadOfflineArea } from '../../usecases/downloadOfflineArea';
import { FooterButton, FormTextInput, NoticeBanner, Sheet } from '../ui';

const nameFormSchema = offlineAreaInputSchema.pick({ name: true });

interface AreaNameSheetProps {
  selection: AreaSelection;
  defaultName: string;
  onQueued(): void;
  onDismiss(): void;
}

export function AreaNameSheet({
  selection,
  defaultName,
  onQueued,
  onDismiss,
}: AreaNameSheetProps) {
  const { control, handleSubmit } = useSchemaForm(nameFormSchema, {
    name: defaultName,
  });
  const download = useUseCase(downloadOfflineArea, { errorDisplay: 'inline' });
  const submitForm = handleSubmit(async ({ name }) => {
    if ((await download.run({ ...selection, name })).isSuccess) {
      onQueued();
    }
  });
  return (
    <Sheet
      title="Name this area"
      onDismiss={onDismiss}
      footer={
        <FooterButton
          label="Start download"
          isLoading={download.isPending}
          onPress={submitForm}
        />
      }
    >
      <FormTextInput
        control={control}
        name="name"
        label="Area name"
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      {download.errorMessage ? (
        <NoticeBanner tone="danger" message={download.errorMessage} />
      ) : null}
    </Sheet>
  );
}
