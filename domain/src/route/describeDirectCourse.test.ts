import { expect, it } from 'vitest';
import { describeDirectCourse } from './describeDirectCourse';

// 0.1° of latitude at 40.75° N is 11,105 m.
it.each([
  [60, '3 min'],
  [2, '1 h 33 min'],
  [0.5, null],
])(
  'describeDirectCourse with speedMps=%s gives timeEnRouteText=%s',
  (speedMps, timeEnRouteText) => {
    expect(
      describeDirectCourse([-98.5, 40.7], [-98.5, 40.8], speedMps),
    ).toMatchObject({ text: '360°T · 6.0 NM', timeEnRouteText });
  },
);
