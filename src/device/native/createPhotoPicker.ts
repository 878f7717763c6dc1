import type * as ImagePicker from 'react-native-image-picker';
import type { PhotoPicker, PhotoPickResult } from '../system';

export type ImagePickerLibrary = Pick<
  typeof ImagePicker,
  'launchCamera' | 'launchImageLibrary'
>;

const MAX_DIMENSION_PX = 2048;

const PHOTO_OPTIONS = {
  mediaType: 'photo',
  // The library scales only when both dimensions are set.
  maxWidth: MAX_DIMENSION_PX,
  maxHeight: MAX_DIMENSION_PX,
  // With the defaults of these two options, HEIC bytes are returned with the type image/jpeg.
  quality: 0.8,
  assetRepresentationMode: 'compatible',
} as const satisfies ImagePicker.ImageLibraryOptions;

function convertResponse(
  { errorCode, assets = [] }: ImagePicker.ImagePickerResponse,
  maxCount: number,
): PhotoPickResult {
  if (errorCode) {
    return { status: errorCode === 'permission' ? 'denied' : 'unavailable' };
  }
  // Android devices without the system photo picker ignore selectionLimit.
  const uris = assets.flatMap(asset => asset.uri ?? []).slice(0, maxCount);
  return uris.length > 0 ? { status: 'picked', uris } : { status: 'cancelled' };
}

export function createPhotoPicker(
  imagePicker: ImagePickerLibrary,
): PhotoPicker {
  return {
    takePhoto: async () =>
      convertResponse(
        await imagePicker.launchCamera({
          ...PHOTO_OPTIONS,
          presentationStyle: 'fullScreen',
        }),
        1,
      ),
    async pickPhotos(maxCount) {
      // selectionLimit=0 means unlimited.
      if (maxCount < 1) {
        return { status: 'cancelled' };
      }
      const response = await imagePicker.launchImageLibrary({
        ...PHOTO_OPTIONS,
        selectionLimit: maxCount,
        // Android converts HEIC and HEIF to JPEG, and returns a small GIF or WebP unchanged.
        restrictMimeTypes: [
          'image/jpeg',
          'image/png',
          'image/heic',
          'image/heif',
        ],
      });
      return convertResponse(response, maxCount);
    },
  };
}
