import {
  RefusalError,
  type ApplicationRecord,
  type RecordFormOutput,
} from '@swathline/domain';
import { getRowById } from '../repositories/entityRepository';
import { createPhotoUpserts } from '../services/recording/photoStorage';
import { pickChangedValues } from '../sync/pickChangedValues';
import type { UseCaseContext } from './UseCaseContext';

/** Sends only what differs from `openedRecord`, so another member's amendment survives. Resolves false when nothing does. */
export async function amendRecord(
  context: UseCaseContext,
  openedRecord: ApplicationRecord,
  { content, photos }: RecordFormOutput,
): Promise<boolean> {
  const { id: entityId, photoIds } = openedRecord;
  const payload = pickChangedValues(
    { ...content, photoIds: photos.map(photo => photo.id) },
    openedRecord,
  );
  if (Object.keys(payload).length === 0) {
    return false;
  }
  if ((await getRowById(context.database, 'record', entityId)).voiding) {
    throw new RefusalError(
      'forbidden',
      'This record has been voided, so it cannot be amended.',
    );
  }
  const addedPhotos = photos.filter(photo => !photoIds.includes(photo.id));
  await context.commitMutation([
    ...(await createPhotoUpserts(context, entityId, addedPhotos)),
    { entity: 'record', entityId, op: 'upsert', payload },
  ]);
  return true;
}
