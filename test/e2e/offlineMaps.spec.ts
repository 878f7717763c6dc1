import { buildBoundary, buildFieldInput } from '../builders';
import { expect, pressButton, test } from './support';
import {
  expectLayerDrawn,
  findBoundaryRings,
  openMapTab,
} from './support/mapSteps';

// The harness draws each demo tile on its first request.
const DOWNLOAD_TIMEOUT_MS = 180_000;
test.slow();

test('a received job shows on both layers offline after a restart, and unsaved ground is gray with a notice', async ({
  operation,
  openDevice,
}) => {
  const pilot = await operation.addMember('pilot');
  const device = await openDevice(pilot);
  const { page } = device;
  await expect(page.getByText('No jobs for this day')).toBeVisible();
  const { fields } = await operation.seedJob(pilot, {
    fields: [{ boundary: buildBoundary(40) }],
  });
  const field = fields[0]!;
  await expect(
    page.getByText('Ready for offline', { exact: true }),
  ).toBeVisible({ timeout: DOWNLOAD_TIMEOUT_MS });

  await device.updateSettings({ isAirplaneMode: true });
  await device.restartApp();
  await openMapTab(page);
  await expectLayerDrawn(page, 'satellite');
  await page.getByRole('radio', { name: 'Sectional' }).click();
  await expectLayerDrawn(page, 'sectional');
  expect(await findBoundaryRings(device, field.id)).toEqual(
    field.boundary.coordinates,
  );
  const notice = page.getByText('The gray area is not saved on this device.');
  await expect(notice).toBeHidden();

  await device.updateSettings({ position: [-88, 35] });
  await page.getByRole('button', { name: 'Follow me' }).click();
  await expect(notice).toBeVisible();
  await expect(page.locator('[data-tile-path]')).toHaveCount(0);

  await device.updateSettings({ isAirplaneMode: false });
  await expectLayerDrawn(page, 'sectional');
  await expect(notice).toBeHidden();
});

test('an area shows its size first, resumes after a kill, draws offline and can be deleted', async ({
  operation,
  openDevice,
}) => {
  const pilot = await operation.addMember('pilot');
  await pilot.api.upsertRow('field', buildFieldInput());
  const device = await openDevice(pilot);
  const { page } = device;
  async function openOfflineMaps() {
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('button', { name: 'Offline maps' }).click();
  }

  await openOfflineMaps();
  await pressButton(page, 'Download an area');
  await expect(page.getByText(/^About [\d.]+ MB$/)).toBeVisible();
  await device.updateSettings({ isAirplaneMode: true });
  await pressButton(page, 'Download this area');
  await page.getByLabel('Area name').fill('Home county');
  await pressButton(page, 'Start download');
  await expect(
    page.getByRole('progressbar', { name: 'Home county download' }),
  ).toBeVisible();

  await device.killApp();
  await device.updateSettings({ isAirplaneMode: false });
  await device.launchApp();
  await openOfflineMaps();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible({
    timeout: DOWNLOAD_TIMEOUT_MS,
  });

  await device.updateSettings({ isAirplaneMode: true });
  await pressButton(page, 'Back');
  await openMapTab(page);
  await page.getByRole('radio', { name: 'Sectional' }).click();
  await expectLayerDrawn(page, 'sectional');

  await openOfflineMaps();
  await pressButton(page, 'Delete Home county');
  await pressButton(page, 'Delete');
  await expect(page.getByText('No saved areas')).toBeVisible();
});
