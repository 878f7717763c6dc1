import { isDispatcher, type JobDetails } from '@swathline/domain';
import type { ComponentProps } from 'react';
import { useCurrentMember } from '../../context/SessionContext';
import { IconButton } from '../ui';
import { useJobActions } from './useJobActions';

interface JobActionsButtonProps extends Pick<
  ComponentProps<typeof IconButton>,
  'variant' | 'size'
> {
  details: JobDetails;
  onDeleted?(): void;
}

/** The dispatcher's menu for the job that is open. Renders nothing for other members. */
export function JobActionsButton({
  details,
  onDeleted,
  ...buttonProps
}: JobActionsButtonProps) {
  const { openMenu } = useJobActions(
    name => name === 'delete' && onDeleted?.(),
  );
  return isDispatcher(useCurrentMember()) ? (
    <IconButton
      {...buttonProps}
      icon="dots-vertical"
      label="Job actions"
      onPress={() => openMenu([details], ['open', 'share'])}
    />
  ) : null;
}
