import { noop } from 'es-toolkit';
import type { Clock } from '../device';
import { NetworkError } from './errors';

export interface TransferControls {
  signal: AbortSignal;
  reportProgress(): void;
}

/**
 * Aborts `transfer` once it reports no progress for `idleTimeoutMs`, and rejects with a NetworkError
 * even when the transfer ignores its signal.
 */
export async function runWithProgressDeadline<Result>(
  {
    clock,
    idleTimeoutMs,
    signal,
  }: { clock: Clock; idleTimeoutMs: number; signal?: AbortSignal },
  transfer: (controls: TransferControls) => Promise<Result>,
): Promise<Result> {
  if (signal?.aborted) {
    throw new NetworkError('aborted');
  }
  const controller = new AbortController();
  let cancelTimer = noop;
  let handleAbort = noop;
  let isSettled = false;
  try {
    return await new Promise<Result>((resolve, reject) => {
      function abortTransfer(code: 'timeout' | 'aborted') {
        reject(new NetworkError(code));
        controller.abort();
      }
      function restartTimer() {
        cancelTimer();
        if (!isSettled) {
          cancelTimer = clock.startTimer(
            () => abortTransfer('timeout'),
            idleTimeoutMs,
          );
        }
      }
      handleAbort = () => abortTransfer('aborted');
      signal?.addEventListener('abort', handleAbort);
      restartTimer();
      transfer({
        signal: controller.signal,
        reportProgress: restartTimer,
      }).then(resolve, underlyingError =>
        reject(new NetworkError('unreachable', { underlyingError })),
      );
    });
  } finally {
    isSettled = true;
    cancelTimer();
    signal?.removeEventListener('abort', handleAbort);
  }
}
