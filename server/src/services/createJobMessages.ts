import {
  formatCalendarDate,
  getJobNotices,
  type Job,
  type PushMessage,
} from '@swathline/domain';
import type { BufferedEntityStore } from '../repositories/BufferedEntityStore';

export interface JobMessage {
  memberId: string;
  message: PushMessage;
}

const TITLES: Record<PushMessage['kind'], string> = {
  jobSent: 'New job',
  jobChanged: 'Job changed',
  jobCancelled: 'Job canceled',
};
const NAMED_FIELD_LIMIT = 3;

const getNamedFieldIds = (job: Job) => job.fieldIds.slice(0, NAMED_FIELD_LIMIT);

function describeJob(job: Job, fieldNames: Map<string, string>): string {
  const names = getNamedFieldIds(job).flatMap(id => fieldNames.get(id) ?? []);
  const unnamedCount = job.fieldIds.length - names.length;
  const suffix = unnamedCount > 0 ? ` and ${unnamedCount} more` : '';
  return `${names.join(', ')}${suffix} · ${formatCalendarDate(job.date)}`;
}

/** The push messages for the net change of each job that `store` has written. */
export async function createJobMessages(
  store: BufferedEntityStore,
): Promise<JobMessage[]> {
  const notices = (await store.getChanges('job')).flatMap(({ previous, row }) =>
    getJobNotices(previous, row).map(notice => {
      const isReassigned = notice.memberId !== row.assigneeId;
      return {
        ...notice,
        title: isReassigned ? 'Job reassigned' : TITLES[notice.kind],
        // A former assignee knows the job by the fields and date that it had.
        job: isReassigned && previous ? previous : row,
      };
    }),
  );
  const fields = await store.findRows('field', {
    ids: notices.flatMap(({ job }) => getNamedFieldIds(job)),
  });
  const fieldNames = new Map(fields.map(field => [field.id, field.name]));
  return notices.map(({ memberId, kind, title, job }) => ({
    memberId,
    message: { kind, jobId: job.id, title, body: describeJob(job, fieldNames) },
  }));
}
