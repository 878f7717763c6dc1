import { formatByteCount, joinDetails } from '@swathline/domain';
import { useMemberServices } from '../../context/SessionContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type {
  AreaProgress,
  DownloadBlocker,
} from '../../services/tiles/tileState';
import {
  AppText,
  Button,
  Column,
  IconButton,
  ListCard,
  ProgressBar,
  Row,
  StatusPill,
  useConfirm,
  type StatusPillProps,
} from '../ui';
import { AREA_DETAILS } from './areaDetails';
import { BLOCKER_TEXTS, getPercentSaved } from './describeReadiness';

interface OfflineAreaCardProps {
  area: AreaProgress;
  blocker: DownloadBlocker | null;
  onDeleted(): void;
}

function getAreaStatus({
  area,
  blocker,
}: OfflineAreaCardProps): StatusPillProps {
  if (area.missingCount === 0) {
    return { label: 'Saved', tone: 'success' };
  }
  if (area.isPaused) {
    return { label: 'Paused', tone: 'paused' };
  }
  if (blocker === 'storageFull') {
    return { label: 'Stopped', tone: 'danger' };
  }
  return blocker
    ? { label: 'Waiting', tone: 'warning' }
    : { label: 'Downloading', tone: 'primary' };
}

function useDeleteArea({ area, onDeleted }: OfflineAreaCardProps) {
  const { mapTiles } = useMemberServices();
  const confirm = useConfirm();
  const isSaved = area.missingCount === 0;
  return useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: isSaved
        ? `Delete ${area.name}?`
        : `Cancel the download of ${area.name}?`,
      message:
        'Its maps are removed from this device. Maps for your open jobs stay.',
      confirmLabel: isSaved ? 'Delete' : 'Cancel download',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (isConfirmed) {
      await mapTiles.deleteArea(area.id);
      onDeleted();
    }
  }).run;
}

function DownloadProgress(props: OfflineAreaCardProps & { onCancel(): void }) {
  const { area, blocker, onCancel } = props;
  const { mapTiles } = useMemberServices();
  const togglePause = useAsyncAction(() =>
    mapTiles.setAreaPaused(area.id, !area.isPaused),
  );
  const pauseLabel = area.isPaused ? 'Resume' : 'Pause';
  return (
    <Column gap="sm">
      <ProgressBar
        label={`${area.name} download`}
        percent={getPercentSaved([area])}
        tone={getAreaStatus(props).tone}
      />
      {blocker && !area.isPaused ? (
        <AppText variant="detail" color="secondary">
          {BLOCKER_TEXTS[blocker]}
        </AppText>
      ) : null}
      <Row canWrap justify="flex-end">
        <Button
          variant="text"
          tone="danger"
          label="Cancel"
          accessibilityLabel={`Cancel ${area.name}`}
          onPress={onCancel}
        />
        <Button
          variant="outlined"
          icon={area.isPaused ? 'play' : 'pause'}
          label={pauseLabel}
          accessibilityLabel={`${pauseLabel} ${area.name}`}
          onPress={togglePause.run}
        />
      </Row>
    </Column>
  );
}

export function OfflineAreaCard(props: OfflineAreaCardProps) {
  const { area } = props;
  const deleteArea = useDeleteArea(props);
  const status = getAreaStatus(props);
  const isSaved = area.missingCount === 0;
  const detailLabel = AREA_DETAILS.find(
    detail => detail.maxZoom === area.maxZoom,
  )?.label;
  const size = isSaved
    ? formatByteCount(area.byteCount)
    : `${getPercentSaved([area])}% saved`;
  return (
    <ListCard
      title={area.name}
      subtitle={joinDetails([detailLabel, size])}
      tone={status.tone}
      badge={<StatusPill {...status} />}
      trailing={
        isSaved && (
          <IconButton
            icon="delete-outline"
            label={`Delete ${area.name}`}
            onPress={deleteArea}
          />
        )
      }
    >
      {!isSaved && <DownloadProgress {...props} onCancel={deleteArea} />}
    </ListCard>
  );
}
