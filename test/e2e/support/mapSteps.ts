import { expect, type Page } from '@playwright/test';
import type { TileLayerName } from '@swathline/domain';
import type { TestDevice } from './TestDevice';

export async function openMapTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Map' }).click();
  await page.getByRole('button', { name: 'Follow me' }).waitFor();
}

/** Taps the marker, and returns the stop's card. */
export async function selectStop(
  page: Page,
  stopNumber: number,
  fieldName: string,
) {
  await page
    .getByRole('button', { name: `Stop ${stopNumber}, ${fieldName}` })
    .click();
  return page.getByRole('group', { name: fieldName, exact: true });
}

/** Waits until every tile of the visible map is drawn from a file of `layerName`. */
export async function expectLayerDrawn(
  page: Page,
  layerName: TileLayerName,
): Promise<void> {
  const tiles = page.locator('.leaflet-tile:not([aria-hidden="true"] *)');
  await expect
    .poll(() =>
      tiles.evaluateAll(elements => [
        ...new Set(
          elements.map(({ dataset }) => dataset.tilePath?.split('/').at(-4)),
        ),
      ]),
    )
    .toEqual([layerName]);
}

export async function findBoundaryRings(device: TestDevice, fieldId: string) {
  const { polygons } = (await device.getMapSnapshot()).scene;
  return polygons.find(({ id }) => id === `field:${fieldId}`)?.rings;
}
