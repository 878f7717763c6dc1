import type { DocumentPickerResponse } from '@react-native-documents/picker';
import { expect, test } from 'vitest';
import {
  createDocumentPicker,
  type DocumentPickerLibrary,
} from './createDocumentPicker';

const DOCUMENT: DocumentPickerResponse = {
  uri: 'content://downloads/primary%2FNorth%20160.kml',
  name: 'North.kml',
  size: 120,
  error: null,
  type: null,
  nativeType: null,
  isVirtual: false,
  convertibleToMimeTypes: null,
  hasRequestedType: true,
};

function pickDocument(pick: DocumentPickerLibrary['pick']) {
  return createDocumentPicker({
    pick,
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
    isErrorWithCode: (error): error is Error & { code: string } =>
      'code' in error,
  }).pickDocument();
}

test.each([
  ['North.kml', 'North.kml'],
  [null, 'North 160.kml'],
])('name=%s gives fileName=%s', async (name, expectedFileName) => {
  expect(await pickDocument(async () => [{ ...DOCUMENT, name }])).toEqual({
    uri: DOCUMENT.uri,
    fileName: expectedFileName,
    byteLength: 120,
  });
});

test('only the cancel rejection becomes null', async () => {
  expect(
    await pickDocument(() => Promise.reject({ code: 'OPERATION_CANCELED' })),
  ).toBeNull();
  const error = { code: 'ASYNC_OP_IN_PROGRESS' };
  await expect(pickDocument(() => Promise.reject(error))).rejects.toBe(error);
});
