import { useDeviceAdapters } from '../context/DeviceAdaptersContext';

/** The locale in which typed numbers are read. */
export function useLocale(): string {
  return useDeviceAdapters().deviceInfo.locale;
}
