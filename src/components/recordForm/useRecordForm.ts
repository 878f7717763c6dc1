import {
  createRecordFormSchema,
  type RecordFormOutput,
  type RecordFormValues,
  type RecordPrefill,
  type RecordTimes,
} from '@swathline/domain';
import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useMemberServices } from '../../context/SessionContext';
import { useLocale } from '../../hooks/useLocale';
import { useSchemaForm } from '../../hooks/useSchemaForm';

export type RecordForm = UseFormReturn<
  RecordFormValues,
  unknown,
  RecordFormOutput
>;

/** A change of the key's value can clear the other value's error. */
const DEPENDENT_NAMES: Record<string, keyof RecordFormValues> = {
  isPartial: 'acresApplied',
  windMph: 'windDir',
};

/** The form that the record steps edit. Its arguments are read once. */
export function useRecordForm(
  prefill: RecordPrefill,
  initialTimes: RecordTimes,
  initialValues: RecordFormValues,
): RecordForm {
  const { serverClock } = useMemberServices();
  const locale = useLocale();
  const [schema] = useState(() =>
    createRecordFormSchema({
      prefill,
      initialTimes,
      locale,
      getNowMs: () => serverClock.getTimeMs(),
    }),
  );
  const form = useSchemaForm(schema, initialValues);
  const { getFieldState, subscribe, trigger } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name = '' }) {
          const dependentName = DEPENDENT_NAMES[name];
          if (dependentName && getFieldState(dependentName).invalid) {
            void trigger(dependentName);
          }
        },
      }),
    [getFieldState, subscribe, trigger],
  );
  return form;
}
