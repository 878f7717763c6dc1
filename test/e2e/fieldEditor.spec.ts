import { expect, test } from './support';
import { FieldEditorPage } from './support/FieldEditorPage';

test('a field is drawn offline with every tool, survives a kill, and reaches the server', async ({
  operation,
  openDevice,
}) => {
  const device = await openDevice(await operation.getDispatcher(), {
    size: 'tablet',
  });
  const { page } = device;
  const editor = new FieldEditorPage(device);
  const pressButton = (name: string) => editor.getButton(name).click();
  await editor.openNewField();
  await device.updateSettings({ isAirplaneMode: true });

  await test.step('corners are added, dragged, inserted, moved by a tap and deleted', async () => {
    await editor.tapPoints([-2, -2], [2, -2], [2, 2], [-2, 2]);
    await editor.expectAcres(160);
    await editor.dragMarker('Corner 2', [4, -2]);
    await editor.expectAcres(200);
    await pressButton('Undo');
    await editor.expectAcres(160);
    await pressButton('Add a corner after 2');
    await pressButton('Corner 3');
    await editor.tapPoints([3, 0]);
    await editor.expectAcres(180);
    await pressButton('Corner 1');
    await pressButton('Delete corner');
    await editor.expectAcres(100);
  });

  await test.step('a part pivot replaces them, less a cutout', async () => {
    await editor.selectTool('Pivot');
    await editor.tapPoints([0, 0], [0, 2]);
    await editor.expectAcres(125.66);
    await pressButton('Part circle');
    await editor.dragMarker('End of the sweep', [-2, 0]);
    await editor.expectAcres(94.25);
    await editor.selectTool('Cut out');
    await editor.tapPoints([0.5, -0.5], [1.5, -0.5], [1.5, 0.5], [0.5, 0.5]);
    await editor.expectAcres(84.25);
  });

  await test.step('a power line is drawn, and a tower is placed at typed coordinates', async () => {
    await page.getByLabel('Field name').fill('West Pivot');
    await editor.selectTool('Hazard');
    await editor.tapPoints([-3, 2]);
    await page.getByLabel('Type').selectOption('Power line');
    await pressButton('Add to map');
    await editor.tapPoints([-3, 0], [-3, -2]);
    await pressButton('Done');

    await pressButton('Go to a place');
    await page
      .getByLabel('Field, customer or coordinates')
      .fill(`N40°48'36" W98°30'36"`);
    await page.getByRole('button', { name: '40.81000, -98.51000' }).click();
    await pressButton('Typed coordinates');
    await page.getByLabel('Height, ft').fill('19,000');
    await page.getByLabel('Note').fill('Guy wires');
    await pressButton('Add to map');
    await expect(page.getByText('Enter 3,000 ft or less.')).toBeVisible();
  });

  await test.step('a kill loses neither the drawing nor the open hazard', async () => {
    await device.restartApp();
    await page.getByRole('tab', { name: 'Fields' }).click();
    await pressButton('New field');
    await expect(page.getByLabel('Note')).toHaveValue('Guy wires');
    await page.getByLabel('Height, ft').fill('190');
    await pressButton('Add to map');
    await editor.expectAcres(84.25);
    await pressButton('Save field');
    await expect(
      page.getByRole('button', { name: /^West Pivot/ }),
    ).toBeVisible();
  });

  await device.updateSettings({ isAirplaneMode: false });
  await expect.poll(() => operation.listRows('hazard')).toHaveLength(2);
  const [field] = await operation.listRows('field');
  const hazards = await operation.listRows('hazard');
  expect(field?.boundary.coordinates).toHaveLength(2);
  expect(hazards.find(({ type }) => type === 'tower')).toMatchObject({
    fieldId: field?.id,
    point: [-98.51, 40.81],
    heightFt: 190,
    note: 'Guy wires',
  });
  expect(
    hazards.find(({ type }) => type === 'powerline')?.lineGeometry?.coordinates,
  ).toHaveLength(3);
});
