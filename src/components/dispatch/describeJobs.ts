import {
  formatCapacity,
  formatCount,
  joinDetails,
  listMissingSendProperties,
  ROLE_LABELS,
  type JobDetails,
  type JobPlan,
  type Member,
} from '@swathline/domain';
import { compact } from 'es-toolkit';

const MISSING_PROPERTY_NOUNS = {
  fieldIds: 'a field',
  assigneeId: 'an assignee',
  capacity: 'a capacity',
};

/** "River Bottom", or "3 jobs". */
export function describeJobs(jobs: readonly JobDetails[]): string {
  const [firstJob] = jobs;
  return firstJob && jobs.length === 1
    ? firstJob.title
    : formatCount(jobs.length, 'job');
}

/** "an assignee and a capacity"; empty when the job can be sent. */
export function describeMissingProperties(job: JobPlan): string {
  const nouns = listMissingSendProperties(job).map(
    property => MISSING_PROPERTY_NOUNS[property],
  );
  return compact([nouns.slice(0, -1).join(', '), nouns.at(-1)]).join(' and ');
}

/** "Pilot · N502PA · 500 gal · 3,000 lb" */
export function describeAssignee(member: Member): string {
  return joinDetails([
    ROLE_LABELS[member.role],
    member.rigId,
    member.capacityGal && formatCapacity(member.capacityGal, 'gal'),
    member.capacityLb && formatCapacity(member.capacityLb, 'lb'),
  ]);
}
