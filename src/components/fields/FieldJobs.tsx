import { isDispatcher } from '@swathline/domain';
import { useCurrentMember } from '../../context/SessionContext';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { findOpenJobsOfField } from '../../repositories/fieldRepository';
import {
  JOB_DETAILS_TOPICS,
  readJobDetails,
} from '../../repositories/jobRepository';
import { JobCard } from '../job/JobCard';
import { ListHeading, QueryView } from '../ui';

/** The field's open jobs. Only dispatchers see drafts. */
export function FieldJobs({ fieldId }: { fieldId: string }) {
  const navigation = useAppNavigation();
  const includesDrafts = isDispatcher(useCurrentMember());
  const query = useLocalQuery({
    queryKey: ['fieldJobs', fieldId, includesDrafts],
    topics: JOB_DETAILS_TOPICS,
    async read({ database }) {
      const jobs = await findOpenJobsOfField(database, fieldId);
      return readJobDetails(
        database,
        jobs.filter(job => includesDrafts || job.sentAt !== null),
      );
    },
  });
  return (
    <QueryView query={query}>
      {jobs => (
        <>
          {jobs.length > 0 && <ListHeading title="Open jobs" />}
          {jobs.map(details => (
            <JobCard
              key={details.job.id}
              details={details}
              showsDate
              onPress={() =>
                navigation.push('JobDetail', { jobId: details.job.id })
              }
            />
          ))}
        </>
      )}
    </QueryView>
  );
}
