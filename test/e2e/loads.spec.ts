import { expect, test, type TestDevice } from './support';

const getButton = ({ page }: TestDevice, name: string | RegExp) =>
  page.getByRole('button', { name });

test('two offline loaders each mark the next load in 2 taps, and end with one load', async ({
  operation,
  openDevice,
}) => {
  await operation.seedJob(await operation.addMember('pilot'));
  const devices: TestDevice[] = [];
  for (const name of ['Luis Ortega', 'Mia Novak']) {
    const device = await openDevice(
      await operation.addMember('driver', { name }),
    );
    await getButton(device, /Load 1/).waitFor();
    await device.updateSettings({ isAirplaneMode: true });
    const tapCount = await device.countTaps(async () => {
      await getButton(device, /Load 1/).click();
      await getButton(device, 'Mark load 1 mixed').click();
      await expect(getButton(device, /^Load 1/)).toContainText(`by ${name}`);
    });
    expect(tapCount).toBe(2);
    devices.push(device);
  }
  expect(await operation.listRows('load')).toEqual([]);

  for (const device of devices) {
    await device.updateSettings({ isAirplaneMode: false });
  }
  for (const device of devices) {
    await expect(getButton(device, /^Load \d/)).toHaveText([
      /Mixed .* by Mia Novak/,
      /Planned/,
      /Planned/,
    ]);
    await getButton(device, 'Back').click();
    await expect(getButton(device, 'Sync status: Synced')).toBeVisible();
  }
  expect(await operation.listRows('load')).toMatchObject([
    { index: 0, status: 'mixed', amount: 100 },
  ]);
});

test('a load keeps the recipe on screen when the job changes during mixing', async ({
  operation,
  openDevice,
}) => {
  const { job, products } = await operation.seedJob(
    await operation.addMember('pilot'),
    {
      products: [{ rate: 1, rateUnit: 'gal/ac' }],
    },
  );
  const device = await openDevice(await operation.addMember('driver'));
  const { page } = device;
  await getButton(device, /Load 1/).click();
  await expect(page.getByText('30 gal', { exact: true })).toBeVisible();

  const { api } = await operation.getDispatcher();
  await api.upsertRow(
    'job',
    {
      mix: [{ productId: products[0]!.id, rate: 0.5, rateUnit: 'gal/ac' }],
      capacity: 75,
    },
    { entityId: job.id, baseVersion: job.version },
  );
  await expect(page.getByText('This recipe just changed')).toBeInViewport();
  await expect(page.getByText('15 gal', { exact: true })).toBeVisible();
  await expect(getButton(device, /^Mark load/)).toBeHidden();

  await getButton(device, 'I already mixed the old recipe').click();
  await expect(page.getByText('30 gal', { exact: true })).toBeVisible();
  await getButton(device, 'Mark load 1 mixed').click();
  await expect(page.getByRole('alert')).toContainText([
    'Holds a different mix than the job has now.',
    'Too big for the 75 gal hopper.',
  ]);
  await getButton(device, 'Show the next load').click();
  await getButton(device, 'Mark load 2 mixed').click();

  await expect
    .poll(async () =>
      (await operation.listRows('load')).sort((a, b) => a.index - b.index),
    )
    .toMatchObject([
      { amount: 90, mixSnapshot: { recipe: { lines: [{ rate: 1 }] } } },
      { amount: 75, mixSnapshot: { recipe: { lines: [{ rate: 0.5 }] } } },
    ]);
});
