import type { PhotoGridProps } from '../recordForm/PhotoGrid';
import { useFormPhotos } from '../recordForm/useFormPhotos';
import type { RecordForm } from '../recordForm/useRecordForm';

/** A removed photo that was already saved keeps its file, which its upload may still need. */
export function useAmendmentPhotos(
  form: RecordForm,
  savedPhotoIds: readonly string[],
  canStoreDraft: boolean,
): Required<PhotoGridProps> {
  const grid = useFormPhotos(form, async () => canStoreDraft);
  return {
    ...grid,
    onRemove(photoId) {
      if (savedPhotoIds.includes(photoId)) {
        form.setValue(
          'photos',
          form.getValues('photos').filter(({ id }) => id !== photoId),
        );
      } else {
        grid.onRemove(photoId);
      }
    },
  };
}
