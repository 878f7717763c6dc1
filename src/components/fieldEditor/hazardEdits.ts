import {
  computeBounds,
  getBoundsCenter,
  type Hazard,
  type LonLat,
} from '@swathline/domain';
import { pick } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import type { HazardEdit } from '../../usecases/saveField';

export function createHazardEdit(point: LonLat): HazardEdit {
  return {
    id: createUuid(),
    type: 'tower',
    point,
    note: '',
    heightFt: null,
    lineGeometry: null,
    isRemoved: false,
  };
}

export function beginHazardEdit(hazard: Hazard): HazardEdit {
  return {
    ...pick(hazard, [
      'id',
      'type',
      'point',
      'note',
      'heightFt',
      'lineGeometry',
    ]),
    openedVersion: pick(hazard, ['version', 'versionItemId']),
    isRemoved: false,
  };
}

/** Replaces the edit with the same id. Removing a hazard that was never saved leaves no edit. */
export function putHazardEdit(
  edits: readonly HazardEdit[],
  edit: HazardEdit,
): HazardEdit[] {
  const otherEdits = edits.filter(({ id }) => id !== edit.id);
  return edit.isRemoved && !edit.openedVersion
    ? otherEdits
    : [...otherEdits, edit];
}

/** Only a power line keeps its `lineGeometry`. */
export function applyHazardDetails(
  hazard: HazardEdit,
  details: Pick<HazardEdit, 'type' | 'note' | 'heightFt'>,
): HazardEdit {
  return {
    ...hazard,
    ...details,
    lineGeometry: details.type === 'powerline' ? hazard.lineGeometry : null,
  };
}

/** The marker moves to the middle of the first span, where it covers no pole's handle. */
function setPoles(hazard: HazardEdit, coordinates: LonLat[]): HazardEdit {
  return {
    ...hazard,
    point: getBoundsCenter(computeBounds(coordinates.slice(0, 2))),
    lineGeometry: { type: 'LineString', coordinates },
  };
}

const listPoles = (hazard: HazardEdit) =>
  hazard.lineGeometry?.coordinates ?? [hazard.point];

export function addPole(hazard: HazardEdit, point: LonLat): HazardEdit {
  return setPoles(hazard, [...listPoles(hazard), point]);
}

export function movePole(
  hazard: HazardEdit,
  poleIndex: number,
  point: LonLat,
): HazardEdit {
  return setPoles(
    hazard,
    listPoles(hazard).map((pole, index) =>
      index === poleIndex ? point : pole,
    ),
  );
}
