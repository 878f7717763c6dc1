import { useStore } from 'zustand';
import {
  useCurrentMember,
  useMemberServices,
} from '../../context/SessionContext';
import { useOwnPosition } from '../../hooks/useOwnPosition';
import { buildOwnPositionFeatures } from './scene/buildOwnPositionFeatures';

export function useOwnPositionFeatures(isEnabled: boolean) {
  const { locationWatcher } = useMemberServices();
  const vehicle = useCurrentMember().role === 'pilot' ? 'aircraft' : 'ground';
  const position = useOwnPosition(isEnabled);
  const isStale = useStore(locationWatcher.store, state => !state.isFixCurrent);
  return {
    point: position?.point ?? null,
    features:
      position && buildOwnPositionFeatures(position, { vehicle, isStale }),
  };
}
