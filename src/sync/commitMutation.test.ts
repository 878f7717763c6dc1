import { describe, expect, test } from 'vitest';
import {
  dropRequest,
  dropResponse,
  type TestDevice,
} from '../../test/adapters';
import { saveTestRecord } from '../../test/adapters/workflows';
import {
  buildDelete,
  buildHazardInput,
  buildProductInput,
  buildUpsert,
} from '../../test/builders';
import { startCrew } from '../../test/inMemoryServer/startCrew';
import { findAllRows, getRowById } from '../repositories/entityRepository';
import { discardChange } from '../usecases/discardChange';
import { reapplyChange } from '../usecases/reapplyChange';
import type { CommitInput } from './commitMutation';
import { listUnsentChanges } from './listUnsentChanges';

async function commitAndWait(
  device: TestDevice,
  input: CommitInput | CommitInput[],
) {
  await device.waitUntilIdle();
  const result = await device.member.commitMutation(input);
  await device.waitUntilIdle();
  return result;
}

async function startTwoDispatchers() {
  const crew = await startCrew();
  return {
    ...crew,
    office: await crew.addSignedInDevice({ role: 'dispatcher' }),
    buildEdit: (carrierGalPerAc: number) =>
      buildUpsert('job', { carrierGalPerAc }, crew.job.jobId),
    getVisibleJob: () =>
      getRowById(crew.dispatcher.member.database, 'job', crew.job.jobId),
  };
}

describe('commitMutation', () => {
  test('writes nothing when any input is refused', async () => {
    const { pilot } = await startCrew();
    const hazard = buildUpsert('hazard', buildHazardInput());
    const photo = {
      ...buildUpsert('photo', { recordId: hazard.entityId, takenAt: 1 }),
      attachment: { path: 'missing.jpg', contentType: 'image/jpeg' },
    };
    await expect(
      commitAndWait(pilot, [
        hazard,
        buildUpsert('product', buildProductInput()),
      ]),
    ).rejects.toMatchObject({ code: 'forbidden' });
    await expect(commitAndWait(pilot, [hazard, photo])).rejects.toMatchObject({
      code: 'file_unreadable',
    });

    expect(await findAllRows(pilot.member.database, 'hazard')).toEqual([]);
    expect(await listUnsentChanges(pilot.member.database)).toEqual([]);
  });

  test("rolls back with the caller's transaction", async () => {
    const { server, pilot } = await startCrew();
    const { database, commitMutation } = pilot.member;
    const saving = database.runTransaction(async transaction => {
      await commitMutation(
        buildUpsert('hazard', buildHazardInput()),
        transaction,
      );
      throw new Error('draft deletion failed');
    });
    await expect(saving).rejects.toThrow('draft deletion failed');
    await pilot.syncNow();

    expect(await findAllRows(database, 'hazard')).toEqual([]);
    expect(server.listRows('hazard')).toEqual([]);
  });

  test('the later of two offline edits wins although the other device is a day fast and was restarted', async () => {
    const { server, pilot, addDevice } = await startCrew();
    const tablet = addDevice();
    tablet.system.clockErrorMs = 86_400_000;
    await tablet.signIn(pilot.account);
    tablet.network.setOnline(false);
    await tablet.restartApp();
    await commitAndWait(
      tablet,
      buildUpsert('member', { rigId: 'earlier' }, pilot.account.memberId),
    );
    await pilot.advanceTime(60_000);
    await commitAndWait(
      pilot,
      buildUpsert('member', { rigId: 'later' }, pilot.account.memberId),
    );
    await pilot.advanceTime(60_000);
    tablet.network.setOnline(true);
    await tablet.waitUntilIdle();

    expect(server.listRows('member')).toContainEqual(
      expect.objectContaining({ id: pilot.account.memberId, rigId: 'later' }),
    );
  });
});

describe('G3 and G4: pending work', () => {
  test('a pull keeps a pending Start and shows the new plan', async () => {
    const { pilot, dispatcher, job } = await startCrew();
    pilot.network.injectFault(dropRequest, { route: 'POST /sync/push' });
    await commitAndWait(
      pilot,
      buildUpsert('job', { status: 'started' }, job.jobId),
    );
    await commitAndWait(
      dispatcher,
      buildUpsert('job', { carrierGalPerAc: 5 }, job.jobId),
    );
    await pilot.waitUntilIdle();

    expect(await findAllRows(pilot.member.database, 'job')).toMatchObject([
      { status: 'started', carrierGalPerAc: 5 },
    ]);
  });

  test('a pending record completes its job through a cancel and the deletion of its field', async () => {
    const { server, pilot, dispatcher, job } = await startCrew();
    const removeFault = pilot.network.injectFault(dropRequest, {
      route: 'POST /sync/push',
    });
    await saveTestRecord(pilot.member, job);
    await commitAndWait(dispatcher, [
      buildUpsert('job', { status: 'cancelled' }, job.jobId),
      buildDelete('field', job.fieldId),
    ]);
    await pilot.waitUntilIdle();
    expect(await findAllRows(pilot.member.database, 'job')).toMatchObject([
      { status: 'completed', cancelledAt: expect.any(Number) },
    ]);
    expect(await findAllRows(pilot.member.database, 'record')).toMatchObject([
      { flags: ['jobCancelled'] },
    ]);

    removeFault();
    await pilot.syncNow();
    expect(server.listRows('job')).toMatchObject([{ status: 'completed' }]);
    expect(server.files.size).toBe(3);
  });
});

