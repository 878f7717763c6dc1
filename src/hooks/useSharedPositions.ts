import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useMemberServices } from '../context/SessionContext';
import {
  findSharedPositions,
  SHARED_POSITION_TOPICS,
} from '../repositories/positionRepository';
import { useNowMs } from './useClock';
import { useLocalQuery } from './useLocalQuery';
import { useAllRows } from './useRow';
import { useSyncStatus } from './useSyncStatus';

const POLL_INTERVAL_MS = 10_000;

/** The other members' last known positions. Polls only while the screen is visible and someone shares. */
export function useSharedPositions() {
  const { adapters, memberId, positionCache } = useMemberServices();
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(
    adapters.appLifecycle.subscribe,
    adapters.appLifecycle.isForeground,
  );
  const isOnline = useSyncStatus(status => status.isOnline);
  const syncOffsetMs = useSyncStatus(status => status.serverOffsetMs);
  const isAnyoneSharing = (useAllRows('member').data ?? []).some(
    member =>
      member.shareLocation && !member.isRemoved && member.id !== memberId,
  );
  const poll = useQuery({
    queryKey: ['latestPositions'],
    queryFn: () => positionCache.refreshPositions(),
    enabled: isFocused && isForeground && isOnline && isAnyoneSharing,
    refetchInterval: POLL_INTERVAL_MS,
    staleTime: 0,
  });
  const { data: drivers = [] } = useLocalQuery({
    queryKey: ['sharedPositions'],
    topics: SHARED_POSITION_TOPICS,
    read: ({ database }) => findSharedPositions(database, memberId),
  });
  const deviceTimeMs = useNowMs(POLL_INTERVAL_MS, 'device');
  return {
    drivers,
    serverTimeMs: deviceTimeMs + (poll.data?.serverOffsetMs ?? syncOffsetMs),
  };
}
