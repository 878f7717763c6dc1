import { ENTITY_NAMES } from '@swathline/domain';
import { sortBy } from 'es-toolkit';
import { describe, expect, test, vi } from 'vitest';
import { createGate, dropResponse, type TestDevice } from '../../test/adapters';
import {
  saveTestRecord,
  TEST_PHOTO_BYTES,
} from '../../test/adapters/workflows';
import {
  buildField,
  buildHazardInput,
  buildJob,
  buildUpsert,
} from '../../test/builders';
import type { InMemoryServer } from '../../test/inMemoryServer';
import { startCrew } from '../../test/inMemoryServer/startCrew';
import {
  findAllRows,
  findRowById,
  selectRows,
} from '../repositories/entityRepository';
import {
  getRecordSyncState,
  getUnsentRowStates,
} from '../repositories/syncStateRepository';

async function expectConvergence(device: TestDevice, server: InMemoryServer) {
  for (const entity of ENTITY_NAMES) {
    expect(
      await selectRows(device.member.database, entity, 'ORDER BY id'),
    ).toEqual(sortBy(server.listRows(entity), ['id']));
  }
}

/** Runs `scenario` once per disk write, with a kill before that write. Returns the number of kills. */
async function runWithEveryKill(
  scenario: (killBeforeWrite: (device: TestDevice) => void) => Promise<void>,
): Promise<number> {
  for (let killIndex = 0; ; killIndex += 1) {
    let writeIndex = 0;
    await scenario(device => {
      device.disk.onWrite = ({ target }) =>
        !target.startsWith('BEGIN') &&
        writeIndex++ === killIndex &&
        device.killApp();
    });
    if (writeIndex <= killIndex) {
      return killIndex;
    }
  }
}

async function recoverDevice(device: TestDevice) {
  await device.waitUntilIdle();
  device.disk.onWrite = null;
  await device.restartApp();
  await device.waitUntilIdle();
}

describe('G1: saved work reaches the server exactly once', () => {
  test('a record saved offline is pending until its last photo is acknowledged', async () => {
    const { server, pilot, job } = await startCrew();
    pilot.network.setOnline(false);
    const record = await saveTestRecord(pilot.member, job);
    const getSyncState = async () =>
      getRecordSyncState(
        record,
        await getUnsentRowStates(pilot.member.database),
      );
    await pilot.restartApp();
    expect(pilot.syncStatus).toMatchObject({
      isOnline: false,
      pendingCount: 4,
      pendingCounts: { records: 1, tracks: 1, photos: 2, otherChanges: 0 },
    });
    expect(
      await findRowById(pilot.member.database, 'job', job.jobId),
    ).toMatchObject({ status: 'completed' });

    const gate = createGate('request');
    pilot.network.injectFault(gate.fault, { route: 'POST /photos' });
    pilot.network.setOnline(true);
    await gate.reached;
    expect(server.listRows('record')).toHaveLength(1);
    expect([...server.files.keys()]).toEqual([record.trackId]);
    expect(await getSyncState()).toBe('pending');
    expect(pilot.syncStatus).toMatchObject({
      isSyncing: true,
      areUploadsIdle: false,
    });

    gate.release();
    await pilot.waitUntilIdle();
    expect(record.photoIds.map(id => server.files.get(id))).toEqual([
      TEST_PHOTO_BYTES,
      TEST_PHOTO_BYTES,
    ]);
    expect(await getSyncState()).toBe('synced');
    expect(pilot.syncStatus).toMatchObject({
      pendingCount: 0,
      isSyncing: false,
      areUploadsIdle: true,
    });
  });

  test('after a kill at any write, the server has all of a record and its photos or nothing', async () => {
    const killCount = await runWithEveryKill(async killBeforeWrite => {
      const { server, pilot, dispatcher, job } = await startCrew();
      dispatcher.killApp();
      pilot.network.setSocketBlocked(true);
      await pilot.waitUntilIdle();
      killBeforeWrite(pilot);
      const savedCount = await saveTestRecord(pilot.member, job, 1).then(
        () => 1,
        () => 0,
      );
      await recoverDevice(pilot);

      expect(server.listRows('record').map(record => record.revision)).toEqual(
        Array(savedCount).fill(1),
      );
      expect(server.listRows('photo')).toHaveLength(savedCount);
      expect(server.files.size).toBe(savedCount * 2);
      expect(pilot.syncStatus.pendingCount).toBe(0);
      await expectConvergence(pilot, server);
    });
    expect(killCount).toBeGreaterThan(20);
  });

  test('a lost response is not a conflict, and its replay overwrites no later edit', async () => {
    const { server, dispatcher, job, addSignedInDevice } = await startCrew();
    const office = await addSignedInDevice({ role: 'dispatcher' });
    dispatcher.network.injectFault(dropResponse, {
      route: 'POST /sync/push',
      count: 1,
    });
    await dispatcher.member.commitMutation(
      buildUpsert('job', { notes: 'first' }, job.jobId),
    );
    await dispatcher.waitUntilIdle();
    await office.waitUntilIdle();
    await office.member.commitMutation(
      buildUpsert('job', { notes: 'second' }, job.jobId),
    );
    await office.waitUntilIdle();
    await dispatcher.advanceTime(5_000);

    expect(server.listRows('job')).toMatchObject([
      { notes: 'second', version: 3 },
    ]);
    expect(dispatcher.syncStatus).toMatchObject({
      pendingCount: 0,
      attentionCount: 0,
    });
    await expectConvergence(dispatcher, server);
  });

  test('on a full disk a save fails, and an unrecorded acknowledgement causes no request loop', async () => {
    const { server, pilot, job } = await startCrew();
    pilot.network.setOnline(false);
    await saveTestRecord(pilot.member, job);
    pilot.disk.freeByteCount = 0;
    await expect(
      pilot.member.commitMutation(buildUpsert('hazard', buildHazardInput())),
    ).rejects.toThrow('full');
    pilot.network.setOnline(true);
    await pilot.waitUntilIdle();
    expect(pilot.network.countRequests('POST /sync/push')).toBe(1);
    expect(pilot.system.loggedErrors.splice(0)).not.toEqual([]);

    pilot.disk.freeByteCount = 1e9;
    await pilot.advanceTime(30_000);
    expect(server.listRows('record')).toHaveLength(1);
    expect(server.listRows('hazard')).toEqual([]);
    expect(server.files.size).toBe(3);
  });

  test('1,100 mutations go in creation order, in batches of at most 500', async () => {
    const { server, pilot } = await startCrew();
    const hazards = Array.from({ length: 1_100 }, () =>
      buildUpsert('hazard', buildHazardInput()),
    );
    await pilot.member.commitMutation(hazards);
    await pilot.waitUntilIdle();

    expect(pilot.network.countRequests('POST /sync/push')).toBe(3);
    expect(server.listRows('hazard').map(row => row.id)).toEqual(
      hazards.map(input => input.entityId),
    );
  });
});

