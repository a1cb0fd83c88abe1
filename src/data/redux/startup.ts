import {createAction} from '@reduxjs/toolkit';
import {setToken} from './session/slice';
import type {AppThunk} from './types';

/** Dispatched once per launch, when the persisted state and the session token are in the store. */
export const completeStartup = createAction('app/completeStartup');

/** Runs after rehydration and before the first scene renders. */
export function startApp(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {tokenStorage}) => {
    // An unreadable Keychain leaves the user signed out for this launch.
    dispatch(setToken(await tokenStorage.loadToken().catch(() => null)));
    dispatch(completeStartup());
  };
}
