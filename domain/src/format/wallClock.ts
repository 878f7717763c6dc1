import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { attempt, memoize } from 'es-toolkit';

/** What a calendar and a clock show in one time zone. */
export interface WallClock {
  /** YYYY-MM-DD */
  date: string;
  /** 0 to 23 */
  hour: number;
  minute: number;
}

// Numeric fields only: Hermes does not implement timeZoneName=longOffset, on which @date-fns/tz depends.
const getWallClockFormatter = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    }),
);

export function isValidTimeZone(timeZone: string): boolean {
  const [error] = attempt(() => getWallClockFormatter(timeZone));
  return error === null;
}

/** The wall-clock time of `timestamp`, truncated to the minute, as if it were UTC. */
function getWallClockMs(timestamp: number, timeZone: string): number {
  const text = getWallClockFormatter(timeZone).format(timestamp);
  const [month = NaN, day, year = NaN, hour = NaN, minute] = (
    text.match(/\d+/g) ?? []
  ).map(Number);
  // Some engines print midnight as hour 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute);
}

const getUtcDate = (timestamp: number) =>
  new Date(timestamp).toISOString().slice(0, 10);

export function toWallClock(timestamp: number, timeZone: string): WallClock {
  const wallClock = new Date(getWallClockMs(timestamp, timeZone));
  return {
    date: getUtcDate(wallClock.getTime()),
    hour: wallClock.getUTCHours(),
    minute: wallClock.getUTCMinutes(),
  };
}

/** A time that occurs twice resolves to its first occurrence; one that daylight saving skips moves forward. */
export function fromWallClock(
  { date, hour, minute }: WallClock,
  timeZone: string,
): number {
  const wallClockMs =
    Date.parse(date) + (hour * 60 + minute) * millisecondsInMinute;
  const applyOffsetAt = (timestamp: number) =>
    wallClockMs - (getWallClockMs(timestamp, timeZone) - timestamp);
  const beforeTransition = applyOffsetAt(wallClockMs - millisecondsInDay);
  const afterTransition = applyOffsetAt(wallClockMs + millisecondsInDay);
  return (
    [beforeTransition, afterTransition].find(
      timestamp => getWallClockMs(timestamp, timeZone) === wallClockMs,
    ) ?? beforeTransition
  );
}

/** The YYYY-MM-DD date of `timestamp` in `timeZone`; with the current time, today's date. */
export function getCalendarDate(timestamp: number, timeZone: string): string {
  return toWallClock(timestamp, timeZone).date;
}

export function addCalendarDays(date: string, dayCount: number): string {
  return getUtcDate(Date.parse(date) + dayCount * millisecondsInDay);
}

/** The first timestamp of `date` in `timeZone`. */
export function getDayStart(date: string, timeZone: string): number {
  return fromWallClock({ date, hour: 0, minute: 0 }, timeZone);
}
