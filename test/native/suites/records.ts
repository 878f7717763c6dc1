import { describe, it } from '@jest/globals';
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
    await enterText('Acres applied', '140');
    await pressControl('Review changes');
    await expectTexts('Azoxy 2SC total: 140.00 gal');
    await pressControl('Save amendment');
    await expectTexts('Rev. 2', '140.00 gal');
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
