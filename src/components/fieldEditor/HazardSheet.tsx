import { HAZARD_TYPE_LABELS, hazardTypeSchema } from '@swathline/domain';
import { isEqual } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { useLocale } from '../../hooks/useLocale';
import type { HazardEdit } from '../../usecases/saveField';
import {
  EqualColumns,
  FooterButton,
  FormNumberInput,
  FormSelect,
  FormTextInput,
  Sheet,
  useConfirm,
} from '../ui';
import {
  createFieldFormSchema,
  EMPTY_HAZARD_DETAILS,
  type FieldForm,
} from './fieldForm';
import { applyHazardDetails } from './hazardEdits';
import type { FieldEditor } from './useFieldEditor';

const TYPE_OPTIONS = hazardTypeSchema.options.map(value => ({
  value,
  label: HAZARD_TYPE_LABELS[value],
}));

interface HazardSheetProps {
  form: FieldForm;
  editor: FieldEditor;
}

/** Open while the form has an `openHazard`, so a restored draft reopens it with what was typed. */
export function HazardSheet({ form, editor }: HazardSheetProps) {
  const { control } = form;
  const locale = useLocale();
  const confirm = useConfirm();
  const openHazard = useWatch({ control, name: 'openHazard' });

  /** null while an input is invalid. */
  function readInputs(hazard: HazardEdit): HazardEdit | null {
    const { hazardDetails } = createFieldFormSchema(locale).shape;
    const { data } = hazardDetails.safeParse(form.getValues('hazardDetails'));
    return data ? applyHazardDetails(hazard, data) : null;
  }

  function closeSheet(): void {
    form.setValue('openHazard', null);
    form.setValue('hazardDetails', EMPTY_HAZARD_DETAILS);
    form.clearErrors('hazardDetails');
  }

  async function keepHazard(hazard: HazardEdit): Promise<void> {
    const edit = readInputs(hazard);
    if (!edit) {
      await form.trigger(['hazardDetails.heightFt', 'hazardDetails.note']);
      return;
    }
    editor.putHazard(edit);
    editor.selectHazard(edit.type === 'powerline' ? edit.id : undefined);
    closeSheet();
  }

  async function discardInputs(hazard: HazardEdit): Promise<void> {
    if (
      isEqual(readInputs(hazard), hazard) ||
      (await confirm({
        title: 'Discard these hazard details?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }))
    ) {
      closeSheet();
    }
  }

  if (!openHazard) {
    return null;
  }
  const isNew =
    !openHazard.openedVersion &&
    !editor.hazardEdits.some(({ id }) => id === openHazard.id);
  return (
    <Sheet
      title={isNew ? 'New hazard' : 'Edit hazard'}
      onDismiss={() => void discardInputs(openHazard)}
      footer={
        <FooterButton
          label={isNew ? 'Add to map' : 'Apply'}
          onPress={() => void keepHazard(openHazard)}
        />
      }
    >
      <EqualColumns minColumnWidth={130}>
        <FormSelect
          control={control}
          name="hazardDetails.type"
          label="Type"
          options={TYPE_OPTIONS}
        />
        <FormNumberInput
          control={control}
          name="hazardDetails.heightFt"
          label="Height"
          unit="ft"
          hint="If known"
        />
      </EqualColumns>
      <FormTextInput
        control={control}
        name="hazardDetails.note"
        label="Note"
        multiline
      />
    </Sheet>
  );
}
