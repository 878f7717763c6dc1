import { formatTypedNumber, parseTypedNumber } from '@swathline/domain';
import { useWatch, type FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { useLocale } from '../../../hooks/useLocale';
import { FormTextInput, type FormTextInputProps } from './FormTextInput';

// The iOS number pads have no minus key.
const SIGNED_KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

const SINGLE_SEPARATOR = /^-?\d*([.,]\d*)?$/;

/** Echoes the value unless the text is plain digits around the locale's own decimal mark. */
function describeReading(text: string, locale: string, unit = '') {
  const result = parseTypedNumber(text, locale);
  if (!result.isValid) {
    return undefined;
  }
  const valueText = formatTypedNumber(result.value, locale);
  const isPlain = SINGLE_SEPARATOR.test(text) && text.startsWith(valueText);
  return isPlain ? undefined : `Read as ${valueText} ${unit}`.trim();
}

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
      hint={describeReading(text, useLocale(), unit) ?? hint}
    />
  );
}
