import { LIMITS, type LonLat } from '@swathline/domain';
import { isEqual } from 'es-toolkit';
import type { MarkerTarget } from '../map';
import { addPole, createHazardEdit, movePole } from './hazardEdits';
import {
  addCutoutCorner,
  addOuterCorner,
  addPivotPoint,
  hasOuterRing,
  insertCornerAfter,
  listPivotHandles,
  moveCorner,
  movePivotHandle,
} from './outline';
import type { FieldEditor } from './useFieldEditor';

/** The id of the marker at typed coordinates. Other handles are identified by their index. */
export const COORDINATE_PIN_ID = 'coordinates';

const OUTLINE_TOOLS = {
  corners: addOuterCorner,
  pivot: addPivotPoint,
  cutout: addCutoutCorner,
};

function placeHazardPoint(editor: FieldEditor, point: LonLat): void {
  if (!editor.selectedHazard) {
    editor.openHazardSheet(createHazardEdit(point));
    return;
  }
  const { hazard, canChange } = editor.selectedHazard;
  const isLineFull =
    hazard.lineGeometry?.coordinates.length === LIMITS.hazardLineVertices;
  if (!canChange || isLineFull) {
    editor.selectHazard();
  } else if (hazard.type === 'powerline') {
    editor.putHazard(addPole(hazard, point));
  } else {
    editor.putHazard({ ...hazard, point });
    editor.selectHazard();
  }
}

export function handleMapPress(editor: FieldEditor, point: LonLat): void {
  const { tool, selectedCorner } = editor;
  if (tool === 'hazard') {
    placeHazardPoint(editor, point);
  } else if (selectedCorner) {
    editor.editOutline(outline => moveCorner(outline, selectedCorner, point));
  } else if (tool !== 'cutout' || hasOuterRing(editor.outline)) {
    editor.editOutline(outline => OUTLINE_TOOLS[tool](outline, point));
  }
}

/** A marker that the active tool does not edit passes the press to the map, at its own point. */
export function handleMarkerPress(
  editor: FieldEditor,
  target: MarkerTarget,
  point: LonLat,
): void {
  if (target.kind === 'corner') {
    editor.selectCorner(
      isEqual(target, editor.selectedCorner) ? undefined : target,
    );
  } else if (target.kind === 'midpoint') {
    editor.editOutline(outline => insertCornerAfter(outline, target, point));
  } else if (target.kind === 'hazard' && editor.tool === 'hazard') {
    editor.selectHazard(target.id);
  } else if (target.kind !== 'handle' || target.id === COORDINATE_PIN_ID) {
    handleMapPress(editor, point);
  }
}

export function handleMarkerDragEnd(
  editor: FieldEditor,
  target: MarkerTarget,
  point: LonLat,
): void {
  const hazard = editor.selectedHazard?.hazard;
  if (target.kind === 'corner') {
    editor.editOutline(outline => moveCorner(outline, target, point));
  } else if (target.kind === 'hazard' && hazard) {
    editor.putHazard({ ...hazard, point });
  } else if (target.kind === 'handle' && hazard) {
    editor.putHazard(movePole(hazard, Number(target.id), point));
  } else if (target.kind === 'handle') {
    const [handle] = listPivotHandles(editor.outline)[Number(target.id)]!;
    editor.editOutline(outline => movePivotHandle(outline, handle, point));
  }
}
