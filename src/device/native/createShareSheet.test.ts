import { readFileSync } from 'node:fs';
import type { ShareOptions } from 'react-native-share';
import { expect, test } from 'vitest';
import { createFakeFileSystem } from '../../../test/deviceLibraries/createFakeFileSystem';
import { createShareSheet } from './createShareSheet';

test('shareFile shares a current copy from the cache directory, and resolves on cancel', async () => {
  const { library } = createFakeFileSystem('ios');
  const sharedFiles: [string, string][] = [];
  async function open({ url = '', failOnCancel = true }: ShareOptions) {
    sharedFiles.push([url, readFileSync(new URL(url), 'utf8')]);
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, message: '' };
  }
  const shareSheet = createShareSheet({ open }, library);
  for (const content of ['first', 'second']) {
    await library.writeFile(
      `${library.DocumentDirectoryPath}/North #2.pdf`,
      content,
    );
    await shareSheet.shareFile({
      path: 'North #2.pdf',
      contentType: 'application/pdf',
    });
  }
  const expectedUrl = `file://${library.CachesDirectoryPath}/shared/North%20%232.pdf`;
  expect(sharedFiles).toEqual([
    [expectedUrl, 'first'],
    [expectedUrl, 'second'],
  ]);
});
