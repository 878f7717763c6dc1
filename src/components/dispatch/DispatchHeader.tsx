import { formatCount } from '@swathline/domain';
import { sumBy } from 'es-toolkit';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { useLostEditsSheet } from '../sync/LostEditsSheet';
import { useUnsentChanges } from '../sync/useUnsentChanges';
import { Button, DaySwitcher, NoticeBanner, SegmentedControl } from '../ui';
import type { DispatchRoute } from './dispatchRoutes';
import type { DispatchDay } from './useDispatchDay';
import type { DispatchSelection } from './useDispatchSelection';

const ALL_ROUTES_ID = 'all';

interface DispatchHeaderProps {
  day: DispatchDay;
  selection: DispatchSelection;
}

export function DispatchHeader({ day, selection }: DispatchHeaderProps) {
  return (
    <>
      <DaySwitcher
        date={day.date}
        today={day.today}
        onChange={day.setDate}
        right={
          <Button
            variant="text"
            label="Select"
            disabled={selection.isChecking || day.listedJobs.length === 0}
            onPress={() => selection.setCheckedIds([])}
          />
        }
      />
      <LostEditsBanner />
      {day.routes.length > 1 && <RouteFilter {...day} />}
    </>
  );
}

function LostEditsBanner() {
  const showLostEdits = useLostEditsSheet();
  const { data: changes = [] } = useUnsentChanges();
  const lostEdits = changes.filter(
    ({ entity, canDiscard }) =>
      canDiscard && (entity === 'job' || entity === 'product'),
  );
  return lostEdits.length === 0 ? null : (
    <NoticeBanner
      tone="danger"
      message={`${formatCount(lostEdits.length, 'edit of yours was', 'edits of yours were')} not applied.`}
      actionLabel="Review"
      onAction={() => showLostEdits(lostEdits.map(change => change.id))}
    />
  );
}

const countJobs = (route: DispatchRoute) =>
  route.jobs.length + route.earlierJobs.length;

/** The first word of the name, unless another route shares it. */
function getShortName(route: DispatchRoute, routes: DispatchRoute[]): string {
  const getFirstWord = ({ name }: DispatchRoute) => name.replace(/\s.*/, '');
  const isShared = routes.some(
    other => other !== route && getFirstWord(other) === getFirstWord(route),
  );
  return isShared ? route.name : getFirstWord(route);
}

function RouteFilter({ routes, selectedRoute, setRouteId }: DispatchDay) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.filter}
      contentContainerStyle={styles.filterContent}
    >
      <SegmentedControl
        label="Assignee"
        options={[
          { value: ALL_ROUTES_ID, label: `All · ${sumBy(routes, countJobs)}` },
          ...routes.map(route => ({
            value: route.id,
            label: `${getShortName(route, routes)} · ${countJobs(route)}`,
          })),
        ]}
        value={selectedRoute?.id ?? ALL_ROUTES_ID}
        onChange={setRouteId}
        style={styles.segments}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  filter: { marginHorizontal: -SPACING.md },
  filterContent: { flexGrow: 1, paddingHorizontal: SPACING.md },
  segments: { flexGrow: 1 },
});
