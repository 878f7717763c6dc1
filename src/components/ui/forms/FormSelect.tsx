import { useController, type FieldValues } from 'react-hook-form';
import { SelectInput, type SelectInputProps } from '../inputs/SelectInput';
import type { BoundPropName, FormControlProps } from './FormControlProps';

export function FormSelect<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FormControlProps<Values, Output> &
  Omit<SelectInputProps<string>, BoundPropName>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectInput
      {...inputProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
