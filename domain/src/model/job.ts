import { z } from 'zod';
import { LIMITS } from './limits';
import {
  amountUnitSchema,
  calendarDateSchema,
  counterSchema,
  idSchema,
  noteSchema,
  positiveQuantitySchema,
  quantitySchema,
  shortTextSchema,
  timestampSchema,
  versionedRowShape,
} from './primitives';
import { rateUnitSchema } from './product';

export const jobStatusSchema = z.enum([
  'draft',
  'sent',
  'started',
  'paused',
  'completed',
  'cancelled',
]);
export type JobStatus = z.infer<typeof jobStatusSchema>;

export const OPEN_JOB_STATUSES: readonly JobStatus[] = [
  'draft',
  'sent',
  'started',
  'paused',
];

export const mixLineSchema = z.object({
  productId: idSchema,
  rate: positiveQuantitySchema,
  rateUnit: rateUnitSchema,
});
export type MixLine = z.infer<typeof mixLineSchema>;

/** Whether `carrierGalPerAc` is the water alone or the finished spray, of which water is the remainder. */
export const carrierBasisSchema = z.enum(['water', 'totalSpray']);
export type CarrierBasis = z.infer<typeof carrierBasisSchema>;

const hasUniqueValues = (values: string[]) =>
  new Set(values).size === values.length;

/** The dispatcher's properties of a job. */
export const jobPlanSchema = z.object({
  date: calendarDateSchema,
  assigneeId: idSchema.nullable(),
  sequence: counterSchema,
  fieldIds: z
    .array(idSchema)
    .max(LIMITS.jobFields, `A job can have at most ${LIMITS.jobFields} fields.`)
    .refine(hasUniqueValues, 'A field is listed twice.'),
  mix: z
    .array(mixLineSchema)
    .max(
      LIMITS.jobProducts,
      `A job can have at most ${LIMITS.jobProducts} products.`,
    )
    .refine(
      mix => hasUniqueValues(mix.map(line => line.productId)),
      'A product is listed twice.',
    ),
  carrierGalPerAc: quantitySchema.max(1e6, 'That number is too large.'),
  carrierBasis: carrierBasisSchema,
  /** null only on a job that was never sent. */
  capacity: positiveQuantitySchema.nullable(),
  capacityUnit: amountUnitSchema,
  /** When true, loads split the job's total acres instead of each field's. */
  combinesFields: z.boolean(),
  customer: shortTextSchema,
  customerAddress: shortTextSchema,
  crop: shortTextSchema,
  targetPest: shortTextSchema,
  notes: noteSchema,
});
export type JobPlan = z.infer<typeof jobPlanSchema>;

export const EMPTY_JOB_PLAN: Omit<JobPlan, 'date'> = {
  assigneeId: null,
  sequence: 1,
  fieldIds: [],
  mix: [],
  carrierGalPerAc: 0,
  carrierBasis: 'water',
  capacity: null,
  capacityUnit: 'gal',
  combinesFields: false,
  customer: '',
  customerAddress: '',
  crop: '',
  targetPest: '',
  notes: '',
};

const workStatusSchema = jobStatusSchema.extract(['started', 'paused']);

export const jobSchema = jobPlanSchema.extend({
  ...versionedRowShape,
  /** Computed by `deriveJobStatus`. */
  status: jobStatusSchema,
  sentAt: timestampSchema.nullable(),
  cancelledAt: timestampSchema.nullable(),
  /** The latest Start or Pause of each assignee, by member id. */
  workActions: z.record(
    idSchema,
    z.object({ status: workStatusSchema, at: timestampSchema }),
  ),
  /** Every member who has been the assignee since the job was sent. */
  assigneeHistory: z.array(idSchema),
  /** Increments with each send, cancel or plan change that the assignee must see. */
  noticeVersion: counterSchema,
  /** The greatest `noticeVersion` that the assignee has opened or dismissed. */
  seenNoticeVersion: counterSchema,
});
export type Job = z.infer<typeof jobSchema>;

/** One mutation is one of: a plan edit (optionally sending), a cancel, a Start or Pause, a "seen" receipt. */
export const jobPayloadSchema = z.union([
  z.strictObject({ status: z.literal('cancelled') }),
  z.strictObject({ status: workStatusSchema }),
  z.strictObject({ seenNoticeVersion: counterSchema }),
  jobPlanSchema
    .extend({ status: jobStatusSchema.extract(['draft', 'sent']) })
    .partial()
    // Strict like the other branches, or a malformed action would parse as an empty plan edit.
    .strict(),
]);

export function isJobOpen(job: Pick<Job, 'status' | 'deleted'>): boolean {
  return !job.deleted && OPEN_JOB_STATUSES.includes(job.status);
}

/** The properties that a sent job must have and `plan` lacks. */
export function listMissingSendProperties(
  plan: Pick<JobPlan, 'fieldIds' | 'assigneeId' | 'capacity'>,
) {
  return (['fieldIds', 'assigneeId', 'capacity'] as const).filter(property =>
    property === 'fieldIds'
      ? plan.fieldIds.length === 0
      : plan[property] === null,
  );
}

export function isJobSeen(
  job: Pick<Job, 'noticeVersion' | 'seenNoticeVersion'>,
): boolean {
  return job.seenNoticeVersion >= job.noticeVersion;
}
