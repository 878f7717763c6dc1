import { expect, test } from './support';

test('a device keeps its settings through a kill', async ({
  operation,
  openDevice,
}) => {
  const pilot = await operation.addMember('pilot');
  const device = await openDevice(pilot);
  await device.updateSettings({ isAirplaneMode: true });
  await device.restartApp();
  expect(await device.getState()).toMatchObject({
    isAirplaneMode: true,
    isAppRunning: true,
  });
});
