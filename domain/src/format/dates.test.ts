import { expect, it } from 'vitest';
import {
  formatCalendarDate,
  formatDateTime,
  formatRecentTime,
  formatTime,
} from './dates';
import { formatDuration, formatElapsed, formatTimeAgo } from './durations';
import {
  addCalendarDays,
  fromWallClock,
  getCalendarDate,
  getDayStart,
  toWallClock,
} from './wallClock';

const CHICAGO = 'America/Chicago';
const MORNING = Date.parse('2027-07-13T12:48:30Z');

it.each([
  [CHICAGO, '2027-07-13T12:48Z', '2027-07-13', 7, 48],
  [CHICAGO, '2027-07-14T05:00Z', '2027-07-14', 0, 0],
  [CHICAGO, '2027-03-14T08:30Z', '2027-03-14', 3, 30],
  [CHICAGO, '2027-11-07T06:30Z', '2027-11-07', 1, 30],
  [CHICAGO, '2027-11-07T08:00Z', '2027-11-07', 2, 0],
  ['Australia/Adelaide', '2026-12-31T14:00Z', '2027-01-01', 0, 30],
])(
  'converts both ways for timeZone=%s at %s',
  (timeZone, instant, date, hour, minute) => {
    expect(toWallClock(Date.parse(instant), timeZone)).toEqual({
      date,
      hour,
      minute,
    });
    expect(fromWallClock({ date, hour, minute }, timeZone)).toBe(
      Date.parse(instant),
    );
  },
);

it('moves a wall-clock time that daylight saving skips forward', () => {
  expect(
    fromWallClock({ date: '2027-03-14', hour: 2, minute: 30 }, CHICAGO),
  ).toBe(Date.parse('2027-03-14T08:30Z'));
  expect(getDayStart('2018-11-04', 'America/Sao_Paulo')).toBe(
    Date.parse('2018-11-04T03:00Z'),
  );
});

it('computes calendar dates in the given time zone', () => {
  expect(getCalendarDate(Date.parse('2027-07-14T04:59Z'), CHICAGO)).toBe(
    '2027-07-13',
  );
  expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(addCalendarDays('2027-01-01', -1)).toBe('2026-12-31');
});

it('formats dates and times', () => {
  expect(formatCalendarDate('2027-07-13')).toBe('Tue, Jul 13');
  expect(formatDateTime(MORNING, CHICAGO)).toBe('Jul 13, 2027, 7:48 AM CDT');
  expect(formatTime(Date.parse('2027-07-13T05:05Z'), CHICAGO)).toBe('12:05 AM');
  expect(formatTime(Date.parse('2027-07-13T17:00Z'), CHICAGO)).toBe('12:00 PM');
  expect(
    ['2027-07-14T04:00Z', '2027-07-14T05:00Z', '2028-07-13T13:00Z'].map(now =>
      formatRecentTime(MORNING, Date.parse(now), CHICAGO),
    ),
  ).toEqual(['7:48 AM', 'Jul 13, 7:48 AM', 'Jul 13, 2027, 7:48 AM']);
});

it('formats durations and ages', () => {
  expect([-5, 1_122_900, 3_723_000].map(formatElapsed)).toEqual([
    '0:00',
    '18:42',
    '1:02:03',
  ]);
  expect([45_000, 59_600, 3_599_000, 4_680_000].map(formatDuration)).toEqual([
    '45 s',
    '1 min',
    '1 h',
    '1 h 18 min',
  ]);
  expect(
    [-9000, 179_000, 3_600_000, 172_800_000].map(ageMs =>
      formatTimeAgo(MORNING - ageMs, MORNING),
    ),
  ).toEqual(['just now', '2 min ago', '1 h ago', '2 days ago']);
});
