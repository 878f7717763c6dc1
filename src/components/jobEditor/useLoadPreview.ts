import {
  computeLoadPlan,
  LOAD_PLAN_PROPERTIES,
  type Job,
  type LoadPlan,
  type LoadPlanInput,
} from '@swathline/domain';
import { pick, zipObject } from 'es-toolkit';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useLocale } from '../../hooks/useLocale';
import { createJobFormSchema, type JobForm } from './jobFormSchema';

/** The loads of the unsaved job; null while a typed number cannot be read. */
export function useLoadPreview(
  { control }: JobForm,
  jobId: string,
  {
    job,
    fields,
    products,
    loads,
    records,
  }: Omit<LoadPlanInput, 'job'> & { job?: Job },
): LoadPlan | null {
  const locale = useLocale();
  const schema = useMemo(
    () =>
      z.object(pick(createJobFormSchema(locale).shape, LOAD_PLAN_PROPERTIES)),
    [locale],
  );
  const values = useWatch({ control, name: LOAD_PLAN_PROPERTIES });
  const assigneeHistory = job?.assigneeHistory;
  return useMemo(() => {
    const plan = schema.safeParse(
      zipObject([...LOAD_PLAN_PROPERTIES], [...values]),
    );
    return plan.success
      ? computeLoadPlan({
          job: { id: jobId, assigneeHistory, ...plan.data },
          fields,
          products,
          loads,
          records,
        })
      : null;
  }, [
    schema,
    values,
    jobId,
    assigneeHistory,
    fields,
    products,
    loads,
    records,
  ]);
}
