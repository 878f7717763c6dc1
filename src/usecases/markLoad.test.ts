import type { LoadStatus } from '@swathline/domain';
import { expect, it } from 'vitest';
import { startCrew } from '../../test/inMemoryServer/startCrew';
import { findJobDetails } from '../repositories/jobRepository';
import { markLoad } from './markLoad';

it('markLoad stores who marked each step, and an undo of Delivered keeps who mixed', async () => {
  const { server, pilot, job, addSignedInDevice } = await startCrew();
  const driver = await addSignedInDevice({ role: 'driver' });
  async function markFirstLoad(device: typeof pilot, status: LoadStatus) {
    await device.waitUntilIdle();
    const details = await findJobDetails(device.member.database, job.jobId);
    await markLoad(device.member, details!.loadPlan.loads[0]!, status);
    await device.waitUntilIdle();
    return server.listRows('load');
  }
  const mixedLoad = {
    status: 'mixed',
    mixSnapshot: { acres: '50', amount: 100, unit: 'gal' },
    mixedMark: { memberId: driver.account.memberId },
    deliveredMark: null,
  };

  expect(await markFirstLoad(driver, 'mixed')).toMatchObject([mixedLoad]);
  expect(await markFirstLoad(pilot, 'delivered')).toMatchObject([
    {
      ...mixedLoad,
      status: 'delivered',
      deliveredMark: { memberId: pilot.account.memberId },
    },
  ]);
  expect(await markFirstLoad(pilot, 'mixed')).toMatchObject([mixedLoad]);
  expect(await markFirstLoad(driver, 'planned')).toMatchObject([
    { status: 'planned', mixSnapshot: null, mixedMark: null },
  ]);
});
