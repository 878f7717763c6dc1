import { useEffect } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { DeviceAdaptersContext } from './src/context/DeviceAdaptersContext';
import { getAppServices } from './src/context/getAppServices';
import { AppServicesContext } from './src/context/SessionContext';
import { UiProvider } from './src/context/UiProvider';
import type { DeviceAdapters } from './src/device';
import { AppNavigator } from './src/navigation/AppNavigator';

interface AppProps {
  deviceAdapters: DeviceAdapters;
}

export default function App({ deviceAdapters }: AppProps) {
  const appServices = getAppServices(deviceAdapters);
  useEffect(() => appServices.permissionMonitor.start(), [appServices]);
  return (
    <DeviceAdaptersContext value={deviceAdapters}>
      <AppServicesContext value={appServices}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <UiProvider>
            <AppNavigator />
          </UiProvider>
        </SafeAreaProvider>
      </AppServicesContext>
    </DeviceAdaptersContext>
  );
}
