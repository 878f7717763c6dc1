import {
  ACRE_TOLERANCE_RATIO,
  getOwnReviewItems,
  type ApplicationRecord,
} from '@swathline/domain';
import type { SqlValue } from '../device';
import { normalizeSearchText } from './searchKeys';

/** The queryable columns of `records`. */
export const RECORD_COLUMNS: Record<
  string,
  (record: ApplicationRecord) => SqlValue
> = {
  job_id: record => record.jobId,
  field_id: record => record.fieldId,
  completed_by: record => record.completedBy,
  start_at: record => record.startAt,
  end_at: record => record.endAt,
  customer: record => record.customer,
  search_text: record =>
    normalizeSearchText(
      [
        record.fieldName,
        record.customer,
        record.crop,
        record.applicatorName,
        ...record.productTotals.map(product => product.name),
      ].join(' '),
    ),
  product_ids: record =>
    record.productTotals.map(product => product.productId).join(),
  track_id: record => record.trackId,
  photo_ids: record => JSON.stringify(record.photoIds),
  is_unreviewed: ({ voiding, review, revision }) =>
    Number(!voiding && review?.revision !== revision),
  has_review_items: record => Number(getOwnReviewItems(record).length > 0),
  finishes_field: ({ voiding, isPartial, flags }) =>
    Number(!voiding && (!isPartial || flags.includes('fieldAlreadyFinished'))),
  counted_acres: record => (record.voiding ? 0 : record.acresApplied),
  max_field_acres: record => record.fieldAcres * ACRE_TOLERANCE_RATIO,
};
