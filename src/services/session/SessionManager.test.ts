import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import {
  createGate,
  dropRequest,
  respondWithError,
  respondWithHtml,
} from '../../../test/adapters';
import { saveTestRecord } from '../../../test/adapters/workflows';
import {
  buildJobPlan,
  buildUpsert,
  TEST_TIME_MS,
} from '../../../test/builders';
import { startCrew } from '../../../test/inMemoryServer/startCrew';
import { getChanges } from '../../api/syncRoutes';
import { findAllRows } from '../../repositories/entityRepository';
import { acceptInvitation } from '../../usecases/acceptInvitation';
import { completePasswordReset } from '../../usecases/completePasswordReset';
import { requestPasswordReset } from '../../usecases/requestPasswordReset';
import { signOutMember } from '../../usecases/signOutMember';
import { getDownloadDirectory } from '../memberPaths';

describe('start-up', () => {
  test.each([
    ['a dropped request', dropRequest],
    ["a proxy's 401", respondWithHtml(401)],
    ['a server error', respondWithError('internal_error')],
  ])(
    '%s leaves the member signed in with their jobs',
    async (_title, fault) => {
      const { pilot } = await startCrew();
      pilot.network.injectFault(fault);
      await pilot.restartApp();
      await pilot.waitUntilIdle();

      expect(await findAllRows(pilot.member.database, 'job')).toHaveLength(1);
      expect(pilot.syncStatus).toMatchObject({
        hasPullFailed: true,
        isFirstDownloadDone: true,
      });
    },
  );

  test('a keychain token that survived a reinstall is cleared', async () => {
    const { pilot } = await startCrew();
    pilot.killApp();
    pilot.disk.uninstallApp();
    await pilot.restartApp();

    expect(pilot.session).toMatchObject({
      status: 'signedOut',
      reason: 'noSession',
    });
    expect(pilot.disk.secureItems.size).toBe(0);
  });
});

describe('a session that the server ends', () => {
  test('after a 401 the services keep running, and sign-in sends what they saved meanwhile', async () => {
    const { server, pilot, job } = await startCrew();
    const services = pilot.member;
    const stop = vi.spyOn(services.lifecycle, 'stop');
    server.revokeSessions(pilot.account.email);
    await pilot.waitUntilIdle();
    expect(pilot.session).toEqual({
      status: 'signedOut',
      reason: 'sessionExpired',
      email: pilot.account.email,
    });

    pilot.network.requestLog.length = 0;
    await saveTestRecord(services, job);
    await pilot.advanceTime(600_000);
    expect(pilot.network.requestLog).toEqual([]);

    expect(await pilot.signIn(pilot.account)).toBe(services);
    expect(stop).not.toHaveBeenCalled();
    expect(server.listRows('record')).toHaveLength(1);
  });

  test('a removal deletes downloaded data, and unsent work resumes after a re-invitation', async () => {
    const { server, pilot, job } = await startCrew();
    const { email, memberId } = pilot.account;
    const downloadPath = `${getDownloadDirectory(memberId)}/photo`;
    await pilot.adapters.fileStorage.writeFile(downloadPath, Uint8Array.of(1));
    pilot.network.setOnline(false);
    await saveTestRecord(pilot.member, job);
    server.updateMember(email, { isRemoved: true });
    pilot.network.setOnline(true);
    await pilot.waitUntilIdle();
    expect(pilot.session).toMatchObject({
      status: 'signedOut',
      reason: 'memberRemoved',
    });
    expect(
      await pilot.adapters.fileStorage.getByteLength(downloadPath),
    ).toBeNull();

    await pilot.restartApp();
    pilot.network.injectFault((request, forward) =>
      request.path.startsWith('/auth')
        ? forward(request)
        : dropRequest(request, forward),
    );
    await acceptInvitation(pilot.app, {
      token: server.inviteMember(email),
      password: randomUUID(),
    });
    const { database } = pilot.member;
    expect(await findAllRows(database, 'job')).toEqual([]);
    expect(await findAllRows(database, 'field')).toEqual([]);
    expect(await findAllRows(database, 'record')).toHaveLength(1);

    pilot.network.clearFaults();
    await pilot.syncNow();
    expect(server.listRows('record')).toMatchObject([
      { completedBy: memberId, flags: [] },
    ]);
    expect(server.files.size).toBe(3);
    expect(await findAllRows(database, 'job')).toMatchObject([
      { status: 'completed' },
    ]);
  });

  test('a late 401 for the token that a password reset ended does not end the new session', async () => {
    const { server, pilot } = await startCrew();
    const gate = createGate('request');
    pilot.network.injectFault(gate.fault, { route: 'GET /sync', count: 1 });
    const lateRequest = getChanges(pilot.member.api, {});
    await gate.reached;
    await requestPasswordReset(pilot.app, pilot.account.email);
    await completePasswordReset(pilot.app, {
      token: server.findLinkToken(pilot.account.email, 'passwordReset')!,
      password: randomUUID(),
    });
    gate.release();

    await expect(lateRequest).rejects.toMatchObject({
      code: 'session_invalid',
    });
    await pilot.waitUntilIdle();
    expect(pilot.session.status).toBe('signedIn');
  });
});

