import { pick } from 'es-toolkit';
import { computeLoadPlan } from '../loads';
import {
  jobPlanSchema,
  type AmountUnit,
  type JobPlan,
  type Member,
} from '../model';
import type { JobDetails } from './jobDetails';

export function getJobPlan(job: JobPlan): JobPlan {
  return pick(job, jobPlanSchema.keyof().options);
}

/** Drivers work every sent job, so none is assigned to them. */
export function isAssignable(
  member: Pick<Member, 'role' | 'isRemoved'>,
): boolean {
  return !member.isRemoved && member.role !== 'driver';
}

export function getRigCapacity(
  member: Pick<Member, 'capacityGal' | 'capacityLb'>,
  unit: AmountUnit,
): number | null {
  return unit === 'gal' ? member.capacityGal : member.capacityLb;
}

/** The count of the job's mixed or delivered loads that are larger than `capacity`, in the job's unit. */
export function countLoadsOverCapacity(
  details: JobDetails,
  capacity: number | null,
): number {
  return computeLoadPlan({
    ...details,
    job: { ...details.job, capacity },
  }).loads.filter(load => load.exceedsCapacity).length;
}
