import { formatProductSummary } from '@swathline/domain';
import { useJobDetails } from '../../hooks/useJobDetails';
import { useJobActions } from '../dispatch/useJobActions';
import { Button } from '../ui';

export function RepeatJobButton({ jobId }: { jobId: string }) {
  const { data: details } = useJobDetails(jobId);
  const { runAction } = useJobActions();
  return details ? (
    <Button
      variant="outlined"
      icon="repeat"
      label={`Repeat last job: ${formatProductSummary(details.products)}`}
      onPress={() => runAction('repeat', [details])}
    />
  ) : null;
}
