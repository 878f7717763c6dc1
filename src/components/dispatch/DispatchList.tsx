import { useIsWindowShort } from '../../hooks/useIsWindowShort';
import { CockpitShareButton } from '../cockpit/CockpitShareButton';
import { DayTotalsButton } from '../loads/DayTotalsButton';
import { ReorderableList } from '../reorder/ReorderableList';
import { useUnsentChanges } from '../sync/useUnsentChanges';
import { EmptyState, ListHeading } from '../ui';
import { DispatchHeader } from './DispatchHeader';
import { DispatchJobCard } from './DispatchJobCard';
import type { DispatchRow } from './dispatchRoutes';
import { RouteHeading } from './RouteHeading';
import { RouteStats } from './RouteStats';
import type { DispatchDay } from './useDispatchDay';
import type { DispatchSelection } from './useDispatchSelection';

interface DispatchListProps {
  day: DispatchDay;
  selection: DispatchSelection;
}

export function DispatchList({ day, selection }: DispatchListProps) {
  const { isChecking, checkedJobs, focusedJob } = selection;
  const hasSentJobs = day.routeJobs.some(({ job }) => job.sentAt !== null);
  const isWindowShort = useIsWindowShort();
  const { data: changes = [] } = useUnsentChanges();

  function renderRow(row: DispatchRow) {
    if (row.kind === 'heading') {
      return row.route && !isChecking ? (
        <RouteHeading route={row.route} />
      ) : (
        <ListHeading title={row.title} />
      );
    }
    return (
      <DispatchJobCard
        details={row.details}
        route={row.route}
        unsentState={changes.find(change => change.entityId === row.key)?.state}
        isSelected={row.details === focusedJob}
        isChecked={isChecking ? checkedJobs.includes(row.details) : undefined}
        onPress={selection.pressJob}
        onLongPress={selection.toggleJob}
      />
    );
  }

  return (
    <ReorderableList
      rows={day.rows}
      renderRow={renderRow}
      header={
        <>
          <DispatchHeader day={day} selection={selection} />
          {!isWindowShort && <RouteStats {...day} />}
        </>
      }
      footer={
        <>
          {isWindowShort && <RouteStats {...day} />}
          {!isChecking && hasSentJobs && <DayTotalsButton date={day.date} />}
          {!isChecking && <CockpitShareButton jobs={day.routeJobs} />}
        </>
      }
      emptyState={
        day.query.data?.isDownloaded ? (
          <EmptyState
            icon="send-outline"
            title="Nothing planned for this day"
            message="Add a new job, or go to an earlier day and repeat one."
          />
        ) : (
          <EmptyState
            icon="cloud-download-outline"
            title="Jobs have not downloaded yet"
            message="They show here as soon as this device reaches the office."
          />
        )
      }
    />
  );
}
