import { MixAndLoadsView } from '../../components/loads/MixAndLoadsView';
import { QueryView } from '../../components/ui';
import { useJobDetails } from '../../hooks/useJobDetails';
import type { MemberScreenProps } from '../../navigation/useAppNavigation';

export function MixAndLoadsScreen({ route }: MemberScreenProps<'MixAndLoads'>) {
  return (
    <QueryView
      query={useJobDetails(route.params.jobId)}
      screenTitle="Mix & loads"
    >
      {details => <MixAndLoadsView key={details.job.id} details={details} />}
    </QueryView>
  );
}
