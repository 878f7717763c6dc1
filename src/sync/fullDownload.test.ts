import { describe, expect, test, vi } from 'vitest';
import { createGate, dropRequest } from '../../test/adapters';
import { saveTestRecord, sendTestJob } from '../../test/adapters/workflows';
import {
  buildField,
  buildHazardInput,
  buildJobPlan,
  buildUpsert,
} from '../../test/builders';
import { startCrew } from '../../test/inMemoryServer/startCrew';
import { findAllRows } from '../repositories/entityRepository';
import { getMemberDirectory } from '../services/memberPaths';
import { restartDownload } from './fullDownload';

const DAY_MS = 86_400_000;

describe('G8: server restore', () => {
  test('a poll notices the restore and uploads only what the backup lacks', async () => {
    const { server, pilot, job } = await startCrew();
    await saveTestRecord(pilot.member, job);
    await pilot.waitUntilIdle();
    const backup = server.createBackup();
    await saveTestRecord(pilot.member, job, 1);
    await pilot.waitUntilIdle();
    await pilot.advanceTime(29 * DAY_MS);

    server.restoreBackup(backup);
    await pilot.advanceTime(120_000);
    expect(server.listRows('record').map(record => record.revision)).toEqual([
      1, 1,
    ]);
    expect(server.files.size).toBe(5);
    expect(pilot.network.countRequests('POST /photos')).toBe(4);
    expect(pilot.syncStatus).toMatchObject({
      pendingCount: 0,
      attentionCount: 0,
      isDownloadComplete: true,
    });
  });

  test('lost rows of other writers are reverted or deleted, even once the restored sequence is higher', async () => {
    const { server, pilot, job } = await startCrew();
    const backup = server.createBackup();
    server.putRows({
      field: [
        buildField({ name: 'Lost' }),
        buildField({ id: job.fieldId, name: 'Lost name' }),
      ],
    });
    await pilot.waitUntilIdle();
    pilot.network.setOnline(false);
    server.restoreBackup(backup);
    server.putRows({
      field: ['A', 'B', 'C'].map(name => buildField({ name })),
    });
    pilot.network.setOnline(true);
    await pilot.waitUntilIdle();

    const fields = await findAllRows(pilot.member.database, 'field');
    expect(fields.map(field => field.name)).toEqual([
      'A',
      'B',
      'C',
      'Home Quarter',
    ]);
  });

  test("a pilot's Start is applied once the dispatcher has sent the lost job again", async () => {
    const { server, pilot, dispatcher } = await startCrew();
    const backup = server.createBackup();
    const { jobId } = await sendTestJob(
      dispatcher.member,
      pilot.account.memberId,
    );
    await dispatcher.waitUntilIdle();
    await pilot.waitUntilIdle();
    await pilot.member.commitMutation(
      buildUpsert('job', { status: 'started' }, jobId),
    );
    await pilot.waitUntilIdle();
    dispatcher.network.setOnline(false);
    server.restoreBackup(backup);
    await pilot.syncNow();
    expect(pilot.syncStatus.attentionCount).toBe(1);

    dispatcher.network.setOnline(true);
    await dispatcher.waitUntilIdle();
    await pilot.waitUntilIdle();
    expect(server.listRows('job').find(job => job.id === jobId)).toMatchObject({
      status: 'started',
    });
    expect(pilot.syncStatus).toMatchObject({
      pendingCount: 0,
      attentionCount: 0,
    });
  });

  test('G5: a lost record stays visible while it cannot be sent again, and other lost rows do not', async () => {
    const { server, pilot, job } = await startCrew();
    const backup = server.createBackup();
    const record = await saveTestRecord(pilot.member, job);
    server.putRows({ field: [buildField({ name: 'Lost' })] });
    await pilot.waitUntilIdle();
    server.restoreBackup(backup);
    pilot.network.injectFault(dropRequest, { route: 'POST /sync/push' });
    await pilot.syncNow();
    await pilot.syncNow();

    expect(await findAllRows(pilot.member.database, 'record')).toMatchObject([
      { id: record.id },
    ]);
    expect(pilot.syncStatus.pendingCounts.records).toBe(1);
    expect(await findAllRows(pilot.member.database, 'field')).toMatchObject([
      { id: job.fieldId },
    ]);
  });

  test('an acknowledgement from before the restore that arrives after newer responses is not trusted', async () => {
    const { server, pilot, dispatcher } = await startCrew();
    dispatcher.killApp();
    pilot.network.setSocketBlocked(true);
    await pilot.waitUntilIdle();
    const backup = server.createBackup();
    const gate = createGate('response');
    pilot.network.injectFault(gate.fault, {
      route: 'POST /sync/push',
      count: 1,
    });
    await pilot.member.commitMutation(
      buildUpsert('hazard', buildHazardInput()),
    );
    await gate.reached;
    server.restoreBackup(backup);
    server.putRows({ field: [buildField(), buildField()] });
    await pilot.member.syncCoordinator.pullNow();
    gate.release();
    await pilot.waitUntilIdle();
    await pilot.advanceTime(10_000);

    expect(server.listRows('hazard')).toHaveLength(1);
  });

  test('acknowledged items and their files are deleted after 30 days of server time', async () => {
    const { pilot, job } = await startCrew();
    const listFiles = () =>
      pilot.adapters.fileStorage.listDirectory(
        getMemberDirectory(pilot.account.memberId),
      );
    await saveTestRecord(pilot.member, job);
    await pilot.waitUntilIdle();
    pilot.system.clockErrorMs = 365 * DAY_MS;
    await pilot.advanceTime(30 * DAY_MS);
    expect(await listFiles()).toHaveLength(3);

    await pilot.advanceTime(DAY_MS);
    expect(await listFiles()).toEqual([]);
    expect(
      await pilot.member.database.execute('SELECT id FROM outbox_items'),
    ).toEqual([]);
    expect(await findAllRows(pilot.member.database, 'record')).toHaveLength(1);
  });
});

