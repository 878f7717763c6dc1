import { hasServerErrorCode, isApiError } from '../api/errors';
import type { DeliveryStatus, OutboxEntry } from '../repositories/outboxEntry';
import { setDeliveryStatus } from '../repositories/outboxWriteRepository';
import type { SyncContext } from './types';

const INITIAL_RETRY_DELAYS_MS = [5_000, 30_000, 120_000];
const MAX_RETRY_DELAY_MS = 600_000;
const MAX_ATTEMPTS = 20;

function getRetryDelayMs(failureCount: number): number {
  return INITIAL_RETRY_DELAYS_MS[failureCount - 1] ?? MAX_RETRY_DELAY_MS;
}

/** A due time beyond the longest delay means that the device clock was set back. */
export function isAttemptDue(
  { nextAttemptAt }: DeliveryStatus,
  nowMs: number,
): boolean {
  return (
    nextAttemptAt !== null &&
    (nextAttemptAt <= nowMs || nextAttemptAt > nowMs + MAX_RETRY_DELAY_MS)
  );
}

export function createRejectedStatus({
  code,
  message,
}: {
  code: string;
  message: string;
}): DeliveryStatus {
  return {
    state: 'rejected',
    attempts: 0,
    nextAttemptAt: null,
    errorCode: code,
    errorMessage: message,
  };
}

export const CONFLICT_STATUS: DeliveryStatus = {
  ...createRejectedStatus({
    code: 'conflict',
    message: 'Someone else changed this first, so your change was not applied.',
  }),
  state: 'conflict',
};

function createFailureStatus(
  entry: OutboxEntry,
  error: unknown,
  nowMs: number,
): DeliveryStatus {
  const attempts = entry.attempts + 1;
  const hasAttemptsLeft = attempts < MAX_ATTEMPTS;
  return {
    state: hasAttemptsLeft ? 'pending' : 'failed',
    attempts,
    nextAttemptAt: hasAttemptsLeft ? nowMs + getRetryDelayMs(attempts) : null,
    errorCode: isApiError(error) ? error.code : 'device_error',
    errorMessage: isApiError(error)
      ? error.message
      : 'This device could not finish syncing. Check its free storage.',
  };
}

/** Counts a failure against the entries whose attempt was due at `startedAtMs`, unless the network or the session is gone. */
export async function recordFailedAttempt(
  { adapters, database, signal }: SyncContext,
  entries: readonly OutboxEntry[],
  startedAtMs: number,
  error: unknown,
): Promise<void> {
  if (!isApiError(error)) {
    adapters.errorLog.logError('outbox attempt failed on the device', error);
  }
  if (
    signal.aborted ||
    !adapters.connectivityMonitor.isOnline() ||
    hasServerErrorCode(error, 'session_invalid', 'member_removed')
  ) {
    return;
  }
  await database.runTransaction(async transaction => {
    const nowMs = adapters.clock.getTimeMs();
    for (const entry of entries) {
      if (isAttemptDue(entry, startedAtMs)) {
        await setDeliveryStatus(
          transaction,
          entry.id,
          createFailureStatus(entry, error, nowMs),
        );
      }
    }
  });
}
