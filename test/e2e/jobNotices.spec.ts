import { computeDestination } from '@swathline/domain';
import { buildHazardInput, TEST_CENTER } from '../builders';
import { expect, test } from './support';
import { VIEWPORTS } from './support/viewports';

test('a pilot is briefed on a job and told of its changes, and only a tap counts as seen', async ({
  operation,
  openDevice,
}) => {
  const pilot = await operation.addMember('pilot');
  const { api } = await operation.getDispatcher();
  const { job, fields } = await operation.seedJob(pilot);
  for (const [type, bearingDeg] of [
    ['house', 0],
    ['apiary', 180],
    ['tower', 90],
  ] as const) {
    await api.upsertRow(
      'hazard',
      buildHazardInput({
        fieldId: fields[0]!.id,
        type,
        point: computeDestination(TEST_CENTER, bearingDeg, 490),
      }),
    );
  }
  const getSeenVersion = async () =>
    (await operation.listRows('job'))[0]?.seenNoticeVersion;
  const device = await openDevice(pilot, { size: 'tablet' });
  const { page } = device;
  const getButton = (name: string | RegExp) =>
    page.getByRole('button', { name });
  const dismissNotice = (text: string) =>
    page
      .locator('[aria-live]', { hasText: text })
      .getByRole('button', { name: 'Dismiss' })
      .click();

  await test.step('the briefing marks what is downwind', async () => {
    await expect(page.getByText(/^(Tower|House|Apiary)$/).first()).toHaveText(
      'Tower',
    );
    await getButton('Enter the wind').click();
    await page.getByLabel('Speed, mph').fill('8');
    await getButton('Use this wind').click();
    await expect(
      page.getByText('Enter where the wind comes from.'),
    ).toBeVisible();
    await getButton(/^From N$/).click();
    await getButton('Use this wind').click();

    await expect(getButton(/Wind 8 mph from 360° N.*Entered/)).toBeVisible();
    await expect(page.getByText(/Apiary330 ft S\W*Downwind/)).toBeVisible();
    await expect(page.getByText('Downwind', { exact: true })).toHaveCount(1);
  });

  await test.step('the preselected pane sends no receipt', async () => {
    await expect(getButton(/Home Quarter.*New/)).toBeVisible();
    expect(await getSeenVersion()).toBe(0);
    await getButton(/Home Quarter.*New/).click();
    await expect.poll(getSeenVersion).toBe(1);
  });

  await test.step('a change stays through a restart until it is dismissed', async () => {
    const changeText = 'Spray rate: now 5 gal/ac water, was 2 gal/ac water';
    await page.setViewportSize(VIEWPORTS.phone);
    await api.upsertRow(
      'job',
      { carrierGalPerAc: 5 },
      { entityId: job.id, baseVersion: job.version },
    );
    await expect(page.getByText(changeText)).toBeVisible();
    await device.restartApp();
    await expect(page.getByText(changeText)).toBeVisible();
    expect(await getSeenVersion()).toBe(1);

    await getButton(/Home Quarter.*Updated/).click();
    await expect.poll(getSeenVersion).toBe(2);
    await expect(getButton('Wind 8 mph')).toBeVisible();
    await dismissNotice(changeText);
    await expect(page.getByText(changeText)).toHaveCount(0);
  });

  await test.step('a cancellation on the open job is seen only once dismissed', async () => {
    await api.upsertRow('job', { status: 'cancelled' }, { entityId: job.id });
    await expect(getButton('Start recording')).toBeHidden();
    expect(await getSeenVersion()).toBe(2);

    await dismissNotice('Do not spray Home Quarter');
    await expect.poll(getSeenVersion).toBe(3);
    await expect(page.getByText('Do not spray it.')).toBeVisible();
  });
});
