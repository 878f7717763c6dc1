import type { RecordFormValues } from '@swathline/domain';
import { cloneDeep, isEqual, pickBy } from 'es-toolkit';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useMemberServices } from '../../context/SessionContext';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLocale } from '../../hooks/useLocale';
import { RECORD_FORM_CHANGES } from '../../repositories/recordDraftRepository';
import { DraftWriter } from '../../services/DraftWriter';
import {
  getDraftFormDefaults,
  getDraftTimes,
} from '../../services/recording/draftFormDefaults';
import type { OpenedRecordDraft } from '../../usecases/openRecordDraft';
import { useRecordForm } from './useRecordForm';

/** A draft's form, autosaved on every change. Leaving keeps the draft, so it asks only after a failed write. */
export function useRecordDraftForm({
  draft,
  changes,
  sharesField,
}: OpenedRecordDraft) {
  const { adapters, database } = useMemberServices();
  const locale = useLocale();
  const [defaults] = useState(() =>
    getDraftFormDefaults(draft, { sharesField, locale }),
  );
  const [writer] = useState(
    () =>
      new DraftWriter({ ...adapters, database }, RECORD_FORM_CHANGES, draft.id),
  );
  const form = useRecordForm(draft.prefill, getDraftTimes(draft), {
    ...defaults,
    ...changes,
  });
  const { getValues, subscribe } = form;

  const writeChanges = useCallback(async () => {
    const latestChanges = pickBy<RecordFormValues>(
      cloneDeep(getValues()),
      (value, name) => !isEqual(value, defaults[name]),
    );
    const hasChanges = Object.keys(latestChanges).length > 0;
    await writer.writeValue(hasChanges ? latestChanges : undefined);
    return writer.statusStore.getState() !== 'failed';
  }, [defaults, getValues, writer]);

  useEffect(
    () => subscribe({ formState: { values: true }, callback: writeChanges }),
    [subscribe, writeChanges],
  );

  const writerStatus = useStore(writer.statusStore);
  const liftGuard = useLeaveGuard(writerStatus === 'failed');
  const wasStored = draft.track !== null || Object.keys(changes).length > 0;
  return {
    form,
    draftStatus: writerStatus === 'empty' && wasStored ? 'saved' : writerStatus,
    /** Resolves true once the current values are stored. */
    writeChanges,
    /** Call it after the draft is saved or discarded, before leaving. */
    closeDraft() {
      liftGuard();
      return writer.closeDraft();
    },
  };
}
