import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PushToken} from 'services/pushRegistrar';

/** Not persisted: both push services require a new token request at each launch. */
export const pushTokenSlice = createSlice({
  name: 'pushToken',
  initialState: null as PushToken | null,
  reducers: {
    setPushToken: (_state, {payload}: PayloadAction<PushToken>) => payload,
  },
});

export const {setPushToken} = pushTokenSlice.actions;
