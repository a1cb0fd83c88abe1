import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {clearMemberData} from '../session/actions';
import {
  applyPreferenceEdit,
  arePreferencesEqual,
  pickPreferences,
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
    /** Adopts the result of a sync. Unlike an edit, it is never uploaded. */
    replacePreferences: (state, {payload}: PayloadAction<Preferences>) =>
      arePreferencesEqual(state, payload) ? state : pickPreferences(payload),
  },
  extraReducers: builder => {
    builder.addCase(clearMemberData, () => initialPreferences);
  },
  selectors: {
    selectFollowedTopicIds: state => state.followedTopicIds,
    selectBlockedTopicIds: state => state.blockedTopicIds,
    selectBlockedSourceIds: state => state.blockedSourceIds,
    selectNotify: state => state.notify,
  },
});

export const {editPreferences, replacePreferences} = preferencesSlice.actions;
export const {
  selectFollowedTopicIds,
  selectBlockedTopicIds,
  selectBlockedSourceIds,
  selectNotify,
} = preferencesSlice.selectors;
