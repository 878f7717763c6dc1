import { describe, expect, test } from 'vitest';
import {
  createGate,
  dropRequest,
  readJsonBody,
  respondWithError,
  respondWithHtml,
} from '../../test/adapters';
import { saveTestRecord } from '../../test/adapters/workflows';
import {
  buildFieldInput,
  buildHazardInput,
  buildProductInput,
  buildUpsert,
} from '../../test/builders';
import { startCrew } from '../../test/inMemoryServer/startCrew';
import { findAllRows } from '../repositories/entityRepository';
import {
  getRecordSyncState,
  getUnsentRowStates,
} from '../repositories/syncStateRepository';
import { getMemberDirectory } from '../services/memberPaths';
import { discardChange } from '../usecases/discardChange';
import { retryChange } from '../usecases/retryChange';
import { listUnsentChanges } from './listUnsentChanges';

const PUSH = { route: 'POST /sync/push' };
const RETRY_DELAYS_MS = [
  5_000,
  30_000,
  120_000,
  ...Array<number>(16).fill(600_000),
];

async function startFailingPush(
  fault = respondWithError('service_unavailable'),
) {
  const crew = await startCrew();
  crew.server.injectFault(fault, PUSH);
  await crew.pilot.member.commitMutation(
    buildUpsert('job', { status: 'started' }, crew.job.jobId),
  );
  await crew.pilot.waitUntilIdle();
  const getChange = async () =>
    (await listUnsentChanges(crew.pilot.member.database))[0];
  return { ...crew, getChange };
}

describe('retries', () => {
  test('backs off at 5 s, 30 s, 2 min, then 10 min, fails after 20 attempts, and Retry sends it', async () => {
    const { server, pilot, getChange } = await startFailingPush();
    for (const [index, delayMs] of RETRY_DELAYS_MS.entries()) {
      await pilot.advanceTime(delayMs - 1);
      expect(await getChange()).toMatchObject({
        state: 'pending',
        attempts: index + 1,
      });
      await pilot.advanceTime(1);
    }
    await pilot.advanceTime(3_600_000);
    expect(pilot.network.countRequests(PUSH.route)).toBe(20);
    expect(await getChange()).toMatchObject({
      state: 'failed',
      canRetry: true,
      canDiscard: false,
      visibleRow: { status: 'started' },
    });
    expect(pilot.syncStatus).toMatchObject({
      pendingCount: 1,
      attentionCount: 1,
    });

    server.clearFaults();
    await retryChange(pilot.member, (await getChange())!.id);
    await pilot.waitUntilIdle();
    expect(server.listRows('job')).toMatchObject([{ status: 'started' }]);
  });

  test('connectivity, foregrounding and pull to refresh each retry a failed item at once', async () => {
    const { pilot } = await startFailingPush();
    for (const delayMs of RETRY_DELAYS_MS) {
      await pilot.advanceTime(delayMs);
    }
    [false, true].forEach(isOnline => pilot.network.setOnline(isOnline));
    await pilot.waitUntilIdle();
    [false, true].forEach(isForeground =>
      pilot.system.setForeground(isForeground),
    );
    await pilot.waitUntilIdle();
    await pilot.syncNow();

    expect(pilot.network.countRequests(PUSH.route)).toBe(23);
  });

  test('only scheduled attempts with a network count, and the count survives a kill', async () => {
    const { pilot, getChange } = await startFailingPush(dropRequest);
    await pilot.syncNow();
    await pilot.restartApp();
    await pilot.waitUntilIdle();
    pilot.network.setOnline(false);
    await pilot.advanceTime(86_400_000);
    await pilot.syncNow();

    expect(await getChange()).toMatchObject({ state: 'pending', attempts: 1 });
  });

  test('setting the device clock back a day does not postpone a retry', async () => {
    const { server, pilot } = await startFailingPush();
    server.clearFaults();
    pilot.system.clockErrorMs = -86_400_000;
    await pilot.advanceTime(5_000);

    expect(server.listRows('job')).toMatchObject([{ status: 'started' }]);
  });

  test.each([200, 401, 403])(
    'an HTML page with status %i is a failure and signs nobody out',
    async status => {
      const { pilot, getChange } = await startFailingPush(
        respondWithHtml(status),
      );
      expect(pilot.session.status).toBe('signedIn');
      expect(await getChange()).toMatchObject({
        state: 'pending',
        attempts: 1,
        errorCode: 'unexpected_response',
      });
    },
  );
});

