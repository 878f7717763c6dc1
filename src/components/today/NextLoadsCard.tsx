import { findNextLoad, formatTotal, type JobDetails } from '@swathline/domain';
import { compact, groupBy } from 'es-toolkit';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SectionCard, SectionRow } from '../ui';
import { formatAssignee } from './listTodayRows';

interface NextLoadsCardProps {
  date: string;
  jobs: readonly JobDetails[];
}

/** For a driver: each assignee's next load, and the day's product totals. */
export function NextLoadsCard({ date, jobs }: NextLoadsCardProps) {
  const navigation = useAppNavigation();
  const nextLoads = compact(
    Object.values(groupBy(jobs, ({ job }) => job.assigneeId ?? '')).map(
      findNextLoad,
    ),
  );
  return (
    <SectionCard title="Next to mix" tone="info">
      {nextLoads.map(({ details, load: { index, fieldId, mixSnapshot } }) => (
        <SectionRow
          key={details.job.id}
          label={
            details.fields.find(field => field.id === fieldId)?.name ??
            details.title
          }
          labelColor="text"
          detail={formatAssignee(details)}
          value={formatTotal(mixSnapshot.amount, mixSnapshot.unit)}
          valueDetail={`Load ${index + 1}`}
          onPress={() =>
            navigation.navigate('MixAndLoads', { jobId: details.job.id })
          }
        />
      ))}
      {nextLoads.length === 0 && (
        <SectionRow label="No load is waiting to be mixed." />
      )}
      <SectionRow
        label="Day totals"
        labelColor="primary"
        onPress={() => navigation.navigate('DayTotals', { date })}
      />
    </SectionCard>
  );
}
