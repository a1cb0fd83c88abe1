import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface PlaybackState {
  activePlayerId: string | null;
}

const initialState: PlaybackState = {activePlayerId: null};

/** The one video player that may play. It is not persisted. */
export const playbackSlice = createSlice({
  name: 'playback',
  initialState,
  reducers: {
    startPlayback(state, {payload: playerId}: PayloadAction<string>) {
      state.activePlayerId = playerId;
    },
    stopPlayback(state, {payload: playerId}: PayloadAction<string>) {
      if (state.activePlayerId === playerId) {
        state.activePlayerId = null;
      }
    },
  },
  selectors: {
    selectIsPlayerActive: (state, playerId: string) =>
      state.activePlayerId === playerId,
  },
});

export const {startPlayback, stopPlayback} = playbackSlice.actions;
export const {selectIsPlayerActive} = playbackSlice.selectors;
