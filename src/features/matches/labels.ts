import moment from 'moment';
import type {
  Match,
  MatchEventType,
  MatchPlayer,
  MatchRound,
  MatchSide,
  Surface,
  TournamentCategory,
} from 'data/api/generated/client';
import {translate} from 'i18n';
import {formatClockTime, formatDay, type TimeFormat} from 'utils/dates';

/** "Jannik Sinner", "J. Sinner" or "Sinner". A doubles pair has no initials. */
export type NameStyle = 'full' | 'initial' | 'surname';

export function formatRound(round: MatchRound): string {
  return translate(`scores.rounds.${round}`);
}

/** The round's code ("SF"), unless fans would not recognize it. */
export function formatShortRound(round: MatchRound): string {
  return round === 'F' || round === 'BR'
    ? translate(`scores.shortRounds.${round}`)
    : round;
}

export function formatEventType(eventType: MatchEventType): string {
  return translate(`scores.events.${eventType}`);
}

export function formatShortEventType(eventType: MatchEventType): string {
  return translate(`scores.shortEvents.${eventType}`);
}

/** Returns null for `other`, which has no name that fans know. */
export function formatCategory(category: TournamentCategory): string | null {
  return category === 'other'
    ? null
    : translate(`scores.categories.${category}`);
}

export function formatSurface(surface: Surface): string {
  return translate(`topics.surfaces.${surface}`);
}

export function getGivenName({name, shortName}: MatchPlayer): string {
  return ` ${name} `.replace(` ${shortName} `, ' ').trim();
}

function abbreviateName(player: MatchPlayer): string {
  const [initial] = getGivenName(player);
  return initial ? `${initial}. ${player.shortName}` : player.shortName;
}

export function formatSideName({players}: MatchSide, style: NameStyle): string {
  const hasInitial = style === 'initial' && players.length === 1;
  return players
    .map(player => {
      if (style === 'full') {
        return player.name;
      }
      return hasInitial ? abbreviateName(player) : player.shortName;
    })
    .join(' / ');
}

/** Formats the UTC date of `date`, which names the same day in every time zone. */
export function formatCalendarDay(
  date: string,
  now: number,
  timeZone: string,
): string {
  const localDate = moment.utc(date).tz(timeZone, true);
  return formatDay(localDate.valueOf(), now, timeZone);
}

type MatchStart = Pick<Match, 'startTime' | 'startTimeType'>;

export function formatStartDay(
  match: MatchStart,
  now: number,
  timeZone: string,
): string {
  return match.startTimeType === 'date_only'
    ? formatCalendarDay(match.startTime, now, timeZone)
    : formatDay(match.startTime, now, timeZone);
}

/** "Today 19:30", "Today, not before 19:30" or "Jan 30". */
export function formatStartTime(
  match: MatchStart,
  now: number,
  format: TimeFormat,
): string {
  return translate(`scores.startTimes.${match.startTimeType}`, {
    day: formatStartDay(match, now, format.timeZone),
    time: formatClockTime(match.startTime, format),
  });
}
