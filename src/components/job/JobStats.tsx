import { formatNumber, isDryMix, type JobDetails } from '@swathline/domain';
import { StatTiles } from '../ui';

const UNKNOWN_VALUE = '—';

export function JobStats({
  details: { acres, loadPlan },
}: {
  details: JobDetails;
}) {
  const { recipe, perAcre, loads } = loadPlan;
  const unit = isDryMix(recipe) ? 'lb' : 'gal';
  const totalRate = perAcre.total[unit];
  const deliveredCount = loads.filter(
    load => load.status === 'delivered',
  ).length;
  return (
    <StatTiles
      stats={[
        { label: 'Acres', value: formatNumber(acres, 2) },
        {
          label: `Total ${unit}/ac`,
          value: totalRate ? formatNumber(totalRate, 3, 1) : UNKNOWN_VALUE,
        },
        {
          label: 'Delivered',
          value:
            loads.length > 0
              ? `${deliveredCount} of ${loads.length}`
              : UNKNOWN_VALUE,
        },
      ]}
    />
  );
}
