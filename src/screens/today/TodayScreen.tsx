import { JobDetailView } from '../../components/job/JobDetailView';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { listTodayRows } from '../../components/today/listTodayRows';
import { TodayList } from '../../components/today/TodayList';
import { useJobSelection } from '../../components/today/useJobSelection';
import {
  EmptyState,
  QueryView,
  Screen,
  TwoPaneLayout,
} from '../../components/ui';
import { useSelectedDate } from '../../context/SelectedDateContext';
import { useCurrentMember, useOperation } from '../../context/SessionContext';
import { useToday } from '../../hooks/useClock';
import { useDayJobs } from '../../hooks/useDayJobs';

export function TodayScreen() {
  const [date] = useSelectedDate();
  const today = useToday();
  const member = useCurrentMember();
  const operation = useOperation();
  const query = useDayJobs(date);
  const rows = query.data ? listTodayRows(query.data, today, member) : [];
  const { selectedJob, openJob } = useJobSelection(
    rows.map(row => row.details),
  );

  return (
    <TwoPaneLayout
      primary={
        <Screen
          title="Today"
          subtitle={operation.name}
          right={<SyncBadge />}
          isScrollable={false}
        >
          <QueryView query={query}>
            {({ isDownloaded }) => (
              <TodayList
                rows={rows}
                isDownloaded={isDownloaded}
                selectedJobId={selectedJob?.job.id}
                onOpenJob={openJob}
              />
            )}
          </QueryView>
        </Screen>
      }
      secondary={
        selectedJob ? (
          <JobDetailView key={selectedJob.job.id} details={selectedJob} />
        ) : (
          <EmptyState
            icon="clipboard-text-outline"
            tone="neutral"
            title="No job open"
            message="A job's hazards, mix and fields show here."
          />
        )
      }
    />
  );
}
