import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { expect, test } from './support';

const getButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });

async function submitSignIn(page: Page, email: string, password: string) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  const response = page.waitForResponse(
    candidate =>
      candidate.url().endsWith('/auth/login') &&
      candidate.request().method() === 'POST',
  );
  await getButton(page, 'Sign in').click();
  return (await response).status();
}

test('an uninvited address gets 403, and a member resets a password from the e-mail', async ({
  operation,
  openDevice,
}) => {
  const pilot = await operation.addMember('pilot');
  const device = await openDevice(null);
  const { page } = device;
  const newPassword = randomUUID();

  expect(await submitSignIn(page, 'uninvited@example.com', newPassword)).toBe(
    403,
  );
  await expect(page.getByRole('alert')).toContainText(
    'Ask your office for an invitation.',
  );

  expect(await submitSignIn(page, pilot.email, newPassword)).toBe(401);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send reset link').click();
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  const { appLink } = await operation.waitForMail(pilot.email);
  await device.openLink(appLink);
  await page.getByLabel('New password').fill(newPassword);
  await getButton(page, 'Save and sign in').click();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, 'Sign out').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  expect(await submitSignIn(page, pilot.email, pilot.password)).toBe(401);
  expect(await submitSignIn(page, pilot.email, newPassword)).toBe(200);
});

test('sign-out is blocked until a change made offline has reached the server', async ({
  operation,
  openDevice,
}) => {
  const pilot = await operation.addMember('pilot');
  const device = await openDevice(pilot);
  const { page } = device;
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(getButton(page, 'Sync Synced')).toBeVisible();

  await device.updateSettings({ isAirplaneMode: true });
  await page.getByRole('button', { name: pilot.name }).click();
  await page.getByLabel('Aircraft ID').fill('N802AT');
  await getButton(page, 'Save profile').click();
  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText(
    'Some of your work has not reached the office yet.',
  );
  await getButton(page, 'View sync').click();
  await expect(page.getByText('Profile change')).toBeVisible();

  await device.updateSettings({ isAirplaneMode: false });
  await expect(page.getByText('Up to date')).toBeVisible();
  expect(await operation.listRows('member')).toMatchObject([
    { rigId: 'N802AT' },
  ]);
  await getButton(page, 'Back').click();
  await getButton(page, 'Sign out').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
});
