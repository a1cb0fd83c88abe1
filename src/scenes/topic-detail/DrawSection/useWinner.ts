import type {Match, MatchSide} from 'data/api/generated/client';
import {getMatchSide} from 'features/matches/matchRules';
import {useMatchDisplay} from 'features/matches/useMatchDisplay';

/** Returns null until `drawMatch` has a winner, and while spoiler-free mode masks it. */
export function useWinner(drawMatch: Match): MatchSide | null {
  const {match} = useMatchDisplay(drawMatch);
  return match.winner === 'none' ? null : getMatchSide(match, match.winner);
}
