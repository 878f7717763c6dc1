import { useIsFocused } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
import { useStore } from 'zustand';
import { useMemberServices } from '../../context/SessionContext';
import { useLocalQuery } from '../../hooks/useLocalQuery';

/** Read again when the screen regains focus, and when the areas' total size changes. */
export function useTileStorageUsage() {
  const areaByteCount = useStore(
    useMemberServices().mapTiles.store,
    ({ areas }) => sumBy(areas ?? [], area => area.byteCount),
  );
  return useLocalQuery({
    queryKey: ['tileStorageUsage', areaByteCount, useIsFocused()],
    topics: [],
    read: ({ mapTiles }) => mapTiles.getStorageUsage(),
    keepsPreviousData: true,
  });
}
