import { expect, it } from 'vitest';
import { buildHazard } from '../../../test/builders';
import {
  addPole,
  applyHazardDetails,
  beginHazardEdit,
  createHazardEdit,
  movePole,
  putHazardEdit,
} from './hazardEdits';

it('draws a power line from its first point, and drops the line with the type', () => {
  const details = { type: 'powerline', note: '', heightFt: 40 } as const;
  const line = addPole(addPole(createHazardEdit([1, 1]), [3, 1]), [3, 3]);
  expect(applyHazardDetails(movePole(line, 1, [5, 1]), details)).toMatchObject({
    point: [3, 1],
    lineGeometry: {
      coordinates: [
        [1, 1],
        [5, 1],
        [3, 3],
      ],
    },
  });
  expect(
    applyHazardDetails(line, { ...details, type: 'tower' }).lineGeometry,
  ).toBeNull();
});

it('keeps a removal only for a stored hazard', () => {
  const added = createHazardEdit([1, 1]);
  const stored = beginHazardEdit(buildHazard());
  const edits = [added, stored]
    .map(edit => ({ ...edit, isRemoved: true }))
    .reduce(putHazardEdit, [added, stored]);
  expect(edits).toEqual([{ ...stored, isRemoved: true }]);
});
