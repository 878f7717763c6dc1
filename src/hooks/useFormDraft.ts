import { isEqual, pickBy } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useStore } from 'zustand';
import { useToast } from '../components/ui/overlays/ToastProvider';
import { useMemberServices } from '../context/SessionContext';
import { findDraft, type DraftKind } from '../repositories/draftRepository';
import { DraftWriter } from '../services/DraftWriter';
import { useLeaveGuard } from './useLeaveGuard';

/** By default holds only the changed values, so a restored draft does not undo what synced to the others meanwhile. */
const FORM_DRAFT: DraftKind<FieldValues> = {
  name: 'formDraft',
  schema: z.record(z.string(), z.unknown()),
};

interface FormDraftOptions {
  /** "all" is for a new row whose initial values depend on where the form was opened. */
  storedValues?: 'changed' | 'all';
  /** Runs after the member's discarded draft is deleted. */
  onDiscard?(): Promise<void>;
}

/**
 * Autosaves a form of JSON values, restores it when the form next opens with the same `draftKey`,
 * and asks before leaving with unsaved changes. After a save, await `closeDraft`, then navigate.
 */
export function useFormDraft<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  draftKey: string,
  { storedValues = 'changed', onDiscard }: FormDraftOptions = {},
) {
  const { getValues, reset, subscribe } = form;
  const { database, adapters } = useMemberServices();
  const { errorLog } = adapters;
  const showToast = useToast();
  const [initialValues] = useState<FieldValues>(
    form.formState.defaultValues ?? {},
  );
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const writer = useMemo(
    () => new DraftWriter({ database, errorLog }, FORM_DRAFT, draftKey),
    [database, errorLog, draftKey],
  );

  useEffect(() => {
    let isMounted = true;
    let isRestored = false;
    const getChanges = () =>
      pickBy<FieldValues>(
        getValues(),
        (value, name) => !isEqual(value, initialValues[name]),
      );

    function saveChanges() {
      const changes = getChanges();
      const hasChanges = Object.keys(changes).length > 0;
      setHasUnsavedChanges(hasChanges);
      if (isRestored) {
        const values = storedValues === 'all' ? getValues() : changes;
        void writer.writeValue(hasChanges ? values : undefined);
      }
    }

    function restoreChanges(storedChanges: FieldValues | void) {
      if (!isMounted) {
        return;
      }
      if (storedChanges) {
        reset(
          { ...getValues(), ...storedChanges, ...getChanges() },
          { keepDefaultValues: true },
        );
        showToast({ message: 'Your unsaved changes are back.' });
      }
      isRestored = true;
      saveChanges();
    }

    void findDraft(database, FORM_DRAFT, draftKey)
      .catch(error =>
        errorLog.logError(`draft read failed: key=${draftKey}`, error),
      )
      .then(restoreChanges);
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: saveChanges,
    });
    return () => {
      isMounted = false;
      unsubscribe();
    };
  }, [
    database,
    draftKey,
    errorLog,
    getValues,
    initialValues,
    reset,
    showToast,
    storedValues,
    subscribe,
    writer,
  ]);

  const liftGuard = useLeaveGuard(hasUnsavedChanges, () =>
    writer
      .closeDraft()
      .then(onDiscard)
      .catch(error =>
        errorLog.logError(`onDiscard failed: key=${draftKey}`, error),
      ),
  );

  return {
    hasUnsavedChanges,
    draftStatus: useStore(writer.statusStore),
    closeDraft() {
      liftGuard();
      return writer.closeDraft();
    },
  };
}
