import { MixAndLoadsView } from '../../components/loads/MixAndLoadsView';
import { QueryView } from '../../components/ui';
import { useListedJob } from '../../hooks/useDayJobs';
import { useJobDetails } from '../../hooks/useJobDetails';
import type { MemberScreenProps } from '../../navigation/useAppNavigation';

export function MixAndLoadsScreen({ route }: MemberScreenProps<'MixAndLoads'>) {
  const { jobId } = route.params;
  const listedJob = useListedJob(jobId);
  const { data = listedJob, isError, refetch } = useJobDetails(jobId);
  return (
    <QueryView query={{ data, isError, refetch }} screenTitle="Mix & loads">
      {details => <MixAndLoadsView key={details.job.id} details={details} />}
    </QueryView>
  );
}
