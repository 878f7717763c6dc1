import { getCalendarDate, type PushMessage } from '@swathline/domain';
import { v5 as createUuidV5, NIL } from 'uuid';
import { findEntities } from '../../server/src/repositories/entities';
import type { RunningServer } from '../../server/src/startServer';
import type { HarnessEnvironment } from '../environment/harnessApi';
import { getDemoEmail } from './demoMembers';
import { convertGridToLonLat } from './sectionGrid';
import type { SeedContext } from './SeedContext';
import { seedDemoCatalog } from './seedDemoCatalog';
import { seedDemoJobs } from './seedDemoJobs';
import { seedDemoMembers } from './seedDemoMembers';
import { seedDemoObstacles } from './seedDemoObstacles';

const DRIVER_POSITION = convertGridToLonLat([2, 1.4]);
const PUSHED_FIELD_NAME = 'West Pivot';

async function buildSamplePushMessage({
  listRows,
  getRowId,
  nowMs,
  operation,
}: SeedContext): Promise<PushMessage> {
  const today = getCalendarDate(nowMs, operation.timezone);
  const job = (await listRows('job')).find(
    ({ date, fieldIds }) =>
      date === today && fieldIds.includes(getRowId(PUSHED_FIELD_NAME)),
  );
  return {
    kind: 'jobSent',
    jobId: job?.id ?? NIL,
    title: 'New job',
    body: PUSHED_FIELD_NAME,
  };
}

/** Brings the demo operation up to a full working day at `nowMs`. It deletes nothing, so it runs on every start. */
export async function seedDemoOperation(
  server: RunningServer,
  password: string,
  nowMs = Date.now(),
): Promise<HarnessEnvironment> {
  const { operation, crew } = await seedDemoMembers(server, password);
  const context: SeedContext = {
    operation,
    crew,
    nowMs,
    getRowId: name => createUuidV5(name, operation.id),
    listRows: entity =>
      findEntities(server.context.database, operation.id, entity),
  };
  await seedDemoCatalog(context);
  await seedDemoObstacles(server.context, context);
  await seedDemoJobs(context);
  const [lon, lat] = DRIVER_POSITION;
  await crew.driver.api.post('/positions', { lon, lat, heading: 0, at: nowMs });

  return {
    storageId: operation.id,
    samplePushMessage: await buildSamplePushMessage(context),
    logins: Object.entries(crew).map(([key, { member }]) => ({
      key,
      name: member.name,
      role: member.role,
      email: getDemoEmail(key),
      password,
    })),
  };
}
