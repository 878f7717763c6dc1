import { describe, expect, it } from '@jest/globals';
import { readdirSync } from 'node:fs';
import { TEST_PHOTO_BYTES } from '../../adapters/workflows';
import { buildPhoto, buildRecord } from '../../builders';
import {
  enterText,
  expectNoText,
  expectTexts,
  pressBack,
  pressControl,
  renderSignedInApp,
} from '../support';

describe('records', () => {
  it('lets a pilot open and amend only their own record', async () => {
    await renderSignedInApp({
      buildRows: memberId => ({
        record: [
          buildRecord({ completedBy: memberId, photoIds: [buildPhoto().id] }),
          buildRecord({ fieldName: 'River Bottom' }),
        ],
      }),
    });
    await pressControl('Records', 'tab');
    await expectTexts('Home Quarter');
    await expectNoText('River Bottom');
    await pressControl(/Home Quarter/);
    await expectTexts(
      'No track was recorded',
      '150.00 gal',
      'Jul 14, 2026, 12:00 PM CDT',
    );
    await pressControl('Photo 1');
    await expectTexts('This photo is not on this device yet.');
    await pressBack('Close');

    await pressControl('Amend');
    await expectTexts('Amend record');
    await enterText('Acres applied', '140');
    await pressControl('Review changes');
    await expectTexts('Azoxy 2SC total: 140.00 gal');
    await pressControl('Save amendment');
    await expectTexts('Rev. 2', '140.00 gal');
  });

  it('deletes only the unsaved photo of a discarded amendment', async () => {
    const { device } = await renderSignedInApp({
      size: 'tablet',
      buildRows: memberId => ({
        record: [buildRecord({ completedBy: memberId })],
      }),
    });
    const listPhotoFiles = () =>
      readdirSync(device.disk.rootDirectory, { recursive: true }).filter(path =>
        `${path}`.includes('/photos/'),
      );
    async function addPhoto(expectedCount: number) {
      device.interactions.photoPickResults.push({
        status: 'picked',
        uris: [device.disk.createTemporaryFile(TEST_PHOTO_BYTES)],
      });
      await pressControl('Amend');
      await pressControl('Choose photos');
      await expectTexts(`${expectedCount} of 10`);
      expect(listPhotoFiles()).toHaveLength(expectedCount);
    }
    await pressControl('Records', 'tab');
    await addPhoto(1);
    await pressControl('Review changes');
    await pressControl('Save amendment');
    await expectTexts('Rev. 2');
    const savedFiles = listPhotoFiles();

    await addPhoto(2);
    await pressBack();
    await pressControl('Discard');
    await expectNoText('Amend record');
    expect(listPhotoFiles()).toEqual(savedFiles);
  });

  it('lets a dispatcher void a record beside the list, which leaves the export', async () => {
    await renderSignedInApp({
      member: { role: 'dispatcher' },
      size: 'tablet',
      buildRows: () => ({ record: [buildRecord(), buildRecord({ crop: '' })] }),
    });
    await pressControl('Records', 'tab');
    await expectTexts('Missing: Crop.');
    await pressControl('More actions');
    await pressControl('Void record');
    await enterText('Reason', 'Wrong field');
    await pressControl('No', 'radio');
    await pressControl('Void record');
    await expectTexts('This record is void');
    await expectNoText(/Needs attention/);
    await pressControl('Export records');
    await expectTexts('Export 1 record');
  });
});
