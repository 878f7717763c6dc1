import type Fraction from 'fraction.js';
import { ERROR_CATALOGUE } from '../api';
import type {
  ApplicationRecord,
  Field,
  Job,
  JobPlan,
  Load,
  LoadKey,
  MixRecipe,
  MixSnapshot,
} from '../model';
import type { MixAmounts, RecipeProduct } from '../quantities';

export type LoadPlanField = Pick<Field, 'id' | 'name' | 'acres'>;

/** The job properties on which the planned loads depend. */
export const LOAD_PLAN_PROPERTIES = [
  'fieldIds',
  'mix',
  'carrierGalPerAc',
  'carrierBasis',
  'capacity',
  'capacityUnit',
  'combinesFields',
] as const satisfies (keyof JobPlan)[];

export interface LoadPlanInput {
  /** A stored job, or an editor's unsaved plan with the id that it will have. */
  job: Pick<Job, 'id' | (typeof LOAD_PLAN_PROPERTIES)[number]> &
    Partial<Pick<Job, 'status' | 'assigneeHistory'>>;
  /** At least the job's fields; a removed field's row gives its marked loads their name. */
  fields: readonly LoadPlanField[];
  /** At least the job's products. */
  products: readonly RecipeProduct[];
  /** The job's stored loads. */
  loads?: readonly Load[];
  /** The job's records. */
  records?: readonly ApplicationRecord[];
  /** The assignee's aircraft or rig. */
  rigId?: string;
}

/** A load of a plan, marked or not. `mixSnapshot.amount` is its size as displayed, rounded to 0.1. */
export interface PlannedLoad
  extends LoadKey, Pick<Load, 'id' | 'status' | 'mixedMark' | 'deliveredMark'> {
  mixSnapshot: MixSnapshot;
  amounts: MixAmounts;
  /** The load was marked with other contents than the job's mix now has. */
  mixDiffers: boolean;
  /** The load was marked for a greater capacity than the job now has. */
  exceedsCapacity: boolean;
}

/** The loads of one field, or of all fields when the job combines them. */
export interface LoadGroup {
  /** COMBINED_FIELD_ID for combined fields. */
  fieldId: string;
  name: string;
  /** The group is no longer on the job, and holds only marked loads. */
  isRemoved: boolean;
  /** The job's mix for the group's whole area. */
  amounts: MixAmounts;
  /** The area that neither a marked load nor a record covers. */
  remainingAcres: Fraction;
  /** In index order. */
  loads: PlannedLoad[];
}

export const LOAD_PLAN_PROBLEM_MESSAGES = {
  missingRows:
    'A field or product of this job has not downloaded yet. Sync to see the loads.',
  mixExceedsTotal: ERROR_CATALOGUE.mix_exceeds_total[1],
  missingDensity: 'Set the density of each product to work out the loads.',
  emptyMix: 'Add water or a product to work out the loads.',
  missingCapacity: 'Enter the capacity to work out the loads.',
  tooManyLoads: ERROR_CATALOGUE.too_many_loads[1],
};
export type LoadPlanProblem = keyof typeof LOAD_PLAN_PROBLEM_MESSAGES;

export interface LoadPlan {
  recipe: MixRecipe;
  perAcre: MixAmounts;
  /** The job's mix for all of its fields. */
  amounts: MixAmounts;
  groups: LoadGroup[];
  /** The loads of all groups, in order. A canceled job lists only its marked loads. */
  loads: PlannedLoad[];
  /** Why no load can be planned; marked loads are listed regardless. */
  problem: LoadPlanProblem | null;
}
