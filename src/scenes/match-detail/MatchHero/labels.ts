import type {Match} from 'data/api/generated/client';
import {describePointLabel} from 'features/matches/describeMatch';
import {PLAYING_SIDES} from 'features/matches/matchRules';
import type {MatchDisplay} from 'features/matches/useMatchDisplay';
import {translate} from 'i18n';

const SET_NAMES = ['first', 'second', 'third', 'fourth', 'fifth'] as const;

/** The large text between the players: the sets won, the start time, or "vs". */
export function formatHeadline({match, startClockTime}: MatchDisplay): string {
  if (match.sets.length === 0) {
    return startClockTime ?? translate('scores.detail.versus');
  }
  return PLAYING_SIDES.map(
    side => match.setWinners.filter(winner => winner === side).length,
  ).join(' – ');
}

function describeCurrentSet({sets}: Match): string | null {
  const setName = SET_NAMES[sets.length - 1];
  return setName ? translate(`scores.detail.setNames.${setName}`) : null;
}

/** The line below the headline. */
export function formatNote({match, statusDetail}: MatchDisplay): string | null {
  if (statusDetail) {
    return statusDetail;
  }
  return match.status === 'scheduled'
    ? translate(`scores.detail.startNotes.${match.startTimeType}`)
    : (describePointLabel(match) ?? describeCurrentSet(match));
}
