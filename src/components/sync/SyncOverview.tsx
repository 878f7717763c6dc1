import { formatCount, formatNumber, formatTimeAgo } from '@swathline/domain';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import type { SyncStatus } from '../../sync/syncStatus';
import { AppText, Card, Column, IconDisc, Row, StatTiles } from '../ui';
import { summarizeSyncStatus } from './summarizeSyncStatus';

function explainStatus(status: SyncStatus): [headline: string, advice: string] {
  const { attentionCount, pendingCount } = status;
  if (attentionCount > 0) {
    return [
      `${formatCount(attentionCount, 'change needs', 'changes need')} you`,
      'Nothing is lost. Choose what to do below.',
    ];
  }
  if (!status.isOnline) {
    return [
      'No signal',
      'Your work is saved on this device and goes out when signal returns.',
    ];
  }
  if (status.hasPullFailed) {
    return [
      'Cannot reach the office',
      'Your work is saved on this device. Swathline keeps trying.',
    ];
  }
  if (pendingCount > 0) {
    return ['Sending your work', 'Keep Swathline open until it is done.'];
  }
  return status.isDownloadComplete
    ? ['Up to date', 'The office has everything from this device.']
    : ['Downloading', 'Today’s jobs come first, then the rest.'];
}

export function SyncOverview({ nowMs }: { nowMs: number }) {
  const status = useSyncStatus(current => current);
  const { icon, tone } = summarizeSyncStatus(status);
  const [headline, advice] = explainStatus(status);
  const { records, tracks, photos } = status.pendingCounts;
  return (
    <>
      <Card>
        <Row gap="md">
          <IconDisc icon={icon} tone={tone} size={56} />
          <Column isFlexible gap="xs">
            <AppText variant="heading">{headline}</AppText>
            <AppText variant="detail" color="secondary">
              {advice}
            </AppText>
            <AppText variant="caption" color="muted">
              {status.lastSyncedAt === null
                ? 'Not synced yet'
                : `Last synced ${formatTimeAgo(status.lastSyncedAt, nowMs)}`}
            </AppText>
          </Column>
        </Row>
      </Card>
      {records + tracks + photos > 0 && (
        <StatTiles
          stats={[
            { value: formatNumber(records), label: 'Records' },
            { value: formatNumber(tracks), label: 'Tracks' },
            { value: formatNumber(photos), label: 'Photos' },
          ]}
        />
      )}
    </>
  );
}
