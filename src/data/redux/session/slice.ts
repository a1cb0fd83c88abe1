import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {expireSession} from 'data/api/responseActions';

interface SessionState {
  token: string | null;
}

const initialState: SessionState = {token: null};

/** Never persisted: the stored copy of the token is in `TokenStorage`. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setToken(state, {payload}: PayloadAction<string | null>) {
      state.token = payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(expireSession, () => initialState);
  },
  selectors: {
    selectIsSignedIn: state => state.token !== null,
  },
});

export const {setToken} = sessionSlice.actions;
export const {selectIsSignedIn} = sessionSlice.selectors;
