import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** Binds an input to one value of a react-hook-form form. */
export interface FormControlProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** The props that a form supplies to a controlled input. */
export type BoundPropName = 'value' | 'onChange' | 'error';
