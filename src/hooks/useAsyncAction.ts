import { RefusalError } from '@swathline/domain';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { isApiError } from '../api/errors';
import { useToast } from '../components/ui/overlays/ToastProvider';
import { useDeviceAdapters } from '../context/DeviceAdaptersContext';

const UNEXPECTED_FAILURE_MESSAGE =
  'That did not go through. Check that this device has free storage, then try again.';

export type ActionOutcome<Result> =
  { isSuccess: true; result: Result } | { isSuccess: false };

export interface AsyncActionOptions {
  /** inline: no toast; the caller shows `errorMessage`. */
  errorDisplay?: 'toast' | 'inline';
}

/** `run` is stable, never rejects, shows any failure, and ignores calls while it is running. */
export function useAsyncAction<Args extends unknown[], Result>(
  action: (...args: Args) => Promise<Result>,
  { errorDisplay = 'toast' }: AsyncActionOptions = {},
) {
  const { errorLog, haptics } = useDeviceAdapters();
  const showToast = useToast();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const isRunningRef = useRef(false);
  const actionRef = useRef(action);
  useLayoutEffect(() => {
    actionRef.current = action;
  });

  const run = useCallback(
    async (...args: Args): Promise<ActionOutcome<Result>> => {
      if (isRunningRef.current) {
        return { isSuccess: false };
      }
      isRunningRef.current = true;
      setIsPending(true);
      setErrorMessage(undefined);
      try {
        return { isSuccess: true, result: await actionRef.current(...args) };
      } catch (error) {
        const isExpected = error instanceof RefusalError || isApiError(error);
        const message = isExpected ? error.message : UNEXPECTED_FAILURE_MESSAGE;
        if (!isExpected) {
          errorLog.logError('user action failed', error);
        }
        haptics.playFeedback('warning');
        setErrorMessage(message);
        if (errorDisplay === 'toast') {
          showToast({ message, tone: 'danger' });
        }
        return { isSuccess: false };
      } finally {
        isRunningRef.current = false;
        setIsPending(false);
      }
    },
    [errorDisplay, errorLog, haptics, showToast],
  );

  return { run, isPending, errorMessage };
}
