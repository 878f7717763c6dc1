import {
  deductRecordedAcres,
  RefusalError,
  type RecordFormOutput,
} from '@swathline/domain';
import { findDraft, saveDraft } from '../repositories/draftRepository';
import { findRowById } from '../repositories/entityRepository';
import {
  deleteRecordDraft,
  listSiblingDrafts,
  RECORD_DRAFT,
} from '../repositories/recordDraftRepository';
import { createPhotoUpserts } from '../services/recording/photoStorage';
import type { UseCaseContext } from './UseCaseContext';

/** Replaces the draft with its photos and record, atomically. A second call changes nothing. */
export function saveRecord(
  context: UseCaseContext,
  draftId: string,
  { content, photos }: RecordFormOutput,
): Promise<void> {
  const { commitMutation, database } = context;
  return database.runTransaction(async transaction => {
    if (await findRowById(transaction, 'record', draftId)) {
      return;
    }
    const draft = await findDraft(transaction, RECORD_DRAFT, draftId);
    if (!draft) {
      throw new RefusalError('entity_missing', 'This draft was discarded.');
    }
    const payload = {
      ...content,
      jobId: draft.jobId,
      fieldId: draft.fieldId,
      trackId: draft.track?.id ?? null,
      photoIds: photos.map(photo => photo.id),
    };
    await commitMutation(
      [
        ...(await createPhotoUpserts(context, draftId, photos)),
        { entity: 'record', entityId: draftId, op: 'upsert', payload },
      ],
      transaction,
    );
    await deleteRecordDraft(transaction, draftId);
    for (const sibling of await listSiblingDrafts(transaction, draft)) {
      await saveDraft(transaction, RECORD_DRAFT, sibling.id, {
        ...sibling,
        prefill: deductRecordedAcres(sibling.prefill, content.acresApplied),
      });
    }
  });
}
