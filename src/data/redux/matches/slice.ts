import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Match} from 'data/api/generated/client';

type MatchesById = Record<string, Match | undefined>;

const initialState: MatchesById = {};

/** The newest version of each match from any event or response. It is not persisted. */
export const matchesSlice = createSlice({
  name: 'matches',
  initialState,
  reducers: {
    receiveMatches(state, {payload}: PayloadAction<readonly Match[]>) {
      for (const match of payload) {
        const storedMatch = state[match.id];
        if (!storedMatch || match.version > storedMatch.version) {
          state[match.id] = match;
        }
      }
    },
  },
  selectors: {
    selectMatchById: (state, matchId: string) => state[matchId],
    selectLatestMatch(state, match: Match): Match {
      const storedMatch = state[match.id];
      return storedMatch && storedMatch.version > match.version
        ? storedMatch
        : match;
    },
  },
});

export const {receiveMatches} = matchesSlice.actions;
export const {selectMatchById, selectLatestMatch} = matchesSlice.selectors;
