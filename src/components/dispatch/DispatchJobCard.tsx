import { isJobSeen, type Job, type JobDetails } from '@swathline/domain';
import { memo, type ComponentProps } from 'react';
import { useUseCase } from '../../hooks/useUseCase';
import type { OutboxState } from '../../repositories/outboxEntry';
import { reorderJobs } from '../../usecases/reorderJobs';
import { JobCard } from '../job/JobCard';
import { ReorderHandle } from '../reorder/ReorderHandle';
import { CheckboxIcon, IconLabel } from '../ui';
import { getJobIds, type DispatchRoute } from './dispatchRoutes';

function describeDelivery(
  job: Job,
  unsentState: OutboxState | undefined,
): ComponentProps<typeof IconLabel> | null {
  const variant = 'captionStrong';
  if (unsentState === 'conflict' || unsentState === 'rejected') {
    return {
      icon: 'alert-circle',
      label: 'Edit not applied',
      color: 'danger',
      variant,
    };
  }
  if (job.sentAt === null || job.status === 'completed') {
    return null;
  }
  if (unsentState) {
    return {
      icon: 'cloud-upload-outline',
      label: 'Has not left yet',
      color: 'warning',
      variant,
    };
  }
  return isJobSeen(job)
    ? { icon: 'eye-check-outline', label: 'Seen' }
    : {
        icon: 'eye-off-outline',
        label: 'Not seen yet',
        color: 'warning',
        variant,
      };
}

interface DispatchJobCardProps {
  details: JobDetails;
  /** Set for a stop of the day's route, which can then be reordered. */
  route: DispatchRoute | undefined;
  /** The state of this device's change to the job that the server does not have. */
  unsentState: OutboxState | undefined;
  isSelected: boolean;
  isChecked: boolean | undefined;
  onPress(details: JobDetails): void;
  onLongPress(details: JobDetails): void;
}

export const DispatchJobCard = memo(function DispatchJobCardView({
  details,
  route,
  unsentState,
  isSelected,
  isChecked,
  onPress,
  onLongPress,
}: DispatchJobCardProps) {
  const { job, title, assignee } = details;
  const reorder = useUseCase(reorderJobs);
  const delivery = describeDelivery(job, unsentState);
  const canReorder = route && route.jobs.length > 1 && isChecked === undefined;
  return (
    <JobCard
      details={details}
      showsDate={!route}
      isSelected={isSelected}
      isChecked={isChecked}
      onPress={() => onPress(details)}
      onLongPress={() => onLongPress(details)}
      leading={
        isChecked !== undefined && <CheckboxIcon isChecked={isChecked} />
      }
      meta={
        <>
          {!route && assignee && (
            <IconLabel icon="account-outline" label={assignee.name} />
          )}
          {delivery && <IconLabel {...delivery} />}
        </>
      }
      trailing={
        canReorder && (
          <ReorderHandle
            name={title}
            rowKey={job.id}
            groupKeys={getJobIds(route.jobs)}
            onReorder={jobIds => reorder.run(route, jobIds)}
          />
        )
      }
    />
  );
});
