import {useMemo} from 'react';
import type {Match} from 'data/api/generated/client';
import {
  useGetCurrentEditionQuery,
  useGetPlayerMatchesQuery,
} from 'data/api/scoresApi';
import {useLiveMatches} from 'features/matches/useLiveMatches';

export interface TopicMatches {
  /** In play, then scheduled, then results from the newest. */
  matches: Match[] | undefined;
  query: {
    error?: unknown;
    isFetching: boolean;
    refetch: () => PromiseLike<{error?: unknown}>;
  };
}

export function usePlayerMatches(topicId: string): TopicMatches {
  const query = useGetPlayerMatchesQuery({topicId});
  const data = query.currentData;
  const matches = useMemo(
    () =>
      data?.currentMatch
        ? [data.currentMatch, ...data.recentResults]
        : data?.recentResults,
    [data],
  );
  useLiveMatches(matches, query.refetch);
  return {matches, query};
}

export function useTournamentMatches(topicId: string): TopicMatches {
  const query = useGetCurrentEditionQuery({topicId});
  const tournament = query.currentData?.tournament;
  useLiveMatches(tournament?.matches, query.refetch, {
    tournamentIds: tournament ? [tournament.id] : [],
    hasAllLiveMatches: true,
  });
  return {matches: tournament === null ? [] : tournament?.matches, query};
}
