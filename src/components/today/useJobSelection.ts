import { isJobOpen, type Job, type JobDetails } from '@swathline/domain';
import { useCallback, useState } from 'react';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useUseCase } from '../../hooks/useUseCase';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { markJobSeen } from '../../usecases/markJobSeen';

/**
 * A phone pushes the opened job. A tablet shows it beside the list, and until one is opened shows the
 * next job to work, which sends no "seen" receipt.
 */
export function useJobSelection(jobs: readonly JobDetails[]) {
  const navigation = useAppNavigation();
  const isTablet = useIsTablet();
  const { run: markSeen } = useUseCase(markJobSeen);
  const [openedJobId, setOpenedJobId] = useState<string>();
  const [suggestedJobId, setSuggestedJobId] = useState<string>();

  const openJob = useCallback(
    (job: Job) => {
      if (isTablet) {
        setOpenedJobId(job.id);
        void markSeen(job);
      } else {
        navigation.navigate('JobDetail', { jobId: job.id });
      }
    },
    [isTablet, markSeen, navigation],
  );

  // The suggestion is kept until it is completed, so a pause or a cancellation does not swap the pane.
  const suggestedJob =
    jobs.find(
      ({ job }) => job.id === suggestedJobId && job.status !== 'completed',
    ) ??
    jobs.find(({ job }) => job.status === 'started') ??
    jobs.find(({ job }) => isJobOpen(job));
  if (suggestedJob?.job.id !== suggestedJobId) {
    setSuggestedJobId(suggestedJob?.job.id);
  }

  const selectedJob =
    jobs.find(({ job }) => job.id === openedJobId) ?? suggestedJob ?? jobs[0];
  return { selectedJob: isTablet ? selectedJob : undefined, openJob };
}
