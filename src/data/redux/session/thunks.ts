import {baseApi, refetchQueries} from 'data/api/baseApi';
import type {Session} from 'data/api/generated/client';
import {selectStoredMember} from '../account/slice';
import type {AppThunk} from '../types';
import {clearMemberData, startSession} from './actions';
import {enqueueRevocation, restoreRevocations, setToken} from './slice';

/** Loads the token of the stored member, and those that await revocation. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {tokenStorage}) => {
    const [token, pendingRevocations] = await Promise.all([
      tokenStorage.loadToken(),
      tokenStorage.loadPendingRevocations(),
    ]);
    dispatch(restoreRevocations(pendingRevocations));
    if (token === null) {
      return;
    }
    if (selectStoredMember(getState())) {
      dispatch(setToken(token));
    } else {
      // The iOS Keychain outlives the app, so this token belongs to an earlier installation.
      dispatch(enqueueRevocation(token));
      await tokenStorage.deleteToken();
    }
  };
}

/** Resolves once the open scenes have refetched, so that no response overwrites a resumed action. */
export function signIn(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const storedMember = selectStoredMember(getState());
    if (storedMember && storedMember.id !== session.member.id) {
      dispatch(clearMemberData());
    }
    dispatch(startSession(session));
    dispatch(refetchQueries());
    await Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
  };
}
