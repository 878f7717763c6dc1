import { jobStatusSchema, type EntityName } from '@swathline/domain';
import { countBy } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { findEntities } from '../../server/src/repositories/entities';
import { TEST_DATE, TEST_TIME_MS } from '../../test/builders';
import { MemberClient } from '../../test/support/MemberClient';
import {
  generatePassword,
  startTestServer,
} from '../../test/support/startTestServer';
import { seedDemoOperation } from './seedDemoOperation';

const DAY_MS = 86_400_000;

const server = await startTestServer();
afterAll(() => server.close());

test("seedDemoOperation writes a full day once, and again the next day without losing the developer's edits", async () => {
  const seedDay = (dayIndex: number) =>
    seedDemoOperation(
      server,
      generatePassword(),
      TEST_TIME_MS + dayIndex * DAY_MS,
    );
  const { storageId: operationId } = await seedDay(0);
  const listRows = <Name extends EntityName>(entity: Name) =>
    findEntities(server.context.database, operationId, entity);
  const countStatuses = async (date: string) =>
    countBy(
      (await listRows('job')).filter(job => job.date === date),
      job => job.status,
    );

  const firstDayStatuses = await countStatuses(TEST_DATE);
  expect(new Set(Object.keys(firstDayStatuses))).toEqual(
    new Set(jobStatusSchema.options),
  );
  expect(await listRows('field')).toHaveLength(25);
  expect((await listRows('track')).map(track => track.uploaded)).toEqual(
    Array(8).fill(true),
  );
  expect(
    (await listRows('photo')).filter(photo => photo.remoteUrl),
  ).toHaveLength(8);
  expect((await listRows('record')).flatMap(record => record.flags)).toEqual(
    [],
  );

  const jobs = await listRows('job');
  await seedDay(0);
  expect(new Set(await listRows('job'))).toEqual(new Set(jobs));

  const { token } = await server.createMember(operationId, {
    role: 'dispatcher',
  });
  const sentJob = jobs.find(job => job.status === 'sent')!;
  const editedJob = await new MemberClient(server.url, token).upsertRow(
    'job',
    { notes: 'Gate code 4471' },
    { entityId: sentJob.id, baseVersion: sentJob.version },
  );
  expect((await seedDay(1)).storageId).toBe(operationId);

  // The second day also holds the draft that the first day planned for it.
  expect(await countStatuses('2026-07-15')).toEqual({
    ...firstDayStatuses,
    draft: firstDayStatuses.draft + 1,
  });
  expect(await countStatuses(TEST_DATE)).toEqual({
    sent: 1,
    completed: 3,
    cancelled: 10,
  });
  expect(await listRows('job')).toContainEqual(editedJob);
});
