import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { DeviceAdaptersContext } from './src/context/DeviceAdaptersContext';
import { UiProvider } from './src/context/UiProvider';
import type { DeviceAdapters } from './src/device';
import { ThemeProvider } from './src/theme';

interface AppProps {
  deviceAdapters: DeviceAdapters;
}

export default function App({ deviceAdapters }: AppProps) {
  return (
    <DeviceAdaptersContext value={deviceAdapters}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider mode="system">
          <UiProvider />
        </ThemeProvider>
      </SafeAreaProvider>
    </DeviceAdaptersContext>
  );
}
