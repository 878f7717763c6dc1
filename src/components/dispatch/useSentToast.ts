import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useToast } from '../ui';

/** Confirms that `subject` was sent, or says that it cannot leave this device yet. */
export function useSentToast() {
  const showToast = useToast();
  const isReachable = useSyncStatus(
    status => status.isOnline && !status.hasPullFailed,
  );
  return (subject: string) =>
    showToast(
      isReachable
        ? { message: `Sent ${subject}.` }
        : {
            tone: 'warning',
            icon: 'cloud-off-outline',
            message: `Saved ${subject} on this device, to go out when you have signal.`,
          },
    );
}
