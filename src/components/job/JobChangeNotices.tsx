import { formatCalendarDate, isJobWorkedBy } from '@swathline/domain';
import { useCurrentMember } from '../../context/SessionContext';
import { useToday } from '../../hooks/useClock';
import { useJobChangeNotices } from '../../hooks/useJobChangeNotices';
import { useUseCase } from '../../hooks/useUseCase';
import type { JobChangeNotice } from '../../repositories/jobNoticeRepository';
import { dismissJobNotices } from '../../usecases/dismissJobNotices';
import { Button, NoticeBanner, useShowMore } from '../ui';

const INITIAL_NOTICE_COUNT = 3;

/** What changed on the member's jobs, or on the one that `jobId` names, until they dismiss it. */
export function JobChangeNotices({ jobId }: { jobId?: string }) {
  const notices = useJobChangeNotices(jobId);
  const dismiss = useUseCase(dismissJobNotices);
  const { visibleItems, showMoreButton } = useShowMore(
    notices,
    INITIAL_NOTICE_COUNT,
    'changed job',
  );
  return (
    <>
      {visibleItems.map(notice => (
        <ChangeBanner
          key={notice.details.job.id}
          {...notice}
          onDismiss={() => dismiss.run([notice])}
        />
      ))}
      {showMoreButton}
      {!showMoreButton && notices.length > INITIAL_NOTICE_COUNT && (
        <Button
          variant="outlined"
          label={`Dismiss all ${notices.length}`}
          isLoading={dismiss.isPending}
          onPress={() => dismiss.run(notices)}
        />
      )}
    </>
  );
}

function ChangeBanner({
  details: { job, title },
  changes,
  onDismiss,
}: JobChangeNotice & { onDismiss(): void }) {
  const member = useCurrentMember();
  const jobName =
    job.date === useToday()
      ? title
      : `${title} (${formatCalendarDate(job.date, 'short')})`;
  const isWithdrawn = job.status === 'cancelled' || !isJobWorkedBy(job, member);
  const bullet = changes.length > 1 ? '• ' : '';
  return (
    <NoticeBanner
      tone={isWithdrawn ? 'danger' : 'warning'}
      icon={isWithdrawn ? 'cancel' : 'pencil'}
      title={
        isWithdrawn
          ? `Do not ${member.role === 'driver' ? 'mix for' : 'spray'} ${jobName}`
          : `${jobName} changed`
      }
      message={changes.map(change => bullet + change.text).join('\n')}
      onDismiss={onDismiss}
    />
  );
}
