import type { Locator, Page } from '@playwright/test';

export function openDispatch(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Dispatch' }).click();
}

export function getJobCard(
  page: Page,
  title: string,
  role: 'button' | 'checkbox' = 'button',
): Locator {
  return page.getByRole(role, { name: new RegExp(`${title}.* ac · `) });
}
