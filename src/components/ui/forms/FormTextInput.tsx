import { useController, type FieldValues } from 'react-hook-form';
import {
  LabeledTextInput,
  type LabeledTextInputProps,
} from '../inputs/LabeledTextInput';
import type { BoundPropName, FormControlProps } from './FormControlProps';

export type FormTextInputProps<
  Values extends FieldValues,
  Output,
> = FormControlProps<Values, Output> &
  Omit<
    LabeledTextInputProps,
    BoundPropName | 'onChangeText' | 'onBlur' | 'ref'
  >;

export function FormTextInput<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FormTextInputProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <LabeledTextInput
      {...inputProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}
