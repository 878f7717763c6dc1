import type { JobFieldKey } from '../../repositories/recordDraftRepository';
import { JobChangeNotices } from '../job/JobChangeNotices';
import { NoticeBanner } from '../ui';
import { useLostAssignment } from './useLostAssignment';

export function RecordedJobNotice({ jobField }: { jobField: JobFieldKey }) {
  const lostAssignment = useLostAssignment(jobField);
  return lostAssignment === null ? (
    <JobChangeNotices jobId={jobField.jobId} />
  ) : (
    <NoticeBanner
      isFloating
      tone="danger"
      title={lostAssignment}
      message="Stop spraying. You can still save a record of what you applied."
    />
  );
}
