import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import {
  fieldSchema,
  hazardInputSchema,
  idSchema,
  jobPlanSchema,
  mixRecipeSchema,
  nameSchema,
  type Field,
  type Hazard,
  type Job,
  type Member,
} from '../model';
import { createMixRecipe, type RecipeProduct } from '../quantities';

/** A job as a member saw it, with the names and values of the rows that it refers to. Plain JSON. */
const jobSnapshotSchema = jobPlanSchema
  .omit({
    sequence: true,
    fieldIds: true,
    mix: true,
    carrierGalPerAc: true,
    carrierBasis: true,
  })
  .extend({
    isCancelled: z.boolean(),
    assigneeName: nameSchema.nullable(),
    recipe: mixRecipeSchema,
    fields: z.array(
      fieldSchema.pick({ id: true, name: true }).extend({
        /** Stands in for the boundary; null for a field that was not downloaded. */
        shape: fieldSchema.pick({ acres: true, centroid: true }).nullable(),
      }),
    ),
    hazards: z.array(
      hazardInputSchema.omit({ fieldId: true }).extend({ id: idSchema }),
    ),
  });
export type JobSnapshot = z.infer<typeof jobSnapshotSchema>;

export interface JobSnapshotInput {
  job: Job;
  assignee: Pick<Member, 'name'> | undefined;
  /** At least the job's fields. */
  fields: readonly Pick<Field, 'id' | 'name' | 'acres' | 'centroid'>[];
  /** At least the job's products. */
  products: readonly RecipeProduct[];
  /** The hazards shown for the job's fields, neighbors' included. */
  hazards: readonly Hazard[];
}

export function createJobSnapshot({
  job,
  assignee,
  fields,
  products,
  hazards,
}: JobSnapshotInput): JobSnapshot {
  // Parsing strips the properties that the schema does not list.
  return jobSnapshotSchema.parse({
    ...job,
    isCancelled: job.status === 'cancelled',
    assigneeName: assignee?.name ?? null,
    recipe: createMixRecipe(job, products),
    fields: job.fieldIds.map(id => {
      const field = fields.find(candidate => candidate.id === id);
      return { id, name: field?.name ?? 'Unknown field', shape: field ?? null };
    }),
    hazards: uniqBy(hazards, hazard => hazard.id).filter(
      hazard => !hazard.deleted,
    ),
  } satisfies JobSnapshot);
}
