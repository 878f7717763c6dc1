import { describe, expect, it } from '@jest/globals';
import type { LonLat, Role } from '@swathline/domain';
import { buildField, buildHazard, buildJobScenario } from '../../builders';
import {
  enterText,
  expectNoText,
  expectTexts,
  fireEvent,
  pressBack,
  pressControl,
  renderSignedInApp,
  screen,
  selectOption,
} from '../support';
import { layOutMap, pressMarker } from '../support/mapActions';

const { job, field, member, buildJobRecord } = buildJobScenario();
const TOWER = buildHazard({
  fieldId: field.id,
  heightFt: 190,
  createdBy: member.id,
});

async function renderFieldsTab(role: Role) {
  const scenario = await renderSignedInApp({
    member: { role },
    buildRows: () => ({
      member: [member],
      field: [
        field,
        buildField({ name: 'Spare 40', customer: 'Peña Brothers', acres: 40 }),
      ],
      hazard: [TOWER],
      job: [job],
      record: [buildJobRecord({ isPartial: true, acresApplied: 60 })],
    }),
  });
  await pressControl('Fields', 'tab');
  return scenario;
}

async function pressMap(point: LonLat): Promise<void> {
  await fireEvent(await layOutMap(), 'press', point);
}

describe('fields', () => {
  it('searches, refuses to delete a field on an open job, and undoes a deletion', async () => {
    await renderFieldsTab('dispatcher');
    await pressControl(/Field 1/);
    await expectTexts(
      '150.00',
      '40.80000, -98.50000',
      'Tower, 190 ft',
      'Open jobs',
      '60.00 ac',
    );
    await pressControl('Delete field');
    await expectTexts(/It is on 1 open job/);
    await pressControl('OK');
    await pressBack();

    await enterText('Search by field or customer', 'pena spare');
    await expectNoText('Field 1');
    await pressControl(/Spare 40/);
    await pressControl('Delete field');
    await expectTexts('No field matches');
    await pressControl('Undo');
    await expectTexts('40.00 ac · Peña Brothers');
  });

  it('offers a review of an edit that lost to another dispatcher, and discards it', async () => {
    const { server, device } = await renderFieldsTab('dispatcher');
    await pressControl(/Field 1/);
    await pressControl('Edit');
    await enterText('Field name', 'North 160');
    server.putRows({
      field: [{ ...field, name: 'South 80', version: field.version + 1 }],
    });
    await device.syncNow();
    await expectTexts('South 80');

    await pressControl('Save field');
    await pressControl('Review');
    await expectTexts('Yours: North 160', 'Now: South 80');
    await pressControl('Discard');
    await expectTexts('Discard this change?');
    await pressControl('Discard');
    await expectTexts('Up to date');
    expect(
      server
        .listRows('field')
        .map(row => row.name)
        .sort(),
    ).toEqual(['South 80', 'Spare 40']);
  });

  it('saves a drawn field only with a name and 3 corners', async () => {
    await renderFieldsTab('driver');
    await pressControl('New field');
    await pressMap([0, 0]);
    await pressMap([0.01, 0]);
    await pressControl('Save field');
    await expectTexts('Enter a name.', /needs at least 3 corners/);

    await pressMap([0, 0.01]);
    // Half of 1,113.19 m by 1,105.74 m.
    await expectTexts('152.08 ac');
    await enterText('Field name', 'Triangle');
    await enterText('Customer', 'pen');
    await pressControl('Peña Brothers');
    await pressControl('Save field');
    await expectTexts('152.08 ac · Peña Brothers');
  });

  it("lets a pilot add a hazard, but not change the field or another member's hazard", async () => {
    await renderFieldsTab('pilot');
    await pressControl(/Field 1/);
    await expectTexts('Application history');
    expect(screen.queryByText(/^(Edit|Delete field)$/)).toBeNull();
    await pressControl('Add hazard');
    await expectTexts('Save hazards');
    await fireEvent(await layOutMap(), 'viewportChange', {
      center: TOWER.point,
      zoom: 15,
      bounds: [-98.51, 40.79, -98.49, 40.81],
    });
    await pressMarker('Tower, 190 ft');
    await expectTexts('Only a dispatcher or whoever added it can change it.');
    expect(screen.queryByText(/^(Corners|Field name|Remove)$/)).toBeNull();
    await pressControl('Done');

    await pressMap([-98.501, 40.801]);
    await selectOption('Type', 'Apiary');
    await enterText('Note', '24 hives');
    await pressControl('Add to map');
    await pressControl('Save hazards');
    await expectTexts('Application history', 'Apiary', '24 hives');
  });
});
