import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDeviceAdapters } from '../../context/DeviceAdaptersContext';

/** Keeps the display on while the screen is focused. */
export function useKeepAwake(): void {
  const { keepAwake } = useDeviceAdapters();
  useFocusEffect(
    useCallback(() => {
      keepAwake.setKeepAwake(true);
      return () => keepAwake.setKeepAwake(false);
    }, [keepAwake]),
  );
}
