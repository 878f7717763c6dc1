import { describe, expect, test } from 'vitest';
import { dropRequest, type TestDevice } from '../../test/adapters';
import { buildUpsert } from '../../test/builders';
import { startCrew } from '../../test/inMemoryServer/startCrew';
import { updateProfile } from '../usecases/updateProfile';
import { listUnsentChanges } from './listUnsentChanges';

/** Two dispatchers each edit a job's notes, and go offline. A restore then loses both edits. */
async function loseTwoEdits(secondNotes: string) {
  const { server, dispatcher, job, addSignedInDevice } = await startCrew();
  const addDispatcher = () => addSignedInDevice({ role: 'dispatcher' });
  async function editNotes(device: TestDevice, notes: string) {
    await device.member.commitMutation(
      buildUpsert('job', { notes }, job.jobId),
    );
    await device.waitUntilIdle();
    device.network.setOnline(false);
    return device;
  }
  const secondAuthor = await addDispatcher();
  const backup = server.createBackup();
  const firstAuthor = await editNotes(dispatcher, 'first');
  await secondAuthor.waitUntilIdle();
  await editNotes(secondAuthor, secondNotes);
  server.restoreBackup(backup);
  return { server, firstAuthor, secondAuthor, addDispatcher, editNotes };
}

describe('G8: edits that are sent again after a restore', () => {
  test.each(['second', ''])(
    'keep their order when the later author, who wrote "%s", reconnects first',
    async notes => {
      const { server, firstAuthor, secondAuthor } = await loseTwoEdits(notes);
      for (const device of [secondAuthor, firstAuthor, secondAuthor]) {
        device.network.setOnline(true);
        await device.waitUntilIdle();
      }
      expect(server.listRows('job')).toMatchObject([{ notes, version: 3 }]);
      expect(await listUnsentChanges(firstAuthor.member.database)).toEqual([]);
      expect(await listUnsentChanges(secondAuthor.member.database)).toEqual([]);
    },
  );

  test('conflict with a newer edit that has the same version number', async () => {
    const { server, secondAuthor, addDispatcher, editNotes } =
      await loseTwoEdits('second');
    await editNotes(await addDispatcher(), 'after the restore');
    secondAuthor.network.setOnline(true);
    await secondAuthor.waitUntilIdle();

    expect(server.listRows('job')).toMatchObject([
      { notes: 'after the restore' },
    ]);
    expect(await listUnsentChanges(secondAuthor.member.database)).toMatchObject(
      [{ state: 'conflict', content: { payload: { notes: 'second' } } }],
    );
  });

  test('keep their order although the first was made on a clock that was a day fast', async () => {
    const { server, pilot } = await startCrew();
    const backup = server.createBackup();
    pilot.system.clockErrorMs = 86_400_000;
    for (const rigId of ['first', 'second']) {
      await updateProfile(pilot.member, { rigId });
      await pilot.waitUntilIdle();
      await pilot.advanceTime(60_000);
    }
    server.restoreBackup(backup);
    await pilot.syncNow();

    expect(
      server.listRows('member').find(({ id }) => id === pilot.account.memberId),
    ).toMatchObject({ rigId: 'second' });
  });

  test('lose to a newer edit of their author, made on a clock that is a day slow', async () => {
    const { server, pilot } = await startCrew();
    const backup = server.createBackup();
    await pilot.advanceTime(60_000);
    await updateProfile(pilot.member, { rigId: 'first' });
    await pilot.waitUntilIdle();
    server.restoreBackup(backup);
    pilot.network.injectFault(dropRequest, { route: 'POST /sync/push' });
    await pilot.syncNow();
    pilot.system.clockErrorMs = -86_400_000;
    await updateProfile(pilot.member, { rigId: 'second' });
    pilot.network.clearFaults();
    await pilot.syncNow();

    expect(
      server.listRows('member').find(({ id }) => id === pilot.account.memberId),
    ).toMatchObject({ rigId: 'second' });
  });
});
