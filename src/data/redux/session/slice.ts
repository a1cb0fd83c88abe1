import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {expireSession} from 'data/api/responseActions';
import {clearMemberData, startSession} from './actions';

interface SessionState {
  token: string | null;
  /** True from a 401 until the next sign-in. */
  hasExpired: boolean;
}

const initialState: SessionState = {token: null, hasExpired: false};

/** Never persisted: the stored copy of the token is in `TokenStorage`. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setToken(state, {payload}: PayloadAction<string>) {
      state.token = payload;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(startSession, (_state, {payload}) => ({
        token: payload.token,
        hasExpired: false,
      }))
      .addCase(expireSession, () => ({token: null, hasExpired: true}))
      .addCase(clearMemberData, () => initialState);
  },
  selectors: {
    selectToken: state => state.token,
    selectIsSignedIn: state => state.token !== null,
    selectHasSessionExpired: state => state.hasExpired,
  },
});

export const {setToken} = sessionSlice.actions;
export const {selectToken, selectIsSignedIn, selectHasSessionExpired} =
  sessionSlice.selectors;
