import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {clearMemberData} from '../session/actions';
import type {Vote} from './votes';

const initialState: Record<string, Vote[]> = {};

/**
 * The votes that the server has not confirmed, by post id. Views apply them over the post, so a
 * refetch cannot undo one, and removing one rolls it back everywhere.
 */
export const pendingVotesSlice = createSlice({
  name: 'pendingVotes',
  initialState,
  reducers: {
    enqueueVote(state, {payload}: PayloadAction<{postId: string; vote: Vote}>) {
      state[payload.postId] = [...(state[payload.postId] ?? []), payload.vote];
    },
    dequeueVote(state, {payload: postId}: PayloadAction<string>) {
      state[postId]?.shift();
      if (state[postId]?.length === 0) {
        delete state[postId];
      }
    },
  },
  extraReducers: builder => {
    builder.addCase(clearMemberData, () => initialState);
  },
  selectors: {selectPendingVotes: (state, postId: string) => state[postId]},
});

export const {enqueueVote, dequeueVote} = pendingVotesSlice.actions;
export const {selectPendingVotes} = pendingVotesSlice.selectors;
