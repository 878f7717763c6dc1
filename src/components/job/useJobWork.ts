import type { Job, JobStop } from '@swathline/domain';
import { useMemberServices } from '../../context/SessionContext';
import { useUseCase } from '../../hooks/useUseCase';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { markJobSeen } from '../../usecases/markJobSeen';
import { setJobWorkStatus } from '../../usecases/setJobWorkStatus';
import { useConfirmStop } from '../recording/useConfirmStop';
import { useRecorderState } from '../recording/useRecorderState';

/** The assignee's actions. Each counts as opening `job`, which a tablet can show without a tap. */
export function useJobWork(job: Job) {
  const navigation = useAppNavigation();
  const { memberId } = useMemberServices();
  const draft = useRecorderState().recording?.draft;
  const confirmStop = useConfirmStop();
  const markSeen = useUseCase(markJobSeen);
  const setStatus = useUseCase(setJobWorkStatus);
  return {
    actor: { memberId, openTrackId: draft?.track.id },
    async setWorkStatus(status: 'started' | 'paused') {
      void markSeen.run(job);
      const stopsRecording = status === 'paused' && draft?.jobId === job.id;
      if (!stopsRecording || (await confirmStop(draft, 'Pause job'))) {
        await setStatus.run(job.id, status);
      }
    },
    openStopScreen(screen: 'Recording' | 'RecordForm', { field }: JobStop) {
      void markSeen.run(job);
      navigation.navigate(screen, { jobId: job.id, fieldId: field.id });
    },
  };
}
