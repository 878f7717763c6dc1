import {
  canChangeHazard,
  formatTypedNumber,
  isDispatcher,
} from '@swathline/domain';
import { useMemo, useState } from 'react';
import { useCurrentMember } from '../../context/SessionContext';
import { useLocale } from '../../hooks/useLocale';
import { useRow } from '../../hooks/useRow';
import type { HazardEdit } from '../../usecases/saveField';
import type { CornerIndex } from '../map';
import type { FieldForm } from './fieldForm';
import { beginHazardEdit } from './hazardEdits';
import type { Outline } from './outline';
import { useDrawing } from './useDrawing';
import { validateOutline } from './validateOutline';

export type EditorTool = 'corners' | 'pivot' | 'cutout' | 'hazard';

interface EditorMode {
  tool: EditorTool;
  corner?: CornerIndex;
  hazardId?: string;
}

/** The hazard as edited so far, else as stored. It can belong to any field. */
function useSelectedHazard(
  hazardId: string | undefined,
  hazardEdits: readonly HazardEdit[],
) {
  const member = useCurrentMember();
  const { data: storedHazard } = useRow('hazard', hazardId);
  const edit = hazardEdits.find(({ id }) => id === hazardId);
  if (edit) {
    return edit.isRemoved ? null : { hazard: edit, canChange: true };
  }
  return storedHazard && !storedHazard.deleted
    ? {
        hazard: beginHazardEdit(storedHazard),
        canChange: canChangeHazard(storedHazard, member),
      }
    : null;
}

/** The drawing, the active tool and the selection. */
export function useFieldEditor(form: FieldForm, initialTool: EditorTool) {
  const locale = useLocale();
  const drawing = useDrawing(form);
  const { outline, hazardEdits } = drawing;
  const canEditField =
    isDispatcher(useCurrentMember()) || !outline.openedVersion;
  const [mode, setMode] = useState<EditorMode>({ tool: initialTool });
  const validation = useMemo(() => validateOutline(outline), [outline]);
  const hasTriedSave = form.formState.submitCount > 0;
  const isProblemShown =
    !validation.isValid &&
    (hasTriedSave || validation.problem !== 'too_few_vertices');

  return {
    ...drawing,
    canEditField,
    validation,
    hasTriedSave,
    /** A ring with too few corners is no problem while it is being drawn. */
    problem: isProblemShown ? validation : null,
    tool: canEditField ? mode.tool : 'hazard',
    selectedCorner: mode.corner,
    selectedHazard: useSelectedHazard(mode.hazardId, hazardEdits),
    selectTool: (tool: EditorTool) => setMode({ tool }),
    selectCorner: (corner?: CornerIndex) =>
      setMode({ tool: mode.tool, corner }),
    selectHazard: (hazardId?: string) => setMode({ tool: 'hazard', hazardId }),
    editOutline(update: (outline: Outline) => Outline): void {
      setMode({ tool: mode.tool });
      drawing.editOutline(update);
    },
    undoChange(): void {
      setMode({ ...mode, corner: undefined });
      drawing.undoChange();
    },
    openHazardSheet(hazard: HazardEdit): void {
      form.setValue('hazardDetails', {
        type: hazard.type,
        note: hazard.note,
        heightFt: formatTypedNumber(hazard.heightFt, locale),
      });
      form.setValue('openHazard', hazard);
    },
  };
}

export type FieldEditor = ReturnType<typeof useFieldEditor>;
