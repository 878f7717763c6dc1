import type { Job, JobStop } from '@swathline/domain';
import { useUseCase } from '../../hooks/useUseCase';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { markJobSeen } from '../../usecases/markJobSeen';
import { setJobWorkStatus } from '../../usecases/setJobWorkStatus';

/** The assignee's actions. Each counts as opening `job`, which a tablet can show without a tap. */
export function useJobWork(job: Job) {
  const navigation = useAppNavigation();
  const markSeen = useUseCase(markJobSeen);
  const setStatus = useUseCase(setJobWorkStatus);
  return {
    setWorkStatus(status: 'started' | 'paused') {
      void markSeen.run(job);
      void setStatus.run(job.id, status);
    },
    openStopScreen(screen: 'Recording' | 'RecordForm', { field }: JobStop) {
      void markSeen.run(job);
      navigation.navigate(screen, { jobId: job.id, fieldId: field.id });
    },
  };
}
