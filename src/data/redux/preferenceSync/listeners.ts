import {selectStoredMember} from '../account/slice';
import {selectIsOnline} from '../device/slice';
import {pickPreferences} from '../preferences/edits';
import {editPreferences} from '../preferences/slice';
import {getRetryDelay} from '../retryDelay';
import {startSession} from '../session/actions';
import {selectIsSignedIn} from '../session/slice';
import {isResumeAction} from '../startup';
import type {RootState, StartListening} from '../types';
import {enqueueEdit} from './slice';
import {synchronizePreferences} from './synchronizePreferences';

function canSynchronize(state: RootState): boolean {
  return selectIsSignedIn(state) && selectIsOnline(state);
}

export function addPreferenceSyncListeners(
  startListening: StartListening,
): void {
  // A reader's edits need no queue, because sign-in merges their result.
  startListening({
    actionCreator: editPreferences,
    effect: ({payload}, {dispatch, getState}) => {
      if (selectStoredMember(getState())) {
        dispatch(enqueueEdit(payload));
      }
    },
  });

  // After a 401 there is no merge: it would restore follows that another phone has since removed.
  startListening({
    actionCreator: startSession,
    effect: (_action, {dispatch, getOriginalState}) => {
      const state = getOriginalState();
      if (!selectStoredMember(state)) {
        const preferences = pickPreferences(state.preferences);
        dispatch(enqueueEdit({type: 'merge', preferences}));
      }
    },
  });

  let currentSync = Promise.resolve(true);
  startListening({
    predicate: action =>
      enqueueEdit.match(action) ||
      startSession.match(action) ||
      isResumeAction(action),
    effect: async (_action, listener) => {
      // One sync runs at a time, and all the triggers during it share the next one.
      listener.cancelActiveListeners();
      await listener.pause(currentSync);

      let failureCount = 0;
      while (canSynchronize(listener.getState())) {
        currentSync = listener.dispatch(synchronizePreferences());
        if (await listener.pause(currentSync)) {
          return;
        }
        failureCount += 1;
        await listener.delay(getRetryDelay(failureCount));
      }
    },
  });
}
