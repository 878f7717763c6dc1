import {
  computeItemsLengthNm,
  formatDistance,
  formatNumber,
} from '@swathline/domain';
import { sumBy } from 'es-toolkit';
import { StatTiles } from '../ui';
import type { DispatchDay } from './useDispatchDay';

export function RouteStats({ shownRoutes, routeJobs }: DispatchDay) {
  const routes = shownRoutes.filter(route => route.jobs.length > 0);
  const unit = routes.every(route => route.distanceUnit === 'mi') ? 'mi' : 'NM';
  return routes.length === 0 ? null : (
    <StatTiles
      stats={[
        {
          label: 'Acres',
          value: formatNumber(sumBy(routeJobs, details => details.acres)),
          tone: 'primary',
        },
        {
          label: 'Loads',
          value: formatNumber(
            sumBy(routeJobs, ({ loadPlan }) => loadPlan.loads.length),
          ),
          tone: 'info',
        },
        {
          label: `${routes.length > 1 ? 'Routes' : 'Route'}, ${unit}`,
          value: formatDistance(
            sumBy(routes, route => computeItemsLengthNm(route.jobs)),
            unit,
          ).replace(` ${unit}`, ''),
          tone: 'success',
        },
      ]}
    />
  );
}
