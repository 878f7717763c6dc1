import { LIMITS, type RecordSubject } from '@swathline/domain';
import { EqualColumns, FormStep, FormTextInput } from '../ui';
import type { RecordForm } from './useRecordForm';

interface EquipmentStepProps {
  form: RecordForm;
  method: RecordSubject['method'];
}

export function EquipmentStep({ form, method }: EquipmentStepProps) {
  const rigLabel = method === 'aerial' ? 'Aircraft' : 'Rig';
  const inputProps = {
    control: form.control,
    autoCapitalize: 'characters',
    autoCorrect: false,
    maxLength: LIMITS.nameLength,
  } as const;
  return (
    <FormStep number={3} title={`${rigLabel} and license`}>
      <EqualColumns minColumnWidth={120}>
        <FormTextInput {...inputProps} name="rigId" label={rigLabel} />
        <FormTextInput {...inputProps} name="licenceNo" label="License no." />
      </EqualColumns>
    </FormStep>
  );
}
