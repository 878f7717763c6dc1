import type { Field } from '@swathline/domain';
import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDeviceAdapters } from '../../context/DeviceAdaptersContext';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useLocale } from '../../hooks/useLocale';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUseCase } from '../../hooks/useUseCase';
import type { MemberStackParams } from '../../navigation/routeParams';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { saveField, type FieldEdit } from '../../usecases/saveField';
import { useConfirm } from '../ui';
import {
  createFieldEdit,
  createFieldFormSchema,
  createFieldFormValues,
} from './fieldForm';
import { useFieldEditor } from './useFieldEditor';

export type FieldEditorParams = NonNullable<MemberStackParams['FieldEditor']>;

/** The editor's form with its autosaved draft. `field` is read once; null begins a new field. */
export function useFieldForm(
  field: Field | null,
  { customer, tool, returnTo }: FieldEditorParams,
) {
  const navigation = useAppNavigation();
  const { haptics } = useDeviceAdapters();
  const confirm = useConfirm();
  const locale = useLocale();
  const [initialValues] = useState(() =>
    createFieldFormValues(field, customer),
  );
  const schema = useMemo(() => createFieldFormSchema(locale), [locale]);
  const form = useSchemaForm(schema, initialValues);
  const draft = useFormDraft(form, `field:${field?.id ?? 'new'}`);
  const editor = useFieldEditor(form, tool ?? 'corners');

  const offerConflictReview = () =>
    confirm({
      title: 'Someone else changed this first',
      message:
        'Their version is showing. Yours is kept, and you can apply it again or discard it.',
      confirmLabel: 'Review',
      cancelLabel: 'Later',
    });

  const save = useUseCase(async (services, edit: FieldEdit) => {
    const { conflictIds } = await saveField(services, edit);
    await draft.closeDraft();
    if (conflictIds.length > 0 && (await offerConflictReview())) {
      navigation.replace('SyncStatus');
    } else if (returnTo) {
      navigation.popTo(
        returnTo,
        { createdFieldId: edit.fieldId },
        { merge: true },
      );
    } else {
      navigation.goBack();
    }
  });

  const submitValues = form.handleSubmit(async values => {
    const { validation } = editor;
    if (validation.isValid) {
      await save.run(
        createFieldEdit(values, initialValues, validation.boundary),
      );
    } else {
      Keyboard.dismiss();
      haptics.playFeedback('warning');
    }
  });

  return {
    form,
    editor,
    draftStatus: draft.draftStatus,
    isSaving: save.isPending,
    submitForm: () => void submitValues(),
  };
}
