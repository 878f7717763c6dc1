import type { JobDetails } from '@swathline/domain';
import { useEffect, useEffectEvent } from 'react';
import { JobDetailView } from '../../components/job/JobDetailView';
import { QueryView } from '../../components/ui';
import { useListedJob } from '../../hooks/useDayJobs';
import { useJobDetails } from '../../hooks/useJobDetails';
import { useUseCase } from '../../hooks/useUseCase';
import {
  useAppNavigation,
  type MemberScreenProps,
} from '../../navigation/useAppNavigation';
import { markJobSeen } from '../../usecases/markJobSeen';

export function JobDetailScreen({ route }: MemberScreenProps<'JobDetail'>) {
  const { jobId } = route.params;
  const listedJob = useListedJob(jobId);
  const { data, isPending, isError, refetch } = useJobDetails(jobId);
  return (
    <QueryView
      query={{ data: isPending ? listedJob : data, isError, refetch }}
      screenTitle="Job"
    >
      {details => <OpenedJob key={details.job.id} details={details} />}
    </QueryView>
  );
}

/** Sends the receipt once: a change that arrives later may appear on a screen that nobody is watching. */
function OpenedJob({ details }: { details: JobDetails }) {
  const navigation = useAppNavigation();
  const markSeen = useUseCase(markJobSeen);
  const sendReceipt = useEffectEvent(() => markSeen.run(details.job));
  useEffect(() => void sendReceipt(), []);
  return <JobDetailView details={details} onDeleted={navigation.goBack} />;
}
