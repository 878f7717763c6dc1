import type { Page } from '@playwright/test';
import { generatePassword } from '../support/startTestServer';
import { expect, test } from './support';

const OFFLINE_NOTICE = 'No signal. You can keep working.';

function locateDevice(page: Page, label: 'Phone' | 'Tablet') {
  const column = page.getByRole('region', { name: label });
  const frame = column.locator('iframe');
  const screen = frame.contentFrame();
  return {
    frame,
    screen,
    settingsTab: screen.getByRole('tab', { name: 'Settings' }),
    signIn: (memberKey: string) =>
      column.getByLabel('Sign in as').selectOption(memberKey),
    pressControl: (name: string) =>
      column.getByRole('button', { name }).click(),
  };
}

test('the harness page controls two independent devices', async ({
  page,
  harness,
}) => {
  await harness.seedDemo();
  await page.setViewportSize({ width: 1366, height: 700 });
  // Playwright's emulated color scheme would override each frame's own.
  await page.emulateMedia({ colorScheme: null });
  await page.goto('/');
  const phone = locateDevice(page, 'Phone');
  const tablet = locateDevice(page, 'Tablet');
  await expect(phone.frame).toBeInViewport({ ratio: 0.99 });
  await expect(tablet.frame).toBeInViewport({ ratio: 0.99 });

  await test.step('both devices start signed in, and signing out affects one', async () => {
    await expect(
      tablet.screen.getByRole('tab', { name: 'Dispatch' }),
    ).toBeVisible();
    await tablet.settingsTab.click();
    await tablet.screen.getByRole('button', { name: 'Sign out' }).click();
    await tablet.screen
      .getByRole('dialog')
      .getByRole('button', { name: 'Sign out' })
      .click();
    await expect(
      tablet.screen.getByRole('button', { name: 'Sign in' }),
    ).toBeVisible();
    await expect(phone.settingsTab).toBeVisible();
  });

  await test.step('a device changes to another member', async () => {
    await phone.signIn('dispatcher');
    await expect(
      phone.screen.getByRole('tab', { name: 'Dispatch' }),
    ).toBeVisible();
  });

  await test.step('the invitation in the inbox opens on a device', async () => {
    await page.getByRole('button', { name: 'Mail inbox' }).click();
    await page
      .getByRole('article', { name: 'Mail to riley@' })
      .getByRole('button', { name: 'Open on tablet' })
      .click();
    await tablet.screen
      .getByLabel('New password', { exact: true })
      .fill(generatePassword());
    await tablet.screen
      .getByRole('button', { name: 'Accept invitation' })
      .click();
    await expect(tablet.settingsTab).toBeVisible();
  });

  await test.step('a push in the background raises a notification', async () => {
    await phone.pressControl('Background');
    const homeScreen = phone.screen.getByLabel('Home screen');
    await expect(homeScreen).toBeVisible();
    await phone.pressControl('GPS & more');
    await page.getByRole('button', { name: 'Fire a push' }).click();
    await expect(homeScreen).toContainText('West Pivot');
  });

  await test.step('the session, airplane mode and position survive a kill', async () => {
    await page.getByLabel('Position').fill('40.75, -97.8');
    await page.getByRole('button', { name: 'Set position' }).click();
    await phone.pressControl('Airplane mode');
    await phone.pressControl('Kill app');
    await phone.pressControl('Restart app');
    await expect(phone.screen.getByText(OFFLINE_NOTICE)).toBeVisible();
    await expect(tablet.screen.getByText(OFFLINE_NOTICE)).toBeHidden();
    await expect(page.getByText('40.75000, -97.80000')).toBeVisible();
  });

  await test.step('rotation and dark mode reach the app', async () => {
    await tablet.pressControl('Rotate');
    await tablet.pressControl('Dark mode');
    await expect
      .poll(() =>
        tablet.screen
          .locator('body')
          .evaluate(() => [
            window.innerWidth,
            matchMedia('(prefers-color-scheme: dark)').matches,
          ]),
      )
      .toEqual([760, true]);
  });
});

test('a phone-sized window shows one app and discards the storage of another database', async ({
  page,
}) => {
  const staleKey = 'swathline/dropped-database/phone/secure/session';
  await page.addInitScript(key => localStorage.setItem(key, '{}'), staleKey);
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(
    await page.evaluate(key => localStorage.getItem(key), staleKey),
  ).toBeNull();
});
