import {
  getCurrentStop,
  isDispatcher,
  type Bounds,
  type Field,
  type JobDetails,
  type LonLat,
} from '@swathline/domain';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSelectedDate } from '../../context/SelectedDateContext';
import {
  useCurrentMember,
  useMemberServices,
} from '../../context/SessionContext';
import type { LocationFix } from '../../device';
import { useToday } from '../../hooks/useClock';
import { useDayJobs } from '../../hooks/useDayJobs';
import { useJobDetails } from '../../hooks/useJobDetails';
import { useRow } from '../../hooks/useRow';
import { useSharedPositions } from '../../hooks/useSharedPositions';
import type { TabParams } from '../../navigation/routeParams';
import { computeFitBounds } from '../map';
import { getStopId, listRoutes } from './listRoutes';

export interface MapItem {
  kind: 'stop' | 'field' | 'driver' | 'hazard' | 'obstacle';
  id: string;
}

type DirectToArea = Pick<Field, 'centroid'> & Partial<Pick<Field, 'boundary'>>;

interface DirectToTarget extends MapItem {
  kind: 'field' | 'driver';
}

/** What the camera frames. */
type MapFocus = 'route' | Bounds;

/** Of the direct-to line's length: room behind the user for its label. */
const LABEL_MARGIN_RATIO = 0.4;
/** A shorter window cannot show the map, the direct-to bar and a card together. */
const MIN_TWO_CARD_WINDOW_HEIGHT_PX = 700;

function getDirectToBounds(
  origin: LocationFix | null,
  { centroid, boundary }: DirectToArea,
): Bounds {
  const extrapolate = (value: number, destinationValue: number) =>
    value + (value - destinationValue) * LABEL_MARGIN_RATIO;
  const marginPoint: LonLat = origin
    ? [
        extrapolate(origin.lon, centroid[0]),
        extrapolate(origin.lat, centroid[1]),
      ]
    : centroid;
  return computeFitBounds(boundary ? [{ boundary }] : [], [
    centroid,
    marginPoint,
  ]);
}

function useRoutes(requestedJob: JobDetails | null | undefined) {
  const [date] = useSelectedDate();
  const today = useToday();
  const member = useCurrentMember();
  const dayQuery = useDayJobs(
    date,
    isDispatcher(member) ? 'operation' : 'member',
  );
  const day = dayQuery.data;
  const dayRoutes = useMemo(() => {
    const routes = day ? listRoutes(day, { member, today, requestedJob }) : [];
    return { routes, stops: routes.flatMap(route => route.stops) };
  }, [day, member, today, requestedJob]);
  return { ...dayRoutes, dayQuery };
}

/** The data and selection of the Map tab. Each new `params` object selects and frames its job or field. */
export function useRouteMap(params: TabParams['Map']) {
  const { locationWatcher } = useMemberServices();
  const { width, height } = useWindowDimensions();
  const [, setDate] = useSelectedDate();
  const { data: requestedJob } = useJobDetails(params?.jobId);
  const { data: requestedField } = useRow('field', params?.fieldId);
  const day = useRoutes(requestedJob);
  const crew = useSharedPositions();
  const [selection, select] = useState<MapItem | null>(null);
  const [directTo, setDirectTo] = useState<DirectToTarget | null>(null);
  const [camera, setCamera] = useState<{
    focus: MapFocus;
    requestCount: number;
  }>({ focus: 'route', requestCount: 0 });

  function setFocus(focus: MapFocus): void {
    setCamera(({ requestCount }) => ({
      focus,
      requestCount: requestCount + 1,
    }));
  }

  function revealField(
    field: Field,
    stopId: string | undefined,
    framedFields = [field],
  ): void {
    select(
      stopId ? { kind: 'stop', id: stopId } : { kind: 'field', id: field.id },
    );
    setFocus(computeFitBounds(framedFields));
  }

  const findFieldStop = (fieldId: string) =>
    day.stops.find(stop => stop.field.id === fieldId);

  const showRequestedItem = useEffectEvent(() => {
    const field =
      requestedField ?? (requestedJob && getCurrentStop(requestedJob)?.field);
    if (!field) {
      return;
    }
    const job = requestedJob?.job;
    const stopId = job?.fieldIds.includes(field.id)
      ? getStopId(job.id, field.id)
      : findFieldStop(field.id)?.id;
    if (job && !day.stops.some(stop => stop.id === stopId)) {
      setDate(job.date);
    }
    revealField(
      field,
      stopId,
      requestedField ? undefined : requestedJob?.fields,
    );
  });
  const shownDate = day.dayQuery.data?.date;
  const isLoaded = ![shownDate, requestedJob, requestedField].includes(
    undefined,
  );

  const leaveStaleFocus = useEffectEvent(() => {
    if (!day.stops.some(stop => stop.id === selection?.id)) {
      select(null);
      setFocus('route');
    }
  });
  useEffect(() => leaveStaleFocus(), [shownDate]);
  useEffect(() => {
    if (isLoaded) {
      showRequestedItem();
    }
  }, [params, isLoaded]);

  // A sync can take a stop off the route, and a driver can stop sharing.
  const isOnMap = ({ kind, id }: MapItem) =>
    (kind !== 'stop' || day.stops.some(stop => stop.id === id)) &&
    (kind !== 'driver' || crew.drivers.some(({ member }) => member.id === id));

  return {
    ...day,
    ...crew,
    selection: selection && isOnMap(selection) ? selection : null,
    select,
    directTo: directTo && isOnMap(directTo) ? directTo : null,
    camera,
    setFocus,
    revealField,
    findFieldStop,
    startDirectTo(target: DirectToTarget, area: DirectToArea): void {
      setDirectTo(target);
      setFocus(
        getDirectToBounds(locationWatcher.store.getState().latestFix, area),
      );
      if (width < height && height < MIN_TWO_CARD_WINDOW_HEIGHT_PX) {
        select(null);
      }
    },
    endDirectTo: () => setDirectTo(null),
  };
}

export interface RouteMapProps {
  model: ReturnType<typeof useRouteMap>;
}
