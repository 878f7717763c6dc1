import {
  canWorkOnJob,
  isDispatcher,
  isJobOpen,
  type JobDetails,
} from '@swathline/domain';
import { useCurrentMember } from '../../context/SessionContext';
import { useJobActions } from '../dispatch/useJobActions';
import { FooterButton } from '../ui';

/** A dispatcher's footer. On a crew lead's own job it gives way to the work buttons; the title bar's menu remains. */
export function JobDispatchButtons({ details }: { details: JobDetails }) {
  const member = useCurrentMember();
  const { runAction } = useJobActions();
  const { job } = details;
  if (!isDispatcher(member) || canWorkOnJob(job, member.id)) {
    return null;
  }
  if (!isJobOpen(job)) {
    return (
      <FooterButton
        variant="outlined"
        label="Repeat"
        onPress={() => runAction('repeat', [details])}
      />
    );
  }
  const isDraft = job.status === 'draft';
  return (
    <>
      <FooterButton
        variant={isDraft ? 'outlined' : 'filled'}
        label="Edit"
        onPress={() => runAction('edit', [details])}
      />
      {isDraft && (
        <FooterButton
          label="Send"
          onPress={() => runAction('send', [details])}
        />
      )}
    </>
  );
}
