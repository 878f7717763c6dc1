import { useShallow } from 'zustand/shallow';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { OfflineMapsRow } from '../offlineMaps/OfflineMapsRow';
import { summarizeSyncStatus } from '../sync/summarizeSyncStatus';
import { SectionCard } from '../ui';
import { SettingsLinkRow } from './SettingsLinkRow';

export function DeviceSection() {
  const { label, icon, tone } = useSyncStatus(useShallow(summarizeSyncStatus));
  return (
    <SectionCard title="This device">
      <SettingsLinkRow
        route="SyncStatus"
        icon={icon}
        iconColor={tone}
        label="Sync"
        labelColor={tone === 'danger' ? tone : undefined}
        detail={label}
      />
      <OfflineMapsRow />
      <SettingsLinkRow
        route="DeviceStatus"
        icon="cellphone-cog"
        label="Device status"
        detail="Permissions, GPS and storage"
      />
    </SectionCard>
  );
}
