import {accountApi} from 'data/api/accountApi';
import {baseApi, refetchQueries} from 'data/api/baseApi';
import {expireSession} from 'data/api/responseActions';
import {selectHasUnconfirmedDeletion} from '../account/slice';
import {isResumeAction} from '../startup';
import type {StartListening} from '../types';
import {clearMemberData, signOut, startSession} from './actions';
import {enqueueRevocation, selectIsSignedIn, selectToken} from './slice';

/** Keeps `TokenStorage` and the caches consistent with the session. */
export function addSessionListeners(startListening: StartListening): void {
  startListening({
    actionCreator: startSession,
    effect: ({payload}, {extra}) => extra.tokenStorage.saveToken(payload.token),
  });

  startListening({
    actionCreator: expireSession,
    effect: async (_action, {dispatch, getState, extra}) => {
      if (selectHasUnconfirmedDeletion(getState())) {
        dispatch(clearMemberData());
        return;
      }
      dispatch(refetchQueries());
      await extra.tokenStorage.deleteToken();
    },
  });

  startListening({
    actionCreator: signOut,
    effect: (_action, {dispatch, getState}) => {
      const token = selectToken(getState());
      dispatch(clearMemberData());
      if (token !== null) {
        dispatch(enqueueRevocation(token));
      }
    },
  });

  startListening({
    actionCreator: clearMemberData,
    effect: async (_action, {dispatch, extra}) => {
      dispatch(baseApi.util.resetApiState());
      await Promise.all([
        extra.tokenStorage.deleteToken(),
        extra.imagePicker.deleteAllImages(),
        extra.imageCache.clearImages(),
        extra.fileExporter.deleteExportedFiles(),
      ]);
    },
  });

  // Picks up a change of name, role or suspension, and detects a revoked token.
  startListening({
    predicate: (action, state) =>
      isResumeAction(action) && selectIsSignedIn(state),
    effect: (_action, {dispatch}) => {
      dispatch(
        accountApi.util.prefetch('getOwnProfile', undefined, {force: true}),
      );
    },
  });
}
