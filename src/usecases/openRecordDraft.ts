import type { RecordFormValues, Track } from '@swathline/domain';
import { findDraft, saveDraft } from '../repositories/draftRepository';
import { findJobDetails } from '../repositories/jobRepository';
import {
  hasOpenTrack,
  isSameJobField,
  listRecordDrafts,
  listSiblingDrafts,
  RECORD_DRAFT,
  RECORD_FORM_CHANGES,
  type JobFieldKey,
  type RecordDraft,
} from '../repositories/recordDraftRepository';
import { createRecordDraft } from '../services/recording/createRecordDraft';
import type { UseCaseContext } from './UseCaseContext';

export interface OpenedRecordDraft {
  draft: RecordDraft;
  /** The autosaved values. */
  changes: Partial<RecordFormValues>;
  /** True when the field has another draft, so this one covers only part of it. */
  sharesField: boolean;
}

/** A closed track of the member's without a record. Its draft is on another device, or was lost with one. */
async function findUnrecordedTrack(
  { database, memberId }: UseCaseContext,
  { jobId, fieldId }: JobFieldKey,
): Promise<Track | undefined> {
  return (await findJobDetails(database, jobId))?.stops
    .find(stop => stop.field.id === fieldId)
    ?.progress.unrecordedTracks.find(
      track => track.createdBy === memberId && track.endAt !== null,
    );
}

async function findOrCreateDraft(
  context: UseCaseContext,
  jobField: JobFieldKey,
): Promise<RecordDraft | null> {
  const { database, trackRecorder } = context;
  const existingDraft = (await listRecordDrafts(database)).find(draft =>
    isSameJobField(draft, jobField),
  );
  if (existingDraft) {
    return hasOpenTrack(existingDraft)
      ? trackRecorder.closeRecording()
      : existingDraft;
  }
  const track = await findUnrecordedTrack(context, jobField);
  const draft = {
    ...(await createRecordDraft(context, jobField)),
    ...(track && { track, startAt: track.startAt }),
  };
  await database.runTransaction(transaction =>
    saveDraft(transaction, RECORD_DRAFT, draft.id, draft),
  );
  return draft;
}

/**
 * For a field, opens its oldest draft, closing that draft's recording if it is open, or creates one.
 * Resolves null for a `draftId` that was saved or discarded.
 */
export async function openRecordDraft(
  context: UseCaseContext,
  target: { draftId: string } | JobFieldKey,
): Promise<OpenedRecordDraft | null> {
  const { database } = context;
  const draft = await ('draftId' in target
    ? findDraft(database, RECORD_DRAFT, target.draftId)
    : findOrCreateDraft(context, target));
  if (!draft) {
    return null;
  }
  return {
    draft,
    changes: (await findDraft(database, RECORD_FORM_CHANGES, draft.id)) ?? {},
    sharesField: (await listSiblingDrafts(database, draft)).length > 0,
  };
}
