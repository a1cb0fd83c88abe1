import {useMemo} from 'react';
import type {ScoreboardView} from 'data/api/generated/client';
import {useListScoresQuery} from 'data/api/scoresApi';
import {useAppSelector} from 'data/redux/hooks';
import {selectCachedScoreboard} from 'data/redux/scoreCache/slice';
import {
  selectRegion,
  selectTimeZone,
} from 'data/redux/settings/localeSelectors';
import {useLiveMatches} from 'features/matches/useLiveMatches';
import {useMidnightRefetch} from './useMidnightRefetch';

/** Loads one view and keeps it live. If its first request fails, it returns the cached view. */
export function useScoreboard(view: ScoreboardView) {
  const timeZone = useAppSelector(selectTimeZone);
  const region = useAppSelector(selectRegion);
  const snapshot = useAppSelector(state => selectCachedScoreboard(state, view));
  const query = useListScoresQuery(
    {view, timeZone, region},
    {refetchOnMountOrArgChange: true},
  );
  const {currentData, data: lastData} = query;
  useMidnightRefetch(timeZone, query.refetch);

  const matches = useMemo(
    () => currentData?.tournaments.flatMap(tournament => tournament.matches),
    [currentData],
  );
  useLiveMatches(matches, query.refetch, {
    tournamentIds: lastData?.activeTournamentIds,
    hasAllLiveMatches: view === 'live' || view === 'today',
  });

  const scoreboard = currentData ?? (query.error ? snapshot?.data : undefined);
  return {
    query,
    scoreboard,
    liveCount: (lastData ?? scoreboard)?.liveCount ?? 0,
    cachedAt: snapshot?.updatedAt,
  };
}
