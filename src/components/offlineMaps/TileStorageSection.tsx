import { formatByteCount } from '@swathline/domain';
import { useMemberServices } from '../../context/SessionContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { VIEWED_TILE_CAP_BYTES } from '../../services/tiles/TileStorage';
import { Button, SectionCard, SectionRow, useConfirm } from '../ui';
import type { useTileStorageUsage } from './useTileStorageUsage';

export function TileStorageSection({
  usage,
}: {
  usage: ReturnType<typeof useTileStorageUsage>;
}) {
  const { mapTiles } = useMemberServices();
  const confirm = useConfirm();
  const clearViewedTiles = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: 'Clear recently viewed maps?',
      message: 'Your saved areas and the maps for your open jobs stay.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) {
      await mapTiles.clearViewedTiles();
      await usage.refetch();
    }
  });
  if (!usage.data) {
    return null;
  }
  const { viewedByteCount, availableByteCount } = usage.data;
  return (
    <SectionCard title="Storage">
      <SectionRow
        icon="history"
        label="Recently viewed"
        detail={`${formatByteCount(viewedByteCount)} of ${formatByteCount(VIEWED_TILE_CAP_BYTES)}`}
        trailing={
          <Button
            variant="text"
            label="Clear"
            accessibilityLabel="Clear recently viewed maps"
            disabled={viewedByteCount === 0}
            isLoading={clearViewedTiles.isPending}
            onPress={clearViewedTiles.run}
          />
        }
      />
      <SectionRow
        icon="cellphone"
        label="Room for more maps"
        value={formatByteCount(availableByteCount)}
      />
    </SectionCard>
  );
}
