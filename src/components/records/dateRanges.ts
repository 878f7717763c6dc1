import { addCalendarDays, formatCalendarDate } from '@swathline/domain';
import { uniq } from 'es-toolkit';

/** YYYY-MM-DD, both inclusive. */
export type DateRange = { from: string; to: string };

const getMonthStart = (date: string) => `${date.slice(0, 8)}01`;

/** By label. */
export function getPresetRanges(today: string) {
  const lastMonthEnd = addCalendarDays(getMonthStart(today), -1);
  const year = Number(today.slice(0, 4));
  return {
    Today: { from: today, to: today },
    'Last 7 days': { from: addCalendarDays(today, -6), to: today },
    'This month': { from: getMonthStart(today), to: today },
    'Last month': { from: getMonthStart(lastMonthEnd), to: lastMonthEnd },
    'This year': { from: `${year}-01-01`, to: today },
    'Last year': { from: `${year - 1}-01-01`, to: `${year - 1}-12-31` },
  } satisfies Record<string, DateRange>;
}

/** "Jul 1 – Jul 14", with years unless both dates are in the year of `today`. */
export function formatDateRange(
  { from, to }: DateRange,
  today: string,
): string {
  const dates = uniq([from, to]);
  const isThisYear = dates.every(date => date.startsWith(today.slice(0, 4)));
  return dates
    .map(date => formatCalendarDate(date, isThisYear ? 'short' : 'full'))
    .join(' – ');
}
