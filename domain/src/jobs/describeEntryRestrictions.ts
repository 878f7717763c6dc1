import { millisecondsInHour } from 'date-fns/constants';
import { compact } from 'es-toolkit';
import { formatRecentTime } from '../format';
import type { RecordContent } from '../model';
import { getReentry } from '../records';

/** How long an application with an unknown REI is reported, unless one of its known REIs is longer. */
const UNKNOWN_REI_REPORT_HOURS = 7 * 24;

export type PastApplication = Pick<RecordContent, 'endAt' | 'productTotals'>;

function getReportEndMs({ endAt, productTotals }: PastApplication): number {
  const intervalsHours = productTotals.map(
    product => product.reiHours ?? UNKNOWN_REI_REPORT_HOURS,
  );
  return endAt + Math.max(0, ...intervalsHours) * millisecondsInHour;
}

/** The entry restrictions that one field's `applications` impose at `nowMs`; empty when none applies. */
export function describeEntryRestrictions(
  applications: readonly PastApplication[],
  nowMs: number,
  timeZone: string,
): string[] {
  let restrictedUntil = 0;
  let unknownSince = 0;
  for (const application of applications) {
    const reentry = getReentry(application);
    if (reentry.kind === 'restricted') {
      restrictedUntil = Math.max(restrictedUntil, reentry.endsAt);
    } else if (
      reentry.kind === 'unknown' &&
      getReportEndMs(application) > nowMs
    ) {
      unknownSince = Math.max(unknownSince, application.endAt);
    }
  }
  const formatTime = (timestamp: number) =>
    formatRecentTime(timestamp, nowMs, timeZone);
  return compact([
    restrictedUntil > nowMs &&
      `Restricted entry until ${unknownSince ? 'at least ' : ''}${formatTime(restrictedUntil)}`,
    unknownSince > 0 &&
      `Treated ${formatTime(unknownSince)}. Re-entry time not known: see the labels.`,
  ]);
}
