import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {accountApi} from 'data/api/accountApi';
import {isUnauthorizedError} from 'data/api/errors';
import type {Account, OwnProfile} from 'data/api/generated/client';
import {clearMemberData, startSession} from '../session/actions';

/** Counts and badges are missing from sign-in until the first profile response. */
export type StoredMember = Account & Partial<OwnProfile>;

interface AccountState {
  member: StoredMember | null;
  /** True after a failed `DELETE /me`, which the server may have completed. */
  hasUnconfirmedDeletion: boolean;
}

const initialState: AccountState = {
  member: null,
  hasUnconfirmedDeletion: false,
};

/** The member whose data is on this phone. It outlives a 401, to recognize the same member later. */
export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder
      .addCase(startSession, (_state, {payload}) => ({
        ...initialState,
        member: payload.member,
      }))
      .addCase(clearMemberData, () => initialState)
      .addMatcher(
        accountApi.endpoints.deleteAccount.matchRejected,
        (state, {payload: error}) => {
          if (state.member && !isUnauthorizedError(error)) {
            state.hasUnconfirmedDeletion = true;
          }
        },
      )
      .addMatcher(
        isAnyOf(
          accountApi.endpoints.getOwnProfile.matchFulfilled,
          accountApi.endpoints.updateOwnProfile.matchFulfilled,
        ),
        (state, {payload}) => {
          // A response can arrive after its member has signed out.
          if (state.member?.id === payload.id) {
            state.member = payload;
            state.hasUnconfirmedDeletion = false;
          }
        },
      );
  },
  selectors: {
    selectStoredMember: state => state.member,
    selectHasUnconfirmedDeletion: state => state.hasUnconfirmedDeletion,
  },
});

export const {selectStoredMember, selectHasUnconfirmedDeletion} =
  accountSlice.selectors;
