import { expect, test } from '../e2e/support';
import { FieldEditorPage } from '../e2e/support/FieldEditorPage';

test('acceptance 4: a self-crossing boundary is refused with a message, and saves once it is corrected', async ({
  operation,
  openDevice,
}) => {
  const device = await openDevice(await operation.getDispatcher());
  const { page } = device;
  const editor = new FieldEditorPage(device);
  await editor.openNewField();
  await editor.tapPoints([-2, 2], [2, 2], [-2, -2], [2, -2]);
  await page.getByLabel('Field name').fill('North 160');
  await editor.getButton('Save field').click();

  await expect(page.getByRole('alert')).toHaveText(
    /Not saved\s*This boundary crosses itself\. Drag a corner to fix it\./,
  );
  await expect(editor.getButton('Problem in the boundary')).toBeVisible();
  expect(await operation.listRows('field')).toEqual([]);

  await editor.getButton('Undo').click();
  await editor.expectAcres(80);
  await editor.getButton('Save field').click();
  await expect
    .poll(() => operation.listRows('field'))
    .toMatchObject([{ name: 'North 160', version: 1 }]);
});
