import {
  createTypedNumberSchema,
  formatTypedNumber,
  getJobPlan,
  jobPlanSchema,
  mixLineSchema,
  type JobPlan,
} from '@swathline/domain';
import { omit } from 'es-toolkit';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

export function createJobFormSchema(locale: string) {
  const { shape } = jobPlanSchema;
  return jobPlanSchema.omit({ sequence: true }).extend({
    mix: z.array(
      mixLineSchema.extend({
        rate: createTypedNumberSchema(mixLineSchema.shape.rate, locale),
      }),
    ),
    carrierGalPerAc: createTypedNumberSchema(
      shape.carrierGalPerAc.nullable(),
      locale,
    ).transform(rate => rate ?? 0),
    capacity: createTypedNumberSchema(shape.capacity, locale),
    /** null until the dispatcher chooses an order; see `SaveJobInput.routeIndex`. */
    routeIndex: z.int().min(0).nullable(),
  });
}

type JobFormSchema = ReturnType<typeof createJobFormSchema>;
export type JobFormValues = z.input<JobFormSchema>;
export type JobFormOutput = z.output<JobFormSchema>;
export type JobForm = UseFormReturn<JobFormValues, unknown, JobFormOutput>;

export function createJobFormValues(
  plan: JobPlan,
  locale: string,
): JobFormValues {
  return {
    ...omit(getJobPlan(plan), ['sequence']),
    mix: plan.mix.map(line => ({
      ...line,
      rate: formatTypedNumber(line.rate, locale),
    })),
    carrierGalPerAc: formatTypedNumber(plan.carrierGalPerAc || null, locale),
    capacity: formatTypedNumber(plan.capacity, locale),
    routeIndex: null,
  };
}