describe('sign-out', () => {
  test('is blocked while a record is pending', async () => {
    const { pilot, job } = await startCrew();
    pilot.network.setOnline(false);
    await saveTestRecord(pilot.member, job);
    await expect(signOutMember(pilot.app)).rejects.toThrow(
      'has not reached the office',
    );
    expect(pilot.session.status).toBe('signedIn');
  });

  test('is blocked by an open track only on the device that began it', async () => {
    const { pilot, job, addDevice } = await startCrew();
    await pilot.member.commitMutation(
      buildUpsert('track', { ...job, startAt: TEST_TIME_MS }),
    );
    await pilot.waitUntilIdle();
    const tablet = addDevice();
    await tablet.signIn(pilot.account);

    await expect(signOutMember(pilot.app)).rejects.toThrow(
      'recording is still open',
    );
    await signOutMember(tablet.app);
    expect(tablet.session.status).toBe('signedOut');
  });

  test('works offline despite an unsent "seen" receipt, and ends the session on the server later', async () => {
    const { pilot, job } = await startCrew();
    pilot.network.setOnline(false);
    await pilot.member.commitMutation(
      buildUpsert('job', { seenNoticeVersion: 1 }, job.jobId),
    );
    await signOutMember(pilot.app);
    await pilot.restartApp();
    expect(pilot.session.status).toBe('signedOut');

    pilot.network.requestLog.length = 0;
    pilot.network.setOnline(true);
    await pilot.waitUntilIdle();
    await pilot.restartApp();
    expect(pilot.network.requestLog).toMatchObject([{ path: '/auth/logout' }]);
  });
});

test("G7: a second member of a shared device neither sees nor sends the first one's work", async () => {
  const { server, pilot, dispatcher: device } = await startCrew();
  const removeFault = device.network.injectFault(dropRequest, {
    route: 'POST /sync/push',
  });
  const stop = vi.spyOn(device.member.lifecycle, 'stop');
  await device.member.commitMutation(buildUpsert('job', buildJobPlan()));
  await device.signIn(pilot.account);
  removeFault();
  await device.advanceTime(600_000);
  await device.syncNow();

  expect(stop).toHaveBeenCalledWith('memberChanged');
  expect(await findAllRows(device.member.database, 'job')).toMatchObject([
    { status: 'sent' },
  ]);
  expect(device.syncStatus.pendingCount).toBe(0);
  expect(server.listRows('job')).toHaveLength(1);

  await device.signIn(device.account);
  expect(server.listRows('job')).toMatchObject([
    { status: 'sent' },
    { status: 'draft', createdBy: device.account.memberId },
  ]);
});
