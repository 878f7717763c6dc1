import { useUnsentChanges } from '../../components/sync/useUnsentChanges';
import { SyncOverview } from '../../components/sync/SyncOverview';
import { UnsentChangeCard } from '../../components/sync/UnsentChangeCard';
import {
  CardList,
  EmptyState,
  FooterButton,
  QueryView,
  Screen,
} from '../../components/ui';
import { useMemberServices } from '../../context/SessionContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useNowMs } from '../../hooks/useClock';

const AGE_REFRESH_INTERVAL_MS = 15_000;

export function SyncStatusScreen() {
  const { syncCoordinator } = useMemberServices();
  const nowMs = useNowMs(AGE_REFRESH_INTERVAL_MS);
  const syncNow = useAsyncAction(() => syncCoordinator.syncNow());
  const changesQuery = useUnsentChanges();

  return (
    <Screen
      title="Sync"
      subtitle="Between this device and the office"
      isScrollable={false}
      footer={
        <FooterButton
          icon="sync"
          label="Sync now"
          isLoading={syncNow.isPending}
          onPress={syncNow.run}
        />
      }
    >
      <QueryView query={changesQuery}>
        {changes => (
          <CardList
            items={changes}
            getKey={change => change.id}
            getGroupTitle={({ state }) =>
              state === 'pending' ? 'Waiting to send' : 'To review'
            }
            renderItem={change => (
              <UnsentChangeCard change={change} nowMs={nowMs} />
            )}
            header={<SyncOverview nowMs={nowMs} />}
            emptyState={
              <EmptyState
                icon="tray"
                tone="neutral"
                title="Nothing waiting to send"
                message="Work you save without signal is listed here until the office has it."
              />
            }
            onRefresh={syncNow.run}
          />
        )}
      </QueryView>
    </Screen>
  );
}
