import { expect, test } from '../e2e/support';

test('acceptance 3: 150 ac at 2 gal/ac in a 100 gal hopper is 300 gal in 3 loads of 100.0 gal', async ({
  operation,
  openDevice,
}) => {
  const pilot = await operation.addMember('pilot');
  const { fields } = await operation.seedJob(pilot, {
    carrierGalPerAc: 2,
    capacity: 100,
    capacityUnit: 'gal',
  });
  expect(fields).toMatchObject([{ acres: 150 }]);
  const { page } = await openDevice(pilot);

  await page
    .getByRole('button', { name: /Home Quarter/ })
    .first()
    .click();
  await page.getByRole('button', { name: /Mix & loads/ }).click();

  await expect(
    page.getByRole('group', { name: 'Total gal: 300.0' }),
  ).toBeVisible();
  await expect(page.getByRole('group', { name: 'Loads: 3' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Load \d/ })).toHaveText([
    /^Load 1 · 100\.0 gal/,
    /^Load 2 · 100\.0 gal/,
    /^Load 3 · 100\.0 gal/,
  ]);
  await expect(page.getByText('Fill to 100.0 gal')).toBeVisible();
});
