import type { SyncState } from '@swathline/domain';
import { StatusPill, type StatusPillProps } from '../ui';

const SYNC_PILLS: Record<SyncState, StatusPillProps> = {
  synced: { label: 'Synced', tone: 'success', icon: 'cloud-check-outline' },
  pending: { label: 'Pending', tone: 'warning', icon: 'cloud-upload-outline' },
  failed: { label: 'Failed', tone: 'danger', icon: 'cloud-alert-outline' },
};

export function RecordSyncPill({ syncState }: { syncState: SyncState }) {
  return <StatusPill {...SYNC_PILLS[syncState]} />;
}
