import { v4 as createId } from 'uuid';
import { describe, expect, it } from 'vitest';
import {
  buildBoundary,
  buildFieldInput,
  TEST_CENTER,
} from '../../test/builders';
import { startCrew } from '../../test/inMemoryServer/startCrew';
import {
  beginHazardEdit,
  createHazardEdit,
} from '../components/fieldEditor/hazardEdits';
import { findAllRows } from '../repositories/entityRepository';
import { deleteField } from './deleteField';
import { reapplyChange } from './reapplyChange';
import { restoreRows } from './restoreRows';
import { saveField, type HazardEdit } from './saveField';

describe('saveField', () => {
  it("lets a pilot change their own hazard, but not the field or another member's hazard", async () => {
    const { server, pilot, dispatcher, job } = await startCrew();
    const { fieldId } = job;
    const saveHazards = async (
      device: typeof pilot,
      ...hazardEdits: HazardEdit[]
    ) => {
      await saveField(device.member, { fieldId, changes: {}, hazardEdits });
      await device.waitUntilIdle();
      await pilot.waitUntilIdle();
    };
    await saveHazards(pilot, createHazardEdit(TEST_CENTER));
    await saveHazards(dispatcher, {
      ...createHazardEdit(TEST_CENTER),
      type: 'house',
    });
    const [tower, house] = server.listRows('hazard').map(beginHazardEdit);

    await expect(
      saveHazards(pilot, createHazardEdit(TEST_CENTER), {
        ...house!,
        isRemoved: true,
      }),
    ).rejects.toMatchObject({ code: 'forbidden' });
    await expect(
      saveField(pilot.member, {
        fieldId,
        changes: { name: 'Mine' },
        hazardEdits: [],
      }),
    ).rejects.toMatchObject({ code: 'forbidden' });
    await saveHazards(pilot, { ...tower!, heightFt: 190 });

    expect(server.listRows('hazard')).toMatchObject([
      { fieldId, type: 'tower', heightFt: 190 },
      { fieldId, type: 'house', deleted: false },
    ]);
    expect(server.listRows('field')).toMatchObject([{ version: 1 }]);
  });

  it('keeps an edit of an outdated version as a conflict, and still saves its new hazard', async () => {
    const { server, dispatcher, job, addSignedInDevice } = await startCrew();
    const office = await addSignedInDevice({ role: 'dispatcher' });
    const base = {
      fieldId: job.fieldId,
      openedVersion: server.listRows('field')[0],
    };
    await saveField(office.member, {
      ...base,
      changes: { boundary: buildBoundary(80) },
      hazardEdits: [],
    });
    await office.waitUntilIdle();
    await dispatcher.waitUntilIdle();

    const { conflictIds } = await saveField(dispatcher.member, {
      ...base,
      changes: { boundary: buildBoundary(40) },
      hazardEdits: [createHazardEdit(TEST_CENTER)],
    });
    await dispatcher.waitUntilIdle();
    expect(server.listRows('field')).toMatchObject([{ acres: 80 }]);
    expect(server.listRows('hazard')).toHaveLength(1);

    await reapplyChange(dispatcher.member, conflictIds[0]!);
    await dispatcher.waitUntilIdle();
    expect(server.listRows('field')).toMatchObject([{ acres: 40 }]);
  });
});

describe('deleteField', () => {
  it('refuses a field on an open job; another is deleted without its hazards, and restored', async () => {
    const { pilot, dispatcher, job } = await startCrew();
    const fieldId = createId();
    await saveField(dispatcher.member, {
      fieldId,
      changes: buildFieldInput({ name: 'Spare' }),
      hazardEdits: [createHazardEdit(TEST_CENTER)],
    });
    async function listPilotFieldNames() {
      await dispatcher.waitUntilIdle();
      await pilot.waitUntilIdle();
      return (await findAllRows(pilot.member.database, 'field')).map(
        field => field.name,
      );
    }

    await expect(
      deleteField(dispatcher.member, job.fieldId),
    ).rejects.toMatchObject({ code: 'in_use' });
    await deleteField(dispatcher.member, fieldId);
    expect(await listPilotFieldNames()).toEqual(['Home Quarter']);
    expect(await findAllRows(pilot.member.database, 'hazard')).toHaveLength(1);
    await restoreRows(dispatcher.member, 'field', [fieldId]);
    expect(await listPilotFieldNames()).toEqual(['Home Quarter', 'Spare']);
  });
});
