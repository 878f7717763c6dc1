import { JOB_STATUS_LABELS, type JobStatus } from '@swathline/domain';
import type { Tone } from '../../../theme';
import { StatusPill } from './StatusPill';

export const JOB_STATUS_TONES: Record<JobStatus, Tone> = {
  draft: 'neutral',
  sent: 'primary',
  started: 'warning',
  paused: 'paused',
  completed: 'success',
  cancelled: 'danger',
};

export function JobStatusPill({ status }: { status: JobStatus }) {
  return (
    <StatusPill
      label={JOB_STATUS_LABELS[status]}
      tone={JOB_STATUS_TONES[status]}
    />
  );
}
