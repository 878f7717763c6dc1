import type { Job, JobDetails } from '@swathline/domain';
import { Button } from '../ui';
import { useCockpitShare } from './useCockpitShare';

export function isJobShareable(job: Job): boolean {
  return job.status !== 'cancelled' && job.fieldIds.length > 0;
}

/** For one job or a day's jobs, in route order. Renders nothing when there is no field to share. */
export function CockpitShareButton({ jobs }: { jobs: readonly JobDetails[] }) {
  const shareJobs = useCockpitShare();
  return jobs.some(({ job }) => isJobShareable(job)) ? (
    <Button
      variant="outlined"
      icon="share-variant-outline"
      label="Share to the cockpit"
      onPress={() => shareJobs(jobs)}
    />
  ) : null;
}
