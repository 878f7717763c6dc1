import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { TEST_CENTER } from '../builders';
import { expect, pressButton, test } from './support';
import { openJob, PILOT_PROFILE } from './support/recordingFlow';

/** Waits for the heading `title`, then fails on any serious or critical axe violation. */
async function expectAccessibleScreen(page: Page, title: string) {
  await page
    .getByRole('heading', { name: title, exact: true })
    .first()
    .waitFor();
  // Legacy mode runs in the page itself; the default opens a second page for each scan.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(findings, title).toEqual([]);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the main screens have no serious axe violation in the ${colorScheme} theme`, async ({
    operation,
    openDevice,
  }) => {
    const crewLead = await operation.addMember('pilot', {
      ...PILOT_PROFILE,
      canDispatch: true,
    });
    await operation.seedJob(crewLead, { products: [{}] });
    // At the field's centroid, the position marker would cover the stop marker.
    const { page } = await openDevice(crewLead, {
      position: [TEST_CENTER[0], TEST_CENTER[1] - 0.003],
    });
    const openTab = (name: string) => page.getByRole('tab', { name }).click();
    await page.emulateMedia({ colorScheme });

    await page.getByRole('button', { name: 'Home Quarter' }).waitFor();
    await expectAccessibleScreen(page, 'Today');
    await openTab('Map');
    await pressButton(page, 'Stop 1, Home Quarter');
    await expectAccessibleScreen(page, 'Home Quarter');
    for (const tabName of ['Fields', 'Records', 'Settings', 'Dispatch']) {
      await openTab(tabName);
      await expectAccessibleScreen(page, tabName);
    }
    await pressButton(page, 'New job');
    await expectAccessibleScreen(page, 'New job');
    await pressButton(page, 'Back');

    await openTab('Today');
    await openJob(page);
    await expectAccessibleScreen(page, 'Home Quarter');
    await pressButton(page, /^Mix & loads/);
    await expectAccessibleScreen(page, 'Mix & loads');
    await pressButton(page, 'Back');
    await pressButton(page, 'Start recording');
    await page.getByRole('switch', { name: 'Spray' }).click();
    await expectAccessibleScreen(page, 'Home Quarter');
    await pressButton(page, 'Stop');
    await expectAccessibleScreen(page, 'Application record');
  });
}
