import { LOAD_PLAN_PROBLEM_MESSAGES, type JobDetails } from '@swathline/domain';
import { useCurrentMember } from '../../context/SessionContext';
import { useJobChangeNotices } from '../../hooks/useJobChangeNotices';
import { NoticeBanner, type NoticeBannerProps } from '../ui';

const SAVED_WORK_TEXT = 'Work you already began can still be saved.';

function describeJobState(
  { job, assignee, loadPlan }: JobDetails,
  memberId: string,
): NoticeBannerProps | null {
  const wasAssignee = job.assigneeHistory.includes(memberId);
  if (job.status === 'cancelled') {
    return {
      tone: 'danger',
      icon: 'cancel',
      title: 'This job was canceled',
      message: wasAssignee
        ? `Do not spray it. ${SAVED_WORK_TEXT}`
        : 'Nothing more is to be mixed or sprayed.',
    };
  }
  if (wasAssignee && job.assigneeId !== memberId) {
    return {
      tone: 'danger',
      icon: 'account-arrow-right',
      title: `Reassigned to ${assignee?.name ?? 'someone else'}`,
      message: `This job is no longer yours. ${SAVED_WORK_TEXT}`,
    };
  }
  if (loadPlan.problem === 'missingRows') {
    return {
      tone: 'warning',
      title: 'This job is incomplete',
      message: LOAD_PLAN_PROBLEM_MESSAGES.missingRows,
    };
  }
  return job.status === 'draft'
    ? {
        tone: 'neutral',
        message: 'The crew does not see this job until it is sent.',
      }
    : null;
}

/** Why the job cannot be worked. It gives way to an undismissed notice that says the same. */
export function JobStateBanner({ details }: { details: JobDetails }) {
  const state = describeJobState(details, useCurrentMember().id);
  const hasNotice = useJobChangeNotices(details.job.id).length > 0;
  return state && !(hasNotice && state.tone === 'danger') ? (
    <NoticeBanner {...state} />
  ) : null;
}
