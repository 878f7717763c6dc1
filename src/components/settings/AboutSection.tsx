import { formatDuration } from '@swathline/domain';
import { useMemberServices, useOperation } from '../../context/SessionContext';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import type { SyncStatus } from '../../sync/syncStatus';
import { SectionCard, SectionRow, useToast } from '../ui';

const PLATFORM_LABELS = { ios: 'iOS', android: 'Android' };
const CLOCK_TOLERANCE_MS = 60_000;

function describeConnection(status: SyncStatus): string {
  if (!status.isOnline) {
    return 'No signal';
  }
  if (status.hasPullFailed) {
    return 'Server not reachable';
  }
  return status.isSocketConnected ? 'Live' : 'Checking every 10 s';
}

function describeClock({ serverOffsetMs }: SyncStatus): string {
  const errorMs = Math.abs(serverOffsetMs);
  return errorMs < CLOCK_TOLERANCE_MS
    ? 'Correct'
    : `${formatDuration(errorMs)} ${serverOffsetMs > 0 ? 'slow' : 'fast'}`;
}

export function AboutSection() {
  const { email, adapters } = useMemberServices();
  const { appVersion, platform, osVersion } = adapters.deviceInfo;
  const showToast = useToast();
  const details = Object.entries({
    Version: appVersion,
    System: `${PLATFORM_LABELS[platform]} ${osVersion}`,
    Account: email,
    Server: adapters.networkTransport.apiBaseUrl,
    Connection: useSyncStatus(describeConnection),
    'Device clock': useSyncStatus(describeClock),
    'Office time zone': useOperation().timezone,
  });

  function copyDetails() {
    adapters.clipboard.setText(
      details.map(detail => detail.join(': ')).join('\n'),
    );
    showToast({ message: 'Details copied.' });
  }

  return (
    <SectionCard title="About">
      {details.map(([label, value]) => (
        <SectionRow
          key={label}
          label={label}
          value={value}
          valueEmphasis="muted"
        />
      ))}
      <SectionRow
        icon="content-copy"
        label="Copy details"
        labelColor="primary"
        hasChevron={false}
        onPress={copyDetails}
      />
    </SectionCard>
  );
}
