import type { Job } from '@swathline/domain';
import { useSelectedDate } from '../../context/SelectedDateContext';
import {
  useCurrentMember,
  useMemberServices,
} from '../../context/SessionContext';
import { useToday } from '../../hooks/useClock';
import { useCoarseOwnPoint } from '../../hooks/useOwnPosition';
import { usePermission } from '../../hooks/usePermission';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { CockpitShareButton } from '../cockpit/CockpitShareButton';
import { JobChangeNotices } from '../job/JobChangeNotices';
import { DayTotalsButton } from '../loads/DayTotalsButton';
import { OfflineReadiness } from '../offlineMaps/OfflineReadiness';
import { PositionSharingSwitch } from '../positions/PositionSharingSwitch';
import { RecordsToFinish } from '../recordForm/RecordsToFinish';
import { AppText, Button, CardList, DaySwitcher } from '../ui';
import { DayStats } from './DayStats';
import type { TodayRow } from './listTodayRows';
import { NextLoadsCard } from './NextLoadsCard';
import { ProfileSetupButton } from './ProfileSetupButton';
import { NO_JOBS_TEXT, TodayEmptyState } from './TodayEmptyState';
import { TodayJobCard } from './TodayJobCard';

interface TodayListProps {
  rows: readonly TodayRow[];
  isDownloaded: boolean;
  selectedJobId: string | undefined;
  onOpenJob(job: Job): void;
}

export function TodayList({
  rows,
  isDownloaded,
  selectedJobId,
  onOpenJob,
}: TodayListProps) {
  const { syncCoordinator } = useMemberServices();
  const ownPoint = useCoarseOwnPoint();
  return (
    <CardList
      items={rows}
      getKey={row => row.details.job.id}
      getGroupTitle={row => row.groupTitle}
      renderItem={({ details, isEarlier }) => (
        <TodayJobCard
          details={details}
          isEarlier={isEarlier}
          isSelected={details.job.id === selectedJobId}
          ownPoint={ownPoint}
          onOpen={onOpenJob}
        />
      )}
      header={<ListHeader rows={rows} />}
      footer={rows.length > 0 && <ListFooter rows={rows} />}
      emptyState={<TodayEmptyState isDownloaded={isDownloaded} />}
      onRefresh={() => syncCoordinator.syncNow()}
    />
  );
}

function ListHeader({ rows }: Pick<TodayListProps, 'rows'>) {
  const [date, setDate] = useSelectedDate();
  const isDriver = useCurrentMember().role === 'driver';
  const dayRows = rows.filter(row => !row.isEarlier);
  const hasRows = rows.length > 0;
  return (
    <>
      <DaySwitcher date={date} today={useToday()} onChange={setDate} />
      <JobChangeNotices />
      <DayStats jobs={dayRows.map(row => row.details)} />
      <RecordsToFinish />
      {isDriver && hasRows && (
        <NextLoadsCard date={date} jobs={rows.map(row => row.details)} />
      )}
      {isDriver && <PositionSharingSwitch />}
      {hasRows && <OfflineReadiness />}
      <ProfileSetupButton />
      {hasRows && dayRows.length === 0 && (
        <AppText color="muted" align="center">
          {NO_JOBS_TEXT}
        </AppText>
      )}
    </>
  );
}

function ListFooter({ rows }: Pick<TodayListProps, 'rows'>) {
  const isDriver = useCurrentMember().role === 'driver';
  const [date] = useSelectedDate();
  const navigation = useAppNavigation();
  const { status, ensurePermission } = usePermission('location');
  return (
    <>
      <Button
        variant="outlined"
        icon="map-marker-path"
        label="Route map"
        onPress={() => navigation.navigate('Tabs', { screen: 'Map' })}
      />
      {!isDriver && <DayTotalsButton date={date} />}
      {!isDriver && <CockpitShareButton jobs={rows.map(row => row.details)} />}
      {status !== null && status !== 'granted' && (
        <Button
          variant="text"
          icon="navigation-variant-outline"
          label="Show distances from me"
          onPress={ensurePermission}
        />
      )}
    </>
  );
}
