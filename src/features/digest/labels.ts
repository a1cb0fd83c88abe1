import type {Digest} from 'data/api/generated/client';
import {translate} from 'i18n';
import {getLocalTime} from 'utils/dates';

const MORNING_START_HOUR = 5;
const EVENING_START_HOUR = 18;
const COUNTED_FIELDS = ['results', 'articles', 'videos'] as const;

/** Completes "since …": "this morning", "last night", "yesterday", "Monday" or "last week". */
export function formatPeriod(
  since: string,
  now: number,
  timeZone: string,
): string {
  const start = getLocalTime(since, timeZone);
  const today = getLocalTime(now, timeZone).startOf('day');
  const dayCount = today.diff(start.clone().startOf('day'), 'days');

  // A period lasts at least 12 hours, so one that started today started before noon.
  if (dayCount === 0) {
    const isNight = start.hour() < MORNING_START_HOUR;
    return translate(`digest.periods.${isNight ? 'lastNight' : 'thisMorning'}`);
  }
  if (dayCount === 1) {
    const isNight = start.hour() >= EVENING_START_HOUR;
    return translate(`digest.periods.${isNight ? 'lastNight' : 'yesterday'}`);
  }
  return dayCount < 7
    ? start.format('dddd')
    : translate('digest.periods.lastWeek');
}

/** "3 results and 5 stories since last night". */
export function formatSummary(digest: Digest, period: string): string {
  const [first, second] = COUNTED_FIELDS.filter(
    field => digest[field].length > 0,
  ).map(field =>
    translate(`digest.counts.${field}`, {count: digest[field].length}),
  );
  if (!first) {
    return translate('digest.summary.empty', {period});
  }
  return second
    ? translate('digest.summary.pair', {first, second, period})
    : translate('digest.summary.single', {first, period});
}