test('a role change downloads everything again, and deletes draft jobs only after the last page', async () => {
  const { server, pilot, dispatcher } = await startCrew();
  const listStatuses = async () =>
    (await findAllRows(pilot.member.database, 'job'))
      .map(job => job.status)
      .sort();
  await dispatcher.member.commitMutation(buildUpsert('job', buildJobPlan()));
  await dispatcher.waitUntilIdle();
  server.updateMember(pilot.account.email, { canDispatch: true });
  await pilot.waitUntilIdle();
  expect(await listStatuses()).toEqual(['draft', 'sent']);

  const removeFault = pilot.network.injectFault((request, forward) =>
    request.query.since?.includes('until')
      ? dropRequest(request, forward)
      : forward(request),
  );
  server.updateMember(pilot.account.email, { canDispatch: false });
  await pilot.syncNow();
  await pilot.syncNow();
  expect(await listStatuses()).toEqual(['draft', 'sent']);

  removeFault();
  await pilot.advanceTime(10_000);
  expect(await listStatuses()).toEqual(['sent']);
});

test.each(['before', 'after'])(
  'a draft job whose push response arrives %s the download of a demoted dispatcher is deleted',
  async order => {
    const { server, pilot } = await startCrew();
    const { email } = pilot.account;
    server.updateMember(email, { canDispatch: true });
    await pilot.waitUntilIdle();
    const pullGate = createGate('request');
    const pushGate = createGate('response');
    pilot.network.injectFault(pushGate.fault, { route: 'POST', count: 1 });
    pilot.network.injectFault((request, forward) =>
      request.query.scope ? pullGate.fault(request, forward) : forward(request),
    );
    await pilot.member.database.runTransaction(restartDownload);
    await pilot.member.commitMutation(buildUpsert('job', buildJobPlan()));
    await Promise.all([pullGate.reached, pushGate.reached]);
    server.updateMember(email, { canDispatch: false });

    (order === 'before' ? pushGate : pullGate).release();
    await vi.waitFor(
      () =>
        expect(pilot.syncStatus).toMatchObject(
          order === 'before'
            ? { pendingCount: 0 }
            : { isDownloadComplete: true },
        ),
      30_000,
    );
    pushGate.release();
    pullGate.release();
    await pilot.waitUntilIdle();
    expect(await findAllRows(pilot.member.database, 'job')).toMatchObject([
      { status: 'sent' },
    ]);
  },
);
