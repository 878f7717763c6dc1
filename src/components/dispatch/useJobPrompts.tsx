import { formatCount, type JobDetails } from '@swathline/domain';
import { compact, uniq } from 'es-toolkit';
import type { Reassignment } from '../../usecases/reassignJobs';
import { FooterButton, useDialog } from '../ui';
import { describeJobs, describeMissingProperties } from './describeJobs';
import { JobDateSheet } from './JobDateSheet';
import {
  listCapacityChanges,
  listOversizedLoads,
  ReassignSheet,
} from './ReassignSheet';
import { useAssigneeMenu } from './useAssigneeMenu';

type Jobs = readonly JobDetails[];

function describeRepeat(jobs: Jobs): string {
  const names = uniq(
    compact(jobs.map(({ assignee }) => !assignee?.isRemoved && assignee?.name)),
  );
  const assignees =
    names.length > 2
      ? formatCount(names.length, 'assignee')
      : names.join(' and ');
  return `Same fields, mix and notes${assignees && `, for ${assignees}`}.`;
}

/** The questions that job actions ask. Each resolves null when it is dismissed. */
export function useJobPrompts() {
  const showDialog = useDialog();
  const askAssignee = useAssigneeMenu();

  async function askReassignment(jobs: Jobs): Promise<Reassignment | null> {
    const choice = await askAssignee({
      title: `Assign ${describeJobs(jobs)}`,
      currentIds: jobs.map(({ job }) => job.assigneeId),
      canUnassign: jobs.every(({ job }) => job.status === 'draft'),
    });
    const assignee = choice?.assignee;
    const needsDecision =
      assignee &&
      (listCapacityChanges(jobs, assignee).length > 0 ||
        listOversizedLoads(jobs, assignee).length > 0);
    return needsDecision
      ? showDialog<Reassignment | null>(close => (
          <ReassignSheet jobs={jobs} assignee={assignee} onClose={close} />
        ))
      : choice && { ...choice, usesRigCapacity: true };
  }

  function askNewDate(jobs: Jobs) {
    return showDialog<string | null>(close => (
      <JobDateSheet
        title={`Move ${describeJobs(jobs)}`}
        subtitle="To the end of that day's route."
        jobs={jobs}
        onDismiss={() => close(null)}
        renderFooter={date => (
          <FooterButton label="Move" onPress={() => close(date)} />
        )}
      />
    ));
  }

  function askRepeat(jobs: Jobs) {
    const canSend = jobs.every(
      ({ job, assignee }) =>
        !describeMissingProperties(job) && !assignee?.isRemoved,
    );
    return showDialog<{ date: string; shouldSend: boolean } | null>(close => (
      <JobDateSheet
        title={`Repeat ${describeJobs(jobs)}`}
        subtitle={describeRepeat(jobs)}
        jobs={jobs}
        onDismiss={() => close(null)}
        renderFooter={date => (
          <>
            <FooterButton
              variant={canSend ? 'outlined' : 'filled'}
              label={jobs.length === 1 ? 'Edit first' : 'Save drafts'}
              onPress={() => close({ date, shouldSend: false })}
            />
            {canSend && (
              <FooterButton
                icon="send"
                label="Send"
                onPress={() => close({ date, shouldSend: true })}
              />
            )}
          </>
        )}
      />
    ));
  }

  return { askReassignment, askNewDate, askRepeat };
}
