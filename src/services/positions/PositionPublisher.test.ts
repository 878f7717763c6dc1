import { describe, expect, it } from 'vitest';
import { createGate, type TestDevice } from '../../../test/adapters';
import { TEST_CENTER } from '../../../test/builders';
import { startCrew } from '../../../test/inMemoryServer/startCrew';
import type { LocationFix } from '../../device';
import { findSharedPositions } from '../../repositories/positionRepository';
import { signOutMember } from '../../usecases/signOutMember';
import { startRecording } from '../../usecases/startRecording';
import { updateProfile } from '../../usecases/updateProfile';

const PING_ROUTE = 'POST /positions';
/** 22 m of latitude. */
const STEP_DEG = 0.0002;

async function setSharing(device: TestDevice, shareLocation: boolean) {
  await updateProfile(device.member, { shareLocation });
  await device.waitUntilIdle();
  await device.member.positionPublisher.waitUntilIdle();
  await device.member.locationWatcher.refreshPermission();
}

/** The pilot's device shares, so that a test can also record on it. */
async function startSharing() {
  const { pilot: device, dispatcher: viewer, ...crew } = await startCrew();
  await setSharing(device, true);
  let lat = TEST_CENTER[1];

  /** Emits a fix a second, and returns the one-based seconds at which a ping was attempted. */
  async function emitFixes(
    durationS: number,
    stepDeg: number,
    overrides?: Partial<LocationFix>,
  ) {
    const pingSeconds: number[] = [];
    for (let second = 1; second <= durationS; second++) {
      const previousCount = device.network.countRequests(PING_ROUTE);
      lat += stepDeg;
      device.clock.advanceTime(1000);
      device.location.emitFix({ lat, ...overrides });
      await device.member.positionPublisher.waitUntilIdle();
      if (device.network.countRequests(PING_ROUTE) > previousCount) {
        pingSeconds.push(second);
      }
    }
    return pingSeconds;
  }

  const readStoredPing = async () =>
    (
      await findSharedPositions(viewer.member.database, viewer.account.memberId)
    )[0]?.position;

  return {
    ...crew,
    device,
    viewer,
    readStoredPing,
    driveNorth: (durationS: number, overrides?: Partial<LocationFix>) =>
      emitFixes(durationS, STEP_DEG, {
        speedMps: 22,
        headingDeg: 0,
        ...overrides,
      }),
    standStill: (durationS: number, overrides?: Partial<LocationFix>) =>
      emitFixes(durationS, 0, overrides),
    async fetchPing() {
      await viewer.syncNow();
      await viewer.member.positionCache.refreshPositions();
      return readStoredPing();
    },
  };
}

