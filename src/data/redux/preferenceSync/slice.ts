import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PreferenceEdit} from '../preferences/edits';
import {clearMemberData} from '../session/actions';

interface PreferenceSyncState {
  pendingEdits: PreferenceEdit[];
}

const initialState: PreferenceSyncState = {pendingEdits: []};

/** The member's edits that the server has not stored yet, oldest first. */
export const preferenceSyncSlice = createSlice({
  name: 'preferenceSync',
  initialState,
  reducers: {
    enqueueEdit(state, {payload}: PayloadAction<PreferenceEdit>) {
      state.pendingEdits.push(payload);
    },
    dequeueEdits(state, {payload: editCount}: PayloadAction<number>) {
      state.pendingEdits.splice(0, editCount);
    },
  },
  extraReducers: builder => {
    builder.addCase(clearMemberData, () => initialState);
  },
  selectors: {
    selectPendingEdits: state => state.pendingEdits,
  },
});

export const {enqueueEdit, dequeueEdits} = preferenceSyncSlice.actions;
export const {selectPendingEdits} = preferenceSyncSlice.selectors;
