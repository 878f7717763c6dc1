import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';
import { formatCount, formatNumber } from './numbers';

const padTwoDigits = (value: number) => String(value).padStart(2, '0');

/** A stopwatch reading: "18:42", "1:02:03". */
export function formatElapsed(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** "45 s", "18 min", "1 h 18 min" */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.round(durationMs / 1000));
  if (totalSeconds < 60) {
    return `${totalSeconds} s`;
  }
  const totalMinutes = Math.round(durationMs / millisecondsInMinute);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [
    hours > 0 && `${formatNumber(hours)} h`,
    minutes > 0 && `${minutes} min`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** "just now", "2 min ago", "3 h ago", "2 days ago". A future `timestamp` reads "just now". */
export function formatTimeAgo(timestamp: number, nowMs: number): string {
  const ageMs = nowMs - timestamp;
  if (ageMs < millisecondsInMinute) {
    return 'just now';
  }
  if (ageMs < millisecondsInHour) {
    return `${Math.floor(ageMs / millisecondsInMinute)} min ago`;
  }
  if (ageMs < millisecondsInDay) {
    return `${Math.floor(ageMs / millisecondsInHour)} h ago`;
  }
  return `${formatCount(Math.floor(ageMs / millisecondsInDay), 'day')} ago`;
}
