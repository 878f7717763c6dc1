import {
  describeEntryRestrictions,
  type PastApplication,
} from '@swathline/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import { useOperation } from '../../context/SessionContext';
import { useNowMs } from '../../hooks/useClock';

/** One text per restriction in force; a text disappears when its interval ends. */
export function useEntryRestrictions(
  applications: readonly PastApplication[],
): string[] {
  return describeEntryRestrictions(
    applications,
    useNowMs(millisecondsInMinute),
    useOperation().timezone,
  );
}
