import type {Match, MatchRound} from 'data/api/generated/client';
import {hasAnyPlayer, hasResult} from './matchRules';

const ROUND_ORDER: MatchRound[] = [
  'Q1',
  'Q2',
  'Q3',
  'Q4',
  'RR',
  'R128',
  'R64',
  'R32',
  'R16',
  'QF',
  'SF',
  'BR',
  'F',
];

/** Removes everything that tells how the match went, a retirement or walkover included. */
export function maskMatch(match: Match): Match {
  return {
    ...match,
    ...(hasResult(match) && {status: 'finished', statusNote: null}),
    sets: [],
    setWinners: [],
    gamePoints: null,
    pointLabel: null,
    server: 'none',
    winner: 'none',
  };
}

/** Whether a player reached `match` through one of `results`, which the pairing would reveal. */
export function hasEarlierResult(match: Match, results: Match[]): boolean {
  return results.some(
    result =>
      result.tournamentId === match.tournamentId &&
      result.eventType === match.eventType &&
      ROUND_ORDER.indexOf(result.round) < ROUND_ORDER.indexOf(match.round) &&
      hasAnyPlayer(result, match.topicIds),
  );
}
