import type { Mutation } from '@swathline/domain';

/** A mutation that a device has committed, with what the simulation observed about it. */
export interface SavedChange {
  /** Its position among all saved changes. */
  index: number;
  mutation: Mutation;
  memberId: string;
  operationId: string;
  replicaName: string;
  isCreation: boolean;
  /** The item whose version of the row was on the author's screen. */
  seenItemId: string | null;
  /** The author's own earlier item that this one is queued behind. */
  ownBaseItemId: string | null;
  /** True once any server has applied it, even if a restore has since lost it. */
  wasApplied: boolean;
  /** Its latest application changed nothing, so a restore cannot lose anything of it. */
  isRedundant: boolean;
  /** Its author has discarded it, or replaced it with "Apply again". */
  isWithdrawn: boolean;
}
