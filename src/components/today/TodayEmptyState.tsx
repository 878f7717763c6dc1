import { isDispatcher } from '@swathline/domain';
import {
  useCurrentMember,
  useMemberServices,
} from '../../context/SessionContext';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { EmptyState, LoadingState } from '../ui';

export const NO_JOBS_TEXT = 'No jobs for this day.';

export function TodayEmptyState({ isDownloaded }: { isDownloaded: boolean }) {
  const navigation = useAppNavigation();
  const member = useCurrentMember();
  const { syncCoordinator } = useMemberServices();
  const isReachable = useSyncStatus(
    status => status.isOnline && !status.hasPullFailed,
  );

  if (!isDownloaded) {
    return isReachable ? (
      <LoadingState />
    ) : (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title="Your jobs have not downloaded yet"
        message="Get signal once. After that they stay on this device."
        actionLabel="Try again"
        onAction={() => syncCoordinator.syncNow()}
      />
    );
  }
  if (isDispatcher(member)) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title={NO_JOBS_TEXT}
        message="This list holds your own work. The whole crew's jobs are in Dispatch."
        actionLabel="Plan the day"
        onAction={() => navigation.navigate('Tabs', { screen: 'Dispatch' })}
      />
    );
  }
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={NO_JOBS_TEXT}
      message={
        isReachable
          ? 'Jobs show here as soon as the office sends them.'
          : 'New jobs will arrive when you have signal again.'
      }
    />
  );
}
