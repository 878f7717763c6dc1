import { buildBoundary } from '../builders';
import { expect, pressButton, test } from './support';
import { expectLayerDrawn, openMapTab, selectStop } from './support/mapSteps';

const JOB = {
  fields: [
    { name: 'North 160' },
    { name: 'Creek 80', boundary: buildBoundary(80, [-98.48, 40.81]) },
  ],
};

test('hand-off takes 1 tap from a job, a stop or the route once an app is preferred', async ({
  operation,
  openDevice,
}) => {
  const pilot = await operation.addMember('pilot');
  await operation.seedJob(pilot, JOB);
  const device = await openDevice(pilot, { position: [-98.5, 40.7] });
  const { page } = device;
  async function expectForeFlightRoute(route: string) {
    await expect
      .poll(() => device.getState())
      .toMatchObject({
        lastOpenedUrl: `foreflightmobile://maps/search?q=${route}`,
      });
  }

  await openMapTab(page);
  await selectStop(page, 1, 'North 160');
  await pressButton(page, 'Hand off');
  await page.getByRole('button', { name: 'ForeFlight' }).click();
  await expectForeFlightRoute('40.800000/-98.500000');

  await selectStop(page, 2, 'Creek 80');
  expect(await device.countTaps(() => pressButton(page, 'Hand off'))).toBe(1);
  await expectForeFlightRoute('40.810000/-98.480000');

  await pressButton(page, 'Other apps and coordinates');
  await page.getByRole('button', { name: 'Apple Maps' }).click();
  await expect
    .poll(() => device.getState())
    .toMatchObject({
      lastOpenedUrl: 'maps://?daddr=40.810000,-98.480000&dirflg=d',
    });

  await pressButton(page, 'Open job');
  await page.getByRole('button', { name: 'Start recording' }).waitFor();
  expect(await device.countTaps(() => pressButton(page, 'Hand off'))).toBe(1);
  await expectForeFlightRoute('40.800000/-98.500000');

  await pressButton(page, 'Back');
  await pressButton(page, 'Close');
  await pressButton(page, 'Hand off route');
  await expectForeFlightRoute('40.800000/-98.500000+40.810000/-98.480000');
});

test('with location denied, Direct to is disabled with a link to settings and the rest of the map works', async ({
  operation,
  openDevice,
}) => {
  const pilot = await operation.addMember('pilot');
  await operation.seedJob(pilot, JOB);
  const device = await openDevice(pilot, { locationPermission: 'blocked' });
  await openMapTab(device.page);
  const card = await selectStop(device.page, 2, 'Creek 80');
  const directToButton = card.getByRole('button', { name: 'Direct to' });

  await expect(directToButton).toBeDisabled();
  await expect(
    card.getByRole('button', { name: 'Open settings' }),
  ).toBeInViewport();
  await expect(card.getByRole('button', { name: 'Hand off' })).toBeEnabled();
  await expectLayerDrawn(device.page, 'satellite');

  await device.setPermission('location', 'granted');
  await expect(directToButton).toBeEnabled();
});
