import { useController, type FieldValues } from 'react-hook-form';
import {
  DateTimeInput,
  type DateTimeInputProps,
} from '../inputs/DateTimeInput';
import type { BoundPropName, FormControlProps } from './FormControlProps';

export function FormDateTimeInput<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FormControlProps<Values, Output> & Omit<DateTimeInputProps, BoundPropName>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeInput
      {...inputProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
