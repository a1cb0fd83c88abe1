import {isAnyOf} from '@reduxjs/toolkit';
import {accountApi} from 'data/api/accountApi';
import {isUnauthorizedError} from 'data/api/errors';
import {selectIsOnline} from '../device/slice';
import {selectPushDeviceId} from '../push/slice';
import {getRetryDelay} from '../retryDelay';
import {isResumeAction} from '../startup';
import type {AppThunk, StartListening} from '../types';
import {
  dequeueRevocation,
  enqueueRevocation,
  selectIsSignedIn,
  selectPendingRevocations,
} from './slice';

/** Resolves to false if `token` needs another attempt. */
function revokeToken(token: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    // After a new sign-in, the push registration belongs to that session and must stay linked.
    const deviceId = selectIsSignedIn(getState())
      ? null
      : selectPushDeviceId(getState());
    const {error} = await dispatch(
      accountApi.endpoints.revokeSession.initiate(
        {token, deviceId},
        {track: false},
      ),
    );
    const isRevoked = !error || isUnauthorizedError(error);
    if (isRevoked) {
      dispatch(dequeueRevocation(token));
    }
    return isRevoked;
  };
}

/** Retries each revocation until the server has answered it, also across restarts. */
export function addRevocationListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(enqueueRevocation, dequeueRevocation),
    effect: (_action, {getState, extra}) =>
      extra.tokenStorage.savePendingRevocations(
        selectPendingRevocations(getState()),
      ),
  });

  startListening({
    predicate: action =>
      enqueueRevocation.match(action) || isResumeAction(action),
    effect: async (_action, listener) => {
      listener.cancelActiveListeners();

      let failureCount = 0;
      while (selectIsOnline(listener.getState())) {
        const requests = selectPendingRevocations(listener.getState()).map(
          token => listener.dispatch(revokeToken(token)),
        );
        if ((await Promise.all(requests)).every(Boolean)) {
          return;
        }
        failureCount += 1;
        await listener.delay(getRetryDelay(failureCount));
      }
    },
  });
}
