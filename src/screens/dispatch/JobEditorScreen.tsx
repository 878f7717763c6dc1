import { EMPTY_JOB_PLAN, type JobPlan } from '@swathline/domain';
import { useState } from 'react';
import { JobEditorForm } from '../../components/jobEditor/JobEditorForm';
import { QueryView } from '../../components/ui';
import { useToday } from '../../hooks/useClock';
import { useJobDetails } from '../../hooks/useJobDetails';
import { useAllRows } from '../../hooks/useRow';
import type { MemberScreenProps } from '../../navigation/useAppNavigation';

export function JobEditorScreen({ route }: MemberScreenProps<'JobEditor'>) {
  const today = useToday();
  const {
    jobId,
    repeatJobId,
    date = today,
    assigneeId = null,
  } = route.params ?? {};
  if (jobId) {
    return <StoredJobEditor jobId={jobId} />;
  }
  return repeatJobId ? (
    <RepeatedJobEditor sourceJobId={repeatJobId} date={date} />
  ) : (
    <NewJobEditor date={date} assigneeId={assigneeId} />
  );
}

function NewJobEditor({
  date,
  assigneeId,
}: Pick<JobPlan, 'date' | 'assigneeId'>) {
  return (
    <QueryView query={useAllRows('member')} screenTitle="New job">
      {members => {
        const capacity =
          members.find(({ id }) => id === assigneeId)?.capacityGal ?? null;
        return (
          <JobEditorForm
            initialPlan={{ ...EMPTY_JOB_PLAN, date, assigneeId, capacity }}
            draftKey="job:new"
          />
        );
      }}
    </QueryView>
  );
}

function StoredJobEditor({ jobId }: { jobId: string }) {
  const { data, isError, refetch } = useJobDetails(jobId);
  // The form outlives another dispatcher's deletion of the job; saving it is then a conflict.
  const [lastDetails, setLastDetails] = useState(data);
  if (data && data !== lastDetails) {
    setLastDetails(data);
  }
  return (
    <QueryView
      query={{ data: lastDetails ?? data, isError, refetch }}
      screenTitle="Edit job"
    >
      {details => (
        <JobEditorForm
          initialPlan={details.job}
          details={details}
          draftKey={`job:${jobId}`}
        />
      )}
    </QueryView>
  );
}

function RepeatedJobEditor({
  sourceJobId,
  date,
}: {
  sourceJobId: string;
  date: string;
}) {
  return (
    <QueryView query={useJobDetails(sourceJobId)} screenTitle="New job">
      {({ job }) => (
        <JobEditorForm
          initialPlan={{ ...job, date }}
          draftKey={`job:repeat:${sourceJobId}`}
        />
      )}
    </QueryView>
  );
}
