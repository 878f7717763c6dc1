import type { ApplicationRecord, Job, JobStatus, Track } from '../model';

export type JobAssignment = Pick<Job, 'assigneeHistory'>;

/** The records and tracks whose `jobId` is the job's. */
export interface JobWork {
  records: readonly ApplicationRecord[];
  tracks: readonly Track[];
}

/** False for a record from a member who was never the assignee, or one voided to be applied again. */
export function countsTowardJob(
  record: ApplicationRecord,
  job: JobAssignment,
): boolean {
  return (
    !record.voiding?.shouldReapply &&
    job.assigneeHistory.includes(record.completedBy)
  );
}

export function getFinishedFieldIds(
  job: JobAssignment,
  records: JobWork['records'],
): Set<string> {
  return new Set(
    records
      .filter(record => !record.isPartial && countsTowardJob(record, job))
      .map(record => record.fieldId),
  );
}

export function deriveJobStatus(
  job: Pick<
    Job,
    | 'fieldIds'
    | 'assigneeId'
    | 'assigneeHistory'
    | 'workActions'
    | 'sentAt'
    | 'cancelledAt'
  >,
  { records, tracks }: JobWork,
): JobStatus {
  const finishedFieldIds = getFinishedFieldIds(job, records);
  if (
    job.fieldIds.length > 0 &&
    job.fieldIds.every(fieldId => finishedFieldIds.has(fieldId))
  ) {
    return 'completed';
  }
  if (job.cancelledAt !== null) {
    return 'cancelled';
  }
  if (job.sentAt === null || job.assigneeId === null) {
    return 'draft';
  }
  // Recording a track or saving a record implies Start.
  const impliedStartTimes = [
    ...tracks
      .filter(
        track =>
          track.createdBy === job.assigneeId &&
          track.source === 'phone' &&
          !track.isMistake,
      )
      // startAt is on the device's clock, whereas a work action carries a merge timestamp.
      .map(track => track.propertyTimestamps.jobId ?? track.startAt),
    ...records
      .filter(record => record.completedBy === job.assigneeId)
      .map(record => record.createdAt),
  ];
  const workAction = job.workActions[job.assigneeId];
  if (
    workAction &&
    impliedStartTimes.every(startTime => startTime <= workAction.at)
  ) {
    return workAction.status;
  }
  return impliedStartTimes.length > 0 ? 'started' : 'sent';
}
