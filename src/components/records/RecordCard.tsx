import {
  formatAcres,
  formatDate,
  formatProductSummary,
  joinDetails,
  type ReviewItem,
} from '@swathline/domain';
import { memo } from 'react';
import type { RecordDetails } from '../../repositories/recordRepository';
import { FieldThumbnail, IconLabel, ListCard } from '../ui';
import { RecordSyncPill } from './RecordSyncPill';

const REVIEW_LABELS: Record<ReviewItem['kind'], string> = {
  duplicate: 'Second record',
  acresExceedField: 'Too many acres',
  jobCancelled: 'Job canceled',
  jobReassigned: 'Job reassigned',
  jobMissing: 'Job missing',
  neverAssigned: 'Not assigned',
  fieldNotOnJob: 'Not on the job',
  timesReversed: 'Check times',
  missingItems: 'Missing items',
  filesUploading: 'Uploading',
};

interface RecordCardProps {
  details: RecordDetails;
  /** Adds the applicator and what needs attention. */
  canReview: boolean;
  showsDate: boolean;
  isSelected: boolean;
  onOpen(recordId: string): void;
}

export const RecordCard = memo(
  ({ details, canReview, showsDate, isSelected, onOpen }: RecordCardProps) => {
    const { record, review, syncState } = details;
    const reviewItem = canReview && review.needsAttention && review.items[0];
    const validTone = reviewItem ? 'warning' : 'success';
    const tone = record.voiding ? 'neutral' : validTone;
    return (
      <ListCard
        tone={tone}
        title={record.fieldName}
        subtitle={`${formatAcres(record.acresApplied)} · ${formatProductSummary(record.productTotals)}`}
        caption={joinDetails([
          showsDate && formatDate(record.startAt, record.timezone, 'short'),
          record.customer,
          canReview && record.applicatorName,
        ])}
        leading={
          <FieldThumbnail
            field={{
              boundary: record.fieldBoundary,
              centroid: record.fieldCentroid,
            }}
            tone={tone}
          />
        }
        badge={<RecordSyncPill syncState={syncState} />}
        meta={
          record.voiding ? (
            <IconLabel
              icon="cancel"
              label="Void"
              color="danger"
              variant="captionStrong"
            />
          ) : (
            <>
              {record.isPartial && (
                <IconLabel icon="circle-half-full" label="Partial" />
              )}
              {record.revision > 1 && (
                <IconLabel icon="pencil-outline" label="Amended" />
              )}
              {reviewItem && (
                <IconLabel
                  icon="alert"
                  label={REVIEW_LABELS[reviewItem.kind]}
                  color="warning"
                  variant="captionStrong"
                />
              )}
            </>
          )
        }
        isSelected={isSelected}
        onPress={() => onOpen(record.id)}
      />
    );
  },
);
