import { useStore } from 'zustand';
import type { Recording } from '../../services/recording/Recording';
import { useRecorderState } from './useRecorderState';

/** True after a kill or a failed Stop: the track is open and takes no fixes. */
export function useIsInterrupted({ store }: Recording): boolean {
  const { isTransitioning } = useRecorderState();
  return (
    useStore(store, state => state.suspendedAt !== null) && !isTransitioning
  );
}
