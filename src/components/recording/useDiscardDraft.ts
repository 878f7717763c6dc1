import { getRoleVocabulary } from '@swathline/domain';
import { useCurrentMember } from '../../context/SessionContext';
import { useUseCase } from '../../hooks/useUseCase';
import type { RecordDraft } from '../../repositories/recordDraftRepository';
import { discardRecordDraft } from '../../usecases/discardRecordDraft';
import { useConfirm } from '../ui';

/** The returned function asks first, and resolves true once the draft is gone. */
export function useDiscardDraft(draft: RecordDraft) {
  const confirm = useConfirm();
  const discard = useUseCase(discardRecordDraft);
  const { appliedParticiple } = getRoleVocabulary(useCurrentMember().role);
  const texts = draft.track
    ? {
        title: 'Started by mistake?',
        message: `No record is made, and this recording stops counting ${draft.prefill.subject.fieldName} as ${appliedParticiple}. The office keeps the track.`,
        confirmLabel: 'Mark as mistake',
      }
    : {
        title: 'Discard this draft?',
        message: 'What you entered and its photos are deleted.',
        confirmLabel: 'Discard',
      };
  return async () =>
    (await confirm({ ...texts, isDestructive: true })) &&
    (await discard.run(draft.id)).isSuccess;
}
