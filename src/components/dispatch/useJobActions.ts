import {
  formatCalendarDate,
  formatCount,
  type JobDetails,
} from '@swathline/domain';
import { partition } from 'es-toolkit';
import { useMemberServices } from '../../context/SessionContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUseCase } from '../../hooks/useUseCase';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { cancelJobs } from '../../usecases/cancelJobs';
import { deleteDraftJobs } from '../../usecases/deleteDraftJobs';
import { reassignJobs } from '../../usecases/reassignJobs';
import { repeatJobs } from '../../usecases/repeatJobs';
import { rescheduleJobs } from '../../usecases/rescheduleJobs';
import { restoreRows } from '../../usecases/restoreRows';
import { sendJobs } from '../../usecases/sendJobs';
import { useCockpitShare } from '../cockpit/useCockpitShare';
import { useActionSheet, useConfirm, useToast } from '../ui';
import { describeJobs, describeMissingProperties } from './describeJobs';
import {
  filterJobsForAction,
  listJobActions,
  type JobActionName,
} from './jobActions';
import { getJobIds } from './dispatchRoutes';
import { useJobPrompts } from './useJobPrompts';
import { useSentToast } from './useSentToast';

const MAX_LISTED_DRAFTS = 4;

/** Resolves false when the user backs out. */
type ActionHandler = (jobs: [JobDetails, ...JobDetails[]]) => Promise<boolean>;

function useActionHandlers(): Record<JobActionName, ActionHandler> {
  const services = useMemberServices();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const showSentToast = useSentToast();
  const prompts = useJobPrompts();
  const shareToCockpit = useCockpitShare();
  const restore = useUseCase(restoreRows);

  return {
    async open([{ job }]) {
      navigation.navigate('JobDetail', { jobId: job.id });
      return true;
    },
    async edit([{ job }]) {
      navigation.navigate('JobEditor', { jobId: job.id });
      return true;
    },
    async send(jobs) {
      const [incompleteJobs, readyJobs] = partition(
        jobs,
        ({ job }) => describeMissingProperties(job) !== '',
      );
      const isConfirmed =
        incompleteJobs.length === 0 ||
        (await confirm({
          title: `${formatCount(incompleteJobs.length, 'draft')} cannot be sent yet`,
          message: incompleteJobs
            .slice(0, MAX_LISTED_DRAFTS)
            .map(
              ({ title, job }) =>
                `${title} needs ${describeMissingProperties(job)}.`,
            )
            .join('\n'),
          confirmLabel:
            readyJobs.length > 0
              ? `Send the other ${readyJobs.length}`
              : 'Edit',
          cancelLabel: 'Not now',
        }));
      if (isConfirmed && readyJobs.length === 0) {
        navigation.navigate('JobEditor', { jobId: jobs[0].job.id });
      } else if (isConfirmed) {
        await sendJobs(services, getJobIds(readyJobs));
        showSentToast(describeJobs(readyJobs));
      }
      return isConfirmed;
    },
    async reassign(jobs) {
      const reassignment = await prompts.askReassignment(jobs);
      if (reassignment) {
        await reassignJobs(services, getJobIds(jobs), reassignment);
        showToast({
          message: reassignment.assignee
            ? `Assigned ${describeJobs(jobs)} to ${reassignment.assignee.name}.`
            : `Unassigned ${describeJobs(jobs)}.`,
        });
      }
      return reassignment !== null;
    },
    async reschedule(jobs) {
      const date = await prompts.askNewDate(jobs);
      if (date) {
        await rescheduleJobs(services, getJobIds(jobs), date);
        showToast({
          message: `Moved ${describeJobs(jobs)} to ${formatCalendarDate(date)}.`,
        });
      }
      return date !== null;
    },
    async repeat(jobs) {
      const repeat = await prompts.askRepeat(jobs);
      if (!repeat) {
        return false;
      }
      const { date, shouldSend } = repeat;
      if (!shouldSend && jobs.length === 1) {
        navigation.navigate('JobEditor', { repeatJobId: jobs[0].job.id, date });
        return true;
      }
      await repeatJobs(services, getJobIds(jobs), repeat);
      const subject = `${describeJobs(jobs)} for ${formatCalendarDate(date)}`;
      if (shouldSend) {
        showSentToast(subject);
      } else {
        showToast({ message: `Drafted ${subject}.` });
      }
      return true;
    },
    share: shareToCockpit,
    async cancel(jobs) {
      const isConfirmed = await confirm({
        title: `Cancel ${describeJobs(jobs)}?`,
        message:
          'This cannot be undone. The crew finds out only with signal and the app open, so call if it stays “Not seen yet”.',
        confirmLabel: jobs.length === 1 ? 'Cancel job' : 'Cancel jobs',
        cancelLabel: 'Keep',
        isDestructive: true,
      });
      if (isConfirmed) {
        await cancelJobs(services, getJobIds(jobs));
        showToast({ message: `Canceled ${describeJobs(jobs)}.` });
      }
      return isConfirmed;
    },
    async delete(jobs) {
      await deleteDraftJobs(services, getJobIds(jobs));
      showToast({
        message: `Deleted ${describeJobs(jobs)}.`,
        actionLabel: 'Undo',
        onAction: () => restore.run('job', getJobIds(jobs)),
      });
      return true;
    },
  };
}

/** A dispatcher's actions on one job or many. `onDone` follows each action that was carried out. */
export function useJobActions(onDone?: (name: JobActionName) => void) {
  const handlers = useActionHandlers();
  const showActionSheet = useActionSheet();

  const { run: runAction, isPending } = useAsyncAction(
    async (name: JobActionName, jobs: readonly JobDetails[]) => {
      const [firstJob, ...otherJobs] = filterJobsForAction(name, jobs);
      if (firstJob && (await handlers[name]([firstJob, ...otherJobs]))) {
        onDone?.(name);
      }
    },
  );

  const { run: openMenu } = useAsyncAction(
    async (
      jobs: readonly JobDetails[],
      hiddenNames: readonly JobActionName[] = [],
    ) => {
      const name = await showActionSheet({
        title: describeJobs(jobs),
        actions: listJobActions(jobs).filter(
          ({ value }) => !hiddenNames.includes(value),
        ),
      });
      if (name) {
        await runAction(name, jobs);
      }
    },
  );

  return { runAction, openMenu, isPending };
}

export type JobActions = ReturnType<typeof useJobActions>;
