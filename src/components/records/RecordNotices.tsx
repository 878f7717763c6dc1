import { describeVoidOutcome, isDispatcher } from '@swathline/domain';
import { useCurrentMember } from '../../context/SessionContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { RecordDetails } from '../../repositories/recordRepository';
import { AppText, Button, NoticeBanner, SectionCard } from '../ui';

interface RecordNoticesProps {
  details: RecordDetails;
  onMarkReviewed(): void;
}

/** What must be read before the record: void, not sent, or in need of a dispatcher's review. */
export function RecordNotices({ details, onMarkReviewed }: RecordNoticesProps) {
  const { record, review, syncState } = details;
  const navigation = useAppNavigation();
  const canReview = isDispatcher(useCurrentMember());
  return (
    <>
      {record.voiding && (
        <NoticeBanner
          tone="danger"
          icon="cancel"
          title="This record is void"
          message={`${record.voiding.reason}\n${describeVoidOutcome(record)}`}
        />
      )}
      {syncState === 'failed' && (
        <NoticeBanner
          tone="danger"
          message="Part of this record has not reached the office. It is kept on this device."
          actionLabel="See why"
          onAction={() => navigation.navigate('SyncStatus')}
        />
      )}
      {canReview && review.needsAttention && (
        <SectionCard title="Needs attention" tone="warning" layout="content">
          {review.items.map(item => (
            <AppText key={item.kind}>{item.text}</AppText>
          ))}
          <Button
            variant="outlined"
            icon="check"
            label="Mark reviewed"
            onPress={onMarkReviewed}
          />
        </SectionCard>
      )}
    </>
  );
}
