import { findDraft } from '../repositories/draftRepository';
import { findRowsByParentIds } from '../repositories/entityRepository';
import {
  deleteRecordDraft,
  RECORD_DRAFT,
  RECORD_FORM_CHANGES,
} from '../repositories/recordDraftRepository';
import { removePhotoFiles } from '../services/recording/photoStorage';
import { createTrackUpsert } from '../services/recording/trackStorage';
import type { UseCaseContext } from './UseCaseContext';

/** Deletes a draft and marks its track, open or closed, as started by mistake. The track still uploads. */
export async function discardRecordDraft(
  context: UseCaseContext,
  draftId: string,
): Promise<void> {
  const { commitMutation, database, trackRecorder } = context;
  if (trackRecorder.recording?.draft.id === draftId) {
    await trackRecorder.closeRecording({ isMistake: true });
  }
  const photos = await database.runTransaction(async transaction => {
    const draft = await findDraft(transaction, RECORD_DRAFT, draftId);
    const changes = await findDraft(transaction, RECORD_FORM_CHANGES, draftId);
    const records = await findRowsByParentIds(
      transaction,
      'record',
      draft ? [draft.jobId] : [],
    );
    // A track whose record was saved on another device is no mistake.
    if (
      draft?.track &&
      !records.some(record => record.trackId === draft.track?.id)
    ) {
      await commitMutation(
        createTrackUpsert({ ...draft, track: draft.track }, true),
        transaction,
      );
    }
    await deleteRecordDraft(transaction, draftId);
    return changes?.photos ?? [];
  });
  await removePhotoFiles(context, photos);
}
