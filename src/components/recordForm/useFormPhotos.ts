import { LIMITS, RefusalError } from '@swathline/domain';
import { useWatch } from 'react-hook-form';
import { useMemberServices } from '../../context/SessionContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePermission } from '../../hooks/usePermission';
import { usePhotoUris } from '../../hooks/usePhotoUris';
import { removePhotoFiles } from '../../services/recording/photoStorage';
import { importPhoto, type PhotoSource } from '../../usecases/importPhoto';
import { useConfirm } from '../ui';
import type { PhotoGridProps } from './PhotoGrid';
import type { RecordForm } from './useRecordForm';

const UNAVAILABLE_MESSAGES: Record<PhotoSource, string> = {
  camera: 'The camera is not available. You can save without photos.',
  library: 'Your photos are not available. You can save without them.',
};

/** Adds and removes the form's unsaved photos. `writeDraft` resolves true once the form's values are stored. */
export function useFormPhotos(
  { control, getValues, setValue }: RecordForm,
  writeDraft: () => Promise<boolean>,
): Required<PhotoGridProps> {
  const services = useMemberServices();
  const { photoPicker } = services.adapters;
  const camera = usePermission('camera');
  const confirm = useConfirm();
  const photoIds = useWatch({ control, name: 'photos' }).map(({ id }) => id);
  const photos = usePhotoUris(photoIds);

  const add = useAsyncAction(async (source: PhotoSource) => {
    // Android may kill the app while a picker is open.
    if (!(await writeDraft())) {
      throw new RefusalError('in_use', 'Free some storage to add a photo.');
    }
    if (source === 'camera' && !(await camera.ensurePermission())) {
      return;
    }
    const maxCount = LIMITS.recordPhotos - getValues('photos').length;
    const result = await (source === 'camera'
      ? photoPicker.takePhoto()
      : photoPicker.pickPhotos(maxCount));
    if (result.status === 'picked') {
      for (const uri of result.uris.slice(0, maxCount)) {
        const photo = await importPhoto(services, uri, source);
        setValue('photos', [...getValues('photos'), photo]);
        await writeDraft();
      }
    } else if (result.status !== 'cancelled') {
      throw new RefusalError('forbidden', UNAVAILABLE_MESSAGES[source]);
    }
  });

  const remove = useAsyncAction(async (id: string) => {
    const isConfirmed = await confirm({
      title: 'Remove this photo?',
      message: 'A photo taken in Swathline is not kept anywhere else.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    setValue(
      'photos',
      getValues('photos').filter(photo => photo.id !== id),
    );
    if (await writeDraft()) {
      await removePhotoFiles(services, [{ id }]);
    }
  });

  return {
    photos,
    isAdding: add.isPending,
    onAdd: add.run,
    onRemove: remove.run,
  };
}
