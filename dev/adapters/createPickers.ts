import type { DeviceAdapters } from '../../src/device';
import { drawFieldPhoto } from '../demo/drawFieldPhoto';
import type { DeviceSimulator } from '../simulator/DeviceSimulator';

const MAX_PHOTO_SIZE_PX = 2048;

function selectFiles(options: {
  accept?: string;
  multiple?: boolean;
}): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      hidden: true,
      ...options,
    });
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    document.body.append(input);
    input.click();
  });
}

/** Re-encodes `source` as the native picker does, and returns a temporary URI. */
async function createJpegUri(source: Blob): Promise<string> {
  const image = new Image();
  image.src = URL.createObjectURL(source);
  await image.decode().finally(() => URL.revokeObjectURL(image.src));
  const scale = Math.min(
    1,
    MAX_PHOTO_SIZE_PX / Math.max(image.width, image.height),
  );
  const canvas = new OffscreenCanvas(
    Math.ceil(image.width * scale),
    Math.ceil(image.height * scale),
  );
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return URL.createObjectURL(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 }),
  );
}

export function createPickers(
  simulator: DeviceSimulator,
): Pick<DeviceAdapters, 'photoPicker' | 'documentPicker'> {
  return {
    photoPicker: {
      async takePhoto() {
        if (simulator.getState().cameraPermission !== 'granted') {
          return { status: 'denied' };
        }
        const picture = new Blob([drawFieldPhoto(Math.random())], {
          type: 'image/svg+xml',
        });
        return { status: 'picked', uris: [await createJpegUri(picture)] };
      },
      async pickPhotos(maxCount) {
        const files = await selectFiles({
          accept: 'image/*',
          multiple: maxCount > 1,
        });
        const uris = await Promise.all(
          files.slice(0, maxCount).map(createJpegUri),
        );
        return uris.length > 0
          ? { status: 'picked', uris }
          : { status: 'cancelled' };
      },
    },
    documentPicker: {
      async pickDocument() {
        const [file] = await selectFiles({});
        return file
          ? {
              uri: URL.createObjectURL(file),
              fileName: file.name,
              byteLength: file.size,
            }
          : null;
      },
    },
  };
}
