import {
  createRecordFormSchema,
  type RecordFormOutput,
  type RecordFormValues,
  type RecordPrefill,
  type RecordTimes,
} from '@swathline/domain';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useMemberServices } from '../../context/SessionContext';
import { useLocale } from '../../hooks/useLocale';
import { useSchemaForm } from '../../hooks/useSchemaForm';

export type RecordForm = UseFormReturn<
  RecordFormValues,
  unknown,
  RecordFormOutput
>;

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
  return useSchemaForm(schema, initialValues);
}
