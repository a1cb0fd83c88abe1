import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {setSpoilerFree} from '../settings/slice';

const MAX_REVEALED_MATCH_COUNT = 200;

interface SpoilersState {
  revealedMatchIds: string[];
}

const initialState: SpoilersState = {revealedMatchIds: []};

/** The matches that the user has revealed since spoiler-free mode was turned on. */
export const spoilersSlice = createSlice({
  name: 'spoilers',
  initialState,
  reducers: {
    revealMatch(state, {payload}: PayloadAction<string>) {
      state.revealedMatchIds = [...state.revealedMatchIds, payload].slice(
        -MAX_REVEALED_MATCH_COUNT,
      );
    },
  },
  extraReducers: builder => {
    builder.addCase(setSpoilerFree, () => initialState);
  },
  selectors: {
    selectIsMatchRevealed: (state, matchId: string) =>
      state.revealedMatchIds.includes(matchId),
  },
});

export const {revealMatch} = spoilersSlice.actions;
export const {selectIsMatchRevealed} = spoilersSlice.selectors;
