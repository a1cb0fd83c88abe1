import type {DrawRound, Match, MatchRound} from 'data/api/generated/client';
import {formatRound} from 'features/matches/labels';
import {hasResult, isInPlay} from 'features/matches/matchRules';
import {translate} from 'i18n';

export function listRoundMatches({slots}: DrawRound): Match[] {
  return slots.filter(slot => slot !== null);
}

export function formatRoundTitle(round: MatchRound): string {
  return round === 'QF' || round === 'SF'
    ? translate(`topicDetail.draw.roundNames.${round}`)
    : formatRound(round);
}

/** The first round with a match in play, else the first with one to come, else the last played. */
function findCurrentRoundIndex(rounds: DrawRound[]): number {
  const matchesByRound = rounds.map(listRoundMatches);
  const candidateIndexes = [
    matchesByRound.findIndex(matches => matches.some(isInPlay)),
    matchesByRound.findIndex(matches => !matches.every(hasResult)),
    matchesByRound.map(matches => matches.length > 0).lastIndexOf(true),
  ];
  return candidateIndexes.find(index => index >= 0) ?? 0;
}

/** The current round, but at most the quarterfinals: a later one leaves the screen half empty. */
export function findInitialRoundIndex(rounds: DrawRound[]): number {
  const currentIndex = findCurrentRoundIndex(rounds);
  const quarterfinalIndex = rounds.findIndex(({round}) => round === 'QF');
  return quarterfinalIndex >= 0
    ? Math.min(currentIndex, quarterfinalIndex)
    : currentIndex;
}
