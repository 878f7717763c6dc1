import { formatCount, type JobDetails } from '@swathline/domain';
import { compact, uniq } from 'es-toolkit';
import type { Reassignment } from '../../usecases/reassignJobs';
import { FooterButton, useActionSheet, useDialog } from '../ui';
import {
  describeAssignee,
  describeJobs,
  describeMissingProperties,
} from './describeJobs';
import { JobDateSheet } from './JobDateSheet';
import {
  listCapacityChanges,
  listOversizedLoads,
  ReassignSheet,
} from './ReassignSheet';
import { useAssignableMembers } from './useAssignableMembers';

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
  const showActionSheet = useActionSheet();
  const members = useAssignableMembers();

  async function askReassignment(jobs: Jobs): Promise<Reassignment | null> {
    const canUnassign = jobs.every(({ job }) => job.status === 'draft');
    const choice = await showActionSheet({
      title: `Assign ${describeJobs(jobs)}`,
      actions: [...members, ...(canUnassign ? [null] : [])].map(member => ({
        value: { assignee: member, usesRigCapacity: true },
        label: member?.name ?? 'Unassigned',
        detail: member ? describeAssignee(member) : undefined,
        icon: member ? 'account-outline' : 'account-off-outline',
        isSelected: jobs.every(
          ({ job }) => job.assigneeId === (member?.id ?? null),
        ),
      })),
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
      : choice;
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
