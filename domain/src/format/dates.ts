import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { memoize } from 'es-toolkit';
import { getCalendarDate, toWallClock } from './wallClock';

const DATE_PATTERNS = {
  weekday: 'EEE, MMM d',
  short: 'MMM d',
  full: 'MMM d, yyyy',
};
export type DateStyle = keyof typeof DATE_PATTERNS;

const getZoneNameFormatter = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour: 'numeric',
      timeZoneName: 'short',
    }),
);

/** A YYYY-MM-DD date as "Tue, Jul 13" (weekday), "Jul 13" (short) or "Jul 13, 2027" (full). */
export function formatCalendarDate(
  date: string,
  style: DateStyle = 'weekday',
): string {
  return format(parseISO(date), DATE_PATTERNS[style]);
}

export function formatDate(
  timestamp: number,
  timeZone: string,
  style?: DateStyle,
): string {
  return formatCalendarDate(getCalendarDate(timestamp, timeZone), style);
}

/** "7:48 AM" */
export function formatTime(timestamp: number, timeZone: string): string {
  const { hour, minute } = toWallClock(timestamp, timeZone);
  return `${hour % 12 || 12}:${String(minute).padStart(2, '0')} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "CDT", or "GMT+10" for a zone without a US abbreviation. */
export function formatZoneName(timestamp: number, timeZone: string): string {
  return getZoneNameFormatter(timeZone).format(timestamp).replace(/^.*\s/, '');
}

/** "7:48 AM CDT" */
function formatTimeWithZone(timestamp: number, timeZone: string): string {
  return `${formatTime(timestamp, timeZone)} ${formatZoneName(timestamp, timeZone)}`;
}

/** "Jul 13, 2027, 7:48 AM CDT" */
export function formatDateTime(timestamp: number, timeZone: string): string {
  return `${formatDate(timestamp, timeZone, 'full')}, ${formatTimeWithZone(timestamp, timeZone)}`;
}

/** "7:48 AM" on the date of `nowMs`, else "Jul 12, 7:48 AM", with the year when that differs too. */
export function formatRecentTime(
  timestamp: number,
  nowMs: number,
  timeZone: string,
): string {
  const date = getCalendarDate(timestamp, timeZone);
  const today = getCalendarDate(nowMs, timeZone);
  const time = formatTime(timestamp, timeZone);
  if (date === today) {
    return time;
  }
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return `${formatCalendarDate(date, isSameYear ? 'short' : 'full')}, ${time}`;
}
