import { useMemberServices } from '../../context/SessionContext';
import { useRow } from '../../hooks/useRow';
import type { JobFieldKey } from '../../repositories/recordDraftRepository';

/** Why the field is no longer the member's to apply, written for users; otherwise null. */
export function useLostAssignment({
  jobId,
  fieldId,
}: JobFieldKey): string | null {
  const { memberId } = useMemberServices();
  const job = useRow('job', jobId).data;
  if (job === undefined) {
    return null;
  }
  if (job === null || job.deleted) {
    return 'This job was removed';
  }
  if (job.cancelledAt !== null) {
    return 'This job was canceled';
  }
  if (job.assigneeId !== memberId) {
    return 'This job was given to someone else';
  }
  return job.fieldIds.includes(fieldId)
    ? null
    : 'This field was taken off the job';
}
