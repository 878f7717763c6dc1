import { addCalendarDays } from '@swathline/domain';
import { sortBy } from 'es-toolkit';
import { readFile } from 'node:fs/promises';
import { buildBoundary, buildRecordContent, TEST_CENTER } from '../builders';
import { expect, pressButton, test, type TestOperation } from './support';
import { getJobCard, openDispatch } from './support/dispatchSteps';

/** The server's jobs in route order, each with the name of its field. */
async function listJobs(operation: TestOperation) {
  const fields = await operation.listRows('field');
  return sortBy(await operation.listRows('job'), ['date', 'sequence']).map(
    job => ({
      ...job,
      name: fields.find(({ id }) => id === job.fieldIds[0])?.name,
    }),
  );
}

test('the later of two offline dispatchers sees the losing edit and applies it again', async ({
  operation,
  openDevice,
}) => {
  await operation.seedJob(await operation.addMember('pilot'));

  async function editCropOffline(crop: string) {
    const device = await openDevice(await operation.addMember('dispatcher'));
    const { page } = device;
    await openDispatch(page);
    await getJobCard(page, 'Home Quarter').click();
    await device.updateSettings({ isAirplaneMode: true });
    await pressButton(page, 'Edit');
    await page.getByRole('textbox', { name: 'Crop' }).fill(crop);
    await pressButton(page, 'Send changes');
    await expect(getJobCard(page, 'Home Quarter')).toContainText(
      'Has not left yet',
    );
    return device;
  }
  const earlier = await editCropOffline('Soybeans');
  const later = await editCropOffline('Sorghum');

  await earlier.updateSettings({ isAirplaneMode: false });
  await expect(getJobCard(earlier.page, 'Home Quarter')).toContainText(
    'Not seen yet',
  );
  await later.updateSettings({ isAirplaneMode: false });
  await expect(getJobCard(later.page, 'Home Quarter')).toContainText(
    'Edit not applied',
  );
  expect(await listJobs(operation)).toMatchObject([{ crop: 'Soybeans' }]);

  await pressButton(later.page, 'Review');
  await expect(later.page.getByText('Yours: Sorghum')).toBeVisible();
  await expect(later.page.getByText('Now: Soybeans')).toBeVisible();
  await pressButton(later.page, 'Apply again');
  await expect(getJobCard(later.page, 'Home Quarter')).toContainText(
    'Not seen yet',
  );
  await expect
    .poll(() => listJobs(operation))
    .toMatchObject([{ crop: 'Sorghum' }]);
});

test('an earlier job is repeated and sent in at most 5 taps, and reaches a pilot whose push registration failed', async ({
  operation,
  openDevice,
  consoleMonitor,
}) => {
  consoleMonitor.allowMessage(/^push registration failed/);
  const pilot = await operation.addMember('pilot');
  const dispatcher = await operation.getDispatcher();
  const { job } = await operation.seedJob(pilot, {
    date: addCalendarDays(operation.today, -1),
    products: [{}],
  });
  await dispatcher.api.upsertRow(
    'job',
    { status: 'cancelled' },
    { entityId: job.id },
  );
  const { page: pilotPage } = await openDevice(pilot, {
    isPushRegistrationFailing: true,
  });
  await expect(pilotPage.getByText('No jobs for this day')).toBeVisible();
  const office = await openDevice(dispatcher, {
    isPushRegistrationFailing: true,
  });
  const { page } = office;

  const tapCount = await office.countTaps(async () => {
    await openDispatch(page);
    await pressButton(page, 'Previous day');
    await getJobCard(page, 'Home Quarter').click();
    await pressButton(page, 'Repeat');
    await pressButton(page, 'Send');
  });
  expect(tapCount).toBeLessThanOrEqual(5);

  await pressButton(page, 'Go to today');
  await expect(getJobCard(page, 'Home Quarter')).toContainText(
    /Sent.*Not seen yet/,
  );
  await getJobCard(pilotPage, 'Home Quarter').click();
  await expect(getJobCard(page, 'Home Quarter')).toContainText('Seen');
  expect(await listJobs(operation)).toMatchObject([
    { id: job.id, status: 'cancelled' },
    {
      status: 'sent',
      date: operation.today,
      fieldIds: job.fieldIds,
      mix: job.mix,
    },
  ]);
});

test('a month-old job is repeated from its field in at most 5 taps, and its editor plans only the unrecorded acres', async ({
  operation,
  openDevice,
}) => {
  const pilot = await operation.addMember('pilot');
  const { job } = await operation.seedJob(pilot, {
    date: addCalendarDays(operation.today, -30),
    products: [{}],
  });
  await pilot.api.upsertRow('record', {
    ...buildRecordContent({ acresApplied: 120, isPartial: true }),
    jobId: job.id,
    fieldId: job.fieldIds[0]!,
  });
  const office = await openDevice(await operation.getDispatcher());
  const { page } = office;

  const tapCount = await office.countTaps(async () => {
    await page.getByRole('tab', { name: 'Fields' }).click();
    await pressButton(page, /^Home Quarter/);
    await pressButton(page, 'Repeat last job: Azoxy 2SC');
    await page.getByRole('radio', { name: 'Tomorrow' }).click();
    await pressButton(page, 'Send');
  });

  expect(tapCount).toBeLessThanOrEqual(5);
  await expect
    .poll(() => listJobs(operation))
    .toMatchObject([
      { id: job.id },
      {
        status: 'sent',
        date: addCalendarDays(operation.today, 1),
        mix: job.mix,
      },
    ]);
  await getJobCard(page, 'Home Quarter').first().click();
  await pressButton(page, 'Edit');
  // 30 ac at 3 gal/ac.
  await expect(page.getByText('1 × 90.0 gal')).toBeVisible();
});

