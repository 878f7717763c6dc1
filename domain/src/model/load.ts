import { NIL, v5 as createUuidV5 } from 'uuid';
import { z } from 'zod';
import { jobPlanSchema, mixLineSchema } from './job';
import { LIMITS } from './limits';
import {
  amountUnitSchema,
  counterSchema,
  idSchema,
  propertyTimestampsSchema,
  quantitySchema,
  shortTextSchema,
  syncedRowShape,
  timestampSchema,
} from './primitives';
import { productInputSchema } from './product';

/** The `fieldId` of the loads of a job with `combinesFields`. */
export const COMBINED_FIELD_ID = NIL;

const loadStatusSchema = z.enum(['planned', 'mixed', 'delivered']);
export type LoadStatus = z.infer<typeof loadStatusSchema>;

/** A mix with every product property that its quantities depend on. */
export const mixRecipeSchema = jobPlanSchema
  .pick({ carrierGalPerAc: true, carrierBasis: true })
  .extend({
    lines: z
      .array(
        mixLineSchema.extend(
          productInputSchema.pick({ name: true, form: true, density: true })
            .shape,
        ),
      )
      .max(LIMITS.jobProducts),
  });
export type MixRecipe = z.infer<typeof mixRecipeSchema>;
export type MixRecipeLine = MixRecipe['lines'][number];

const fractionSchema = z.string().regex(/^\d{1,200}(\/[1-9]\d{0,199})?$/);

/** The contents of a marked load, fixed against later edits of the job and its products. */
export const mixSnapshotSchema = z.object({
  /** Exact fraction, "N" or "N/D", so that the remaining acres re-plan without rounding error. */
  acres: fractionSchema,
  /** The acres already recorded without a marked load when this load was planned; it covers acres beyond them. */
  unmarkedAcres: fractionSchema.optional(),
  amount: quantitySchema,
  unit: amountUnitSchema,
  rigId: shortTextSchema,
  recipe: mixRecipeSchema,
});
export type MixSnapshot = z.infer<typeof mixSnapshotSchema>;

const loadKeySchema = z.object({
  jobId: idSchema,
  fieldId: idSchema,
  /** Zero-based. */
  index: counterSchema,
});
export type LoadKey = z.infer<typeof loadKeySchema>;

const loadMarkSchema = z.object({ memberId: idSchema, at: timestampSchema });
export type LoadMark = z.infer<typeof loadMarkSchema>;

/** A load that has been marked at least once. Planned loads are derived, not stored. */
export const loadSchema = loadKeySchema.extend({
  ...syncedRowShape,
  amount: quantitySchema,
  unit: amountUnitSchema,
  status: loadStatusSchema,
  loaderId: idSchema.nullable(),
  /** null exactly when `status` is planned. */
  mixSnapshot: mixSnapshotSchema.nullable(),
  mixedMark: loadMarkSchema.nullable(),
  deliveredMark: loadMarkSchema.nullable(),
  propertyTimestamps: propertyTimestampsSchema,
});
export type Load = z.infer<typeof loadSchema>;

export const loadPayloadSchema = loadKeySchema.extend({
  status: loadStatusSchema,
  /** The load's contents as the member saw them. */
  mixSnapshot: mixSnapshotSchema,
  /** True when `status` is mixed because Delivered was undone; `mixedMark` and `mixSnapshot` then stay. */
  isUndo: z.boolean().optional(),
});

/** Deterministic, so two offline devices that mark the same load write the same row. */
export function getLoadId({ jobId, fieldId, index }: LoadKey): string {
  return createUuidV5(`${fieldId}/${index}`, jobId);
}
