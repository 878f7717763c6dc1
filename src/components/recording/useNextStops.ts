import { isJobOpen, isStopUnflown, type JobStop } from '@swathline/domain';
import { compact, uniqBy } from 'es-toolkit';
import { useMemberServices } from '../../context/SessionContext';
import { useToday } from '../../hooks/useClock';
import { useDayJobs } from '../../hooks/useDayJobs';
import { useJobDetails } from '../../hooks/useJobDetails';
import {
  isSameJobField,
  type JobFieldKey,
} from '../../repositories/recordDraftRepository';

/** The member's unflown fields in route order, starting after `current` and wrapping around. */
export function useNextStops(current: JobFieldKey): (JobStop & JobFieldKey)[] {
  const { memberId } = useMemberServices();
  const { jobs = [], earlierJobs = [] } = useDayJobs(useToday()).data ?? {};
  const currentJob = useJobDetails(current.jobId).data;
  const route = uniqBy(
    compact([...earlierJobs, ...jobs, currentJob]),
    ({ job }) => job.id,
  ).flatMap(({ job, stops }) =>
    stops.map(stop => ({
      ...stop,
      job,
      jobId: job.id,
      fieldId: stop.field.id,
    })),
  );
  const nextIndex = route.findIndex(stop => isSameJobField(stop, current)) + 1;
  return [...route.slice(nextIndex), ...route.slice(0, nextIndex)].filter(
    stop =>
      !isSameJobField(stop, current) &&
      isStopUnflown(stop) &&
      isJobOpen(stop.job) &&
      stop.job.assigneeId === memberId,
  );
}
