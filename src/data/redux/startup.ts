import {createAction, isAnyOf, type Action} from '@reduxjs/toolkit';
import {setForeground, setOnline} from './device/slice';
import {restoreSession} from './session/thunks';
import type {AppThunk} from './types';

/** Dispatched once per launch, when the persisted state and the session token are in the store. */
export const completeStartup = createAction('app/completeStartup');

const isAvailabilityAction = isAnyOf(setForeground, setOnline);

/** True at launch, on return to the foreground and on reconnect, when server data may be stale. */
export function isResumeAction(action: Action): boolean {
  return (
    completeStartup.match(action) ||
    (isAvailabilityAction(action) && action.payload)
  );
}

/** Runs after rehydration and before the first scene renders. */
export function startApp(): AppThunk<Promise<void>> {
  return async dispatch => {
    // An unreadable Keychain leaves the user signed out for this launch.
    await dispatch(restoreSession()).catch(() => undefined);
    dispatch(completeStartup());
  };
}
