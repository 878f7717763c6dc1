import { compact, uniq } from 'es-toolkit';
import { REPORT_LIMITS, type RecordSelection } from '../api';
import { addCalendarDays, formatNumber, getDayStart } from '../format';

/** The half-open range of `startAt` that the selection's dates cover. */
export function getSelectionTimeRange(
  { from, to }: RecordSelection,
  timeZone: string,
): [minStartAt: number, maxStartAt: number] {
  return [
    from ? getDayStart(from, timeZone) : 0,
    to && to < '9999'
      ? getDayStart(addCalendarDays(to, 1), timeZone)
      : Number.MAX_SAFE_INTEGER,
  ];
}

/** Names an export's file: "Records 2026-07-01 to 2026-07-31 Larkin Farms". */
export function formatSelectionTitle({
  from,
  to,
  customer,
}: RecordSelection): string {
  const dates = uniq(compact([from, to])).join(' to ');
  return compact(['Records', dates, customer]).join(' ');
}

/** A message for users, or null when one PDF can hold that much. */
export function findReportSizeProblem(
  recordCount: number,
  photoCount: number,
): string | null {
  if (recordCount > REPORT_LIMITS.records) {
    return `One PDF holds up to ${REPORT_LIMITS.records} records, and this would have ${formatNumber(recordCount)}. Choose fewer days or one customer.`;
  }
  return photoCount > REPORT_LIMITS.photos
    ? `One PDF holds up to ${REPORT_LIMITS.photos} photos, and this would have ${formatNumber(photoCount)}. Export it without photos, or choose fewer days.`
    : null;
}
