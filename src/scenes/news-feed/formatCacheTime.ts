import {formatClockTime, formatDay, type TimeFormat} from 'utils/dates';

/** "14:05" on the same day, and otherwise "Yesterday 14:05" or "Jan 5 14:05". */
export function formatCacheTime(
  time: number,
  now: number,
  format: TimeFormat,
): string {
  const day = formatDay(time, now, format.timeZone);
  const clockTime = formatClockTime(time, format);
  return day === formatDay(now, now, format.timeZone)
    ? clockTime
    : `${day} ${clockTime}`;
}
