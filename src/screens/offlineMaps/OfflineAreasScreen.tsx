import type { TileCatalog } from '@swathline/domain';
import { useStore } from 'zustand';
import { OfflineAreaCard } from '../../components/offlineMaps/OfflineAreaCard';
import { OfflineReadiness } from '../../components/offlineMaps/OfflineReadiness';
import { TileStorageSection } from '../../components/offlineMaps/TileStorageSection';
import { useTileStorageUsage } from '../../components/offlineMaps/useTileStorageUsage';
import {
  AppText,
  CardList,
  EmptyState,
  FooterButton,
  LoadingState,
  Screen,
  SectionCard,
} from '../../components/ui';
import { useMemberServices } from '../../context/SessionContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const hasAnyLayer = (catalog: TileCatalog | null) =>
  Object.values(catalog ?? {}).some(Boolean);

function getEmptyMessage(catalog: TileCatalog | null): string {
  if (!catalog) {
    return 'Come back when you have signal to choose an area.';
  }
  return hasAnyLayer(catalog)
    ? 'Download the area where you work, so the whole map is there without signal.'
    : 'Ask your office to set up satellite imagery or sectional charts.';
}

export function OfflineAreasScreen() {
  const navigation = useAppNavigation();
  const { mapTiles } = useMemberServices();
  const { areas, blocker, serverCatalog } = useStore(mapTiles.store);
  const usage = useTileStorageUsage();
  return (
    <Screen
      title="Offline maps"
      isScrollable={false}
      footer={
        <FooterButton
          icon="plus"
          label="Download an area"
          disabled={!hasAnyLayer(serverCatalog)}
          onPress={() => navigation.navigate('OfflineAreaEditor')}
        />
      }
    >
      <CardList
        items={areas ?? []}
        getKey={area => area.id}
        getGroupTitle={() => 'Your areas'}
        renderItem={area => (
          <OfflineAreaCard
            area={area}
            blocker={blocker}
            onDeleted={usage.refetch}
          />
        )}
        onRefresh={() =>
          Promise.all([mapTiles.retryDownloads(), usage.refetch()])
        }
        header={
          <SectionCard title="Your jobs" layout="content">
            <OfflineReadiness />
            <AppText variant="detail" color="secondary">
              Maps for each job’s fields and route download by themselves when
              the job arrives.
            </AppText>
          </SectionCard>
        }
        emptyState={
          areas ? (
            <EmptyState
              icon="map-plus"
              title="No saved areas"
              message={getEmptyMessage(serverCatalog)}
            />
          ) : (
            <LoadingState rowCount={1} />
          )
        }
        footer={<TileStorageSection usage={usage} />}
      />
    </Screen>
  );
}
