import { expect, test } from '../e2e/support';
import {
  expectLayerDrawn,
  findBoundaryRings,
  openMapTab,
  selectStop,
} from '../e2e/support/mapSteps';

// The field's centroid is 40.8° N, 98.5° W.
const JOB = { fields: [{ name: 'North 160' }] };

test('acceptance 7: Direct to draws a line whose bearing and NM follow the user', async ({
  operation,
  openDevice,
}) => {
  const pilot = await operation.addMember('pilot');
  await operation.seedJob(pilot, JOB);
  const device = await openDevice(pilot, { position: [-98.5, 40.7] });
  const { page } = device;
  const findLinePoints = async () =>
    (await device.getMapSnapshot()).scene.polylines.find(
      ({ id }) => id === 'directTo',
    )?.points;
  await openMapTab(page);
  const card = await selectStop(page, 1, 'North 160');
  await card.getByRole('button', { name: 'Direct to' }).click();

  // 0.1° of latitude is 6 NM.
  await expect(page.getByLabel('Direct to, 360°T · 6.0 NM')).toBeInViewport();
  expect(await findLinePoints()).toEqual([
    [-98.5, 40.7],
    [-98.5, 40.8],
  ]);

  // 0.1° of longitude at 40.8° N is 8,439 m.
  await device.updateSettings({ position: [-98.6, 40.8] });
  await expect(page.getByLabel('Direct to, 090°T · 4.6 NM')).toBeAttached();
  expect((await findLinePoints())?.[0]).toEqual([-98.6, 40.8]);

  await device.updateSettings({
    trip: { waypoints: [[-98.6, 40.9]], speedMps: 2 },
  });
  await expect(page.getByText(/°T · 4\.6 NM · 1 h 10 min$/)).toBeVisible();

  await page.getByRole('button', { name: 'End Direct to' }).click();
  await expect.poll(findLinePoints).toBeUndefined();
});

test('acceptance 8: chart tiles replace satellite, and boundaries stay drawn', async ({
  operation,
  openDevice,
}) => {
  const pilot = await operation.addMember('pilot');
  const field = (await operation.seedJob(pilot, JOB)).fields[0]!;
  const device = await openDevice(pilot);
  await openMapTab(device.page);
  await expectLayerDrawn(device.page, 'satellite');

  await device.page.getByRole('radio', { name: 'Sectional' }).click();
  await expectLayerDrawn(device.page, 'sectional');
  expect(await findBoundaryRings(device, field.id)).toEqual(
    field.boundary.coordinates,
  );
});

test("acceptance 9: the pilot's map follows a driver whose app is in the background", async ({
  operation,
  openDevice,
}) => {
  const driver = await operation.addMember('driver', { rigId: 'Truck 1' });
  const driverDevice = await openDevice(driver);
  await driverDevice.page
    .getByRole('switch', { name: 'Share my position' })
    .click();
  await expect(driverDevice.page.getByText(/^Sent just now/)).toBeVisible();

  const pilotDevice = await openDevice(await operation.addMember('pilot'));
  const findTruckPoint = async () =>
    (await pilotDevice.getMapSnapshot()).scene.markers.find(
      ({ id }) => id === `driver:${driver.id}`,
    )?.point;
  await openMapTab(pilotDevice.page);
  await expect.poll(findTruckPoint).toEqual([-98.5, 40.8]);

  // 0.009° of latitude is 1 km.
  await driverDevice.updateSettings({ isForeground: false });
  await driverDevice.driveTo([-98.5, 40.809]);
  await expect
    .poll(findTruckPoint, { timeout: 40_000 })
    .toEqual([-98.5, expect.closeTo(40.809, 3)]);
  await expect(
    pilotDevice.page.getByText(/^Truck 1 · (just now|1 min ago)$/),
  ).toBeAttached();
});

test('acceptance 10: hand-off without a flight app offers to copy the coordinates', async ({
  operation,
  openDevice,
}) => {
  const pilot = await operation.addMember('pilot');
  await operation.seedJob(pilot, JOB);
  const device = await openDevice(pilot, {
    position: [-98.5, 40.7],
    installedApps: ['Apple Maps'],
  });
  await openMapTab(device.page);
  const card = await selectStop(device.page, 1, 'North 160');
  await card.getByRole('button', { name: 'Hand off' }).click();

  const sheet = device.page.getByRole('dialog', { name: 'Hand off North 160' });
  await expect(sheet).toContainText('No flight app is installed');
  await sheet.getByRole('button', { name: 'Copy coordinates' }).click();
  await expect
    .poll(() => device.getState())
    .toMatchObject({
      clipboardText: '40.80000, -98.50000',
      lastOpenedUrl: null,
    });
});
