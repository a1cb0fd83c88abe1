import {isResumeAction} from '../startup';
import type {AppThunk, StartListening} from '../types';
import {resolveLocationLocale} from './resolveLocationLocale';
import {
  selectLocationLocale,
  setLocationLocale,
  type LocationLocale,
} from './slice';

const POSITION_TIMEOUT_MS = 10_000;

/** Resolves to null if the phone has no position within the timeout. */
function findLocationLocale(): AppThunk<Promise<LocationLocale | null>> {
  return async (_dispatch, getState, {geolocation}) => {
    const position = await Promise.race([
      geolocation.getCoarsePosition().catch(() => null),
      new Promise<null>(resolve =>
        setTimeout(() => resolve(null), POSITION_TIMEOUT_MS),
      ),
    ]);
    return position && resolveLocationLocale(position, getState().device);
  };
}

export function enableLocation(): AppThunk<
  Promise<'enabled' | 'denied' | 'unavailable'>
> {
  return async (dispatch, _getState, {geolocation}) => {
    if (!(await geolocation.requestPermission().catch(() => false))) {
      return 'denied';
    }
    const locale = await dispatch(findLocationLocale());
    dispatch(setLocationLocale(locale));
    return locale ? 'enabled' : 'unavailable';
  };
}

/** Follows a user who travels, and turns the setting off once its permission is withdrawn. */
export function addLocationListener(startListening: StartListening): void {
  startListening({
    predicate: (action, state) =>
      isResumeAction(action) && selectLocationLocale(state) !== null,
    effect: async (_action, {dispatch, getState, extra}) => {
      if (!(await extra.geolocation.hasPermission())) {
        dispatch(setLocationLocale(null));
        return;
      }
      const locale = await dispatch(findLocationLocale());
      // The user can turn the setting off while the position is pending.
      if (locale && selectLocationLocale(getState())) {
        dispatch(setLocationLocale(locale));
      }
    },
  });
}
