import { getHazardRows, isStopFlown } from '@swathline/domain';
import type { Tone } from '../../theme';
import {
  buildHazardFeatures,
  buildObstacleFeatures,
  buildRouteFeatures,
  mergeFeatures,
  shortenName,
  type MapFeatures,
} from '../map';
import { JOB_STATUS_TONES } from '../ui';
import type { Route, RouteStop } from './listRoutes';

export function getStopTone(stop: RouteStop): Tone {
  return isStopFlown(stop)
    ? 'success'
    : JOB_STATUS_TONES[stop.details.job.status];
}

function buildStopFeatures(
  { title, isEarlier, stops }: Route,
  selectedId: string | undefined,
): MapFeatures {
  const isNamed = title !== '' && !isEarlier;
  return buildRouteFeatures(
    stops.map((stop, index) => ({
      ...stop,
      isCompleted: isStopFlown(stop),
      tone: getStopTone(stop),
      caption:
        isNamed && index === 0
          ? shortenName(stop.details.assignee?.name ?? title)
          : undefined,
    })),
    selectedId,
  );
}

/** Stops are drawn over hazards, and the first route over the others. */
export function buildDayScene(
  routes: readonly Route[],
  selectedId: string | undefined,
): MapFeatures {
  const { hazards, obstacles } = getHazardRows(
    routes.flatMap(route => route.stops.flatMap(stop => stop.hazards)),
  );
  return mergeFeatures([
    buildObstacleFeatures(obstacles),
    buildHazardFeatures(hazards, selectedId),
    ...routes.map(route => buildStopFeatures(route, selectedId)).reverse(),
  ]);
}
