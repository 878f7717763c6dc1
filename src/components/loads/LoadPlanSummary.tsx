import {
  formatNumber,
  LOAD_PLAN_PROBLEM_MESSAGES,
  MISSING_DENSITY_LABEL,
  type AmountUnit,
  type JobDetails,
  type PlannedLoad,
} from '@swathline/domain';
import { JobChangeNotices } from '../job/JobChangeNotices';
import { JobStateBanner } from '../job/JobStateBanner';
import { NoticeBanner, StatTiles, type Stat } from '../ui';

interface LoadPlanSummaryProps {
  details: JobDetails;
  shownLoad: PlannedLoad | undefined;
  leadingUnit: AmountUnit;
}

function getTotalStat(
  { job, loadPlan }: JobDetails,
  leadingUnit: AmountUnit,
): Stat {
  const { total } = loadPlan.amounts;
  const unit = total[leadingUnit] ? leadingUnit : job.capacityUnit;
  const amount = loadPlan.problem === 'missingRows' ? null : total[unit];
  return {
    value: amount ? formatNumber(amount, 1) : '—',
    label:
      !amount && loadPlan.problem === 'missingDensity'
        ? `Total: ${MISSING_DENSITY_LABEL}`
        : `Total ${unit}`,
  };
}

export function LoadPlanSummary({
  details,
  shownLoad,
  leadingUnit,
}: LoadPlanSummaryProps) {
  const { loads, problem } = details.loadPlan;
  return (
    <>
      <JobChangeNotices jobId={details.job.id} />
      <JobStateBanner details={details} />
      {problem && problem !== 'missingRows' && (
        <NoticeBanner
          tone="warning"
          message={LOAD_PLAN_PROBLEM_MESSAGES[problem]}
        />
      )}
      <StatTiles
        stats={[
          getTotalStat(details, leadingUnit),
          { value: problem ? '—' : formatNumber(loads.length), label: 'Loads' },
          {
            value: shownLoad ? formatNumber(shownLoad.amounts.acres, 1) : '—',
            label: 'Acres per load',
          },
        ]}
      />
    </>
  );
}
