import { getWriteSequence } from '@swathline/domain';
import { range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { inviteMember } from '../../server/src/services/members';
import { runWriteTransaction } from '../../server/src/services/runWriteTransaction';
import { startServer } from '../../server/src/startServer';
import {
  createTemporaryDatabase,
  dropDatabase,
  executeSql,
  resolveDatabaseUrl,
} from '../support/localPostgres';
import { generateEmail, generatePassword } from '../support/startTestServer';
import { ApiClient } from './support/ApiClient';
import { connectSocket } from './support/connectSocket';
import { buildFieldItem } from './support/items';
import { startServerFixture } from './support/startServerFixture';
import { waitUntil } from './support/waitUntil';

const {
  server,
  anonymous,
  logLines,
  createCaller,
  createCrew,
  captureLinkToken,
  waitForBlockedQuery,
} = await startServerFixture();
const { pilot, operationId } = await createCrew();
const maintenanceUrl = await resolveDatabaseUrl();
const databaseName = server.database.name;

test('three instances start together on an empty database', async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  const config = {
    ...server.context.config,
    databaseUrl: database.url,
    databasePoolSize: 2,
  };
  const statuses = await Promise.all(
    range(3).map(async () => {
      const instance = await startServer(config);
      const { status } = await new ApiClient(instance.url).request(
        'HEAD',
        '/health',
      );
      await instance.close();
      return status;
    }),
  );
  expect(statuses).toEqual([200, 200, 200]);
});

test('startServer names the setting that it cannot use', async () => {
  const { config } = server.context;
  await expect(
    startServer({
      ...config,
      databaseUrl: server.database.url.replace(
        databaseName,
        `${databaseName}_missing`,
      ),
    }),
  ).rejects.toThrow('DATABASE_URL');
  await expect(
    startServer({ ...config, mediaDirectory: import.meta.filename }),
  ).rejects.toThrow('MEDIA_DIRECTORY');
  await expect(
    startServer({ ...config, port: Number(new URL(server.url).port) }),
  ).rejects.toThrow('EADDRINUSE');
});

test('close finishes a push in progress, and closes sockets so that they reconnect', async () => {
  const instance = await server.startInstance();
  const socket = await connectSocket(instance.url, pilot.token);

  const { push, shutdown } = await runWriteTransaction(
    server.context,
    operationId,
    async () => {
      const blockedPush = new ApiClient(
        instance.url,
        pilot.token,
      ).pushForOutcomes(buildFieldItem());
      await waitForBlockedQuery();
      const pendingShutdown = instance.close();
      await waitUntil(() => socket.disconnectReasons[0]);
      return { push: blockedPush, shutdown: pendingShutdown };
    },
  );

  expect(await push).toEqual(['applied']);
  await shutdown;
  expect(socket.disconnectReasons).toEqual(['transport close']);
});

test('requests and socket events recover after PostgreSQL drops every connection', async () => {
  const socket = await connectSocket(server.url, pilot.token);
  const item = buildFieldItem();
  let interruptedPush: Promise<unknown> | undefined;

  const interruptedWrite = runWriteTransaction(
    server.context,
    operationId,
    async () => {
      interruptedPush = pilot.api.post('/sync/push', { items: [item] });
      await waitForBlockedQuery();
      await executeSql(
        maintenanceUrl,
        `alter database ${databaseName} allow_connections false`,
      );
      // The blocked push ends first; otherwise it could take the released lock and commit.
      for (const condition of ["wait_event_type = 'Lock'", 'true']) {
        await executeSql(
          maintenanceUrl,
          `select pg_terminate_backend(pid, 10000) from pg_stat_activity
         where datname = $1 and application_name = 'swathline' and ${condition}`,
          [databaseName],
        );
      }
    },
  );
  await expect(interruptedWrite).rejects.toThrow(/connection/i);
  expect(await interruptedPush).toMatchObject({ status: 500 });
  expect((await anonymous.get('/health')).outcome).toBe('service_unavailable');
  // A 401 here would sign every device out.
  expect((await pilot.api.get('/me')).status).toBe(500);

  await executeSql(
    maintenanceUrl,
    `alter database ${databaseName} allow_connections true`,
  );

  expect((await anonymous.get('/health')).json).toEqual({ ok: true });
  // The reconnection makes the device pull the changes whose events it missed.
  await waitUntil(() => socket.connectionCount > 1);
  const { rows, lastWrite } = await pilot.api.push(item);
  expect(rows.field).toMatchObject([{ version: 1 }]);
  await waitUntil(() =>
    socket.changeSequences.includes(getWriteSequence(lastWrite)),
  );
});

test('mail that SMTP refused is delivered after a restart', async () => {
  const email = generateEmail();
  const token = await captureLinkToken(email, async () => {
    server.mail.setAvailable(false);
    await inviteMember(server.context, {
      operationId,
      email,
      name: 'Lee',
      role: 'driver',
    });
    await waitUntil(() =>
      logLines.some(line => line.includes('mail delivery failed')),
    );
    await server.restart(async () => server.mail.setAvailable(true));
  });
  const response = await anonymous.post('/auth/accept-invite', {
    token,
    password: generatePassword(),
  });
  expect(response.json).toMatchObject({ email });
});

/** Backs up the database, runs `writeLostData`, then restores the backup. */
async function runAndRestore<Result>(writeLostData: () => Promise<Result>) {
  const backupName = `${databaseName}_backup`;
  onTestFinished(() => dropDatabase(backupName));
  await server.restart(() =>
    executeSql(
      maintenanceUrl,
      `create database ${backupName} template ${databaseName}`,
    ),
  );
  const result = await writeLostData();
  await server.restart(async () => {
    await server.database.drop();
    await executeSql(
      maintenanceUrl,
      `alter database ${backupName} rename to ${databaseName}`,
    );
  });
  return result;
}

test('a member whom a restore has lost keeps their id when invited again', async () => {
  const { id, email, api } = await runAndRestore(() =>
    createCaller(operationId),
  );
  expect((await api.get('/me')).outcome).toBe('session_invalid');
  expect((await createCaller(operationId, { email })).id).toBe(id);
});

test('after a restore, a lost write is refused even when its sequence number was reused', async () => {
  const beforeBackup = await pilot.api.pull();
  const lostItem = buildFieldItem({ name: 'Lost' });
  const { cursor, lastWrite } = await runAndRestore(async () => {
    await pilot.api.push(lostItem);
    return pilot.api.pull();
  });

  const laterWrite = (await pilot.api.push(buildFieldItem({ name: 'Later' })))
    .lastWrite;
  const refusals = [
    await pilot.api.requestPull({ since: cursor }),
    await pilot.api.requestPull({ since: beforeBackup.cursor, lastWrite }),
    await pilot.api.post('/sync/push', {
      items: [buildFieldItem()],
      lastWrite,
    }),
  ];
  await pilot.api.push(lostItem);

  expect(getWriteSequence(laterWrite)).toBe(getWriteSequence(lastWrite));
  expect(refusals.map(response => response.outcome)).toEqual(
    Array(3).fill('server_restored'),
  );
  const { rows } = await pilot.api.pull({ since: beforeBackup.cursor });
  expect(rows.field?.map(field => field.name).sort()).toEqual([
    'Later',
    'Lost',
  ]);
});
