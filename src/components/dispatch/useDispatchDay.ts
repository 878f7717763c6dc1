import { useMemo, useState } from 'react';
import { useToday } from '../../hooks/useClock';
import { useDayJobs } from '../../hooks/useDayJobs';
import { groupRoutes, listDispatchRows } from './dispatchRoutes';

/** The date and the assignee filter. The date is Dispatch's own, so planning tomorrow leaves Today alone. */
export function useDispatchDay() {
  const today = useToday();
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const [routeId, setRouteId] = useState<string>();
  const date = pickedDate ?? today;
  const query = useDayJobs(date, 'operation');
  const { data } = query;
  const content = useMemo(() => {
    const routes = data ? groupRoutes(data) : [];
    const selectedRoute = routes.find(route => route.id === routeId);
    const shownRoutes = selectedRoute ? [selectedRoute] : routes;
    const rows = listDispatchRows(shownRoutes);
    return {
      routes,
      selectedRoute,
      shownRoutes,
      rows,
      listedJobs: rows.flatMap(row => (row.kind === 'job' ? row.details : [])),
      routeJobs: shownRoutes.flatMap(route => route.jobs),
    };
  }, [data, routeId]);
  return {
    ...content,
    query,
    date,
    today,
    setRouteId,
    setDate: (newDate: string) =>
      setPickedDate(newDate === today ? null : newDate),
  };
}

export type DispatchDay = ReturnType<typeof useDispatchDay>;