describe('G6: conflicts', () => {
  test('the losing values are kept, and "apply again" sends them', async () => {
    const { server, dispatcher, office, buildEdit } =
      await startTwoDispatchers();
    dispatcher.network.setOnline(false);
    await commitAndWait(dispatcher, buildEdit(3));
    await commitAndWait(office, buildEdit(4));
    dispatcher.network.setOnline(true);
    await dispatcher.waitUntilIdle();

    const changes = await listUnsentChanges(dispatcher.member.database);
    expect(changes).toMatchObject([
      {
        state: 'conflict',
        canReapply: true,
        content: { payload: { carrierGalPerAc: 3 } },
        visibleRow: { carrierGalPerAc: 4 },
      },
    ]);
    expect(dispatcher.syncStatus).toMatchObject({
      pendingCount: 0,
      attentionCount: 1,
    });

    await reapplyChange(dispatcher.member, changes[0]!.id);
    await dispatcher.waitUntilIdle();
    expect(server.listRows('job')).toMatchObject([
      { carrierGalPerAc: 3, version: 3 },
    ]);
    expect(dispatcher.syncStatus.attentionCount).toBe(0);
  });

  test.each([
    { officeEdits: [], expectedRate: 6, conflictCount: 0 },
    { officeEdits: [4], expectedRate: 4, conflictCount: 2 },
  ])(
    'two queued edits leave carrierGalPerAc=$expectedRate after officeEdits=$officeEdits',
    async ({ officeEdits, expectedRate, conflictCount }) => {
      const { server, dispatcher, office, buildEdit } =
        await startTwoDispatchers();
      dispatcher.network.setOnline(false);
      await commitAndWait(dispatcher, [buildEdit(5), buildEdit(6)]);
      await commitAndWait(office, officeEdits.map(buildEdit));
      dispatcher.network.setOnline(true);
      await dispatcher.waitUntilIdle();

      expect(server.listRows('job')).toMatchObject([
        { carrierGalPerAc: expectedRate },
      ]);
      expect(await listUnsentChanges(dispatcher.member.database)).toHaveLength(
        conflictCount,
      );
    },
  );

  test('a pull while the editor is open makes the save a conflict, which can be discarded', async () => {
    const { server, dispatcher, office, buildEdit, getVisibleJob } =
      await startTwoDispatchers();
    const openedVersion = await getVisibleJob();
    await commitAndWait(office, buildEdit(4));
    const { conflictIds } = await commitAndWait(dispatcher, {
      ...buildEdit(3),
      openedVersion,
    });

    expect(conflictIds).toHaveLength(1);
    expect(server.listRows('job')).toMatchObject([{ carrierGalPerAc: 4 }]);
    await discardChange(dispatcher.member, conflictIds[0]!);
    expect(await listUnsentChanges(dispatcher.member.database)).toEqual([]);
  });

  test("the author's own edits since the editor opened are no conflict", async () => {
    const { server, dispatcher, buildEdit, getVisibleJob } =
      await startTwoDispatchers();
    const openedVersion = await getVisibleJob();
    await commitAndWait(dispatcher, { ...buildEdit(3), openedVersion });
    await commitAndWait(dispatcher, [
      { ...buildEdit(4), openedVersion },
      { ...buildEdit(5), openedVersion },
    ]);

    expect(server.listRows('job')).toMatchObject([
      { carrierGalPerAc: 5, version: 4 },
    ]);
  });

  test("an editor opened on a pending edit conflicts with another member's edit of the same version number", async () => {
    const { server, dispatcher, office, buildEdit, getVisibleJob } =
      await startTwoDispatchers();
    dispatcher.network.injectFault(dropResponse, {
      route: 'POST /sync/push',
      count: 1,
    });
    await commitAndWait(dispatcher, buildEdit(3));
    const openedVersion = await getVisibleJob();
    await commitAndWait(office, buildEdit(4));
    await dispatcher.syncNow();
    expect((await getVisibleJob()).version).toBe(openedVersion.version);

    const { conflictIds } = await commitAndWait(dispatcher, {
      ...buildEdit(5),
      openedVersion,
    });
    expect(conflictIds).toHaveLength(1);
    expect(server.listRows('job')).toMatchObject([{ carrierGalPerAc: 4 }]);
  });
});
