import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {
  Match,
  Scoreboard,
  ScoreboardView,
} from 'data/api/generated/client';

interface Snapshot<Data> {
  data: Data;
  /** When `data` was last current, in epoch milliseconds of server time. */
  updatedAt: number;
}

interface ScoreCacheState {
  scoreboards: Partial<Record<ScoreboardView, Snapshot<Scoreboard>>>;
  featuredMatches: Snapshot<Match[]> | null;
}

const initialState: ScoreCacheState = {scoreboards: {}, featuredMatches: null};

/** The last scores, for a launch without a connection. */
export const scoreCacheSlice = createSlice({
  name: 'scoreCache',
  initialState,
  reducers: {
    cacheScoreboard(
      state,
      {payload}: PayloadAction<Snapshot<Scoreboard> & {view: ScoreboardView}>,
    ) {
      const {view, ...snapshot} = payload;
      state.scoreboards[view] = snapshot;
    },
    cacheFeaturedMatches(state, {payload}: PayloadAction<Snapshot<Match[]>>) {
      state.featuredMatches = payload;
    },
    clearScoreCache: () => initialState,
  },
  selectors: {
    selectCachedScoreboard: (state, view: ScoreboardView) =>
      state.scoreboards[view],
    selectCachedFeaturedMatches: state => state.featuredMatches,
    selectCachedMatch: (state, matchId: string): Match | undefined =>
      Object.values(state.scoreboards)
        .flatMap(snapshot => snapshot.data.tournaments)
        .flatMap(tournament => tournament.matches)
        .concat(state.featuredMatches?.data ?? [])
        .filter(match => match.id === matchId)
        .sort((first, second) => second.version - first.version)[0],
  },
});

export const {cacheScoreboard, cacheFeaturedMatches, clearScoreCache} =
  scoreCacheSlice.actions;
export const {
  selectCachedScoreboard,
  selectCachedFeaturedMatches,
  selectCachedMatch,
} = scoreCacheSlice.selectors;
