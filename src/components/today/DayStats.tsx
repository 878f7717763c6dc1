import {
  computeDayProgress,
  formatNumber,
  type JobDetails,
} from '@swathline/domain';
import { useCurrentMember } from '../../context/SessionContext';
import { StatTiles } from '../ui';

export function DayStats({ jobs }: { jobs: readonly JobDetails[] }) {
  const isDriver = useCurrentMember().role === 'driver';
  const progress = computeDayProgress(jobs);
  return progress.fieldCount === 0 ? null : (
    <StatTiles
      stats={[
        {
          label: 'Fields done',
          value: `${progress.flownFieldCount} of ${progress.fieldCount}`,
          tone: 'success',
        },
        {
          label: 'Acres left',
          value: formatNumber(progress.remainingAcres),
          tone: 'primary',
        },
        {
          label: isDriver ? 'Loads to mix' : 'Loads left',
          value: formatNumber(
            isDriver
              ? progress.unmixedLoadCount
              : progress.undeliveredLoadCount,
          ),
          tone: 'info',
        },
      ]}
    />
  );
}
