import {
  computeDayProgress,
  computeDayTotals,
  formatCount,
  formatNumber,
  type JobDetails,
} from '@swathline/domain';
import { sumBy } from 'es-toolkit';
import { useState } from 'react';
import { usePreference } from '../../hooks/usePreference';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { JobCard } from '../job/JobCard';
import {
  CardList,
  EmptyState,
  NoticeBanner,
  SectionCard,
  SegmentedControl,
  StatTiles,
  SwitchRow,
} from '../ui';
import { ProductAmountRow, TotalAmountRow } from './mixRows';

const SCOPE_OPTIONS = [
  { value: 'remainingAmount', label: 'Still to mix' },
  { value: 'amount', label: 'Whole day' },
] as const;

interface DayTotalsViewProps {
  jobs: readonly JobDetails[];
  /** Unfinished jobs of earlier dates, which the member can leave out. */
  earlierJobs: readonly JobDetails[];
}

export function DayTotalsView({ jobs, earlierJobs }: DayTotalsViewProps) {
  const navigation = useAppNavigation();
  const [includesEarlierJobs, setIncludesEarlierJobs] = useState(true);
  const countedJobs = includesEarlierJobs ? [...jobs, ...earlierJobs] : jobs;
  return (
    <CardList
      items={countedJobs}
      getKey={({ job }) => job.id}
      getGroupTitle={() => 'Jobs in these totals'}
      renderItem={(details, index) => (
        <JobCard
          details={details}
          showsDate={index >= jobs.length}
          onPress={() =>
            navigation.navigate('MixAndLoads', { jobId: details.job.id })
          }
        />
      )}
      header={
        <>
          {countedJobs.length > 0 && <ProductTotals jobs={countedJobs} />}
          {earlierJobs.length > 0 && (
            <SectionCard>
              <SwitchRow
                label="Include earlier days"
                detail={formatCount(earlierJobs.length, 'unfinished job')}
                value={includesEarlierJobs}
                onChange={setIncludesEarlierJobs}
              />
            </SectionCard>
          )}
        </>
      }
      emptyState={
        <EmptyState
          icon="truck-outline"
          title="Nothing to load for this day"
          message="Totals show here once the office sends a job."
        />
      }
    />
  );
}

function ProductTotals({ jobs }: Pick<DayTotalsViewProps, 'jobs'>) {
  const [leadingUnit] = usePreference('amountUnit');
  const [scope, setScope] =
    useState<(typeof SCOPE_OPTIONS)[number]['value']>('remainingAmount');
  const { products, water } = computeDayTotals(jobs);
  const rowProps = { products, leadingUnit };
  return (
    <>
      {jobs.some(({ loadPlan }) => loadPlan.problem === 'missingRows') && (
        <NoticeBanner
          tone="danger"
          title="These totals are too low"
          message="A field or product has not downloaded yet. Sync before you stock the truck."
        />
      )}
      <StatTiles
        stats={[
          { value: formatNumber(jobs.length), label: 'Jobs' },
          {
            value: formatNumber(sumBy(jobs, ({ acres }) => acres)),
            label: 'Acres',
          },
          {
            value: formatNumber(computeDayProgress(jobs).unmixedLoadCount),
            label: 'Loads to mix',
          },
        ]}
      />
      <SegmentedControl
        label="Totals"
        options={SCOPE_OPTIONS}
        value={scope}
        onChange={value => setScope(value)}
      />
      <SectionCard
        title={
          scope === 'amount'
            ? 'With what is already mixed'
            : 'To put on the truck'
        }
      >
        {products.map(product => (
          <ProductAmountRow
            key={product.line.productId}
            product={{ line: product.line, amount: product[scope] }}
            {...rowProps}
          />
        ))}
        <TotalAmountRow name="Water" amount={water[scope]} {...rowProps} />
      </SectionCard>
    </>
  );
}
