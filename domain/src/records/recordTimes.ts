import { millisecondsInHour } from 'date-fns/constants';
import { addCalendarDays, fromWallClock, toWallClock } from '../format';
import type { RecordContent } from '../model';
import type { RecordFormValues } from './recordFormValues';

export type RecordTimes = Pick<RecordContent, 'startAt' | 'endAt'>;
export type RecordTimeValues = Pick<
  RecordFormValues,
  'date' | 'startTime' | 'endTime'
>;

/** A longer span across midnight is taken for a mistyped time. */
const MAX_OVERNIGHT_DURATION_MS = 12 * millisecondsInHour;
const FUTURE_TOLERANCE_MS = millisecondsInHour;

function formatWallClock(timestamp: number, timeZone: string) {
  const { date, hour, minute } = toWallClock(timestamp, timeZone);
  const time = [hour, minute].map(part => String(part).padStart(2, '0'));
  return { date, time: time.join(':') };
}

export function formatRecordTimes(
  { startAt, endAt }: RecordTimes,
  timeZone: string,
): RecordTimeValues {
  const { date, time: startTime } = formatWallClock(startAt, timeZone);
  return { date, startTime, endTime: formatWallClock(endAt, timeZone).time };
}

/** A time that still reads as in `initialTimes` keeps that timestamp, with its seconds and its daylight saving offset. */
export function resolveRecordTimes(
  { date, startTime, endTime }: RecordTimeValues,
  initialTimes: RecordTimes,
  timeZone: string,
): RecordTimes {
  function resolveTime(day: string, time: string, initialTimestamp: number) {
    const initial = formatWallClock(initialTimestamp, timeZone);
    const [hour = 0, minute = 0] = time.split(':').map(Number);
    return initial.date === day && initial.time === time
      ? initialTimestamp
      : fromWallClock({ date: day, hour, minute }, timeZone);
  }
  const startAt = resolveTime(date, startTime, initialTimes.startAt);
  const sameDayEndAt = resolveTime(date, endTime, initialTimes.endAt);
  return {
    startAt,
    endAt:
      sameDayEndAt < startAt && endTime < startTime
        ? resolveTime(addCalendarDays(date, 1), endTime, initialTimes.endAt)
        : Math.max(startAt, sameDayEndAt),
  };
}

/** A message for users, or null when `times`, resolved from `values`, can be saved. */
export function findRecordTimeProblem(
  values: RecordTimeValues,
  { startAt, endAt }: RecordTimes,
  nowMs: number,
): string | null {
  if (
    values.endTime < values.startTime &&
    endAt - startAt > MAX_OVERNIGHT_DURATION_MS
  ) {
    return 'The end time is before the start time.';
  }
  return endAt > nowMs + FUTURE_TOLERANCE_MS
    ? 'This ends in the future. Check the date and the times.'
    : null;
}
