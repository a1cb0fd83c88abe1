import {useMemo} from 'react';
import {isNotFoundError} from 'data/api/errors';
import {useGetMatchQuery} from 'data/api/scoresApi';
import {useAppSelector} from 'data/redux/hooks';
import {selectMatchById} from 'data/redux/matches/slice';
import {selectCachedMatch} from 'data/redux/scoreCache/slice';
import {useLiveMatches} from 'features/matches/useLiveMatches';
import {useSpoilerMask} from 'features/matches/useSpoilerMask';
import {useRefresh} from 'features/query-state/useRefresh';

export function useMatchDetailViewModel(matchId: string) {
  const query = useGetMatchQuery({matchId}, {refetchOnMountOrArgChange: true});
  const detail = query.currentData;
  // The list that led here already has the score, so it shows at once, and offline too.
  const knownMatch = useAppSelector(
    state =>
      selectMatchById(state, matchId) ?? selectCachedMatch(state, matchId),
  );

  const matches = useMemo(() => detail && [detail.match], [detail]);
  useLiveMatches(matches, query.refetch, {
    tournamentIds: knownMatch && [knownMatch.tournamentId],
  });

  return {
    match: isNotFoundError(query.error)
      ? undefined
      : (detail?.match ?? knownMatch),
    detail,
    query,
    refresh: useRefresh(query.refetch),
    spoilerMask: useSpoilerMask(matchId),
  };
}

export type MatchDetailViewModel = ReturnType<typeof useMatchDetailViewModel>;
