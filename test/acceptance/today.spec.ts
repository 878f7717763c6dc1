import { randomUUID } from 'node:crypto';
import { expect, test } from '../e2e/support';

test('acceptance 1: a newly invited member without jobs sees the empty day', async ({
  operation,
  openDevice,
}) => {
  const { appLink } = await operation.waitForMail(
    await operation.inviteMember('pilot'),
  );
  const { page } = await openDevice(null, { launchUrl: appLink });

  await page.getByLabel('New password', { exact: true }).fill(randomUUID());
  await page.getByRole('button', { name: 'Accept invitation' }).click();

  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await expect(page.getByText('No jobs for this day.')).toBeVisible();
});

test('acceptance 12: a job shows Edit and Send to a dispatcher but not to a pilot', async ({
  operation,
  openDevice,
}) => {
  const pilot = await operation.addMember('pilot');
  await operation.seedJob(pilot);
  const { job: draft } = await operation.seedJob(pilot, {
    status: 'draft',
    fields: [{ name: 'West Pivot' }],
  });

  const { page } = await openDevice(pilot);
  await page.getByRole('button', { name: /Home Quarter.*Sent/ }).click();
  await expect(
    page.getByRole('button', { name: 'Start recording' }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: /\b(edit|send|actions)\b/i }),
  ).toHaveCount(0);

  const office = await openDevice(await operation.getDispatcher(), {
    launchUrl: `swathline://jobs/${draft.id}`,
  });
  await expect(office.page.getByRole('button', { name: 'Edit' })).toBeVisible();
  await office.page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByText(/West Pivot/).first()).toBeAttached();
  await expect(office.page.getByRole('button', { name: /^Start/ })).toHaveCount(
    0,
  );
});