describe('PositionPublisher', () => {
  it.each([true, false])(
    'sends the first fix, one every 30 s while moving and one at the stop, with isForeground=%s',
    async isForeground => {
      const { device, driveNorth, standStill, fetchPing } =
        await startSharing();
      device.system.setForeground(isForeground);

      expect(await driveNorth(70)).toEqual([1, 31, 61]);
      expect(await standStill(90)).toEqual([1]);
      expect((await fetchPing())?.lat).toBeCloseTo(40.814, 6);
      expect(await driveNorth(31)).toEqual([1, 31]);
    },
  );

  it('sends nothing more for speed noise at rest or for an inaccurate fix', async () => {
    const { standStill } = await startSharing();
    expect(await standStill(3, { accuracyM: 1500 })).toEqual([]);
    expect(await standStill(5)).toEqual([1]);
    expect(await standStill(1, { speedMps: 2 })).toEqual([]);
    expect(await standStill(60)).toEqual([]);
  });

  it('detects movement from the coordinates when speedMps is null', async () => {
    const { driveNorth, standStill } = await startSharing();
    expect(await driveNorth(40, { speedMps: null })).toEqual([1, 31]);
    expect(await standStill(90, { speedMps: null })).toEqual([21]);
  });

  it('queues nothing offline, and sends where the truck stands once signal returns', async () => {
    const { device, driveNorth, standStill, fetchPing } = await startSharing();
    await driveNorth(10);
    device.network.setOnline(false);
    await driveNorth(90);
    await standStill(2);
    expect(device.syncStatus.pendingCount).toBe(0);
    expect(device.member.positionPublisher.store.getState().hasFailed).toBe(
      true,
    );

    device.network.setOnline(true);
    expect(await standStill(40)).toHaveLength(1);
    expect((await fetchPing())?.lat).toBeCloseTo(40.82, 6);
  });

  it('abandons a stalled request in the background, where no timer fires', async () => {
    const { device, driveNorth } = await startSharing();
    device.system.setForeground(false);
    const gate = createGate('request');
    device.network.injectFault(gate.fault, { route: PING_ROUTE, count: 1 });
    device.location.emitFix();
    await gate.reached;

    device.clock.advanceTime(20_000);
    expect(await driveNorth(10)).toEqual([6]);
  });

  it('restores a parked position that an offline off-and-on deletes when it syncs', async () => {
    const { device, standStill, fetchPing } = await startSharing();
    await standStill(1);
    device.network.setOnline(false);
    await setSharing(device, false);
    await setSharing(device, true);
    const gate = createGate('request');
    device.network.injectFault(gate.fault, { route: 'POST /sync/push' });
    device.network.setOnline(true);
    expect(await standStill(1)).toEqual([1]);

    gate.release();
    await device.waitUntilIdle();
    await standStill(2);
    expect((await fetchPing())?.lat).toBe(40.8);
  });

  it("dates a ping by the server's clock when the device's is an hour behind", async () => {
    const { device, server, standStill, fetchPing } = await startSharing();
    device.system.clockErrorMs = -3_600_000;
    await device.syncNow();
    await standStill(1);
    expect((await fetchPing())?.at).toBe(server.clock.getTimeMs());
  });

  it('resumes after a restart', async () => {
    const { device, driveNorth } = await startSharing();
    await device.restartApp();
    await device.member.locationWatcher.refreshPermission();
    device.system.setForeground(false);
    expect(await driveNorth(31)).toEqual([1, 31]);
  });

  it.each(['switchOff', 'signOut', 'removal'])(
    'turns location off and leaves no position after %s',
    async cause => {
      const { device, server, standStill, fetchPing } = await startSharing();
      await standStill(1);
      expect(await fetchPing()).toBeDefined();

      if (cause === 'switchOff') {
        await setSharing(device, false);
      } else if (cause === 'signOut') {
        await signOutMember(device.app);
      } else {
        server.updateMember(device.account.email, { isRemoved: true });
        await device.syncNow();
      }
      await device.waitUntilIdle();
      expect(device.location.isWatching).toBe(false);
      expect(device.location.backgroundNotice).toBeNull();
      expect(await fetchPing()).toBeUndefined();
    },
  );

  it('stops independently of a recording', async () => {
    const { device, job, driveNorth } = await startSharing();
    await startRecording(device.member, job);
    await setSharing(device, false);
    expect(await driveNorth(31)).toEqual([]);
    expect(device.location.backgroundNotice?.title).toMatch(/^Recording[^·]*$/);

    await setSharing(device, true);
    await device.member.trackRecorder.closeRecording();
    device.system.setForeground(false);
    expect(await driveNorth(31)).toEqual([1, 31]);
    expect(device.location.backgroundNotice?.title).toBe(
      'Sharing your position',
    );
  });
});

describe('positionCache', () => {
  it('keeps the last positions offline and through a restart', async () => {
    const { viewer, standStill, fetchPing, readStoredPing } =
      await startSharing();
    await standStill(1);
    await fetchPing();

    viewer.network.setOnline(false);
    await viewer.restartApp();
    await expect(
      viewer.member.positionCache.refreshPositions(),
    ).rejects.toMatchObject({ code: 'unreachable' });
    expect(await readStoredPing()).toMatchObject({ lon: -98.5, lat: 40.8 });
  });
});
