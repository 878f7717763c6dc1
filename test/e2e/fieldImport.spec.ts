import type { Page } from '@playwright/test';
import { buildBoundary, TEST_CENTER } from '../builders';
import { buildGeoJson } from '../builders/importFiles';
import { expect, test } from './support';

const [LON, LAT] = TEST_CENTER;
const BOUNDARY_FILE = buildGeoJson([
  [buildBoundary(160), { TRACT: 'North' }],
  [buildBoundary(80, [LON, LAT - 0.01]), { TRACT: 'South' }],
  [{ type: 'Point', coordinates: TEST_CENTER }, { name: 'Well' }],
]);

async function chooseFile(page: Page, name: string, content: string) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (
    await chooser
  ).setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

test('a dispatcher imports selected fields, and a second import marks them', async ({
  operation,
  openDevice,
}) => {
  const { page } = await openDevice(await operation.getDispatcher());
  const pressButton = (name: string | RegExp) =>
    page.getByRole('button', { name }).click();
  await page.getByRole('tab', { name: 'Fields' }).click();
  await pressButton('Import fields');

  await chooseFile(page, 'map.pdf', '%PDF-1.7');
  await expect(page.getByText('This is not a boundary file.')).toBeVisible();

  await chooseFile(page, 'larkin.geojson', BOUNDARY_FILE);
  await expect(
    page.getByRole('group', { name: 'Acres: 240.00' }),
  ).toBeVisible();
  await expect(page.getByText('1 shape skipped.')).toBeVisible();
  await page
    .getByLabel('Field names from')
    .selectOption({ label: 'TRACT (North)' });
  await pressButton(/^Customer/);
  await page.getByLabel('Search, or type a new name').fill('Larkin Farms');
  await pressButton('Use “Larkin Farms”');
  await page.getByRole('checkbox', { name: /South/ }).click();
  await pressButton('Add 1 field');

  await expect(
    page.getByRole('button', { name: /North.*160\.00 ac/ }),
  ).toBeVisible();
  expect(await operation.listRows('field')).toMatchObject([
    { name: 'North', customer: 'Larkin Farms', acres: 160 },
  ]);

  await pressButton('Import fields');
  await chooseFile(page, 'larkin.geojson', BOUNDARY_FILE);
  await expect(page.getByText('Already in your fields as North')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Acres: 80.00' })).toBeVisible();
});
