import { buildBoundary } from '../builders';
import { expect, pressButton, test } from '../e2e/support';
import { openDispatch } from '../e2e/support/dispatchSteps';

const ARRIVAL_TIMEOUT_MS = 10_000;

test('acceptance 2: a job sent with a drawn field, a product and a capacity reaches the pilot with a push', async ({
  operation,
  openDevice,
}) => {
  const pilot = await operation.addMember('pilot');
  const { page: pilotPage } = await openDevice(pilot);
  await expect(pilotPage.getByText('No jobs for this day')).toBeVisible();
  const office = await openDevice(await operation.getDispatcher());
  const { page } = office;
  await openDispatch(page);
  await pressButton(page, 'New job');

  await pressButton(page, 'Draw a new field');
  await page.getByRole('textbox', { name: 'Field name' }).fill('North 40');
  for (const corner of buildBoundary(40).coordinates[0]!.slice(0, 4)) {
    await office.tapMap(corner);
  }
  await pressButton(page, 'Save field');

  await pressButton(page, 'Add product');
  await pressButton(page, 'New product');
  await page.getByRole('textbox', { name: 'Product name' }).fill('Azoxy 2SC');
  await page.getByRole('textbox', { name: 'Rate' }).fill('1');
  await pressButton(page, 'Save product');

  await page.getByRole('textbox', { name: 'Capacity, gal' }).fill('100');
  await expect(page.getByText(/^1 × \d\d\.\d gal$/)).toBeVisible();
  await pressButton(page, 'Assignee: Unassigned');
  await pressButton(page, /^Sam Reyes/);
  await pressButton(page, 'Send');

  await Promise.all(
    [
      pilotPage.getByText('New job', { exact: true }),
      pilotPage.getByRole('button', { name: /North 40.*Azoxy 2SC/ }),
    ].map(locator =>
      expect(locator.first()).toBeVisible({ timeout: ARRIVAL_TIMEOUT_MS }),
    ),
  );
  const [field] = await operation.listRows('field');
  const [product] = await operation.listRows('product');
  expect(field?.boundary.coordinates[0]).toHaveLength(5);
  expect(field?.acres).toBeCloseTo(40, -1);
  expect(await operation.listRows('job')).toMatchObject([
    {
      status: 'sent',
      date: operation.today,
      assigneeId: pilot.id,
      fieldIds: [field?.id],
      mix: [{ productId: product?.id, rate: 1, rateUnit: 'gal/ac' }],
      capacity: 100,
      capacityUnit: 'gal',
    },
  ]);
});
