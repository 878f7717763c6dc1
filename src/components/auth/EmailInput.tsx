import type { FieldValues } from 'react-hook-form';
import { FormTextInput, type FormTextInputProps } from '../ui';

export function EmailInput<Values extends FieldValues, Output>(
  props: Omit<FormTextInputProps<Values, Output>, 'label'>,
) {
  return (
    <FormTextInput
      label="E-mail"
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
