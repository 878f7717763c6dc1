import { noop } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { createGate } from '../../test/adapters';
import { sendTestJob } from '../../test/adapters/workflows';
import { buildField } from '../../test/builders';
import { startCrew } from '../../test/inMemoryServer/startCrew';
import { findAllRows } from '../repositories/entityRepository';

test('polls once every 10 s only while the socket is down', async () => {
  const { server, pilot } = await startCrew();
  pilot.network.requestLog.length = 0;
  await pilot.advanceTime(60_000);
  expect(pilot.network.countRequests('GET /sync')).toBe(0);

  pilot.network.setSocketBlocked(true);
  await pilot.waitUntilIdle();
  pilot.network.requestLog.length = 0;
  server.putRows({ field: [buildField()] });
  await pilot.advanceTime(9_999);
  expect(pilot.network.countRequests('GET /sync')).toBe(0);
  await pilot.advanceTime(1);
  expect(await findAllRows(pilot.member.database, 'field')).toHaveLength(2);
  await pilot.advanceTime(10_000);
  expect(pilot.network.countRequests('GET /sync')).toBe(2);
});

test('a hung pull times out, and the next one catches up', async () => {
  const { server, pilot } = await startCrew();
  const gate = createGate('request');
  pilot.network.injectFault(gate.fault, { route: 'GET /sync', count: 1 });
  server.putRows({ field: [buildField()] });
  await gate.reached;
  await pilot.advanceTime(30_000);
  expect(pilot.syncStatus.hasPullFailed).toBe(true);

  await pilot.advanceTime(10_000);
  expect(await findAllRows(pilot.member.database, 'field')).toHaveLength(2);
  expect(pilot.syncStatus).toMatchObject({
    hasPullFailed: false,
    lastSyncedAt: server.clock.getTimeMs(),
  });
});

test('after a failed push registration a sent job still arrives, with a notification in the background', async () => {
  const { pilot, dispatcher } = await startCrew();
  pilot.interactions.shouldFailPushRegistration = true;
  await pilot.restartApp();
  const onMessage = vi.fn();
  pilot.member.pushMessages.onMessage(onMessage);
  pilot.system.setForeground(false);
  const { jobId } = await sendTestJob(
    dispatcher.member,
    pilot.account.memberId,
  );
  await dispatcher.waitUntilIdle();
  await pilot.waitUntilIdle();

  expect(await findAllRows(pilot.member.database, 'job')).toHaveLength(2);
  expect(onMessage.mock.calls).toMatchObject([[{ kind: 'jobSent', jobId }]]);
  expect(pilot.interactions.notifications).toMatchObject([
    { id: jobId, url: `swathline://jobs/${jobId}` },
  ]);
  expect(pilot.system.loggedErrors.splice(0)).toMatchObject([
    { message: 'push registration failed' },
  ]);
});

test.each([
  ['sessionExpired', 'connected'],
  ['sessionExpired', 'blocked'],
  ['memberRemoved', 'blocked'],
])(
  'notices %s without a changed event while the socket is %s',
  async (reason, socketState) => {
    const { server, pilot } = await startCrew();
    pilot.network.setSocketBlocked(socketState === 'blocked');
    await pilot.waitUntilIdle();
    if (reason === 'sessionExpired') {
      server.revokeSessions(pilot.account.email);
    } else {
      server.updateMember(pilot.account.email, { isRemoved: true });
    }
    await pilot.advanceTime(socketState === 'blocked' ? 10_000 : 0);
    expect(pilot.session).toMatchObject({ status: 'signedOut', reason });
  },
);

test('opens a new socket each minute after a disconnect by the server and a refused handshake', async () => {
  const { server, pilot } = await startCrew();
  const connectSocket = vi.spyOn(server, 'connectSocket');
  await pilot.restartApp();
  await pilot.waitUntilIdle();
  connectSocket.mock.lastCall?.[1].connectionChanged(false);
  connectSocket.mockImplementationOnce(() => noop);
  await pilot.waitUntilIdle();

  const states: boolean[] = [];
  for (let pollIndex = 0; pollIndex < 12; pollIndex++) {
    await pilot.advanceTime(10_000);
    states.push(pilot.syncStatus.isSocketConnected);
  }
  expect(states).toEqual([...Array(11).fill(false), true]);
  expect(connectSocket).toHaveBeenCalledTimes(3);

  connectSocket.mock.lastCall?.[1].connectionChanged(false);
  await pilot.waitUntilIdle();
  await pilot.advanceTime(60_000);
  expect(pilot.syncStatus.isSocketConnected).toBe(true);
});
