import { RefusalError } from '@swathline/domain';
import { findRowById, getRowById } from '../repositories/entityRepository';
import {
  isSameJobField,
  type JobFieldKey,
} from '../repositories/recordDraftRepository';
import { createRecordDraft } from '../services/recording/createRecordDraft';
import type { UseCaseContext } from './UseCaseContext';

async function assertJobIsRecordable(
  { database, memberId }: UseCaseContext,
  { jobId, fieldId }: JobFieldKey,
): Promise<void> {
  const job = await findRowById(database, 'job', jobId);
  if (job?.assigneeId !== memberId || !job.fieldIds.includes(fieldId)) {
    throw new RefusalError('forbidden', 'This field is not assigned to you.');
  }
  if (job.status === 'draft') {
    throw new RefusalError('job_not_sent');
  }
  if (job.status === 'cancelled') {
    throw new RefusalError('job_closed', 'This job was canceled.');
  }
}

/** Resumes the field's open recording, or closes any other and starts a new one. */
export async function startRecording(
  context: UseCaseContext,
  jobField: JobFieldKey,
): Promise<void> {
  const { database, locationWatcher, memberId, trackRecorder } = context;
  await locationWatcher.refreshPermission();
  if (locationWatcher.store.getState().permission !== 'granted') {
    throw new RefusalError('forbidden', 'Turn on precise location to record.');
  }
  const { recording } = trackRecorder;
  if (recording && isSameJobField(recording.draft, jobField)) {
    return trackRecorder.resumeRecording();
  }
  await assertJobIsRecordable(context, jobField);
  const { swathWidthFt } = await getRowById(database, 'member', memberId);
  await trackRecorder.openRecording(
    await database.runTransaction(transaction =>
      createRecordDraft(transaction, context, jobField),
    ),
    swathWidthFt,
  );
}
