import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {accountApi} from 'data/api/accountApi';
import type {Account, OwnProfile} from 'data/api/generated/client';
import {clearMemberData, startSession} from '../session/actions';

/** Counts and badges are missing from sign-in until the first profile response. */
export type StoredMember = Account & Partial<OwnProfile>;

interface AccountState {
  member: StoredMember | null;
}

const initialState: AccountState = {member: null};

/** The member whose data is on this phone. It outlives a 401, to recognize the same member later. */
export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder
      .addCase(startSession, (_state, {payload}) => ({member: payload.member}))
      .addCase(clearMemberData, () => initialState)
      .addMatcher(
        isAnyOf(
          accountApi.endpoints.getOwnProfile.matchFulfilled,
          accountApi.endpoints.updateOwnProfile.matchFulfilled,
        ),
        (state, {payload}) => {
          // A response can arrive after its member has signed out.
          if (state.member?.id === payload.id) {
            state.member = payload;
          }
        },
      );
  },
  selectors: {
    selectStoredMember: state => state.member,
  },
});

export const {selectStoredMember} = accountSlice.selectors;
