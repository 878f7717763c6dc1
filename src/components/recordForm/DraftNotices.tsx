import { getFinishedFieldIds } from '@swathline/domain';
import { useJobDetails } from '../../hooks/useJobDetails';
import type { OpenedRecordDraft } from '../../usecases/openRecordDraft';
import { useLostAssignment } from '../recording/useLostAssignment';
import { NoticeBanner } from '../ui';

export function DraftNotices({ draft, sharesField }: OpenedRecordDraft) {
  const lostAssignment = useLostAssignment(draft);
  const details = useJobDetails(draft.jobId).data;
  const isFieldFinished =
    details &&
    getFinishedFieldIds(
      details.job,
      details.records.filter(record => record.id !== draft.id),
    ).has(draft.fieldId);
  return (
    <>
      {lostAssignment !== null && (
        <NoticeBanner
          tone="warning"
          title={lostAssignment}
          message="Save what you applied anyway. The office will review it."
        />
      )}
      {isFieldFinished && (
        <NoticeBanner
          tone="warning"
          title="This field already has a record"
          message="Save this one only if it was a separate application."
        />
      )}
      {sharesField && (
        <NoticeBanner message="This field has more than one record to finish. Enter only the acres of this one." />
      )}
    </>
  );
}
