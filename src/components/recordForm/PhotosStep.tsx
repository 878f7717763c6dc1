import { LIMITS } from '@swathline/domain';
import { FormStep, FormTextInput } from '../ui';
import { PhotoGrid, type PhotoGridProps } from './PhotoGrid';
import type { RecordForm } from './useRecordForm';

interface PhotosStepProps {
  form: RecordForm;
  photoGrid: PhotoGridProps;
}

export function PhotosStep({ form, photoGrid }: PhotosStepProps) {
  return (
    <FormStep
      number={4}
      title="Photos and notes"
      note={`${photoGrid.photos.length} of ${LIMITS.recordPhotos}`}
    >
      <PhotoGrid {...photoGrid} />
      <FormTextInput
        control={form.control}
        name="notes"
        label="Notes"
        multiline
      />
    </FormStep>
  );
}
