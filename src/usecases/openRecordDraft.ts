import {
  getFieldProgress,
  type RecordFormValues,
  type Track,
} from '@swathline/domain';
import type { Transaction } from '../database/types';
import { findDraft, saveDraft } from '../repositories/draftRepository';
import {
  findRowsByParentIds,
  getRowById,
} from '../repositories/entityRepository';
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

/** A track of the member's without a record. Its draft is on another device, or was lost with one. */
async function findUnrecordedTrack(
  transaction: Transaction,
  memberId: string,
  { jobId, fieldId, prefill }: RecordDraft,
): Promise<Track | undefined> {
  const track = getFieldProgress(
    await getRowById(transaction, 'job', jobId),
    { id: fieldId, acres: prefill.subject.fieldAcres },
    {
      records: await findRowsByParentIds(transaction, 'record', [jobId]),
      tracks: await findRowsByParentIds(transaction, 'track', [jobId]),
    },
  ).unrecordedTracks.find(({ createdBy }) => createdBy === memberId);
  // A lost device never closes its track, and this one must not resume it.
  return track && { ...track, endAt: track.endAt ?? track.startAt };
}

async function findOrCreateDraft(
  transaction: Transaction,
  context: UseCaseContext,
  jobField: JobFieldKey,
): Promise<RecordDraft> {
  const existingDraft = (await listRecordDrafts(transaction)).find(draft =>
    isSameJobField(draft, jobField),
  );
  if (existingDraft) {
    return existingDraft;
  }
  const newDraft = await createRecordDraft(transaction, context, jobField);
  const track = await findUnrecordedTrack(
    transaction,
    context.memberId,
    newDraft,
  );
  const draft = {
    ...newDraft,
    ...(track && { track, startAt: track.startAt }),
  };
  await saveDraft(transaction, RECORD_DRAFT, draft.id, draft);
  return draft;
}

/**
 * For a field, opens its oldest draft or creates one. Closes the draft's recording if it is open.
 * Resolves null for a `draftId` that was saved or discarded.
 */
export async function openRecordDraft(
  context: UseCaseContext,
  target: { draftId: string } | JobFieldKey,
): Promise<OpenedRecordDraft | null> {
  const opened = await context.database.runTransaction(async transaction => {
    const draft = await ('draftId' in target
      ? findDraft(transaction, RECORD_DRAFT, target.draftId)
      : findOrCreateDraft(transaction, context, target));
    return draft
      ? {
          draft,
          changes:
            (await findDraft(transaction, RECORD_FORM_CHANGES, draft.id)) ?? {},
          sharesField: (await listSiblingDrafts(transaction, draft)).length > 0,
        }
      : null;
  });
  if (!opened || !hasOpenTrack(opened.draft)) {
    return opened;
  }
  const closedDraft = await context.trackRecorder.closeRecording();
  return closedDraft && { ...opened, draft: closedDraft };
}
