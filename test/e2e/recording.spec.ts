import { expect, pressButton, test } from './support';
import {
  enterWeather,
  PILOT_PROFILE,
  readPointCount,
  returnToToday,
  saveRecord,
  startRecording,
  takePhoto,
} from './support/recordingFlow';

test('a kill during recording or with a half-filled record loses no point, photo or typed value', async ({
  operation,
  openDevice,
}) => {
  const pilot = await operation.addMember('pilot', PILOT_PROFILE);
  const { fields } = await operation.seedJob(pilot, { products: [{}] });
  const device = await openDevice(pilot);
  const { page } = device;
  const getInput = (name: string) => page.getByRole('textbox', { name });
  await startRecording(page);
  await device.flyField(fields[0]!.boundary, 1);
  await expect.poll(() => readPointCount(page)).toBeGreaterThan(10);
  const pointCountBeforeKill = await readPointCount(page);

  await device.restartApp();
  await pressButton(page, /^Recording interrupted · Home Quarter/);
  const restoredPointCount = await readPointCount(page);
  expect(restoredPointCount).toBeGreaterThanOrEqual(pointCountBeforeKill);
  await pressButton(page, 'Resume recording');
  await expect
    .poll(() => readPointCount(page))
    .toBeGreaterThan(restoredPointCount);
  await pressButton(page, 'Stop');

  const typedTexts = {
    'Acres applied': '148.',
    'Total of Azoxy 2SC, gal': '151 1/2',
    'Wind, mph': '4',
    Notes: 'Left a buffer by the creek',
  };
  await pressButton(page, /^Azoxy 2SC/);
  for (const [name, text] of Object.entries(typedTexts)) {
    await getInput(name).fill(text);
  }
  await takePhoto(page, 1);

  await device.restartApp();
  await pressButton(page, /^Home Quarter.*Finish$/);
  for (const [name, text] of Object.entries(typedTexts)) {
    if (name.startsWith('Total')) {
      await pressButton(page, /^Azoxy 2SC/);
    }
    await expect(getInput(name)).toHaveValue(text);
  }
  await enterWeather(page);
  await saveRecord(page);

  await expect
    .poll(() => operation.listRows('photo'))
    .toMatchObject([{ remoteUrl: expect.any(String) }]);
  const tracks = await operation.listRows('track');
  expect(tracks).toHaveLength(1);
  expect(tracks[0]!.pointCount).toBeGreaterThan(restoredPointCount);
  expect(await operation.listRows('record')).toMatchObject([
    {
      acresApplied: 148,
      productTotals: [{ amount: 151.5 }],
      notes: typedTexts.Notes,
    },
  ]);
});

test('a record saves with the camera denied, and the second field stays within the tap budgets', async ({
  operation,
  openDevice,
}) => {
  const pilot = await operation.addMember('pilot', PILOT_PROFILE);
  await operation.seedJob(pilot);
  await operation.seedJob(pilot, {
    sequence: 2,
    fields: [{ name: 'West Pivot' }],
  });
  const device = await openDevice(pilot, { cameraPermission: 'blocked' });
  const { page } = device;
  await startRecording(page);
  await pressButton(page, 'Stop');
  await pressButton(page, 'Take a photo');
  await expect(
    page.getByRole('dialog', { name: 'Camera is off' }),
  ).toBeVisible();
  await pressButton(page, 'Not now');
  await enterWeather(page);
  await saveRecord(page);
  await returnToToday(page);

  expect(await device.countTaps(() => startRecording(page, 'West Pivot'))).toBe(
    2,
  );
  const saveTapCount = await device.countTaps(async () => {
    await pressButton(page, 'Stop');
    await expect(
      page.getByText(/^Your last weather, (just now|\d+ min ago)$/),
    ).toBeVisible();
    await expect(page.getByRole('textbox', { name: 'Wind, mph' })).toHaveValue(
      '',
    );
    await pressButton(page, 'Still right');
    await saveRecord(page);
  });
  expect(saveTapCount).toBe(3);
  const expectedRecord = { windMph: 6, windDir: 160, tempF: 74, photoIds: [] };
  await expect
    .poll(() => operation.listRows('record'))
    .toMatchObject([expectedRecord, expectedRecord]);
});

test('Next field and Finish later leave drafts that can be saved after a cancel in flight', async ({
  operation,
  openDevice,
}) => {
  const pilot = await operation.addMember('pilot', PILOT_PROFILE);
  const { job } = await operation.seedJob(pilot, {
    fields: [{}, { name: 'West Pivot' }],
    products: [{ rate: 1, rateUnit: 'qt/ac' }],
  });
  const device = await openDevice(pilot);
  const { page } = device;
  await startRecording(page);
  await pressButton(page, 'Next field');
  await pressButton(page, /^West Pivot/);
  await expect(page.getByRole('heading', { name: 'West Pivot' })).toBeVisible();
  await expect
    .poll(() => device.getState())
    .toMatchObject({
      isKeptAwake: true,
      backgroundNotice: { body: 'West Pivot' },
    });

  const { api } = await operation.getDispatcher();
  await api.upsertRow('job', { status: 'cancelled' }, { entityId: job.id });
  await expect(page.getByText(/^Stop spraying/)).toBeVisible();
  await pressButton(page, 'More actions');
  await pressButton(page, /^Finish later/);
  await expect(page.getByText(/^Track saved/)).toBeVisible();
  await returnToToday(page);

  await pressButton(page, /^West Pivot.*Finish$/);
  await pressButton(page, 'Started by mistake');
  await pressButton(page, 'Mark as mistake');
  await pressButton(page, /^Home Quarter.*Finish$/);
  await page.getByRole('textbox', { name: 'Acres applied' }).fill('60');
  await expect(page.getByRole('button', { name: /15\.00 gal/ })).toBeVisible();
  await enterWeather(page);
  await pressButton(page, 'Save and complete field');
  await pressButton(page, /^No, leave it open/);

  await expect
    .poll(() => operation.listRows('record'))
    .toMatchObject([
      { acresApplied: 60, isPartial: true, flags: ['jobCancelled'] },
    ]);
  const tracks = await operation.listRows('track');
  expect(tracks.map(track => track.isMistake).sort()).toEqual([false, true]);
  await expect(page.getByText('Records to finish')).toBeHidden();
  expect(await device.getState()).toMatchObject({
    isKeptAwake: false,
    backgroundNotice: null,
  });
});
