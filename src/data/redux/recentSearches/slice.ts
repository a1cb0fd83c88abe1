import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {removeDuplicates} from 'utils/collections';
import {normalizeSearchText} from 'utils/searchText';
import {clearMemberData} from '../session/actions';

const MAX_RECENT_SEARCHES = 6;

interface RecentSearchesState {
  /** The newest first. */
  texts: string[];
}

const initialState: RecentSearchesState = {texts: []};

export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState,
  reducers: {
    addRecentSearches(state, {payload}: PayloadAction<string[]>) {
      const newTexts = payload.map(text => text.trim()).filter(Boolean);
      state.texts = removeDuplicates(
        [...newTexts, ...state.texts],
        normalizeSearchText,
      ).slice(0, MAX_RECENT_SEARCHES);
    },
    removeRecentSearch(state, {payload}: PayloadAction<string>) {
      state.texts = state.texts.filter(text => text !== payload);
    },
    clearRecentSearches: () => initialState,
  },
  extraReducers: builder => {
    builder.addCase(clearMemberData, () => initialState);
  },
  selectors: {selectRecentSearches: state => state.texts},
});

export const {addRecentSearches, removeRecentSearch, clearRecentSearches} =
  recentSearchesSlice.actions;
export const {selectRecentSearches} = recentSearchesSlice.selectors;
