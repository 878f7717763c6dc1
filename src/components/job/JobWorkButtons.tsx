import {
  canWorkOnJob,
  findPrimaryAction,
  type Job,
  type JobDetails,
} from '@swathline/domain';
import { useCurrentMember } from '../../context/SessionContext';
import { FooterButton, IconButton } from '../ui';
import { useJobWork } from './useJobWork';

const PRIMARY_ACTIONS = {
  continueRecording: { label: 'Back to recording', screen: 'Recording' },
  startRecording: { label: 'Start recording', screen: 'Recording' },
  finishRecord: { label: 'Finish record', screen: 'RecordForm' },
} as const;

/** Start, Pause or Resume, for the assignee of an open job. */
export function WorkStatusButton({ job }: { job: Job }) {
  const member = useCurrentMember();
  const { setWorkStatus } = useJobWork(job);
  if (!canWorkOnJob(job, member.id)) {
    return null;
  }
  if (job.status === 'sent') {
    return (
      <FooterButton
        variant="outlined"
        label="Start"
        onPress={() => setWorkStatus('started')}
      />
    );
  }
  const isPaused = job.status === 'paused';
  return (
    <IconButton
      variant="outlined"
      size="large"
      icon={isPaused ? 'play' : 'pause'}
      label={isPaused ? 'Resume' : 'Pause'}
      onPress={() => setWorkStatus(isPaused ? 'started' : 'paused')}
    />
  );
}

export function PrimaryWorkButton({ details }: { details: JobDetails }) {
  const { actor, openStopScreen } = useJobWork(details.job);
  const primaryAction = findPrimaryAction(details, actor);
  if (!primaryAction) {
    return null;
  }
  const { label, screen } = PRIMARY_ACTIONS[primaryAction.action];
  return (
    <FooterButton
      label={label}
      onPress={() => openStopScreen(screen, primaryAction.stop)}
    />
  );
}
