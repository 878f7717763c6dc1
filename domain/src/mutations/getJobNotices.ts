import type { PushMessage } from '../api';
import { isJobSeen, type Job } from '../model';

export interface JobNotice {
  memberId: string;
  kind: PushMessage['kind'];
}

/** The push messages that the transition from `previous` to `next` causes. An assignee's own change causes none. */
export function getJobNotices(
  previous: Job | undefined,
  next: Job,
): JobNotice[] {
  if (
    next.assigneeId === null ||
    next.noticeVersion === (previous?.noticeVersion ?? 0)
  ) {
    return [];
  }
  const previousAssigneeId =
    previous && previous.sentAt !== null ? previous.assigneeId : null;
  if (previousAssigneeId === next.assigneeId) {
    return isJobSeen(next)
      ? []
      : [
          {
            memberId: next.assigneeId,
            kind: next.cancelledAt === null ? 'jobChanged' : 'jobCancelled',
          },
        ];
  }
  const notices: JobNotice[] = [];
  if (previousAssigneeId !== null) {
    notices.push({ memberId: previousAssigneeId, kind: 'jobCancelled' });
  }
  if (next.cancelledAt === null && !isJobSeen(next)) {
    notices.push({ memberId: next.assigneeId, kind: 'jobSent' });
  }
  return notices;
}
