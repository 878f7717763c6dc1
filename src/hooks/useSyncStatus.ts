import { useStore } from 'zustand';
import { useMemberServices } from '../context/SessionContext';
import type { SyncStatus } from '../sync/syncStatus';

/** Renders again only when the selected value changes. */
export function useSyncStatus<Value>(
  selectValue: (status: SyncStatus) => Value,
): Value {
  return useStore(useMemberServices().syncCoordinator.statusStore, selectValue);
}
