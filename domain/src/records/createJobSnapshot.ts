import { pick, uniqBy } from 'es-toolkit';
import type { Field, Hazard, Job, Member, MixRecipe } from '../model';
import { createMixRecipe, type RecipeProduct } from '../quantities';

const JOB_PROPERTIES = [
  'date',
  'assigneeId',
  'capacity',
  'capacityUnit',
  'combinesFields',
  'customer',
  'customerAddress',
  'crop',
  'targetPest',
  'notes',
] as const;
const HAZARD_PROPERTIES = [
  'id',
  'type',
  'point',
  'note',
  'heightFt',
  'lineGeometry',
] as const;

/** A job as a member saw it, with the names and values of the rows that it refers to. Plain JSON. */
export interface JobSnapshot extends Pick<
  Job,
  (typeof JOB_PROPERTIES)[number]
> {
  isCancelled: boolean;
  assigneeName: string | null;
  recipe: MixRecipe;
  /** `shape` stands in for the boundary; it is null for a field that was not downloaded. */
  fields: {
    id: string;
    name: string;
    shape: Pick<Field, 'acres' | 'centroid'> | null;
  }[];
  hazards: Pick<Hazard, (typeof HAZARD_PROPERTIES)[number]>[];
}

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
  return {
    ...pick(job, JOB_PROPERTIES),
    isCancelled: job.status === 'cancelled',
    assigneeName: assignee?.name ?? null,
    recipe: createMixRecipe(job, products),
    fields: job.fieldIds.map(id => {
      const field = fields.find(candidate => candidate.id === id);
      return field
        ? { id, name: field.name, shape: pick(field, ['acres', 'centroid']) }
        : { id, name: 'Unknown field', shape: null };
    }),
    hazards: uniqBy(hazards, hazard => hazard.id)
      .filter(hazard => !hazard.deleted)
      .map(hazard => pick(hazard, HAZARD_PROPERTIES)),
  };
}
