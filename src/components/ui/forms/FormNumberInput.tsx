import { describeTypedNumber } from '@swathline/domain';
import { compact } from 'es-toolkit';
import { useWatch, type FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { useLocale } from '../../../hooks/useLocale';
import { FormTextInput, type FormTextInputProps } from './FormTextInput';

// The iOS number pads have no minus key.
const SIGNED_KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** The form holds the typed text: pre-fill it with `formatTypedNumber` and read it with `createTypedNumberSchema`. */
export function FormNumberInput<Values extends FieldValues, Output>({
  kind = 'decimal',
  hint,
  ...inputProps
}: FormTextInputProps<Values, Output> & {
  kind?: 'decimal' | 'integer' | 'signed';
}) {
  const { control, name, unit } = inputProps;
  const text: string = useWatch({ control, name }) ?? '';
  const keyboardTypes = {
    decimal: 'decimal-pad',
    integer: 'number-pad',
    signed: SIGNED_KEYBOARD_TYPE,
  } as const;
  return (
    <FormTextInput
      keyboardType={keyboardTypes[kind]}
      returnKeyType="done"
      autoCorrect={false}
      {...inputProps}
      hint={
        compact([describeTypedNumber(text, useLocale(), unit), hint]).join(
          '\n',
        ) || undefined
      }
    />
  );
}
