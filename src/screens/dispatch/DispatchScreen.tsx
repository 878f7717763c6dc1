import { formatCalendarDate } from '@swathline/domain';
import { useState } from 'react';
import {
  DayFooter,
  SelectionFooter,
} from '../../components/dispatch/DispatchFooter';
import { DispatchList } from '../../components/dispatch/DispatchList';
import { DispatchMap } from '../../components/dispatch/DispatchMap';
import { getJobIds } from '../../components/dispatch/dispatchRoutes';
import { useDispatchDay } from '../../components/dispatch/useDispatchDay';
import { useDispatchSelection } from '../../components/dispatch/useDispatchSelection';
import { SyncBadge } from '../../components/sync/SyncBadge';
import {
  Button,
  IconButton,
  QueryView,
  Screen,
  TwoPaneLayout,
} from '../../components/ui';
import { useOperation } from '../../context/SessionContext';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function DispatchScreen() {
  const navigation = useAppNavigation();
  const operation = useOperation();
  const isTablet = useIsTablet();
  const day = useDispatchDay();
  const selection = useDispatchSelection(day.listedJobs);
  const [prefersMap, setPrefersMap] = useState(false);
  const { isChecking, checkedJobs, setCheckedIds } = selection;
  const areAllChecked = checkedJobs.length === day.listedJobs.length;
  const showsMapOnly = prefersMap && !isTablet;
  const map = <DispatchMap day={day} selection={selection} />;

  const selectionProps = {
    title: `${checkedJobs.length} selected`,
    right: (
      <>
        <Button
          variant="text"
          label={areAllChecked ? 'None' : 'All'}
          accessibilityLabel={areAllChecked ? 'Select none' : 'Select all'}
          onPress={() =>
            setCheckedIds(areAllChecked ? [] : getJobIds(day.listedJobs))
          }
        />
        <Button
          variant="text"
          label="Done"
          onPress={() => setCheckedIds(null)}
        />
      </>
    ),
    footer: <SelectionFooter {...selection} />,
  };
  const dayProps = {
    title: 'Dispatch',
    subtitle: showsMapOnly
      ? `${formatCalendarDate(day.date)} · ${day.selectedRoute?.name ?? 'All'}`
      : operation.name,
    right: (
      <>
        <SyncBadge />
        <IconButton
          icon="flask-outline"
          label="Products"
          onPress={() => navigation.navigate('Products')}
        />
      </>
    ),
    footer: (
      <>
        {!isTablet && (
          <IconButton
            variant="outlined"
            size="large"
            icon={prefersMap ? 'format-list-numbered' : 'map-outline'}
            label={prefersMap ? 'Show the list' : 'Show the map'}
            onPress={() => setPrefersMap(!prefersMap)}
          />
        )}
        <DayFooter day={day} actions={selection.actions} />
      </>
    ),
  };

  return (
    <TwoPaneLayout
      primary={
        <Screen
          {...(isChecking ? selectionProps : dayProps)}
          isScrollable={false}
        >
          <QueryView query={day.query}>
            {() =>
              showsMapOnly ? (
                map
              ) : (
                <DispatchList day={day} selection={selection} />
              )
            }
          </QueryView>
        </Screen>
      }
      secondary={map}
    />
  );
}
