import { isAssignable, roleSchema } from '@swathline/domain';
import { sortBy } from 'es-toolkit';
import { useAllRows } from '../../hooks/useRow';
import { useActionSheet } from '../ui';
import { describeAssignee } from './describeJobs';

interface AssigneeMenuOptions {
  title: string;
  /** The assignee of each job concerned. */
  currentIds: readonly (string | null)[];
  canUnassign: boolean;
}

/** The returned function lists pilots, ground applicators and dispatchers, and resolves null when dismissed. */
export function useAssigneeMenu() {
  const showActionSheet = useActionSheet();
  const { data: members = [] } = useAllRows('member');
  return ({ title, currentIds, canUnassign }: AssigneeMenuOptions) => {
    const assignees = sortBy(members.filter(isAssignable), [
      member => roleSchema.options.indexOf(member.role),
    ]);
    return showActionSheet({
      title,
      actions: [...assignees, ...(canUnassign ? [null] : [])].map(assignee => ({
        value: { assignee },
        label: assignee?.name ?? 'Unassigned',
        detail: assignee ? describeAssignee(assignee) : undefined,
        icon: assignee ? 'account-outline' : 'account-off-outline',
        isSelected: currentIds.every(id => id === (assignee?.id ?? null)),
      })),
    });
  };
}
