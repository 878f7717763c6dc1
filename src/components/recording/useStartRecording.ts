import { useMemberServices } from '../../context/SessionContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePermission } from '../../hooks/usePermission';
import {
  isSameJobField,
  type JobFieldKey,
} from '../../repositories/recordDraftRepository';
import { startRecording } from '../../usecases/startRecording';
import { useConfirmStop } from './useConfirmStop';

/** Obtains location permission, and asks before it closes another field's recording. */
export function useStartRecording() {
  const services = useMemberServices();
  const { ensurePermission } = usePermission('location');
  const confirmStop = useConfirmStop();

  async function confirmFieldChange(jobField: JobFieldKey) {
    const draft = services.trackRecorder.recording?.draft;
    return (
      !draft ||
      isSameJobField(draft, jobField) ||
      confirmStop(draft, 'Switch fields')
    );
  }

  return useAsyncAction(async (jobField: JobFieldKey) => {
    if ((await ensurePermission()) && (await confirmFieldChange(jobField))) {
      await startRecording(services, jobField);
    }
  });
}