test('a dispatcher assigns, orders, shares, sends, moves and cancels many jobs', async ({
  operation,
  openDevice,
}) => {
  const pilot = await operation.addMember('pilot', { capacityGal: 400 });
  // One minute of latitude is 1.0 NM, so this order is 6 + 4 + 2 NM long.
  const northOffsetsNm = { Alder: 0, Dogwood: 6, Birch: 2, Cedar: 4 };
  for (const [index, [name, offsetNm]] of Object.entries(
    northOffsetsNm,
  ).entries()) {
    const boundary = buildBoundary(150, [
      TEST_CENTER[0],
      TEST_CENTER[1] + offsetNm / 60,
    ]);
    await operation.seedJob(null, {
      status: 'draft',
      sequence: index + 1,
      fields: [{ name, boundary }],
    });
  }
  const office = await openDevice(await operation.getDispatcher(), {
    size: 'tablet',
  });
  const { page } = office;
  const expectOrder = (...names: string[]) =>
    expect
      .poll(() => listJobs(operation))
      .toMatchObject(names.map(name => ({ name })));
  await openDispatch(page);

  await pressButton(page, 'Select');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Assign');
  await pressButton(page, /^Sam Reyes/);
  await expect(page.getByText('400 gal instead of 100 gal')).toBeVisible();
  await pressButton(page.getByRole('dialog'), 'Assign');

  await pressButton(page, 'Order by shortest route: Sam Reyes');
  await page.getByRole('radio', { name: 'My position' }).click();
  await expect(page.getByText('Starts where you are now.')).toBeVisible();
  await expect(page.getByText('Saves 6.0 NM')).toBeVisible();
  await expectOrder('Alder', 'Dogwood', 'Birch', 'Cedar');
  await pressButton(page, 'Use this order');
  await expectOrder('Alder', 'Birch', 'Cedar', 'Dogwood');
  await expect(
    page.getByRole('group', { name: 'Route, NM: 6.0' }),
  ).toBeVisible();

  const getHandle = (name: string) =>
    page.getByRole('button', { name: `Reorder ${name}` });
  await getHandle('Alder').dragTo(getHandle('Cedar'));
  await expectOrder('Birch', 'Cedar', 'Alder', 'Dogwood');
  await expect(
    page.getByRole('group', { name: 'Route, NM: 12.0' }),
  ).toBeVisible();
  await getHandle('Dogwood').click();
  await pressButton(page, 'Move to first');
  await expectOrder('Dogwood', 'Birch', 'Cedar', 'Alder');
  await expect(
    page.getByRole('group', { name: 'Route, NM: 10.0' }),
  ).toBeVisible();

  await office.updateSettings({ isAirplaneMode: true });
  await pressButton(page, 'Share to the cockpit');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, /^GPX/),
  ]);
  expect(download.suggestedFilename()).toBe(`${operation.today}-Sam-Reyes.gpx`);
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /<rte>.*Dogwood.*Birch.*Cedar.*Alder/s,
  );
  await pressButton(page, 'Send 4 drafts');
  await expect(page.getByText('Has not left yet')).toHaveCount(4);
  await office.updateSettings({ isAirplaneMode: false });
  await expect(page.getByText('Not seen yet')).toHaveCount(4);

  await pressButton(page, 'Select');
  await getJobCard(page, 'Birch', 'checkbox').click();
  await getJobCard(page, 'Cedar', 'checkbox').click();
  await pressButton(page, 'Move');
  await pressButton(page.getByRole('dialog'), 'Move');
  await expect(getJobCard(page, 'Birch')).toBeHidden();
  await expect(page.getByRole('group', { name: 'Acres: 300' })).toBeVisible();
  await pressButton(page, 'Select');
  await pressButton(page, 'Select all');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Cancel jobs');
  await expect(page.getByText('Cancel 2 jobs?')).toBeVisible();
  await pressButton(page, 'Cancel jobs');

  const cancelled = { status: 'cancelled', date: operation.today };
  const moved = {
    status: 'sent',
    date: addCalendarDays(operation.today, 1),
    assigneeId: pilot.id,
    capacity: 400,
  };
  await expect
    .poll(() => listJobs(operation))
    .toMatchObject([
      { name: 'Dogwood', ...cancelled },
      { name: 'Alder', ...cancelled },
      { name: 'Birch', ...moved },
      { name: 'Cedar', ...moved },
    ]);
});
