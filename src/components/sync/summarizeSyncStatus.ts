import { formatNumber } from '@swathline/domain';
import type { SyncStatus } from '../../sync/syncStatus';
import type { StatusPillProps } from '../ui';

/** Reads "Synced" only when nothing is unsent and the latest pull succeeded. */
export function summarizeSyncStatus(
  status: SyncStatus,
): Required<StatusPillProps> {
  const { isOnline, hasPullFailed, pendingCount, attentionCount } = status;
  const pendingText = `${formatNumber(pendingCount)} pending`;
  if (attentionCount > 0) {
    const attentionText = `${formatNumber(attentionCount)} to review`;
    return {
      label: isOnline ? attentionText : `Offline · ${attentionText}`,
      tone: 'danger',
      icon: 'cloud-alert-outline',
    };
  }
  if (!isOnline || hasPullFailed) {
    const linkText = isOnline ? 'No connection' : 'Offline';
    return {
      label: pendingCount > 0 ? `${linkText} · ${pendingText}` : linkText,
      tone: pendingCount > 0 ? 'warning' : 'neutral',
      icon: 'cloud-off-outline',
    };
  }
  if (pendingCount > 0) {
    return {
      label: pendingText,
      tone: 'warning',
      icon: 'cloud-upload-outline',
    };
  }
  return status.isSyncing || !status.isFirstDownloadDone
    ? { label: 'Syncing', tone: 'primary', icon: 'cloud-sync-outline' }
    : { label: 'Synced', tone: 'success', icon: 'cloud-check-outline' };
}
