import { expect, pressButton, test } from '../e2e/support';
import {
  enterWeather,
  expectSyncStatus,
  openJob,
  PILOT_PROFILE,
  readPointCount,
  returnToToday,
  saveRecord,
  startRecording,
  takePhoto,
} from '../e2e/support/recordingFlow';

test('acceptance 5: a field completed offline syncs as one record with 2 photos', async ({
  operation,
  openDevice,
}) => {
  const pilot = await operation.addMember('pilot', PILOT_PROFILE);
  const { fields } = await operation.seedJob(pilot, {
    products: [{ rate: 12, rateUnit: 'fl oz/ac' }],
  });
  const device = await openDevice(pilot);
  const { page } = device;
  await expectSyncStatus(page, /Synced/);
  await device.updateSettings({ isAirplaneMode: true });

  await startRecording(page);
  await page.getByRole('switch', { name: 'Spray' }).click();
  await device.flyField(fields[0]!.boundary);
  await expect(
    page.getByRole('group', { name: /^Acres, est.: ≈ [1-9]/ }),
  ).toBeVisible();
  await expect.poll(() => readPointCount(page)).toBeGreaterThan(20);
  const shownPointCount = await readPointCount(page);
  await pressButton(page, 'Stop');
  await enterWeather(page);
  await takePhoto(page, 1);
  await takePhoto(page, 2);
  await saveRecord(page);
  await returnToToday(page);
  await expectSyncStatus(page, /Offline · \d+ pending/);
  expect(await operation.listRows('record')).toEqual([]);

  await device.updateSettings({ isAirplaneMode: false });
  await expectSyncStatus(page, /Synced/);
  const tracks = await operation.listRows('track');
  const storedPhoto = { remoteUrl: expect.any(String) };
  expect(tracks).toMatchObject([{ uploaded: true }]);
  expect(tracks[0]!.pointCount).toBeGreaterThanOrEqual(shownPointCount);
  expect(await operation.listRows('photo')).toMatchObject([
    storedPhoto,
    storedPhoto,
  ]);
  expect(await operation.listRows('record')).toMatchObject([
    {
      trackId: tracks[0]!.id,
      acresApplied: 150,
      productTotals: [{ amount: 14.06, unit: 'gal' }],
      windMph: 6,
      windDir: 160,
      tempF: 74,
      rigId: 'N000AG',
    },
  ]);
  expect(await operation.listRows('job')).toMatchObject([
    { status: 'completed' },
  ]);
});

test('acceptance 6: a kill between the commit and its response leaves one record', async ({
  operation,
  openDevice,
}) => {
  const pilot = await operation.addMember('pilot', PILOT_PROFILE);
  await operation.seedJob(pilot);
  const device = await openDevice(pilot);
  const { page } = device;
  await openJob(page);
  await pressButton(page, /^Complete field/);
  await enterWeather(page);
  await device.updateSettings({ isAirplaneMode: true });
  await saveRecord(page);

  let pushCount = 0;
  await page.route('**/sync/push', async route => {
    // The first request reaches the server, and its response is never delivered.
    await (pushCount++ === 0 ? route.fetch() : route.continue());
  });
  await device.updateSettings({ isAirplaneMode: false });
  await expect.poll(() => operation.listRows('record')).toHaveLength(1);
  await device.restartApp();

  await expectSyncStatus(page, /Synced/);
  expect(pushCount).toBeGreaterThanOrEqual(2);
  expect(await operation.listRows('record')).toMatchObject([
    { revision: 1, flags: [] },
  ]);
});

test('acceptance 11: Start recording with location denied shows a notice', async ({
  operation,
  openDevice,
}) => {
  const pilot = await operation.addMember('pilot');
  await operation.seedJob(pilot);
  const device = await openDevice(pilot, { locationPermission: 'blocked' });
  const { page } = device;
  await openJob(page);
  await pressButton(page, 'Start recording');

  const notice = page.getByRole('dialog', { name: 'Location is off' });
  await notice.getByRole('button', { name: 'Open settings' }).click();
  await expect(page.getByText('Recording has not started')).toBeVisible();
  expect(await device.getState()).toMatchObject({
    lastOpenedUrl: 'app-settings:',
    backgroundNotice: null,
  });
  expect(await operation.listRows('track')).toEqual([]);

  await device.setPermission('location', 'granted');
  await pressButton(page, 'Start recording');
  await expect(page.getByRole('switch', { name: 'Spray' })).toBeVisible();
});
