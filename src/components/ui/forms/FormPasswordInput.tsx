import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { IconButton } from '../IconButton';
import { FormTextInput, type FormTextInputProps } from './FormTextInput';

export function FormPasswordInput<Values extends FieldValues, Output>(
  props: FormTextInputProps<Values, Output>,
) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextInput
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
      secureTextEntry={!isRevealed}
      right={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          tone="neutral"
          label={isRevealed ? 'Hide characters' : 'Show characters'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
