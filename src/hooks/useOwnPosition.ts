import { useIsFocused } from '@react-navigation/native';
import { computeDistanceM, getLonLat, type LonLat } from '@swathline/domain';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useMemberServices } from '../context/SessionContext';
import type { LocationFix } from '../device';
import { getLocationProblem, type LocationProblem } from '../services/location';

const COARSE_INTERVAL_MS = 5000;
/** Half of the 0.1 mi that a list shows. */
const COARSE_DISTANCE_M = 80;

export interface OwnPosition extends LocationFix {
  point: LonLat;
}

type UpdateFilter = (shown: OwnPosition, next: OwnPosition) => boolean;

const isNewFix: UpdateFilter = (shown, next) =>
  next.timestampMs !== shown.timestampMs ||
  next.lon !== shown.lon ||
  next.lat !== shown.lat;

const isCoarseChange: UpdateFilter = (shown, next) =>
  Math.abs(next.timestampMs - shown.timestampMs) >= COARSE_INTERVAL_MS &&
  computeDistanceM(shown.point, next.point) >= COARSE_DISTANCE_M;

function useFilteredPosition(
  shouldUpdate: UpdateFilter,
  isEnabled: boolean,
): OwnPosition | null {
  const { locationWatcher } = useMemberServices();
  const isActive = useIsFocused() && isEnabled;
  const [position, setPosition] = useState<OwnPosition | null>(null);

  useEffect(() => {
    if (!isActive) {
      return;
    }
    let shown: OwnPosition | null = null;
    function updatePosition(): void {
      const { latestFix } = locationWatcher.store.getState();
      const next: OwnPosition | null = latestFix && {
        ...latestFix,
        point: getLonLat(latestFix),
      };
      if (!shown || !next || shouldUpdate(shown, next)) {
        shown = next;
        setPosition(next);
      }
    }
    updatePosition();
    const subscriptions = [
      locationWatcher.store.subscribe(updatePosition),
      locationWatcher.subscribe(),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [isActive, locationWatcher, shouldUpdate]);

  return isEnabled ? position : null;
}

/** Every fix, for a map. Location runs only while the screen is focused; the hook never prompts. */
export function useOwnPosition(isEnabled = true): OwnPosition | null {
  return useFilteredPosition(isNewFix, isEnabled);
}

/** For distances in a list: changes at most every 5 s, and not while the user stands still. */
export function useCoarseOwnPoint(): LonLat | null {
  return useFilteredPosition(isCoarseChange, true)?.point ?? null;
}

/** Non-null while recording and direct-to must be disabled. */
export function useLocationProblem(): LocationProblem | null {
  return useStore(
    useMemberServices().locationWatcher.store,
    getLocationProblem,
  );
}
