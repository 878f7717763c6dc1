import { expect, type Page } from '@playwright/test';
import { pressButton } from './pressButton';

export const PILOT_PROFILE = {
  rigId: 'N000AG',
  licenceNo: 'CA-000123',
  swathWidthFt: 66,
};

/** From Today. */
export async function openJob(page: Page, title = 'Home Quarter') {
  await page.getByRole('button', { name: title }).first().click();
}

/** From Today. */
export async function startRecording(page: Page, jobTitle?: string) {
  await openJob(page, jobTitle);
  await pressButton(page, 'Start recording');
  await expect(page.getByRole('switch', { name: 'Spray' })).toBeVisible();
}

export async function readPointCount(page: Page): Promise<number> {
  const tile = page.getByRole('group', { name: /^Points:/ });
  return Number((await tile.getAttribute('aria-label'))?.replace(/\D/g, ''));
}

export async function enterWeather(page: Page) {
  await page.getByRole('textbox', { name: 'Wind, mph' }).fill('6');
  await page.getByRole('textbox', { name: 'From, °T' }).fill('160');
  await page.getByRole('textbox', { name: 'Temp, °F' }).fill('74');
}

/** `photoNumber` is the one-based position that the photo takes. */
export async function takePhoto(page: Page, photoNumber: number) {
  await pressButton(page, 'Take a photo');
  await expect(
    page.getByRole('button', { name: `Photo ${photoNumber}` }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Take a photo' }),
  ).toBeEnabled();
}

export async function saveRecord(page: Page) {
  await pressButton(page, 'Save and complete field');
  await expect(
    page.getByRole('heading', { name: 'Application record' }),
  ).toBeHidden();
}

/** On a phone, Today is one screen below the job; on a tablet it is beside it. */
export async function returnToToday(page: Page) {
  const backButton = page.getByRole('button', { name: 'Back', exact: true });
  const todayTab = page.getByRole('tab', { name: 'Today' });
  await backButton.or(todayTab).click();
  await expect(todayTab).toBeVisible();
}

export function expectSyncStatus(page: Page, status: RegExp) {
  return expect(
    page.getByRole('button', { name: 'Sync status:' }).first(),
  ).toHaveAccessibleName(status);
}
