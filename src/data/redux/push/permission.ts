import {hasEnabledToggle} from '../preferences/edits';
import {editPreferences, selectNotify} from '../preferences/slice';
import {isResumeAction} from '../startup';
import type {AppThunk, StartListening} from '../types';
import {selectNotificationPermission, setNotificationPermission} from './slice';

/** Turns on all three toggles, unless the user has already chosen among them. */
function enableDefaultToggles(): AppThunk {
  return (dispatch, getState) => {
    if (!hasEnabledToggle(selectNotify(getState()))) {
      const notify = {prominent: true, matchStart: true, matchResult: true};
      dispatch(editPreferences({type: 'setNotify', notify}));
    }
  };
}

/** Resolves to whether notifications are allowed. */
export function requestNotificationPermission(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, {pushRegistrar}) => {
    // iOS rejects the request on a phone whose management profile forbids notifications.
    const isGranted = await pushRegistrar
      .requestPermission()
      .catch(() => false);
    dispatch(setNotificationPermission(isGranted ? 'granted' : 'denied'));
    if (isGranted) {
      dispatch(enableDefaultToggles());
    }
    return isGranted;
  };
}

/** Notices a change that the user made in the system settings. */
export function addPermissionListener(startListening: StartListening): void {
  startListening({
    predicate: isResumeAction,
    effect: async (_action, {dispatch, getState, extra}) => {
      const isGranted = await extra.pushRegistrar.hasPermission();
      const knownPermission = selectNotificationPermission(getState());
      if (isGranted === (knownPermission === 'granted')) {
        return;
      }
      dispatch(setNotificationPermission(isGranted ? 'granted' : 'denied'));
      // Before Android 13 the permission starts as granted, which is not the user's choice.
      if (knownPermission === 'denied') {
        dispatch(enableDefaultToggles());
      }
    },
  });
}
