import { expect, test } from 'vitest';
import { buildBoundary } from '../../test/builders';
import { simulateTrack } from '../demo/simulateTrack';
import { SPRAY_PROFILES } from './planTrips';

// acres per hour = mph × swath ft / 8.25
test.each([
  { method: 'aerial', acresPerHour: (140 * 66) / 8.25 },
  { method: 'ground', acresPerHour: (14 * 120) / 8.25 },
] as const)(
  'planSprayTrip covers 160 ac to within 5 % for method=$method',
  ({ method, acresPerHour }) => {
    const points = simulateTrack(buildBoundary(160), SPRAY_PROFILES[method], 0);
    const sprayingHours = points.filter(point => point.spraying).length / 3600;
    expect((sprayingHours * acresPerHour) / 160).toBeCloseTo(1, 1);
  },
);
