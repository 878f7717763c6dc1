import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { createGate } from '../../test/adapters';
import { saveTestRecord } from '../../test/adapters/workflows';
import { buildField } from '../../test/builders';
import { startCrew } from '../../test/inMemoryServer/startCrew';
import { findAllRows } from '../repositories/entityRepository';
import { restartDownload } from './fullDownload';

test("a backlog's first tracks upload while its later rows await a response", async () => {
  const { server, pilot, job } = await startCrew();
  pilot.network.setOnline(false);
  for (let index = 0; index < 6; index++) {
    await saveTestRecord(pilot.member, job, 0);
  }
  const gate = createGate('response');
  const onePush = { route: 'POST /sync/push', count: 1 };
  pilot.network.injectFault((request, forward) => forward(request), onePush);
  pilot.network.injectFault(gate.fault, onePush);
  pilot.network.setOnline(true);

  await vi.waitFor(() => expect(server.files.size).toBe(4), 30_000);
  expect(server.listRows('record')).toHaveLength(6);
  gate.release();
  await pilot.waitUntilIdle();
  expect(server.files.size).toBe(6);
  expect(pilot.syncStatus.pendingCount).toBe(0);
});

test('G2: a history page that fails to store is pulled again, although the next one has arrived', async () => {
  const { server, pilot } = await startCrew();
  pilot.network.setOnline(false);
  server.pageRowCount = 3;
  server.putRows({
    field: range(12).map(() => buildField()),
  });
  await pilot.member.database.runTransaction(restartDownload);
  let insertCount = 0;
  pilot.disk.onWrite = ({ target }) => {
    if (target.startsWith('INSERT INTO fields') && ++insertCount === 3) {
      throw new Error('database or disk is full');
    }
  };
  pilot.network.setOnline(true);
  await pilot.waitUntilIdle();
  await pilot.advanceTime(10_000);

  expect(await findAllRows(pilot.member.database, 'field')).toHaveLength(13);
  expect(pilot.syncStatus.isDownloadComplete).toBe(true);
  expect(pilot.system.loggedErrors.splice(0)).toMatchObject([
    { message: 'pull failed on the device' },
  ]);
});
