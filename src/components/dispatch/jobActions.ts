import { isJobOpen, type Job, type JobDetails } from '@swathline/domain';
import { isJobShareable } from '../cockpit/CockpitShareButton';
import type { SheetAction } from '../ui';

export type JobActionName =
  | 'open'
  | 'edit'
  | 'send'
  | 'reassign'
  | 'reschedule'
  | 'repeat'
  | 'share'
  | 'cancel'
  | 'delete';

interface JobAction extends SheetAction<JobActionName> {
  appliesTo(job: Job): boolean;
  isForOneJob?: boolean;
}

const JOB_ACTIONS: JobAction[] = [
  {
    value: 'open',
    label: 'Open job',
    icon: 'text-box-outline',
    appliesTo: () => true,
    isForOneJob: true,
  },
  {
    value: 'edit',
    label: 'Edit',
    icon: 'pencil-outline',
    appliesTo: isJobOpen,
    isForOneJob: true,
  },
  {
    value: 'send',
    label: 'Send',
    icon: 'send-outline',
    appliesTo: job => job.status === 'draft',
  },
  {
    value: 'reassign',
    label: 'Assign to…',
    icon: 'account-switch-outline',
    appliesTo: isJobOpen,
  },
  {
    value: 'reschedule',
    label: 'Move to another date',
    icon: 'calendar-arrow-right',
    appliesTo: isJobOpen,
  },
  { value: 'repeat', label: 'Repeat', icon: 'repeat', appliesTo: () => true },
  {
    value: 'share',
    label: 'Share to the cockpit',
    icon: 'share-variant-outline',
    appliesTo: isJobShareable,
  },
  {
    value: 'cancel',
    label: 'Cancel job',
    icon: 'cancel',
    isDestructive: true,
    appliesTo: job => isJobOpen(job) && job.sentAt !== null,
  },
  {
    value: 'delete',
    label: 'Delete draft',
    icon: 'delete-outline',
    isDestructive: true,
    appliesTo: job => job.sentAt === null,
  },
];

export function filterJobsForAction(
  name: JobActionName,
  jobs: readonly JobDetails[],
): JobDetails[] {
  const action = JOB_ACTIONS.find(({ value }) => value === name);
  return jobs.filter(({ job }) => action?.appliesTo(job));
}

/** The actions that apply to at least one of `jobs`. */
export function listJobActions(
  jobs: readonly JobDetails[],
): SheetAction<JobActionName>[] {
  return JOB_ACTIONS.flatMap(({ appliesTo, isForOneJob, ...action }) => {
    const jobCount = jobs.filter(({ job }) => appliesTo(job)).length;
    if (jobCount === 0 || (isForOneJob && jobs.length > 1)) {
      return [];
    }
    return {
      ...action,
      label:
        action.isDestructive && jobCount > 1
          ? `${action.label}s`
          : action.label,
      detail:
        jobCount < jobs.length
          ? `${jobCount} of the ${jobs.length} selected`
          : undefined,
    };
  });
}
