import {isAnyOf} from '@reduxjs/toolkit';
import type {Match, Scoreboard} from 'data/api/generated/client';
import {scoresApi} from 'data/api/scoresApi';
import {selectClockOffsetMs, setForeground, setOnline} from '../device/slice';
import {selectLatestMatch} from '../matches/slice';
import type {AppThunk, RootState, StartListening} from '../types';
import {
  cacheFeaturedMatches,
  cacheScoreboard,
  selectCachedFeaturedMatches,
  selectCachedScoreboard,
} from './slice';

const MIN_WRITE_INTERVAL_MS = 60_000;
// Per view. Android cannot read a stored value over 2 MB, and a match takes about 1 KB.
const MAX_CACHED_MATCH_COUNT = 150;

const {listScores, listFeaturedMatches} = scoresApi.endpoints;

/** Keeps the most important matches, each in its newest version. */
function buildCachedScoreboard(
  state: RootState,
  scoreboard: Scoreboard,
): Scoreboard {
  const tournaments = [];
  let remainingCount = MAX_CACHED_MATCH_COUNT;
  for (const tournament of scoreboard.tournaments) {
    const matches = tournament.matches
      .slice(0, remainingCount)
      .map(match => selectLatestMatch(state, match));
    tournaments.push({...tournament, matches});
    remainingCount -= matches.length;
    if (remainingCount === 0) {
      break;
    }
  }
  return {...scoreboard, tournaments};
}

/** Returns the server time of the response, or of a later event. */
function getUpdateTime(
  state: RootState,
  responseTime: number,
  matches: Match[],
): number {
  return Math.max(
    responseTime + selectClockOffsetMs(state),
    ...matches.map(match => Date.parse(match.updatedAt)),
  );
}

function saveScoreboards(minIntervalMs: number): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const queries = scoresApi.util.selectCachedArgsForQuery(
      state,
      'listScores',
    );
    for (const query of queries) {
      const result = listScores.select(query)(state);
      if (!query.view || !result.data || !result.fulfilledTimeStamp) {
        continue;
      }
      const data = buildCachedScoreboard(state, result.data);
      const matches = data.tournaments.flatMap(
        tournament => tournament.matches,
      );
      const updatedAt = getUpdateTime(
        state,
        result.fulfilledTimeStamp,
        matches,
      );
      const cachedAt =
        selectCachedScoreboard(state, query.view)?.updatedAt ?? 0;
      if (updatedAt - cachedAt > minIntervalMs) {
        dispatch(cacheScoreboard({view: query.view, data, updatedAt}));
      }
    }
  };
}

function saveFeaturedMatches(minIntervalMs: number): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const result = listFeaturedMatches.select()(state);
    if (!result.data || !result.fulfilledTimeStamp) {
      return;
    }
    const data = result.data.items.map(match =>
      selectLatestMatch(state, match),
    );
    const updatedAt = getUpdateTime(state, result.fulfilledTimeStamp, data);
    const cachedAt = selectCachedFeaturedMatches(state)?.updatedAt ?? 0;
    if (updatedAt - cachedAt > minIntervalMs) {
      dispatch(cacheFeaturedMatches({data, updatedAt}));
    }
  };
}

/** Saves a view at most once a minute, and when the foreground or network is lost. A point saves nothing. */
export function addScoreCacheListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(
      listScores.matchFulfilled,
      listFeaturedMatches.matchFulfilled,
    ),
    effect: (_action, {dispatch}) => {
      dispatch(saveScoreboards(MIN_WRITE_INTERVAL_MS));
      dispatch(saveFeaturedMatches(MIN_WRITE_INTERVAL_MS));
    },
  });

  startListening({
    predicate: action =>
      isAnyOf(setForeground, setOnline)(action) && !action.payload,
    effect: (_action, {dispatch}) => {
      dispatch(saveScoreboards(0));
      dispatch(saveFeaturedMatches(0));
    },
  });
}
