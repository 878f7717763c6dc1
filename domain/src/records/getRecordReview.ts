import { compact, sortBy } from 'es-toolkit';
import { formatAcres, formatCount } from '../format';
import type { ApplicationRecord, Photo, RecordFlag, Track } from '../model';
import { sumFractions } from '../quantities';
import { getMissingItems } from './getMissingItems';

type SiblingRecord = Pick<
  ApplicationRecord,
  | 'id'
  | 'jobId'
  | 'fieldId'
  | 'isPartial'
  | 'acresApplied'
  | 'flags'
  | 'voiding'
>;

export interface RecordReviewInput {
  record: ApplicationRecord;
  /** At least the other records of the same job and field. */
  records: readonly SiblingRecord[];
  /** The rows that the record's track and photo ids name; a missing row has not arrived. */
  tracks: readonly Pick<Track, 'id' | 'uploaded'>[];
  photos: readonly Pick<Photo, 'id' | 'remoteUrl' | 'deleted'>[];
}

export interface ReviewItem {
  kind:
    | Exclude<RecordFlag, 'fieldAlreadyFinished'>
    | 'duplicate'
    | 'acresExceedField'
    | 'timesReversed'
    | 'missingItems'
    | 'filesUploading';
  text: string;
}

export interface RecordReview {
  /** Most serious first; empty for a void record. */
  items: ReviewItem[];
  /** A dispatcher has reviewed the current revision. */
  isReviewed: boolean;
  needsAttention: boolean;
}

/** Overlap and trim passes add some acres to any field. */
export const ACRE_TOLERANCE_RATIO = 1.1;

const FLAG_TEXTS = {
  jobCancelled: 'The job was canceled before this record arrived.',
  jobReassigned: 'The job was reassigned before this record arrived.',
  jobMissing: 'The job was not on the server when this record arrived.',
  neverAssigned: 'The job was not assigned to this applicator.',
  fieldNotOnJob: 'The field was not on the job when this record arrived.',
};

const sumAcres = (records: readonly SiblingRecord[]) =>
  sumFractions(records.map(record => record.acresApplied)).valueOf();

const getSiblings = <Sibling extends SiblingRecord>(
  record: SiblingRecord,
  records: readonly Sibling[],
) =>
  records.filter(
    other =>
      other.id !== record.id &&
      other.jobId === record.jobId &&
      other.fieldId === record.fieldId &&
      other.voiding === null,
  );

const repeatsFinishedField = (record: SiblingRecord, other: SiblingRecord) =>
  !other.isPartial &&
  (!record.isPartial || record.flags.includes('fieldAlreadyFinished'));

/** True for both records when one repeats a field that the other finished. Voiding either clears it. */
export function isDuplicateRecord(
  record: SiblingRecord,
  records: readonly SiblingRecord[],
): boolean {
  return (
    record.voiding === null &&
    getSiblings(record, records).some(
      other =>
        repeatsFinishedField(record, other) ||
        repeatsFinishedField(other, record),
    )
  );
}

/** True for a duplicate whose acres would count its field twice, and so belong in no total. */
export function isAcreageRepeated(
  record: ApplicationRecord,
  records: readonly ApplicationRecord[],
): boolean {
  if (!isDuplicateRecord(record, records)) {
    return false;
  }
  const fieldRecords = [record, ...getSiblings(record, records)];
  const orderedRecords = sortBy(fieldRecords, [
    other => Number(isDuplicateRecord(other, fieldRecords)),
    other => Number(other.isPartial),
    'startAt',
    'id',
  ]);
  const precedingRecords = orderedRecords.slice(
    0,
    orderedRecords.indexOf(record),
  );
  return (
    precedingRecords.some(other => !other.isPartial) &&
    sumAcres([...precedingRecords, record]) >
      record.fieldAcres * ACRE_TOLERANCE_RATIO
  );
}

function getUploadingFiles({
  record,
  tracks,
  photos,
}: RecordReviewInput): string[] {
  const isTrackUploading =
    record.trackId !== null &&
    !tracks.some(track => track.id === record.trackId && track.uploaded);
  const photoCount = record.photoIds.filter(
    photoId =>
      !photos.some(
        photo =>
          photo.id === photoId && (photo.remoteUrl !== null || photo.deleted),
      ),
  ).length;
  return [
    isTrackUploading && 'the track',
    photoCount > 0 && formatCount(photoCount, 'photo'),
  ].filter(text => text !== false);
}

/** The review items that depend on no other row. */
export function getOwnReviewItems(record: ApplicationRecord): ReviewItem[] {
  const items: ReviewItem[] = [];
  for (const flag of record.flags) {
    if (flag !== 'fieldAlreadyFinished') {
      items.push({ kind: flag, text: FLAG_TEXTS[flag] });
    }
  }
  if (record.endAt < record.startAt) {
    items.push({
      kind: 'timesReversed',
      text: 'The end time is before the start time.',
    });
  }
  const missingItems = getMissingItems(record);
  if (missingItems.length > 0) {
    items.push({
      kind: 'missingItems',
      text: `Missing: ${missingItems.join(', ')}.`,
    });
  }
  return items;
}

/** The review item of a record that repeats its field, or whose field has too many acres recorded in all. */
export function findFieldConflict(
  record: ApplicationRecord,
  records: readonly SiblingRecord[],
): ReviewItem | null {
  if (isDuplicateRecord(record, records)) {
    return {
      kind: 'duplicate',
      text: 'This field has a second record on the same job.',
    };
  }
  const recordedAcres = sumAcres([record, ...getSiblings(record, records)]);
  return recordedAcres > record.fieldAcres * ACRE_TOLERANCE_RATIO
    ? {
        kind: 'acresExceedField',
        text: `${formatAcres(recordedAcres)} are recorded on a field of ${formatAcres(record.fieldAcres)}.`,
      }
    : null;
}

function getReviewItems(input: RecordReviewInput): ReviewItem[] {
  const { record, records } = input;
  const items = compact([
    findFieldConflict(record, records),
    ...getOwnReviewItems(record),
  ]);
  const uploadingFiles = getUploadingFiles(input);
  if (uploadingFiles.length > 0) {
    items.push({
      kind: 'filesUploading',
      text: `Still uploading: ${uploadingFiles.join(' and ')}.`,
    });
  }
  return items;
}

/** What a dispatcher's review lists for a record. */
export function getRecordReview(input: RecordReviewInput): RecordReview {
  const { voiding, review, revision } = input.record;
  const items = voiding ? [] : getReviewItems(input);
  const isReviewed = review?.revision === revision;
  return { items, isReviewed, needsAttention: items.length > 0 && !isReviewed };
}
