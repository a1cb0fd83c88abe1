import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Badge} from 'data/api/generated/client';
import {clearMemberData} from '../session/actions';

interface NewBadgesState {
  queue: Badge[];
}

const initialState: NewBadgesState = {queue: []};

/** The earned badges that have not been announced yet. */
export const newBadgesSlice = createSlice({
  name: 'newBadges',
  initialState,
  reducers: {
    enqueueBadges(state, {payload}: PayloadAction<Badge[]>) {
      state.queue.push(...payload);
    },
    dequeueBadge(state) {
      state.queue.shift();
    },
  },
  extraReducers: builder => {
    builder.addCase(clearMemberData, () => initialState);
  },
  selectors: {
    selectNewBadge: state => state.queue[0],
  },
});

export const {dequeueBadge, enqueueBadges} = newBadgesSlice.actions;
export const {selectNewBadge} = newBadgesSlice.selectors;
