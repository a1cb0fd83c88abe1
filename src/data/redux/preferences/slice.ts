import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  applyPreferenceEdit,
  type PreferenceEdit,
  type Preferences,
} from './edits';

export const initialPreferences: Preferences = {
  followedTopicIds: [],
  blockedTopicIds: [],
  blockedSourceIds: [],
  notify: {prominent: false, matchStart: false, matchResult: false},
};

/** The follows, blocks and toggles that a member's phones share. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: initialPreferences,
  reducers: {
    editPreferences: (state, {payload}: PayloadAction<PreferenceEdit>) =>
      applyPreferenceEdit(state, payload),
  },
  selectors: {
    selectFollowedTopicIds: state => state.followedTopicIds,
    selectBlockedTopicIds: state => state.blockedTopicIds,
    selectBlockedSourceIds: state => state.blockedSourceIds,
    selectNotify: state => state.notify,
  },
});

export const {editPreferences} = preferencesSlice.actions;
export const {
  selectFollowedTopicIds,
  selectBlockedTopicIds,
  selectBlockedSourceIds,
  selectNotify,
} = preferencesSlice.selectors;