describe('G2: devices converge', () => {
  test('a kill at any write of a paged pull skips no row and keeps the cursor', async () => {
    const { server, pilot, dispatcher } = await startCrew();
    dispatcher.killApp();
    server.pageRowCount = 2;
    const killCount = await runWithEveryKill(async killBeforeWrite => {
      killBeforeWrite(pilot);
      server.putRows({ field: Array.from({ length: 5 }, () => buildField()) });
      await recoverDevice(pilot);
      await expectConvergence(pilot, server);
    });

    expect(killCount).toBeGreaterThan(8);
    expect(
      pilot.network.requestLog.filter(request => request.query.scope),
    ).toHaveLength(1);
  });

  test('a new device is usable after one request, and receives live changes while history is slow', async () => {
    const { server, pilot, dispatcher, job, addDevice } = await startCrew();
    server.putRows({
      job: [buildJob({ status: 'completed', date: '2026-05-01' })],
    });
    const device = addDevice();
    const gate = createGate('response');
    device.network.injectFault((request, forward) =>
      request.query.since?.includes('until')
        ? gate.fault(request, forward)
        : forward(request),
    );
    const signingIn = device.signIn(pilot.account);
    await gate.reached;
    expect(await findAllRows(device.member.database, 'job')).toMatchObject([
      { id: job.jobId },
    ]);
    expect(device.syncStatus).toMatchObject({
      isFirstDownloadDone: true,
      isDownloadComplete: false,
    });

    await dispatcher.member.commitMutation(
      buildUpsert('job', { notes: 'newer than the history page' }, job.jobId),
    );
    await vi.waitFor(
      async () =>
        expect(
          await findRowById(device.member.database, 'job', job.jobId),
        ).toMatchObject({ version: 2 }),
      30_000,
    );
    gate.release();
    await signingIn;
    expect(device.syncStatus.isDownloadComplete).toBe(true);
    await expectConvergence(device, server);
  });
});
