import type NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { ConnectivityMonitor } from '../network';

export type NetInfoLibrary = Pick<
  typeof NetInfo,
  'configure' | 'addEventListener'
>;

const PROBE_TIMEOUT_MS = 30_000;

/** Online means that the API server answers, and is assumed until the first probe ends. */
export function createConnectivityMonitor(
  netInfo: NetInfoLibrary,
  apiBaseUrl: string,
): ConnectivityMonitor {
  const isOnline = createStore<boolean>(() => true);
  // configure precedes addEventListener: the first listener starts the probe, by default of a Google address.
  netInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityMethod: 'HEAD',
    reachabilityRequestTimeout: PROBE_TIMEOUT_MS,
    useNativeReachability: false,
    async reachabilityTest(response) {
      // An Android network event carries the system's own isInternetReachable, and the library
      // sends no correction when the result of its probe is unchanged.
      isOnline.setState(response.ok);
      return response.ok;
    },
  });
  netInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // isInternetReachable is null while a probe is in progress.
    isOnline.setState(
      wasOnline => isConnected !== false && (isInternetReachable ?? wasOnline),
    );
  });
  return {
    isOnline: isOnline.getState,
    subscribe: listener => isOnline.subscribe(value => listener(value)),
  };
}
