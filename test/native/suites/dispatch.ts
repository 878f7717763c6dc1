import { describe, expect, it } from '@jest/globals';
import { computeLoadPlan } from '@swathline/domain';
import { findAllRows } from '../../../src/repositories/entityRepository';
import {
  buildField,
  buildJob,
  buildMarkedLoad,
  buildMember,
  buildMixLine,
  buildProduct,
} from '../../builders';
import {
  enterText,
  expectNoText,
  expectTexts,
  fireEvent,
  pressBack,
  pressControl,
  renderApp,
  renderSignedInApp,
  screen,
  selectOption,
} from '../support';

const pilot = buildMember({ capacityGal: 100 });
const otherPilot = buildMember({ name: 'Jo Lindqvist', capacityGal: 80 });
const field = buildField({ name: 'River Bottom' });
const otherField = buildField({
  name: 'West Pivot',
  customer: 'Cedar Bend Ag',
  centroid: [-98.5, 40.9],
});
const product = buildProduct({ rate: 16, rateUnit: 'fl oz/ac' });
const unusedProduct = buildProduct({
  name: 'Lambda 1EC',
  isRestrictedUse: true,
});
const job = buildJob({ assigneeId: pilot.id, fieldIds: [field.id] });
const draft = buildJob({
  status: 'draft',
  sequence: 2,
  assigneeId: pilot.id,
  fieldIds: [otherField.id],
  mix: [buildMixLine(product)],
  capacity: null,
});
const mixedLoad = buildMarkedLoad(
  computeLoadPlan({ job, fields: [field], products: [] }).loads[0]!,
);

async function renderDispatch(size?: 'tablet') {
  const scenario = await renderSignedInApp({
    size,
    member: { role: 'dispatcher', name: 'Dana Whitlock' },
    buildRows: () => ({
      member: [pilot, otherPilot],
      field: [field, otherField],
      product: [product, unusedProduct],
      job: [job, draft],
      load: [mixedLoad],
    }),
  });
  await pressControl('Dispatch', 'tab');
  return scenario;
}

describe('dispatch', () => {
  it('names what a draft lacks, reorders without a drag, and flags a mixed load on reassignment', async () => {
    await renderDispatch('tablet');
    await expectTexts('Sam Reyes', 'Not seen yet', 'Draft', '300');
    await pressControl('Send 1 draft');
    await expectTexts('West Pivot needs a capacity.');
    await pressControl('Not now');

    await fireEvent(
      screen.getByRole('button', { name: 'Reorder West Pivot' }),
      'accessibilityAction',
    );
    await expectTexts(/^Number 2 of 2/);
    await pressControl('Move up');
    await pressControl(/^Order by shortest route/);
    await expectTexts('No shorter order found');
    await pressControl('Keep order');

    await pressControl(/River Bottom.* ac/);
    await pressControl('Assign');
    await pressControl(/^Jo Lindqvist/);
    await expectTexts('80 gal instead of 100 gal', /^River Bottom: 1 load/);
    await pressControl('Assign');
    await expectTexts('Jo · 1', 'Sam · 1');

    await pressControl('Select');
    await pressControl('Select all');
    await expectTexts('2 selected');
    await pressBack('Done');
    await expectTexts('New job');
  });

  it('fills what is known, previews the loads, survives a kill and confirms an excessive rate', async () => {
    const { device } = await renderDispatch();
    await pressControl('Next day');
    await pressControl('New job');
    await pressControl('Send');
    await expectTexts('Add at least one field.', 'Choose who gets this job.');

    await pressControl('Find fields');
    await pressControl(/West Pivot/, 'checkbox');
    await screen.findByDisplayValue('Cedar Bend Ag', {
      includeHiddenElements: true,
    });
    await pressControl(/River Bottom/, 'checkbox');
    await pressControl('Done');
    await pressControl('Remove West Pivot');
    await screen.findByDisplayValue('Larkin Farms');
    await screen.findByDisplayValue('410 County Road 12, Alder, NE');
    await expectNoText('Add at least one field.');
    await pressControl('Assignee: Unassigned');
    await pressControl(/^Sam Reyes/);
    await enterText('Water, gal/ac', '2');
    await expectTexts('3 × 100.0 gal');

    await pressControl('Add product');
    await pressControl(/^Azoxy 2SC/);
    await enterText('Rate', '1');
    await selectOption('Unit', 'gal/ac');
    await expectTexts('5 × 90.0 gal', 'Water 2 gal/ac · Total 3 gal/ac');
    await pressControl('Total spray', 'radio');

    await expectTexts('3 × 100.0 gal', 'Kept on this device');

    await device.waitUntilIdle();
    device.killApp();
    await renderApp(device);
    await pressControl('Dispatch', 'tab');
    await pressControl('New job');
    await expectTexts('3 × 100.0 gal', 'Water 1 gal/ac · Total 2 gal/ac');
    await pressControl('Send');
    await expectTexts(
      'Is this rate right?',
      'Azoxy 2SC at 1 gal/ac is 8 times its usual 16 fl oz/ac.',
    );
    await pressControl('Yes, use it');
    await expectTexts('Sent the job.');
    const jobs = await findAllRows(device.member.database, 'job');
    expect(jobs.find(({ date }) => date === '2026-07-15')).toMatchObject({
      status: 'sent',
      crop: 'Corn',
      carrierBasis: 'totalSpray',
      mix: [{ productId: product.id, rate: 1, rateUnit: 'gal/ac' }],
    });
  });

  it('shows an edit that lost while the editor was open, and applies it again', async () => {
    const { server, device } = await renderDispatch();
    await pressControl(/River Bottom.* ac/);
    await pressControl('Edit');
    await enterText('Crop', 'Sorghum');
    await selectOption('Order', 'After West Pivot');
    server.putRows({
      job: [
        {
          ...job,
          crop: 'Wheat',
          version: job.version + 1,
          versionItemId: draft.id,
        },
      ],
    });
    await device.member.syncCoordinator.syncNow();

    await pressControl('Send changes');
    await expectTexts('Yours: Sorghum', 'Now: Wheat');
    await pressControl('Apply again');
    await expectNoText('Your edit was not applied');
    expect(await findAllRows(device.member.database, 'job')).toContainEqual(
      expect.objectContaining({ id: job.id, crop: 'Sorghum' }),
    );
  });

  it('edits products, refuses to delete one in use, and undoes a deletion', async () => {
    await renderDispatch();
    await pressControl('Products');
    await pressControl(/Azoxy 2SC/);
    await expectTexts('Edit product', 'Usual rate');
    await pressControl('Delete product');
    await expectTexts('This is on an open job, so it cannot be deleted.');
    await enterText('Density, lb/gal', '9.5');
    await pressControl('Save product');
    await expectTexts('16 fl oz/ac · Liquid · 9.5 lb/gal', 'Restricted');

    await pressControl(/Lambda 1EC/);
    await pressControl('Delete product');
    await expectNoText('Lambda 1EC');
    await pressControl('Undo');
    await expectTexts('Lambda 1EC');
  });
});
