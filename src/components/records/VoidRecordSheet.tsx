import {
  getMethodVocabulary,
  recordPayloadSchema,
  type ApplicationRecord,
} from '@swathline/domain';
import { Controller } from 'react-hook-form';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUseCase } from '../../hooks/useUseCase';
import { voidRecord } from '../../usecases/voidRecord';
import {
  AppText,
  Column,
  FooterButton,
  FormTextInput,
  InputMessage,
  SegmentedControl,
  Sheet,
  useConfirm,
} from '../ui';

const VOID_FORM_SCHEMA = recordPayloadSchema.shape.voiding.unwrap().extend({
  shouldReapply: z.stringbool('Choose yes or no.'),
});

const REAPPLY_OPTIONS = [
  { value: 'yes', label: 'Yes, reopen it' },
  { value: 'no', label: 'No' },
];

interface VoidRecordSheetProps {
  record: ApplicationRecord;
  onClose(): void;
}

export function VoidRecordSheet({ record, onClose }: VoidRecordSheetProps) {
  const form = useSchemaForm(VOID_FORM_SCHEMA, {
    reason: '',
    shouldReapply: '',
  });
  const save = useUseCase(voidRecord, { errorDisplay: 'inline' });
  const confirm = useConfirm();
  const question = `${getMethodVocabulary(record).applyVerb} this field again?`;

  const submitVoiding = form.handleSubmit(async voiding => {
    if ((await save.run(record.id, voiding)).isSuccess) {
      onClose();
    }
  });

  async function dismissSheet() {
    const canClose =
      form.getValues('reason') === '' ||
      (await confirm({
        title: 'Discard the reason?',
        message: 'The record stays as it is.',
        confirmLabel: 'Discard',
        isDestructive: true,
      }));
    if (canClose) {
      onClose();
    }
  }

  return (
    <Sheet
      title="Void this record?"
      subtitle="It stays on file, marked void, and is left out of exports. This cannot be undone."
      onDismiss={dismissSheet}
      footer={
        <FooterButton
          tone="danger"
          label="Void record"
          isLoading={save.isPending}
          onPress={submitVoiding}
        />
      }
    >
      <FormTextInput
        control={form.control}
        name="reason"
        label="Reason"
        multiline
      />
      <Controller
        control={form.control}
        name="shouldReapply"
        render={({ field, fieldState }) => (
          <Column gap="sm">
            <AppText variant="bodyStrong">{question}</AppText>
            <SegmentedControl
              label={question}
              options={REAPPLY_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
            <InputMessage
              error={fieldState.error?.message ?? save.errorMessage}
            />
          </Column>
        )}
      />
    </Sheet>
  );
}
