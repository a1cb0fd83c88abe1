import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {expireSession} from 'data/api/responseActions';
import {clearMemberData, startSession} from './actions';

interface SessionState {
  token: string | null;
  /** True from a 401 until the next sign-in. */
  hasExpired: boolean;
  /** The tokens of ended sessions that the server has not revoked yet. */
  pendingRevocations: string[];
}

const initialState: SessionState = {
  token: null,
  hasExpired: false,
  pendingRevocations: [],
};

/** Never persisted: the stored copy of each token is in `TokenStorage`. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setToken(state, {payload}: PayloadAction<string>) {
      state.token = payload;
    },
    enqueueRevocation(state, {payload: token}: PayloadAction<string>) {
      state.pendingRevocations.push(token);
    },
    dequeueRevocation(state, {payload}: PayloadAction<string>) {
      state.pendingRevocations = state.pendingRevocations.filter(
        token => token !== payload,
      );
    },
    restoreRevocations(state, {payload: tokens}: PayloadAction<string[]>) {
      state.pendingRevocations = tokens;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(startSession, (state, {payload}) => {
        state.token = payload.token;
        state.hasExpired = false;
      })
      .addCase(expireSession, state => {
        state.token = null;
        state.hasExpired = true;
      })
      .addCase(clearMemberData, ({pendingRevocations}) => ({
        ...initialState,
        pendingRevocations,
      }));
  },
  selectors: {
    selectToken: state => state.token,
    selectIsSignedIn: state => state.token !== null,
    selectHasSessionExpired: state => state.hasExpired,
    selectPendingRevocations: state => state.pendingRevocations,
  },
});

export const {
  setToken,
  enqueueRevocation,
  dequeueRevocation,
  restoreRevocations,
} = sessionSlice.actions;
export const {
  selectToken,
  selectIsSignedIn,
  selectHasSessionExpired,
  selectPendingRevocations,
} = sessionSlice.selectors;
