import moment from 'moment';
import type {TournamentMatches} from 'data/api/generated/client';
import {formatSurface} from 'features/matches/labels';
import {translate} from 'i18n';
import {joinDetails} from 'utils/text';

/** "Jan 17 – 31" or "May 25 – Jun 7", with the year unless it is that of `now`. */
function formatDateRange(
  startDate: string,
  endDate: string,
  now: number,
): string {
  const start = moment.utc(startDate);
  const end = moment.utc(endDate);
  const pattern = translate('common.dateFormats.date');
  const endText = end.format(start.isSame(end, 'month') ? 'D' : pattern);
  const range = start.isSame(end)
    ? start.format(pattern)
    : `${start.format(pattern)} – ${endText}`;
  return end.isSame(now, 'year') ? range : `${range}, ${end.year()}`;
}

/** "Melbourne · Hard · Jan 17 – 31". */
export function describeEdition(
  {city, surface, startDate, endDate}: TournamentMatches,
  now: number,
): string {
  return joinDetails([
    city,
    formatSurface(surface),
    formatDateRange(startDate, endDate, now),
  ]);
}
