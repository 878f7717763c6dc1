import { describe, expect, it } from '@jest/globals';
import { TEST_PHOTO_BYTES } from '../../adapters/workflows';
import {
  buildField,
  buildHazard,
  buildJob,
  buildMixLine,
  buildProduct,
} from '../../builders';
import { emitFixes } from '../../support/recordingSteps';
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
  waitFor,
} from '../support';

/** 150 ac with Azoxy 2SC at 1 pt/ac. */
async function openJob(role: 'pilot' | 'applicator' = 'pilot') {
  const field = buildField();
  const product = buildProduct({ rate: 1, rateUnit: 'pt/ac' });
  const scenario = await renderSignedInApp({
    member: { role, swathWidthFt: 66 },
    buildRows: assigneeId => ({
      field: [field],
      hazard: [buildHazard({ fieldId: field.id })],
      product: [
        product,
        buildProduct({ name: 'Crop oil', rate: 1, rateUnit: 'qt/ac' }),
      ],
      job: [
        buildJob({
          assigneeId,
          fieldIds: [field.id],
          mix: [buildMixLine(product)],
        }),
      ],
    }),
  });
  await pressControl(/Home Quarter/);
  return scenario;
}

describe('recording', () => {
  it('shows the figures, each reason for missing points, and the 6 h limit', async () => {
    const { device } = await openJob();
    await pressControl('Start recording');
    await fireEvent.press(await screen.findByRole('switch', { name: 'Spray' }));
    await emitFixes(device, 3, { speedMps: 62, accuracyM: 4 });
    await expectTexts(
      '150.00 ac · 66 ft swath',
      'SPRAY ON',
      'GPS ±13 ft',
      '139 mph',
      'Acres, est.',
    );
    await screen.findByLabelText('Points: 3');
    expect(device.interactions.hapticFeedback).toContain('toggle');
    expect(device.interactions.isKeptAwake).toBe(true);

    await emitFixes(device, 10, { accuracyM: 80 });
    await expectTexts('GPS is too rough');

    device.disk.onWrite = ({ target }) => {
      if (target.includes('track_points')) {
        throw new Error('database or disk is full');
      }
    };
    await emitFixes(device, 1);
    await expectTexts('New points are not saved yet');
    expect(device.system.loggedErrors.splice(0)).toHaveLength(1);
    device.disk.onWrite = null;
    await emitFixes(device, 1);
    await screen.findByLabelText('Points: 5');

    device.system.permissions.location = 'blocked';
    device.location.emitError('permissionDenied');
    await expectTexts('Location is off', /^No points are recorded/);
    await pressBack();
    await pressControl(/^Recording without GPS · Home Quarter/);
    await expectTexts('SPRAY ON');

    await device.advanceTime(6 * 3_600_000);
    await expectTexts('Recording stopped at 6 hours');
    await pressControl('Finish record');
    await expectTexts('Application record', '7:00 AM', '1:00 PM', '18.75 gal');
  });

  it('saves a corrected record without a track, after a kill', async () => {
    const { device, server } = await openJob('applicator');
    await pressControl(/^Complete field/);
    await expectTexts('Rig and license', '0 of 10');
    await pressControl('Save and complete field');
    await expectTexts('Enter a number.');

    await pressControl(/Add a product/);
    await pressControl(/Crop oil/);
    await enterText('Total of Crop oil, gal', '40');
    await enterText('Acres applied', '144');
    await expectTexts('18.00 gal', '40.00 gal');
    await pressControl(/^Azoxy 2SC/);
    await enterText('Rate of Azoxy 2SC', '3');
    await enterText('Wind, mph', '0');
    await enterText('Temp, °F', '68');
    device.interactions.photoPickResults.push({
      status: 'picked',
      uris: Array.from({ length: 11 }, () =>
        device.disk.createTemporaryFile(TEST_PHOTO_BYTES),
      ),
    });
    await pressControl('Choose photos');
    await pressControl('Photo 10');
    await pressControl('Remove photo');
    await pressControl('Remove');
    await expectTexts('9 of 10');
    await pressControl('Finish later');
    await expectNoText('Application record');

    device.killApp();
    await renderApp(device);
    await pressControl(/No track/);
    await pressControl('Save and complete field');
    await expectTexts('Azoxy 2SC at 3 pt/ac is 3 times its usual 1 pt/ac.');
    await pressControl('Save as entered');
    await expectTexts('Record saved for Home Quarter.');
    await waitFor(() => expect(server.files.size).toBe(9));
    expect(server.listRows('record')).toMatchObject([
      {
        method: 'ground',
        trackId: null,
        acresApplied: 144,
        productTotals: [{ amount: 54 }, { name: 'Crop oil', amount: 40 }],
        windDir: null,
      },
    ]);
  });
});
