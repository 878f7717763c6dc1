import { useStore } from 'zustand';
import { useMemberServices } from '../../context/SessionContext';
import { useNowMs } from '../../hooks/useClock';
import type { Recording } from '../../services/recording/Recording';
import { getFixProblem } from '../../services/recording/recordingState';

export function useFixProblem({ store }: Recording) {
  return getFixProblem(
    useStore(store),
    useStore(useMemberServices().locationWatcher.store),
    useNowMs(1000, 'device'),
  );
}
