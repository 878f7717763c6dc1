import {
  formatAcres,
  formatNumber,
  HAZARD_TYPE_LABELS,
  METERS_PER_FOOT,
} from '@swathline/domain';
import { compact } from 'es-toolkit';
import type { HazardEdit } from '../../usecases/saveField';
import { MAX_UNTHINNED_CORNER_COUNT, type CornerIndex } from '../map';
import type { ButtonProps } from '../ui';
import {
  closeRing,
  deleteCorner,
  deleteCutout,
  hasOuterRing,
  MIN_CORNER_COUNT,
  togglePivotSector,
} from './outline';
import type { FieldEditor } from './useFieldEditor';

const MOVE_HINT = 'To move it, tap the right spot, or hold and drag.';

interface EditorStatus {
  title?: string;
  hint: string;
  actions?: Pick<ButtonProps, 'label' | 'tone' | 'onPress'>[];
}

/** "Tower, 190 ft" */
export function formatHazardTitle({ type, heightFt }: HazardEdit): string {
  return compact([
    HAZARD_TYPE_LABELS[type],
    heightFt && `${formatNumber(heightFt)} ft`,
  ]).join(', ');
}

function describeSelectedCorner(
  { editOutline, selectCorner }: FieldEditor,
  corner: CornerIndex,
): EditorStatus {
  return {
    hint: MOVE_HINT,
    actions: compact([
      {
        label: 'Delete corner',
        tone: 'danger',
        onPress: () => editOutline(outline => deleteCorner(outline, corner)),
      },
      corner.ringIndex > 0 && {
        label: 'Delete cutout',
        tone: 'danger',
        onPress: () =>
          editOutline(outline => deleteCutout(outline, corner.ringIndex)),
      },
      { label: 'Done', onPress: () => selectCorner() },
    ]),
  };
}

function describeCornersTool({ outline }: FieldEditor): EditorStatus {
  if (!hasOuterRing(outline)) {
    return { hint: 'Tap each corner, in order around the field.' };
  }
  return outline.rings.some(ring => ring.length > MAX_UNTHINNED_CORNER_COUNT)
    ? { hint: 'Zoom in to reach every corner. Hold and drag to move one.' }
    : { hint: 'Hold and drag a corner, or tap it to move or delete.' };
}

function describePivotTool({
  outline,
  editOutline,
}: FieldEditor): EditorStatus {
  const { pivot } = outline;
  if (!pivot?.radiusM) {
    const step = pivot ? 'Now tap its outer edge.' : 'Tap the pivot’s center.';
    return {
      hint: hasOuterRing(outline) ? `${step} It replaces this boundary.` : step,
    };
  }
  return {
    hint: `Radius ${formatNumber(pivot.radiusM / METERS_PER_FOOT)} ft. Hold and drag a handle.`,
    actions: [
      {
        label: pivot.endBearingDeg === null ? 'Part circle' : 'Full circle',
        onPress: () => editOutline(togglePivotSector),
      },
    ],
  };
}

function describeCutoutTool({
  outline,
  editOutline,
}: FieldEditor): EditorStatus {
  if (!hasOuterRing(outline)) {
    return { hint: 'Draw the boundary first, with Corners or Pivot.' };
  }
  const { rings, openRingIndex } = outline;
  const cornerCount = openRingIndex ? rings[openRingIndex]!.length : 0;
  return {
    hint: 'Tap around an area to leave out.',
    actions:
      cornerCount >= MIN_CORNER_COUNT
        ? [{ label: 'Finish cutout', onPress: () => editOutline(closeRing) }]
        : [],
  };
}

function describeHazardTool(editor: FieldEditor): EditorStatus {
  if (!editor.selectedHazard) {
    return { hint: 'Tap where the hazard is, or tap one to change it.' };
  }
  const { hazard, canChange } = editor.selectedHazard;
  const title = formatHazardTitle(hazard);
  const doneAction = { label: 'Done', onPress: () => editor.selectHazard() };
  if (!canChange) {
    return {
      title,
      hint: 'Only a dispatcher or whoever added it can change it.',
      actions: [doneAction],
    };
  }
  return {
    title,
    hint:
      hazard.type === 'powerline'
        ? 'Tap the map at each pole to draw the line.'
        : MOVE_HINT,
    actions: [
      {
        label: 'Remove',
        tone: 'danger',
        onPress: () => editor.putHazard({ ...hazard, isRemoved: true }),
      },
      { label: 'Edit', onPress: () => editor.openHazardSheet(hazard) },
      doneAction,
    ],
  };
}

const TOOL_DESCRIBERS = {
  corners: describeCornersTool,
  pivot: describePivotTool,
  cutout: describeCutoutTool,
  hazard: describeHazardTool,
};

/** The live acres, the next step, and the actions on the selection. */
export function describeEditorStatus(editor: FieldEditor): EditorStatus {
  const { validation, selectedCorner, tool } = editor;
  return {
    title: validation.isValid ? formatAcres(validation.acres) : undefined,
    ...(selectedCorner
      ? describeSelectedCorner(editor, selectedCorner)
      : TOOL_DESCRIBERS[tool](editor)),
  };
}
