import { unionBy } from 'es-toolkit';
import { isJobOpen, isJobSeen, type Job, type Member } from '../model';
import {
  createJobSnapshot,
  describeJobChanges,
  type JobChange,
  type JobSnapshot,
} from '../records';
import { getHazardRows } from './describeNearbyHazard';
import { isJobWorkedBy, type JobDetails } from './jobDetails';

type Viewer = Pick<Member, 'id' | 'role'>;

/** The state of a job that a member received or last dismissed a notice of. It stays on their device. */
export interface JobAcknowledgement extends Pick<
  Job,
  'version' | 'noticeVersion'
> {
  jobId: string;
  snapshot: JobSnapshot;
}

export function createJobAcknowledgement(
  details: JobDetails,
): JobAcknowledgement {
  const { id: jobId, version, noticeVersion } = details.job;
  const { hazards } = getHazardRows(details.hazards);
  return {
    jobId,
    version,
    noticeVersion,
    snapshot: createJobSnapshot({ ...details, hazards }),
  };
}

export function isJobUnseenBy(job: Job, memberId: string): boolean {
  return job.assigneeId === memberId && !isJobSeen(job);
}

/** False once `job` is closed or reassigned and `member` has acknowledged the dispatcher's last change. */
export function canRaiseNotice(
  job: Job,
  { noticeVersion, snapshot }: JobAcknowledgement,
  member: Viewer,
): boolean {
  if (isJobOpen(job) && isJobWorkedBy(job, member)) {
    return true;
  }
  const hasChanged =
    job.noticeVersion > noticeVersion ||
    job.assigneeId !== snapshot.assigneeId ||
    (job.status === 'cancelled' && !snapshot.isCancelled);
  // A completed job needs no more loads, but its pilot may have flown an outdated plan.
  return (
    hasChanged &&
    (job.status !== 'completed' || job.assigneeHistory.includes(member.id))
  );
}

/** Most urgent first. For a job that the member no longer works, only the reason is listed. */
export function listUnacknowledgedChanges(
  details: JobDetails,
  { snapshot }: JobAcknowledgement,
  member: Viewer,
): JobChange[] {
  const current = createJobAcknowledgement(details).snapshot;
  const ownHazardIds = getHazardRows(details.hazards)
    .hazards.filter(
      hazard => hazard.createdBy === member.id && hazard.version === 1,
    )
    .map(hazard => hazard.id);
  const knownHazards = unionBy(
    snapshot.hazards,
    current.hazards.filter(hazard => ownHazardIds.includes(hazard.id)),
    hazard => hazard.id,
  );
  const changes = describeJobChanges(
    { ...snapshot, hazards: knownHazards },
    current,
  );
  return current.isCancelled || !isJobWorkedBy(details.job, member)
    ? changes.filter(({ kind }) => kind === 'cancel' || kind === 'assignee')
    : changes;
}
