import {
  idSchema,
  recordFormValuesSchema,
  recordPrefillSchema,
  timestampSchema,
  trackSchema,
  type RecordFormValues,
} from '@swathline/domain';
import { z } from 'zod';
import type { SqlExecutor, Transaction } from '../database/types';
import { deleteDraft, listDrafts, type DraftKind } from './draftRepository';

const draftTrackSchema = trackSchema.pick({
  id: true,
  startAt: true,
  endAt: true,
  pointCount: true,
  swathWidthFt: true,
});

const recordDraftSchema = z.object({
  /** Becomes the record's id, so a repeated save finds the first. */
  id: idSchema,
  jobId: idSchema,
  fieldId: idSchema,
  /** Server time, so that a wrong device clock does not misdate the record. */
  startAt: timestampSchema,
  prefill: recordPrefillSchema,
  track: draftTrackSchema.nullable(),
  /** False without a track, and for a track that another device recorded. */
  isRecordedLocally: z.boolean(),
  /** The live coverage when the track closed. It is shown, and never becomes `acresApplied`. */
  estimatedAcres: z.number().nullish(),
});

/** A record that is not saved yet. It exists from the start of its recording. */
export type RecordDraft = z.infer<typeof recordDraftSchema>;
export type TrackedDraft = RecordDraft & {
  track: z.infer<typeof draftTrackSchema>;
};
export type JobFieldKey = Pick<RecordDraft, 'jobId' | 'fieldId'>;

export const RECORD_DRAFT: DraftKind<RecordDraft> = {
  name: 'recordDraft',
  schema: recordDraftSchema,
};

/** The values that the member changed, by draft id. Stored apart, so that a keystroke does not rewrite the boundary. */
export const RECORD_FORM_CHANGES: DraftKind<Partial<RecordFormValues>> = {
  name: 'recordFormChanges',
  schema: recordFormValuesSchema.partial(),
};

export const RECORD_DRAFT_TOPICS = [
  RECORD_DRAFT.name,
  RECORD_FORM_CHANGES.name,
];

export function isSameJobField(a: JobFieldKey, b: JobFieldKey): boolean {
  return a.jobId === b.jobId && a.fieldId === b.fieldId;
}

export function hasOpenTrack(draft: RecordDraft): draft is TrackedDraft {
  return draft.track?.endAt === null;
}

/** A draft is blank when this device holds neither a recording nor an entered value for it. */
async function readDrafts(executor: SqlExecutor) {
  const drafts = await listDrafts(executor, RECORD_DRAFT);
  const changes = await listDrafts(executor, RECORD_FORM_CHANGES);
  return drafts.map(({ value: draft }) => ({
    draft,
    isBlank:
      !draft.isRecordedLocally && !changes.some(({ key }) => key === draft.id),
  }));
}

/** Oldest first, with the open recording's and without blank ones. */
export async function listRecordDrafts(
  executor: SqlExecutor,
): Promise<RecordDraft[]> {
  return (await readDrafts(executor))
    .filter(({ isBlank }) => !isBlank)
    .map(({ draft }) => draft);
}

export async function listDraftsToFinish(
  executor: SqlExecutor,
): Promise<RecordDraft[]> {
  return (await listRecordDrafts(executor)).filter(
    draft => !hasOpenTrack(draft),
  );
}

/** The other drafts of `draft`'s job and field. */
export async function listSiblingDrafts(
  executor: SqlExecutor,
  draft: RecordDraft,
): Promise<RecordDraft[]> {
  return (await listRecordDrafts(executor)).filter(
    other => other.id !== draft.id && isSameJobField(other, draft),
  );
}

export async function deleteRecordDraft(
  transaction: Transaction,
  draftId: string,
): Promise<void> {
  await deleteDraft(transaction, RECORD_DRAFT, draftId);
  await deleteDraft(transaction, RECORD_FORM_CHANGES, draftId);
}

/** Call only while no record form is open. */
export async function deleteBlankDrafts(
  transaction: Transaction,
): Promise<void> {
  for (const { draft, isBlank } of await readDrafts(transaction)) {
    if (isBlank) {
      await deleteRecordDraft(transaction, draft.id);
    }
  }
}
