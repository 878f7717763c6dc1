import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { HazardEdit } from '../../usecases/saveField';
import type { FieldForm, FieldFormValues } from './fieldForm';
import { putHazardEdit } from './hazardEdits';
import type { Outline } from './outline';

const MAX_UNDO_COUNT = 100;

type DrawingChange = Partial<Pick<FieldFormValues, 'outline' | 'hazardEdits'>>;

/** The form's values that are edited on the map, with undo. */
export function useDrawing({ control, getValues, setValue }: FieldForm) {
  const [undoStack, setUndoStack] = useState<DrawingChange[]>([]);

  function writeChange({ outline, hazardEdits }: DrawingChange): void {
    if (outline) {
      setValue('outline', outline);
    }
    if (hazardEdits) {
      setValue('hazardEdits', hazardEdits);
    }
  }

  function applyChange(change: DrawingChange, inverse: DrawingChange): void {
    setUndoStack(stack => [...stack, inverse].slice(-MAX_UNDO_COUNT));
    writeChange(change);
  }

  return {
    outline: useWatch({ control, name: 'outline' }),
    hazardEdits: useWatch({ control, name: 'hazardEdits' }),
    canUndo: undoStack.length > 0,
    editOutline(update: (outline: Outline) => Outline): void {
      const outline = getValues('outline');
      applyChange({ outline: { ...outline, ...update(outline) } }, { outline });
    },
    putHazard(edit: HazardEdit): void {
      const hazardEdits = getValues('hazardEdits');
      applyChange(
        { hazardEdits: putHazardEdit(hazardEdits, edit) },
        { hazardEdits },
      );
    },
    undoChange(): void {
      writeChange(undoStack.at(-1) ?? {});
      setUndoStack(undoStack.slice(0, -1));
    },
  };
}
