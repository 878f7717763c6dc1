import { useIsFocused } from '@react-navigation/native';
import type { JobDetails } from '@swathline/domain';
import { xor } from 'es-toolkit';
import { useCallback, useState } from 'react';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useJobActions } from './useJobActions';

/** The job highlighted on the map, or the jobs checked for an action on many. */
export function useDispatchSelection(listedJobs: readonly JobDetails[]) {
  const isTablet = useIsTablet();
  const [focusedJobId, setFocusedJobId] = useState<string | null>(null);
  const [checkedIds, setCheckedIds] = useState<string[] | null>(null);
  const actions = useJobActions(() => setCheckedIds(null));
  const { openMenu } = actions;
  const isChecking = checkedIds !== null;

  useAndroidBack(() => setCheckedIds(null), useIsFocused() && isChecking);

  const toggleJob = useCallback(
    ({ job }: JobDetails) => setCheckedIds(ids => xor(ids ?? [], [job.id])),
    [],
  );
  const pressJob = useCallback(
    (details: JobDetails) => {
      if (isChecking) {
        toggleJob(details);
      } else if (isTablet) {
        setFocusedJobId(id => (id === details.job.id ? null : details.job.id));
      } else {
        void openMenu([details]);
      }
    },
    [isChecking, isTablet, openMenu, toggleJob],
  );

  return {
    actions,
    isChecking,
    // A job that leaves the list is never acted on unseen.
    checkedJobs: listedJobs.filter(({ job }) => checkedIds?.includes(job.id)),
    focusedJob:
      isTablet && !isChecking
        ? listedJobs.find(({ job }) => job.id === focusedJobId)
        : undefined,
    setCheckedIds,
    clearFocus: () => setFocusedJobId(null),
    toggleJob,
    pressJob,
  };
}

export type DispatchSelection = ReturnType<typeof useDispatchSelection>;
