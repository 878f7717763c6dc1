import { describe, expect, it } from 'vitest';
import type { LonLat } from '../model';
import { proposeRouteOrder } from './proposeRouteOrder';

/** At 45° N one minute of latitude is 1.000 NM. */
const getPoint = (northNm: number): LonLat => [-98, 45 + northNm / 60];

function buildItem(id: string, northOffsetsNm: number[], mixKey = '') {
  const fields = northOffsetsNm.map(offsetNm => ({
    centroid: getPoint(offsetNm),
  }));
  return { id, fields, mixKey, status: 'sent' as const };
}

function proposeOrder(...items: ReturnType<typeof buildItem>[]) {
  const proposal = proposeRouteOrder(getPoint(0), items);
  return {
    outcome: proposal.outcome,
    order: proposal.items.map(item => item.id).join(''),
    lengthsNm: [proposal.previousLengthNm, proposal.lengthNm].map(Math.round),
  };
}

describe('proposeRouteOrder', () => {
  it('measures through every field, and leaves a job without fields at its index', () => {
    expect(
      proposeOrder(
        buildItem('a', [8, 10]),
        buildItem('b', []),
        buildItem('c', [2]),
      ),
    ).toEqual({ outcome: 'shorter', order: 'cba', lengthsNm: [18, 10] });
  });

  it('keeps the order when the mean points favor one whose flown route is longer', () => {
    expect(
      proposeOrder(buildItem('a', [1, 9, 9, 9]), buildItem('b', [6])),
    ).toEqual({ outcome: 'unchanged', order: 'ab', lengthsNm: [12, 12] });
  });

  it('does not call a route shorter when joining a mix lengthens it', () => {
    expect(
      proposeOrder(
        buildItem('a', [1], 'x'),
        buildItem('b', [5], 'y'),
        buildItem('c', [6], 'x'),
      ),
    ).toEqual({ outcome: 'groupsMixes', order: 'acb', lengthsNm: [6, 7] });
  });
});
