import moment from 'moment';
import 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import {translate} from 'i18n';

/** An ISO 8601 string, or milliseconds since the epoch. */
export type Timestamp = string | number;

export interface TimeFormat {
  timeZone: string;
  uses24HourClock: boolean;
}

const AGE_UNITS = ['days', 'hours', 'minutes'] as const;
const MAX_RELATIVE_DAYS = 6;
const DAY_NAMES = ['yesterday', 'today', 'tomorrow'] as const;

export function getLocalTime(time: Timestamp, timeZone: string): moment.Moment {
  return moment(time).tz(timeZone);
}

function formatDate(date: moment.Moment, now: moment.Moment): string {
  const pattern = date.year() === now.year() ? 'date' : 'dateWithYear';
  return date.format(translate(`common.dateFormats.${pattern}`));
}

function formatElapsedTime(
  style: 'age' | 'timeAgo',
  time: Timestamp,
  now: Timestamp,
): string {
  if (moment(now).diff(time, 'days') > MAX_RELATIVE_DAYS) {
    return formatDate(moment(time), moment(now));
  }
  const unit = AGE_UNITS.find(
    candidate => moment(now).diff(time, candidate) >= 1,
  );
  return unit
    ? translate(`common.${style}.${unit}`, {
        count: moment(now).diff(time, unit),
      })
    : translate(`common.${style}.now`);
}

/** "12m", "2h" or "3d"; a date after a week. */
export function formatAge(time: Timestamp, now: Timestamp): string {
  return formatElapsedTime('age', time, now);
}

/** "12 min ago", "2h ago" or "3 days ago"; a date after a week. */
export function formatTimeAgo(time: Timestamp, now: Timestamp): string {
  return formatElapsedTime('timeAgo', time, now);
}

/** "19:30" or "7:30 PM". */
export function formatClockTime(time: Timestamp, format: TimeFormat): string {
  const pattern = format.uses24HourClock ? 'time24' : 'time12';
  return getLocalTime(time, format.timeZone).format(
    translate(`common.dateFormats.${pattern}`),
  );
}

/** "Yesterday", "Today", "Tomorrow" or a date, in `timeZone`. */
export function formatDay(
  time: Timestamp,
  now: Timestamp,
  timeZone: string,
): string {
  const day = getLocalTime(time, timeZone).startOf('day');
  const today = getLocalTime(now, timeZone).startOf('day');
  const dayName = DAY_NAMES[day.diff(today, 'days') + 1];
  return dayName ? translate(`common.day.${dayName}`) : formatDate(day, today);
}

/** "14:05" on the day of `now`, and otherwise "Yesterday 14:05" or "Jan 5 14:05". */
export function formatRecentTime(
  time: Timestamp,
  now: Timestamp,
  format: TimeFormat,
): string {
  const day = formatDay(time, now, format.timeZone);
  const clockTime = formatClockTime(time, format);
  const isToday = day === formatDay(now, now, format.timeZone);
  return isToday ? clockTime : `${day} ${clockTime}`;
}

/** Returns the midnight that precedes `time` in `timeZone`, in epoch milliseconds. */
export function getStartOfDay(time: Timestamp, timeZone: string): number {
  return moment(time).tz(timeZone).startOf('day').valueOf();
}
