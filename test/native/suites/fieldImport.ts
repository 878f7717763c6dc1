import { describe, expect, it } from '@jest/globals';
import type { FieldImportPreview } from '@swathline/domain';
import { NIL } from 'uuid';
import { dropRequest } from '../../adapters/faults';
import {
  createJsonResponse,
  readJsonBody,
} from '../../adapters/serverEndpoint';
import { buildBoundary, TEST_CENTER } from '../../builders';
import {
  act,
  expectTexts,
  pressControl,
  renderSignedInApp,
  screen,
} from '../support';

const PREVIEW: FieldImportPreview = {
  id: NIL,
  fileName: 'larkin.zip',
  columns: ['FIELD_NAME', 'CLIENT'],
  fields: ['North', 'South', 'West'].map((name, index) => ({
    boundary: buildBoundary(80),
    acres: 80,
    centroid: TEST_CENTER,
    featureNumber: index + 1,
    values: [name, 'Larkin'],
    existingName: name === 'West' ? 'West Pivot' : null,
  })),
  skipped: [{ label: 'Well', reason: 'This is a point, not a boundary.' }],
};

async function openFieldImport(byteLength: number) {
  const { device } = await renderSignedInApp({
    member: { role: 'dispatcher' },
  });
  const uri = device.disk.createTemporaryFile(new Uint8Array(10));
  device.interactions.pickedDocuments.push({
    uri,
    fileName: 'larkin.zip',
    byteLength,
  });
  await pressControl('Fields', 'tab');
  await pressControl('Import fields');
  return device;
}

describe('field import', () => {
  it('keeps the selection through a failed confirmation', async () => {
    const { network } = await openFieldImport(10);
    const selections: unknown[] = [];
    const scope = { route: 'POST /field-imports', count: 1 };
    network.injectFault(async () => createJsonResponse(PREVIEW), scope);
    network.injectFault(dropRequest, scope);
    network.injectFault(async request => {
      selections.push(readJsonBody(request));
      return createJsonResponse({ addedCount: 1, existingCount: 0 });
    }, scope);

    await pressControl('Choose a file');
    await expectTexts(
      '2 of 3',
      '160.00',
      '1 shape skipped.',
      'Already in your fields as West Pivot',
    );
    await pressControl(/North/, 'checkbox');
    await pressControl('Add 1 field');
    await expectTexts(/Could not reach the server/);
    await pressControl('Add 1 field');
    await expectTexts('Added 1 field.');
    expect(selections).toEqual([
      { fields: [{ index: 1, name: 'South', customer: 'Larkin' }] },
    ]);
  });

  it('refuses a file over 50 MB without an upload, and needs signal', async () => {
    const { network } = await openFieldImport(50_000_001);
    await pressControl('Choose a file');
    await expectTexts(/This file is over 50 MB/);
    expect(network.countRequests('POST /field-imports')).toBe(0);

    await act(() => network.setOnline(false));
    await expectTexts('Importing needs signal');
    await screen.findByRole('button', {
      name: 'Choose a file',
      disabled: true,
    });
  });
});
