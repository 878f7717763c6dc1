import { formatElapsed } from '@swathline/domain';
import { useStore } from 'zustand';
import { useNowMs } from '../../hooks/useClock';
import type { Recording } from '../../services/recording/Recording';
import { getElapsedMs } from '../../services/recording/recordingState';

export function useElapsedText({ draft, store }: Recording): string {
  const suspendedAt = useStore(store, state => state.suspendedAt);
  const nowMs = useNowMs(1000, 'device');
  return formatElapsed(
    getElapsedMs(draft.track.startAt, { suspendedAt }, nowMs),
  );
}
