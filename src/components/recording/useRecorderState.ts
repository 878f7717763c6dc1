import { useStore } from 'zustand';
import { useMemberServices } from '../../context/SessionContext';
import type { RecorderState } from '../../services/recording/TrackRecorder';

/** Changes when a recording opens or closes, not with each fix. */
export function useRecorderState(): RecorderState {
  return useStore(useMemberServices().trackRecorder.store);
}
