import {
  formatCalendarDate,
  isDispatcher,
  type JobDetails,
} from '@swathline/domain';
import { DayTotalsView } from '../../components/loads/DayTotalsView';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { QueryView, Screen } from '../../components/ui';
import { useCurrentMember } from '../../context/SessionContext';
import { useToday } from '../../hooks/useClock';
import { useDayJobs } from '../../hooks/useDayJobs';
import type { MemberScreenProps } from '../../navigation/useAppNavigation';

const needsProduct = ({ job }: JobDetails) =>
  job.status !== 'draft' && job.status !== 'cancelled';

export function DayTotalsScreen({ route }: MemberScreenProps<'DayTotals'>) {
  const { date } = route.params;
  const isToday = useToday() === date;
  const scope = isDispatcher(useCurrentMember()) ? 'operation' : 'member';
  const query = useDayJobs(date, scope);
  return (
    <Screen
      title="Day totals"
      subtitle={formatCalendarDate(date)}
      right={<SyncBadge />}
      isScrollable={false}
    >
      <QueryView query={query}>
        {({ jobs, earlierJobs }) => (
          <DayTotalsView
            jobs={jobs.filter(needsProduct)}
            earlierJobs={isToday ? earlierJobs.filter(needsProduct) : []}
          />
        )}
      </QueryView>
    </Screen>
  );
}
