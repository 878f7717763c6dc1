import type { RecordDraft } from '../../repositories/recordDraftRepository';
import { useConfirm } from '../ui';

/** The returned function asks before the action named `confirmLabel` closes the recording of `draft`. */
export function useConfirmStop() {
  const confirm = useConfirm();
  return (draft: RecordDraft, confirmLabel: string) =>
    confirm({
      title: `Stop recording ${draft.prefill.subject.fieldName}?`,
      message: 'Its track is kept, and its record waits for you on Today.',
      confirmLabel,
      cancelLabel: 'Keep recording',
    });
}
