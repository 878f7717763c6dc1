import type { JobDetails, PlannedLoad } from '@swathline/domain';
import { useState } from 'react';
import {
  findDefaultLoad,
  resolveShownLoad,
  type LoadSelection,
} from './shownLoad';

/** The load whose recipe is on screen. Only the member moves it to another load. */
export function useLoadSelection(details: JobDetails, canMark: boolean) {
  const [selection, setSelection] = useState<LoadSelection>();
  const defaultLoad = selection ? undefined : findDefaultLoad(details);
  if (defaultLoad) {
    setSelection({ openedLoad: defaultLoad });
  }
  const shown =
    selection && resolveShownLoad(details.loadPlan.loads, selection);
  // A member who cannot mark loads is not mixing, and has no change to acknowledge.
  if (!canMark && shown && shown.recipeState !== 'current') {
    setSelection(undefined);
  }
  return {
    shown,
    /** Without `load`, opens the default load. */
    openLoad: (load?: PlannedLoad) =>
      setSelection(load && { openedLoad: load }),
    setKeepsOpenedRecipe: (keepsOpenedRecipe: boolean) =>
      setSelection(selection && { ...selection, keepsOpenedRecipe }),
  };
}

export type LoadSelectionControls = ReturnType<typeof useLoadSelection>;
