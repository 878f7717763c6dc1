import {
  listMissingSendProperties,
  LOAD_PLAN_PROBLEM_MESSAGES,
  type LoadPlanProblem,
} from '@swathline/domain';
import type { JobFormOutput } from './jobFormSchema';

const MISSING_VALUE_MESSAGES = {
  fieldIds: 'Add at least one field.',
  assigneeId: 'Choose who gets this job.',
  capacity: 'Enter the hopper or tank capacity.',
};

interface PlanError {
  name: keyof JobFormOutput;
  message: string;
}

/** The errors that involve several inputs, or that only a job for the crew must be free of. */
export function findPlanErrors(
  values: JobFormOutput,
  problem: LoadPlanProblem | null,
  isForCrew: boolean,
): PlanError[] {
  const errors: PlanError[] = (
    isForCrew ? listMissingSendProperties(values) : []
  ).map(name => ({ name, message: MISSING_VALUE_MESSAGES[name] }));
  if (
    problem === 'mixExceedsTotal' ||
    problem === 'tooManyLoads' ||
    (problem === 'emptyMix' && isForCrew)
  ) {
    errors.push({
      name: problem === 'tooManyLoads' ? 'capacity' : 'carrierGalPerAc',
      message: LOAD_PLAN_PROBLEM_MESSAGES[problem],
    });
  }
  return errors;
}
