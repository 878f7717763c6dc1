import type { LonLat } from '@swathline/domain';
import { useState } from 'react';
import { useCoarseOwnPoint } from '../../hooks/useOwnPosition';
import { usePermission } from '../../hooks/usePermission';
import { usePreference } from '../../hooks/usePreference';

export const START_OPTIONS = [
  { value: 'anyStop', label: 'Any stop' },
  { value: 'ownPosition', label: 'My position' },
  { value: 'mapPoint', label: 'Map point' },
] as const;
type StartKind = (typeof START_OPTIONS)[number]['value'];

/** The point tapped on the map, usually the airstrip, is kept for the next route. */
export function useRouteStart() {
  const [mapPoint, setMapPoint] = usePreference('routeStartPoint');
  const [startKind, setStartKind] = useState<StartKind>(
    mapPoint ? 'mapPoint' : 'anyStop',
  );
  const { ensurePermission } = usePermission('location');
  const ownPosition = useCoarseOwnPoint();
  const hints: Record<StartKind, string> = {
    anyStop: 'Start from the best stop, or tap the map.',
    ownPosition: ownPosition
      ? 'Starts where you are now.'
      : 'Waiting for your position.',
    mapPoint: mapPoint
      ? 'Starts at the flag. Tap the map to move it.'
      : 'Tap the map where the route starts.',
  };
  return {
    startKind,
    start: { anyStop: null, ownPosition, mapPoint }[startKind],
    hint: hints[startKind],
    async chooseKind(kind: StartKind) {
      if (kind !== 'ownPosition' || (await ensurePermission())) {
        setStartKind(kind);
      }
    },
    choosePoint(point: LonLat) {
      setStartKind('mapPoint');
      void setMapPoint(point);
    },
  };
}
