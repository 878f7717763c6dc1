import { fromWallClock, getCalendarDate } from '@swathline/domain';
import { memoize, minBy } from 'es-toolkit';

/** Supplies what a log's times omit: the zone, the date, or the order of day and month. */
export interface TimeReference {
  timezone: string;
  startAt: number;
}

export type TimeParser = (text: string, isUtc?: boolean) => number | null;

const DATE_PATTERN = /(\d{1,4})[-/.](\d{1,2})[-/.](\d{1,4})/;
const TIME_PATTERN =
  /(\d{1,2}):(\d\d)(?::(\d\d(?:[.,]\d+)?))?\s*(?:([AP])M)?\s*(Z|UTC|GMT)?(?:([+-])(\d\d):?(\d\d)?)?$/i;
const EPOCH_PATTERN = /^(\d{10}(\.\d+)?|\d{13})$/;
const MIN_EPOCH_MS = 1e12;
const MINUTE_MS = 60_000;

export function isAbsoluteTime(text: string): boolean {
  const match = text.match(TIME_PATTERN);
  return EPOCH_PATTERN.test(text) || Boolean(match?.[5] ?? match?.[6]);
}

/** Of the month-first and day-first readings, returns the valid one nearest to `referenceMs`, as YYYY-MM-DD. */
function resolveDate(text: string, referenceMs: number): string | undefined {
  const [first = '', second, third = ''] = text
    .split(/\D/)
    .map(part => part.padStart(2, '0'));
  const year = third.padStart(4, '20');
  const candidates =
    first.length === 4
      ? [`${first}-${second}-${third}`]
      : [`${year}-${first}-${second}`, `${year}-${second}-${first}`];
  return minBy(
    candidates.filter(date => Date.parse(date) > 0),
    date => Math.abs(Date.parse(date) - referenceMs),
  );
}

/** The parser returns epoch milliseconds, or null for text that is not a time. */
export function createTimeParser({
  timezone,
  startAt,
}: TimeReference): TimeParser {
  const getHourStart = memoize((key: string) => {
    const [dateText, hour, zone = timezone] = key.split('|');
    const date = dateText
      ? resolveDate(dateText, startAt)
      : getCalendarDate(startAt, zone);
    return date
      ? fromWallClock({ date, hour: Number(hour), minute: 0 }, zone)
      : NaN;
  });

  return (text, isUtc = false) => {
    if (EPOCH_PATTERN.test(text)) {
      return Math.round(
        Number(text) * (Number(text) < MIN_EPOCH_MS ? 1000 : 1),
      );
    }
    const match = text.match(TIME_PATTERN);
    if (!match) {
      return null;
    }
    const [
      ,
      hourText,
      minute,
      second = '0',
      meridiem,
      utcSuffix,
      sign,
      offsetHours = 0,
      offsetMinutes = 0,
    ] = match;
    const hour = meridiem
      ? (Number(hourText) % 12) + (/p/i.test(meridiem) ? 12 : 0)
      : Number(hourText);
    const zone = isUtc || utcSuffix || sign ? 'UTC' : timezone;
    const totalOffsetMinutes =
      (sign === '-' ? -1 : 1) *
      (Number(offsetHours) * 60 + Number(offsetMinutes));
    const timestamp =
      getHourStart([text.match(DATE_PATTERN)?.[0], hour, zone].join('|')) +
      (Number(minute) - totalOffsetMinutes) * MINUTE_MS +
      Math.round(Number(second.replace(',', '.')) * 1000);
    return timestamp > 0 ? timestamp : null;
  };
}
