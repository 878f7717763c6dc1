import { expect, onTestFinished, test, vi } from 'vitest';
import { createGate, createTestDevice } from '../../../test/adapters';
import { InMemoryServer } from '../../../test/inMemoryServer';
import type { LocationFix, PermissionStatus } from '../../device';
import { getLocationProblem } from './locationState';

const RECORDING = {
  backgroundNotice: { title: 'Recording', body: 'North 160' },
};
const SHARING = { backgroundNotice: { title: 'Sharing', body: 'Truck 1' } };

/** The scripted adapters resolve in microtasks, so one turn of the event loop settles the service. */
const flushPromises = () => new Promise(resolve => setImmediate(resolve));

async function startDevice(permission: PermissionStatus = 'granted') {
  const server = new InMemoryServer();
  const device = createTestDevice({ server });
  onTestFinished(() => {
    device.dispose();
    expect(device.system.loggedErrors).toEqual([]);
  });
  device.system.permissions.location = permission;
  const account = server.addMember();
  const { locationWatcher: service } = await device.signIn(account);
  return {
    server,
    account,
    device,
    service,
    getProblem: () => getLocationProblem(service.store.getState()),
    async getActivity() {
      await flushPromises();
      return [
        device.location.isWatching,
        device.location.backgroundNotice?.title,
      ];
    },
  };
}

test('screens share one watcher, which is off in the background and without subscribers', async () => {
  const { device, service, getActivity } = await startDevice();
  expect(await getActivity()).toEqual([false, undefined]);
  const unsubscribeFirst = service.subscribe();
  const unsubscribeSecond = service.subscribe();
  unsubscribeFirst();
  unsubscribeFirst();
  expect(await getActivity()).toEqual([true, undefined]);
  device.system.setForeground(false);
  expect(await getActivity()).toEqual([false, undefined]);
  device.system.setForeground(true);
  expect(await getActivity()).toEqual([true, undefined]);
  unsubscribeSecond();
  expect(await getActivity()).toEqual([false, undefined]);
});

test('recording and sharing use one background task and stop independently', async () => {
  const { device, service, getActivity } = await startDevice();
  const sharedFixes: LocationFix[] = [];
  const stopRecording = service.subscribe(RECORDING);
  const stopSharing = service.subscribe({
    ...SHARING,
    onFix: fix => sharedFixes.push(fix),
  });
  expect(await getActivity()).toEqual([true, 'Recording · Sharing']);
  device.system.setForeground(false);
  stopRecording();
  expect(await getActivity()).toEqual([true, 'Sharing']);
  device.location.emitFix({ lat: 41 });
  expect(sharedFixes).toMatchObject([{ lat: 41 }]);
  stopSharing();
  expect(await getActivity()).toEqual([false, undefined]);
});

test('the background task starts only in the foreground and with permission', async () => {
  const { device, service, getActivity, getProblem } =
    await startDevice('denied');
  service.subscribe(RECORDING);
  expect(await getActivity()).toEqual([false, undefined]);
  expect(getProblem()).toBe('denied');
  device.system.setForeground(false);
  device.system.permissions.location = 'granted';
  await service.refreshPermission();
  expect(device.location.backgroundNotice).toBeNull();
  device.system.setForeground(true);
  expect(await getActivity()).toEqual([true, 'Recording']);
  expect(getProblem()).toBeNull();
});

test.each(['blocked', 'approximate'] as const)(
  'a change to permission=%s while recording turns location off and clears the fix',
  async permission => {
    const { device, service, getActivity, getProblem } = await startDevice();
    service.subscribe(RECORDING);
    expect(await getActivity()).toEqual([true, 'Recording']);
    device.location.emitFix();
    device.system.permissions.location = permission;
    device.location.emitError('permissionDenied');
    expect(await getActivity()).toEqual([false, undefined]);
    expect([getProblem(), service.store.getState().latestFix]).toEqual([
      permission,
      null,
    ]);
  },
);

test('a watcher that failed with servicesDisabled is replaced after 10 s', async () => {
  const { device, service, getProblem } = await startDevice();
  const watchPosition = vi.spyOn(
    device.adapters.locationSource,
    'watchPosition',
  );
  service.subscribe();
  device.location.emitError('servicesDisabled');
  expect(getProblem()).toBe('servicesDisabled');
  await device.advanceTime(10_000);
  expect(watchPosition).toHaveBeenCalledTimes(2);
  device.location.emitFix();
  expect([getProblem(), service.store.getState().isFixCurrent]).toEqual([
    null,
    true,
  ]);
  await device.advanceTime(10_000);
  expect(service.store.getState().isFixCurrent).toBe(false);
  expect(watchPosition).toHaveBeenCalledTimes(2);
});

test('a fix ends an overdue request while timers are stopped in the background', async () => {
  const { device, service } = await startDevice();
  service.subscribe(SHARING);
  await flushPromises();
  const gate = createGate('request');
  device.network.injectFault(gate.fault, { route: 'GET /sync', count: 1 });
  void device.member.syncCoordinator.pullNow();
  const { signal } = await gate.reached;
  device.system.setForeground(false);
  device.clock.advanceTime(120_000);
  expect(signal.aborted).toBe(false);
  device.location.emitFix();
  expect(signal.aborted).toBe(true);
});

test("one subscriber's exception does not keep a fix from another", async () => {
  const { device, service } = await startDevice();
  const fixes: LocationFix[] = [];
  service.subscribe({ onFix: () => JSON.parse('{') });
  service.subscribe({ onFix: fix => fixes.push(fix) });
  device.location.emitFix();
  expect(fixes).toHaveLength(1);
  expect(device.system.loggedErrors.splice(0)).toHaveLength(1);
});

test('location continues after a session expires, and stops for good at sign-out', async () => {
  const { server, account, device, service, getActivity } = await startDevice();
  service.subscribe(SHARING);
  server.revokeSessions(account.email);
  await device.syncNow();
  expect(device.session).toMatchObject({ reason: 'sessionExpired' });
  expect(await getActivity()).toEqual([true, 'Sharing']);

  await device.app.sessionManager.endSession();
  service.subscribe(RECORDING);
  device.system.setForeground(false);
  device.system.setForeground(true);
  expect(await getActivity()).toEqual([false, undefined]);
});
