import type {
  ImageLibraryOptions,
  ImagePickerResponse,
} from 'react-native-image-picker';
import { expect, test, vi } from 'vitest';
import { createPhotoPicker } from './createPhotoPicker';

/** Like the library, resolves for errors and cancels too. */
function createFixture(response: ImagePickerResponse) {
  const launchPicker = vi.fn(async (_options: ImageLibraryOptions) => response);
  return {
    launchPicker,
    picker: createPhotoPicker({
      launchCamera: launchPicker,
      launchImageLibrary: launchPicker,
    }),
  };
}

test('both sources request scaled, re-encoded photos and return at most maxCount', async () => {
  const { picker, launchPicker } = createFixture({
    assets: [{ uri: 'file:///1' }, { uri: 'file:///2' }, { uri: 'file:///3' }],
  });
  expect(await picker.takePhoto()).toEqual({
    status: 'picked',
    uris: ['file:///1'],
  });
  expect(await picker.pickPhotos(2)).toEqual({
    status: 'picked',
    uris: ['file:///1', 'file:///2'],
  });
  const expectedOptions = {
    maxWidth: 2048,
    maxHeight: 2048,
    quality: 0.8,
    assetRepresentationMode: 'compatible',
  };
  expect(launchPicker.mock.calls).toMatchObject([
    [expectedOptions],
    [{ ...expectedOptions, selectionLimit: 2 }],
  ]);
});

test('maxCount=0 does not open an unlimited picker', async () => {
  const { picker, launchPicker } = createFixture({});
  expect(await picker.pickPhotos(0)).toEqual({ status: 'cancelled' });
  expect(launchPicker).not.toHaveBeenCalled();
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  [{ errorCode: 'others' }, 'unavailable'],
] as const)('response %j has status %s', async (response, expectedStatus) => {
  expect(await createFixture(response).picker.takePhoto()).toEqual({
    status: expectedStatus,
  });
});
