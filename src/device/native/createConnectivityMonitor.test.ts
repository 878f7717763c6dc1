import type {
  NetInfoChangeHandler,
  NetInfoConfiguration,
  NetInfoState,
} from '@react-native-community/netinfo';
import { expect, test } from 'vitest';
import { createConnectivityMonitor } from './createConnectivityMonitor';

/** Like the library, drops its listeners on configure, and emits a probe result only when it differs from the previous one. */
function createFixture() {
  let configuration: Partial<NetInfoConfiguration> = {};
  let listener: NetInfoChangeHandler | undefined;
  let previousProbeResult: boolean | undefined;
  const monitor = createConnectivityMonitor(
    {
      configure(options) {
        configuration = options;
        listener = undefined;
      },
      addEventListener(handler) {
        listener = handler;
        return () => {};
      },
    },
    'https://api.example',
  );
  const changes: boolean[] = [];
  monitor.subscribe(isOnline => changes.push(isOnline));

  function emitState(
    isConnected: boolean | null,
    isInternetReachable: boolean | null,
  ) {
    listener?.({ isConnected, isInternetReachable } as NetInfoState);
  }
  async function completeProbe(status: number) {
    const result =
      (await configuration.reachabilityTest?.(
        new Response(null, { status }),
      )) ?? status === 204;
    if (result !== previousProbeResult) {
      emitState(true, result);
    }
    previousProbeResult = result;
  }
  return { monitor, configuration, changes, emitState, completeProbe };
}

test('the monitor probes our server, and is online until it learns otherwise', () => {
  const { monitor, configuration, emitState } = createFixture();
  emitState(null, null);
  expect(monitor.isOnline()).toBe(true);
  expect(configuration).toMatchObject({
    reachabilityUrl: 'https://api.example/health',
    useNativeReachability: false,
  });
});

test('after airplane mode, the monitor stays offline until the server answers', async () => {
  const { changes, emitState, completeProbe } = createFixture();
  emitState(false, false);
  emitState(true, null);
  await completeProbe(502);
  expect(changes).toEqual([false]);
  await completeProbe(200);
  expect(changes).toEqual([false, true]);
});

test('a successful probe overrides an Android network that the system has not validated', async () => {
  const { changes, emitState, completeProbe } = createFixture();
  await completeProbe(200);
  emitState(true, false);
  await completeProbe(200);
  expect(changes).toEqual([false, true]);
});
