import { getCalendarDate } from '@swathline/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useMemberServices, useOperation } from '../context/SessionContext';
import { useSyncStatus } from './useSyncStatus';

const DATE_CHECK_INTERVAL_MS = 30_000;

/** Reads the value at each interval, on return to the foreground, and when the server's clock offset changes. */
function usePolledValue<Value>(readValue: () => Value, intervalMs: number) {
  const { appLifecycle } = useMemberServices().adapters;
  const serverOffsetMs = useSyncStatus(status => status.serverOffsetMs);
  const [value, setValue] = useState(readValue);
  const refreshValue = useEffectEvent(() => setValue(readValue()));

  useEffect(() => {
    refreshValue();
    const interval = setInterval(() => refreshValue(), intervalMs);
    const unsubscribe = appLifecycle.subscribe(() => refreshValue());
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [appLifecycle, intervalMs, serverOffsetMs]);

  return value;
}

/** A ticking time. The server's clock dates synced rows; the device's dates location fixes and retries. */
export function useNowMs(
  intervalMs: number,
  source: 'server' | 'device' = 'server',
): number {
  const { serverClock, adapters } = useMemberServices();
  const clock = source === 'server' ? serverClock : adapters.clock;
  return usePolledValue(() => clock.getTimeMs(), intervalMs);
}

/** Today as YYYY-MM-DD in the operation's time zone. */
export function useToday(): string {
  const { serverClock } = useMemberServices();
  const { timezone } = useOperation();
  return usePolledValue(
    () => getCalendarDate(serverClock.getTimeMs(), timezone),
    DATE_CHECK_INTERVAL_MS,
  );
}
