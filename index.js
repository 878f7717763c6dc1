// Defines crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createNativeAdapters } from './src/device/native/createNativeAdapters';

const deviceAdapters = createNativeAdapters({
  apiBaseUrl: process.env.SWATHLINE_API_URL,
  appVersion: process.env.SWATHLINE_VERSION,
});

function NativeRoot() {
  return <App deviceAdapters={deviceAdapters} />;
}

AppRegistry.registerComponent(appName, () => NativeRoot);
