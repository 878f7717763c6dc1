import type { OpenedRecordDraft } from '../../usecases/openRecordDraft';
import { useLostAssignment } from '../recording/useLostAssignment';
import { NoticeBanner } from '../ui';

export function DraftNotices({ draft, sharesField }: OpenedRecordDraft) {
  const lostAssignment = useLostAssignment(draft);
  return (
    <>
      {lostAssignment !== null && (
        <NoticeBanner
          tone="warning"
          title={lostAssignment}
          message="Save what you applied anyway. The office will review it."
        />
      )}
      {sharesField && (
        <NoticeBanner message="This field has more than one record to finish. Enter only the acres of this one." />
      )}
    </>
  );
}
