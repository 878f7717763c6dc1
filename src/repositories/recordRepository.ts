import {
  getRecordReview,
  getRecordTrackIds,
  type ApplicationRecord,
  type Photo,
  type RecordReview,
  type SyncState,
  type Track,
} from '@swathline/domain';
import { compact, groupBy, keyBy } from 'es-toolkit';
import type { SqlExecutor } from '../database/types';
import { findRowsByIds, selectRows } from './entityRepository';
import { IN_JSON_ARRAY } from './sqlFragments';
import { getRecordSyncState, getUnsentRowStates } from './syncStateRepository';

export const RECORD_DETAILS_TOPICS = ['record', 'track', 'photo', 'outbox'];

export interface RecordDetails {
  record: ApplicationRecord;
  /** The rows on this device, in the order of `getRecordTrackIds`. */
  tracks: Track[];
  photos: Photo[];
  review: RecordReview;
  syncState: SyncState;
}

/** The other records of the same jobs and fields. */
function findSiblingRecords(
  executor: SqlExecutor,
  records: readonly ApplicationRecord[],
) {
  const ids = JSON.stringify(records.map(record => record.id));
  return selectRows(
    executor,
    'record',
    `WHERE (job_id, field_id) IN (SELECT job_id, field_id FROM records WHERE id ${IN_JSON_ARRAY})
       AND id NOT ${IN_JSON_ARRAY}`,
    [ids, ids],
  );
}

export async function readRecordDetails(
  executor: SqlExecutor,
  records: readonly ApplicationRecord[],
): Promise<RecordDetails[]> {
  const recordsByFieldId = groupBy(
    [...records, ...(await findSiblingRecords(executor, records))],
    record => record.fieldId,
  );
  const tracksById = keyBy(
    await findRowsByIds(executor, 'track', records.flatMap(getRecordTrackIds)),
    track => track.id,
  );
  const photoIds = records.flatMap(record => record.photoIds);
  const photosById = keyBy(
    await findRowsByIds(executor, 'photo', photoIds),
    photo => photo.id,
  );
  const unsentRowStates = await getUnsentRowStates(executor);
  return records.map(record => {
    const rows = {
      record,
      tracks: compact(getRecordTrackIds(record).map(id => tracksById[id])),
      photos: compact(record.photoIds.map(id => photosById[id])),
    };
    return {
      ...rows,
      review: getRecordReview({
        ...rows,
        records: recordsByFieldId[record.fieldId] ?? [],
      }),
      syncState: getRecordSyncState(record, unsentRowStates),
    };
  });
}

export async function findRecordDetails(
  executor: SqlExecutor,
  recordIds: readonly string[],
): Promise<RecordDetails[]> {
  return readRecordDetails(
    executor,
    await findRowsByIds(executor, 'record', recordIds),
  );
}

/** Without void records. */
export function findPartialRecords(
  executor: SqlExecutor,
  jobIds: readonly string[],
): Promise<ApplicationRecord[]> {
  return selectRows(
    executor,
    'record',
    `WHERE job_id ${IN_JSON_ARRAY} AND NOT finishes_field AND counted_acres > 0`,
    [JSON.stringify(jobIds)],
  );
}