describe('deadlines', () => {
  test('a hung push holds back no pull, and times out from location callbacks in the background', async () => {
    const { server, pilot, dispatcher, job } = await startCrew();
    const gate = createGate('request');
    pilot.network.injectFault(gate.fault, { ...PUSH, count: 1 });
    await pilot.member.commitMutation(
      buildUpsert('job', { status: 'started' }, job.jobId),
    );
    await gate.reached;
    await dispatcher.member.commitMutation(
      buildUpsert('product', buildProductInput()),
    );
    await dispatcher.waitUntilIdle();
    await pilot.member.syncCoordinator.pullNow();
    expect(await findAllRows(pilot.member.database, 'product')).toHaveLength(1);

    pilot.system.setForeground(false);
    for (const delayMs of [30_000, 5_000]) {
      pilot.clock.advanceTime(delayMs);
      pilot.member.runDueTimers();
      await pilot.waitUntilIdle();
    }
    expect(server.listRows('job')).toMatchObject([{ status: 'started' }]);
  });

  test('a photo upload may take an hour while it progresses, and times out when it stalls', async () => {
    const { server, pilot, job } = await startCrew();
    const gate = createGate('request');
    pilot.network.injectFault(gate.fault, { route: 'POST /photos', count: 1 });
    await saveTestRecord(pilot.member, job, 1);
    const request = await gate.reached;
    for (let step = 1; step <= 72; step += 1) {
      pilot.clock.advanceTime(50_000);
      request.reportProgress(step);
    }
    expect(request.signal.aborted).toBe(false);

    await pilot.advanceTime(60_000);
    expect(await listUnsentChanges(pilot.member.database)).toMatchObject([
      { entity: 'photo', errorCode: 'timeout' },
    ]);
    await pilot.advanceTime(5_000);
    expect(server.files.size).toBe(2);
  });
});

describe('G5: one item holds back only its dependents', () => {
  test('a refused edit is undone and listed, later items go through, and Retry judges it afresh', async () => {
    const { server, dispatcher } = await startCrew();
    dispatcher.network.setOnline(false);
    await dispatcher.member.commitMutation([
      buildUpsert('product', buildProductInput()),
      buildUpsert('hazard', buildHazardInput()),
    ]);
    server.updateMember(dispatcher.account.email, { role: 'driver' });
    dispatcher.network.setOnline(true);
    await dispatcher.waitUntilIdle();

    const changes = await listUnsentChanges(dispatcher.member.database);
    expect(changes).toMatchObject([
      {
        entity: 'product',
        state: 'rejected',
        errorCode: 'forbidden',
        canDiscard: true,
        visibleRow: undefined,
      },
    ]);
    expect(server.listRows('hazard')).toHaveLength(1);

    server.updateMember(dispatcher.account.email, { role: 'dispatcher' });
    await retryChange(dispatcher.member, changes[0]!.id);
    await dispatcher.waitUntilIdle();
    expect(server.listRows('product')).toHaveLength(1);
  });

  test('an item that makes the server fail is isolated from the rest of its batch', async () => {
    const { server, pilot, job } = await startCrew();
    server.injectFault(
      (request, forward) =>
        JSON.stringify(readJsonBody(request)).includes('Unprocessable')
          ? respondWithError('internal_error')(request, forward)
          : forward(request),
      PUSH,
    );
    const field = buildUpsert(
      'field',
      buildFieldInput({ name: 'Unprocessable' }),
    );
    pilot.network.setOnline(false);
    await pilot.member.commitMutation([
      field,
      buildUpsert('hazard', buildHazardInput({ fieldId: field.entityId })),
    ]);
    await saveTestRecord(pilot.member, job);
    pilot.network.setOnline(true);
    await pilot.waitUntilIdle();

    expect(server.listRows('record')).toHaveLength(1);
    expect(server.files.size).toBe(3);
    expect(await listUnsentChanges(pilot.member.database)).toMatchObject([
      { entity: 'field', state: 'pending', attempts: 1 },
      { entity: 'hazard', state: 'pending' },
    ]);
  });

  test('a photo whose file is gone can be discarded; a track cannot', async () => {
    const { server, pilot, job } = await startCrew();
    const { database, memberId } = pilot.member;
    pilot.network.setOnline(false);
    const record = await saveTestRecord(pilot.member, job);
    for (const id of [record.trackId, record.photoIds[0]]) {
      await pilot.adapters.fileStorage.removePath(
        `${getMemberDirectory(memberId)}/${id}`,
      );
    }
    pilot.network.setOnline(true);
    await pilot.waitUntilIdle();
    expect([...server.files.keys()]).toEqual([record.photoIds[1]]);
    expect(getRecordSyncState(record, await getUnsentRowStates(database))).toBe(
      'failed',
    );

    const [trackChange, photoChange] = await listUnsentChanges(database);
    await expect(
      discardChange(pilot.member, trackChange!.id),
    ).rejects.toMatchObject({ code: 'not_deletable' });
    await discardChange(pilot.member, photoChange!.id);
    await pilot.waitUntilIdle();
    expect(server.listRows('photo').map(photo => photo.deleted)).toEqual([
      true,
      false,
    ]);
    expect(await getUnsentRowStates(database)).toEqual({
      [record.trackId]: 'failed',
    });
  });
});
