import {
  countLoadsOverCapacity,
  formatCapacity,
  formatCount,
  getRigCapacity,
  getRoleVocabulary,
  type JobDetails,
  type Member,
} from '@swathline/domain';
import { uniq } from 'es-toolkit';
import { useState } from 'react';
import type { Reassignment } from '../../usecases/reassignJobs';
import { FooterButton, NoticeBanner, Sheet, SwitchRow } from '../ui';
import { describeAssignee, describeJobs } from './describeJobs';

/** "500 gal instead of 400 gal", once for each pair of differing capacities. */
export function listCapacityChanges(
  jobs: readonly JobDetails[],
  assignee: Member,
): string[] {
  return uniq(
    jobs.flatMap(({ job: { capacity, capacityUnit } }) => {
      const rigCapacity = getRigCapacity(assignee, capacityUnit);
      return capacity === null ||
        rigCapacity === null ||
        rigCapacity === capacity
        ? []
        : `${formatCapacity(rigCapacity, capacityUnit)} instead of ${formatCapacity(capacity, capacityUnit)}`;
    }),
  );
}

/** "River Bottom: 2 loads", for each job with marked loads that the assignee's rig cannot hold. */
export function listOversizedLoads(
  jobs: readonly JobDetails[],
  assignee: Member,
): string[] {
  return jobs.flatMap(details => {
    const loadCount = countLoadsOverCapacity(
      details,
      getRigCapacity(assignee, details.job.capacityUnit),
    );
    return loadCount > 0
      ? `${details.title}: ${formatCount(loadCount, 'load')}`
      : [];
  });
}

interface ReassignSheetProps {
  jobs: readonly JobDetails[];
  assignee: Member;
  onClose(reassignment: Reassignment | null): void;
}

/** Offers the capacity of the new assignee's aircraft or rig. */
export function ReassignSheet({ jobs, assignee, onClose }: ReassignSheetProps) {
  const [usesRigCapacity, setUsesRigCapacity] = useState(true);
  const { rigLabel, tankNoun } = getRoleVocabulary(assignee.role);
  const capacityChanges = listCapacityChanges(jobs, assignee);
  const oversizedLoads = listOversizedLoads(jobs, assignee);
  return (
    <Sheet
      title={`Assign ${describeJobs(jobs)} to ${assignee.name}`}
      subtitle={describeAssignee(assignee)}
      onDismiss={() => onClose(null)}
      footer={
        <FooterButton
          label="Assign"
          onPress={() => onClose({ assignee, usesRigCapacity })}
        />
      }
    >
      {capacityChanges.length > 0 && (
        <SwitchRow
          label={`Plan loads for this ${rigLabel.toLowerCase()}`}
          detail={capacityChanges.join('\n')}
          value={usesRigCapacity}
          onChange={setUsesRigCapacity}
        />
      )}
      {oversizedLoads.length > 0 && (
        <NoticeBanner
          tone="danger"
          title={`Already mixed, and too big for this ${tankNoun}`}
          message={`${oversizedLoads.join('\n')}\nTell the loader before anything is pumped.`}
        />
      )}
    </Sheet>
  );
}
