import { RefusalError } from '@swathline/domain';
import type { AppServices } from '../services/createAppServices';
import { listDraftsToFinish } from '../repositories/recordDraftRepository';
import {
  countOpenTracks,
  countUnsentWork,
} from '../repositories/syncStateRepository';
import type { UseCaseContext } from './UseCaseContext';

interface SignOutCheck {
  /** Tells the member what to do first. */
  message: string;
  isBlocking(context: UseCaseContext): Promise<boolean>;
}

const SIGN_OUT_CHECKS: readonly SignOutCheck[] = [
  {
    message: 'A recording is still open. Stop it first.',
    isBlocking: async ({ database, memberId }) =>
      (await countOpenTracks(database, memberId)) > 0,
  },
  {
    message:
      'You have records to finish. Save or discard them from Today first.',
    isBlocking: async ({ database }) =>
      (await listDraftsToFinish(database)).length > 0,
  },
  {
    message:
      'Some of your work has not reached the office yet. Get signal and let it sync first.',
    isBlocking: async ({ database }) =>
      (await countUnsentWork(database)).pendingCount > 0,
  },
  {
    message:
      'Some of your changes need attention. Retry or discard them first.',
    isBlocking: async ({ database }) =>
      (await countUnsentWork(database)).attentionCount > 0,
  },
];

/** The reasons, written for users, why the member cannot sign out now. */
export async function listSignOutBlockers(
  context: UseCaseContext,
): Promise<string[]> {
  const results = await Promise.all(
    SIGN_OUT_CHECKS.map(check => check.isBlocking(context)),
  );
  return SIGN_OUT_CHECKS.filter((_check, index) => results[index]).map(
    check => check.message,
  );
}

/** Throws RefusalError with the first of `listSignOutBlockers`. */
export async function signOutMember({
  sessionManager,
}: AppServices): Promise<void> {
  const session = sessionManager.store.getState();
  if (session.status !== 'signedIn') {
    return;
  }
  const [blocker] = await listSignOutBlockers(session.memberServices);
  if (blocker !== undefined) {
    throw new RefusalError('in_use', blocker);
  }
  await sessionManager.endSession();
}
