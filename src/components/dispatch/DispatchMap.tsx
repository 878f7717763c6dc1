import type { JobDetails } from '@swathline/domain';
import { useMemo } from 'react';
import { useSharedPositions } from '../../hooks/useSharedPositions';
import {
  buildDriverFeatures,
  buildRouteFeatures,
  computeFitBounds,
  MapView,
} from '../map';
import { buildDayScene, getStopTone } from '../routeMap/buildDayScene';
import { getStopId, type Route } from '../routeMap/listRoutes';
import type { DispatchRoute } from './dispatchRoutes';
import { FocusedJobCard } from './FocusedJobCard';
import type { DispatchDay } from './useDispatchDay';
import type { DispatchSelection } from './useDispatchSelection';

function createMapRoute(
  jobs: JobDetails[],
  title = '',
  isEarlier = false,
): Route {
  const stops = jobs.flatMap(details =>
    details.stops.map(stop => ({
      ...stop,
      ...(isEarlier && { stopNumber: undefined }),
      id: getStopId(details.job.id, stop.field.id),
      details,
      routeTitle: title,
    })),
  );
  return { title, isEarlier, stops };
}

/** Nobody flies the unassigned jobs in order, so no line joins them. */
function listMapRoutes(routes: readonly DispatchRoute[]): Route[] {
  return routes.flatMap(({ assigneeId, name, jobs, earlierJobs }) => [
    ...(assigneeId
      ? [createMapRoute(jobs, routes.length > 1 ? name : '')]
      : jobs.map(details => createMapRoute([details]))),
    ...earlierJobs.map(details => createMapRoute([details], '', true)),
  ]);
}

interface DispatchMapProps {
  day: DispatchDay;
  selection: DispatchSelection;
}

export function DispatchMap({ day, selection }: DispatchMapProps) {
  const { shownRoutes, listedJobs } = day;
  const { focusedJob, checkedJobs } = selection;
  const { drivers, serverTimeMs } = useSharedPositions();
  const mapRoutes = useMemo(() => listMapRoutes(shownRoutes), [shownRoutes]);
  const dayFeatures = useMemo(
    () => buildDayScene(mapRoutes, undefined),
    [mapRoutes],
  );
  const fitBounds = useMemo(() => {
    const fields = listedJobs.flatMap(details => details.fields);
    return fields.length > 0 ? computeFitBounds(fields) : null;
  }, [listedJobs]);
  const selectedFeatures = mapRoutes
    .flatMap(route => route.stops)
    .filter(
      ({ details }) => details === focusedJob || checkedJobs.includes(details),
    )
    .map(stop =>
      buildRouteFeatures([{ ...stop, tone: getStopTone(stop) }], stop.id),
    );

  function pressMatchingJob(isMatch: (details: JobDetails) => boolean) {
    const details = day.routeJobs.find(isMatch) ?? listedJobs.find(isMatch);
    if (details) {
      selection.pressJob(details);
    } else {
      selection.clearFocus();
    }
  }

  return (
    <MapView
      features={[
        dayFeatures,
        ...selectedFeatures,
        buildDriverFeatures(drivers, serverTimeMs),
      ]}
      fitBounds={fitBounds}
      fitKey={`${day.query.data?.date} ${day.selectedRoute?.id}`}
      fitLabel="Show the day"
      operationLayer={{}}
      footer={
        focusedJob && (
          <FocusedJobCard details={focusedJob} actions={selection.actions} />
        )
      }
      onPress={(_point, fieldId) =>
        pressMatchingJob(({ job }) => job.fieldIds.some(id => id === fieldId))
      }
      onMarkerPress={target =>
        target.kind === 'stop' &&
        pressMatchingJob(({ job }) => target.id.startsWith(job.id))
      }
    />
  );
}
