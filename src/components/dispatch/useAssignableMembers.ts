import { isAssignable, roleSchema, type Member } from '@swathline/domain';
import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useAllRows } from '../../hooks/useRow';

/** Pilots, then ground applicators, then dispatchers, each by name. */
export function useAssignableMembers(): Member[] {
  const members = useAllRows('member').data;
  return useMemo(
    () =>
      sortBy(members?.filter(isAssignable) ?? [], [
        member => roleSchema.options.indexOf(member.role),
      ]),
    [members],
  );
}
