import { rateUnitSchema } from '@swathline/domain';
import type { FieldPath, FieldValues } from 'react-hook-form';
import {
  EqualColumns,
  FormNumberInput,
  FormSelect,
  type FormControlProps,
} from '../ui';

const UNIT_OPTIONS = rateUnitSchema.options.map(value => ({
  value,
  label: value,
}));

export function RateInputs<Values extends FieldValues, Output>({
  control,
  name,
  unitName,
}: FormControlProps<Values, Output> & { unitName: FieldPath<Values> }) {
  return (
    <EqualColumns minColumnWidth={110}>
      <FormNumberInput control={control} name={name} label="Rate" />
      <FormSelect
        control={control}
        name={unitName}
        label="Unit"
        options={UNIT_OPTIONS}
      />
    </EqualColumns>
  );
}
