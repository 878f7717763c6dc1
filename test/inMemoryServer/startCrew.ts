import type { Member } from '@swathline/domain';
import { expect, onTestFinished } from 'vitest';
import { createTestDevice } from '../adapters';
import { InMemoryServer } from './InMemoryServer';
import { sendTestJob } from '../adapters/workflows';

/** For Vitest: a dispatcher and a pilot, both signed in, and one sent job that the pilot has pulled. */
export async function startCrew() {
  const server = new InMemoryServer();

  /** The test fails if the device logs an error that the test does not take out of `loggedErrors`. */
  function addDevice() {
    const device = createTestDevice({ server, clock: server.clock });
    onTestFinished(() => {
      device.dispose();
      expect(device.system.loggedErrors).toEqual([]);
    });
    return device;
  }

  async function addSignedInDevice(overrides: Partial<Member>) {
    const device = Object.assign(addDevice(), {
      account: server.addMember(overrides),
    });
    await device.signIn(device.account);
    return device;
  }

  const pilot = await addSignedInDevice({ role: 'pilot' });
  const dispatcher = await addSignedInDevice({ role: 'dispatcher' });
  const job = await sendTestJob(dispatcher.member, pilot.account.memberId);
  await dispatcher.waitUntilIdle();
  await pilot.waitUntilIdle();
  return { server, pilot, dispatcher, job, addDevice, addSignedInDevice };
}
