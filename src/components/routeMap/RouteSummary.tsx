import {
  getRoleVocabulary,
  isGroundRole,
  isStopFlown,
} from '@swathline/domain';
import { useSelectedDate } from '../../context/SelectedDateContext';
import { useCurrentMember } from '../../context/SessionContext';
import { useToday } from '../../hooks/useClock';
import { HandOffButton } from '../handoff/HandOffButton';
import { AppText, Button, Column, DaySwitcher, EqualColumns } from '../ui';
import { summarizeRoutes, type Route } from './listRoutes';
import type { RouteMapProps } from './useRouteMap';

/** Empty unless the day has one route with at least two stops left. */
function listRemainingFields(routes: readonly Route[]) {
  const dayRoutes = routes.filter(route => !route.isEarlier);
  const route =
    dayRoutes.length === 1
      ? dayRoutes[0]
      : dayRoutes.find(({ title }) => title === '');
  const stops = route?.stops.filter(stop => !isStopFlown(stop)) ?? [];
  return stops.length > 1 ? stops.map(stop => stop.field) : [];
}

export function RouteSummary({
  model,
  onShowList,
}: RouteMapProps & { onShowList?(): void }) {
  const [date, setDate] = useSelectedDate();
  const { role } = useCurrentMember();
  const { routes, stops, drivers, dayQuery } = model;
  const remainingFields = isGroundRole(role) ? [] : listRemainingFields(routes);
  const hasListButton = onShowList && stops.length + drivers.length > 0;
  const emptyText = dayQuery.data?.isDownloaded
    ? 'No stops. Tap any field to go there.'
    : 'Getting your jobs…';
  return (
    <Column gap="sm">
      <Column gap="xs">
        <DaySwitcher date={date} today={useToday()} onChange={setDate} />
        <AppText variant="detail" color="secondary" align="center">
          {summarizeRoutes(routes, getRoleVocabulary(role).distanceUnit) ||
            emptyText}
        </AppText>
      </Column>
      {(hasListButton || remainingFields.length > 0) && (
        <EqualColumns minColumnWidth={120}>
          {hasListButton && (
            <Button
              variant="outlined"
              icon={stops.length > 0 ? 'format-list-numbered' : 'truck-outline'}
              label={stops.length > 0 ? 'Stops' : 'Crew'}
              onPress={onShowList}
            />
          )}
          {remainingFields.length > 0 && (
            <HandOffButton stops={remainingFields} label="Hand off route" />
          )}
        </EqualColumns>
      )}
    </Column>
  );
}
