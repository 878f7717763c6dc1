import { useController, type FieldValues } from 'react-hook-form';
import { SwitchRow, type SwitchRowProps } from '../inputs/SwitchRow';
import type { BoundPropName, FormControlProps } from './FormControlProps';

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: FormControlProps<Values, Output> & Omit<SwitchRowProps, BoundPropName>) {
  const { field } = useController({ control, name });
  return (
    <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />
  );
}
