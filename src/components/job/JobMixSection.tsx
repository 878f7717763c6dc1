import {
  describeMixRates,
  formatCount,
  formatRate,
  joinDetails,
  LOAD_PLAN_PROBLEM_MESSAGES,
  MISSING_DENSITY_LABEL,
  type JobDetails,
  type LoadPlan,
} from '@swathline/domain';
import { countBy } from 'es-toolkit';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SectionCard, SectionRow } from '../ui';

/** "3 loads · 1 mixed · 1 delivered" */
function summarizeLoads({ loads, problem }: LoadPlan): string {
  if (problem) {
    return LOAD_PLAN_PROBLEM_MESSAGES[problem];
  }
  const { mixed, delivered } = countBy(loads, load => load.status);
  return joinDetails([
    loads.length > 0 && formatCount(loads.length, 'load'),
    mixed && `${mixed} mixed`,
    delivered && `${delivered} delivered`,
  ]);
}

export function JobMixSection({
  details: { job, loadPlan },
}: {
  details: JobDetails;
}) {
  const navigation = useAppNavigation();
  const { recipe, perAcre } = loadPlan;
  return (
    <SectionCard title="Mix">
      {recipe.lines.map(line => (
        <SectionRow
          key={line.productId}
          label={line.name}
          value={formatRate(line.rate, line.rateUnit)}
        />
      ))}
      {!perAcre.water.gal?.equals(0) && (
        <SectionRow
          label="Water"
          value={
            describeMixRates(recipe).waterRateText ?? MISSING_DENSITY_LABEL
          }
        />
      )}
      <SectionRow
        label="Mix & loads"
        labelColor="primary"
        detail={summarizeLoads(loadPlan)}
        onPress={() => navigation.navigate('MixAndLoads', { jobId: job.id })}
      />
    </SectionCard>
  );
}
