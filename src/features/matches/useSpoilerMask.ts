import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectIsSpoilerFree} from 'data/redux/settings/slice';
import {revealMatch, selectIsMatchRevealed} from 'data/redux/spoilers/slice';

interface SpoilerMask {
  /** Spoiler-free mode is on, and the user has not revealed this match. */
  isMasked: boolean;
  revealMatch: () => void;
}

export function useSpoilerMask(matchId: string): SpoilerMask {
  const dispatch = useAppDispatch();
  const isMasked = useAppSelector(
    state =>
      selectIsSpoilerFree(state) && !selectIsMatchRevealed(state, matchId),
  );
  return {isMasked, revealMatch: () => dispatch(revealMatch(matchId))};
}
