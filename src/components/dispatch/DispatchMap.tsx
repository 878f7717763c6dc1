import { getHazardRows, isStopFlown, type JobDetails } from '@swathline/domain';
import { useMemo } from 'react';
import { useSharedPositions } from '../../hooks/useSharedPositions';
import {
  buildBoundaryFeatures,
  buildDriverFeatures,
  buildHazardFeatures,
  buildRouteFeatures,
  computeFitBounds,
  MapView,
  mergeFeatures,
  type MapStop,
} from '../map';
import { JOB_STATUS_TONES } from '../ui';
import type { DispatchRoute } from './dispatchRoutes';
import { FocusedJobCard } from './FocusedJobCard';
import type { DispatchDay } from './useDispatchDay';
import type { DispatchSelection } from './useDispatchSelection';

function listMapStops({ job, stops }: JobDetails): MapStop[] {
  return stops.map((stop, index) => ({
    id: `${job.id}:${stop.field.id}`,
    field: stop.field,
    stopNumber: stop.stopNumber ?? index + 1,
    tone: JOB_STATUS_TONES[job.status],
    isCompleted: isStopFlown(stop),
  }));
}

/** Nobody flies the unassigned jobs in order, so they get no line. */
function buildAssigneeFeatures({ assigneeId, jobs }: DispatchRoute) {
  const { polylines = [], ...features } = buildRouteFeatures(
    jobs.flatMap(listMapStops),
  );
  return {
    ...features,
    polylines: assigneeId
      ? polylines.map(line => ({ ...line, id: `${line.id}:${assigneeId}` }))
      : [],
  };
}

function buildDayFeatures(routes: readonly DispatchRoute[]) {
  const jobs = routes.flatMap(route => route.jobs);
  return mergeFeatures([
    buildBoundaryFeatures(
      routes
        .flatMap(route => route.earlierJobs)
        .flatMap(details => details.fields),
    ),
    buildHazardFeatures(
      getHazardRows(jobs.flatMap(details => details.hazards)).hazards,
    ),
    ...routes.map(buildAssigneeFeatures),
  ]);
}

interface DispatchMapProps {
  day: DispatchDay;
  selection: DispatchSelection;
}

export function DispatchMap({ day, selection }: DispatchMapProps) {
  const { shownRoutes, listedJobs } = day;
  const { focusedJob, checkedJobs } = selection;
  const { positions, serverTimeMs } = useSharedPositions();
  const dayFeatures = useMemo(
    () => buildDayFeatures(shownRoutes),
    [shownRoutes],
  );
  const fitBounds = useMemo(() => {
    const fields = listedJobs.flatMap(details => details.fields);
    return fields.length > 0 ? computeFitBounds(fields) : null;
  }, [listedJobs]);
  const selectedFeatures = (focusedJob ? [focusedJob] : checkedJobs)
    .flatMap(listMapStops)
    .map(stop => buildRouteFeatures([stop], stop.id));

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
        buildDriverFeatures(positions, serverTimeMs),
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
