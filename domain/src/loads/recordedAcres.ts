import type Fraction from 'fraction.js';
import { toFraction } from '../format';
import type { ApplicationRecord, Field } from '../model';
import { countsTowardJob, type JobAssignment } from '../mutations/jobProgress';
import { subtractClamped, sumFractions, ZERO } from '../quantities';

/** The acres that the assignees have applied. A voided record counts, because its loads are spent. */
export function sumAppliedAcres(
  job: JobAssignment,
  records: readonly ApplicationRecord[],
): Fraction {
  return sumFractions(
    records
      .filter(record => job.assigneeHistory.includes(record.completedBy))
      .map(record => record.acresApplied),
  );
}

/** The acres of `field` still to apply, given the job's `records`; zero once it is finished. */
export function getRemainingAcres(
  job: JobAssignment,
  field: Pick<Field, 'id' | 'acres'>,
  records: readonly ApplicationRecord[],
): Fraction {
  const fieldRecords = records.filter(
    record => record.fieldId === field.id && countsTowardJob(record, job),
  );
  return fieldRecords.every(record => record.isPartial)
    ? subtractClamped(
        toFraction(field.acres),
        sumAppliedAcres(job, fieldRecords),
      )
    : ZERO;
}
