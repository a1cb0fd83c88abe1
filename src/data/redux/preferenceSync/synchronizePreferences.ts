import {HttpStatusCode} from 'axios';
import {accountApi} from 'data/api/accountApi';
import {hasErrorStatus} from 'data/api/errors';
import type {UserPrefs} from 'data/api/generated/client';
import {translate} from 'i18n';
import {showToast} from 'utils/toast';
import {selectClockOffsetMs} from '../device/slice';
import {
  applyPreferenceEdit,
  arePreferencesEqual,
  type PreferenceEdit,
} from '../preferences/edits';
import {exceedsLimits} from '../preferences/limits';
import {replacePreferences} from '../preferences/slice';
import {selectToken} from '../session/slice';
import type {AppThunk} from '../types';
import {buildPreferencesRequest} from './buildPreferencesRequest';
import {dequeueEdits, selectPendingEdits} from './slice';

const {getPreferences, updatePreferences} = accountApi.endpoints;

/** Resolves to the stored document, or to null after a failure. */
function fetchPreferences(): AppThunk<Promise<UserPrefs | null>> {
  return async dispatch => {
    const query = dispatch(
      getPreferences.initiate(undefined, {forceRefetch: true}),
    );
    const result = await query;
    query.unsubscribe();
    return result.isSuccess ? result.data : null;
  };
}

/** Resolves to the stored document, or to null if `edits` must be sent again. */
function uploadEdits(
  base: UserPrefs,
  edits: PreferenceEdit[],
): AppThunk<Promise<UserPrefs | null>> {
  return async (dispatch, getState) => {
    const preferences = edits.reduce(applyPreferenceEdit, base);
    if (arePreferencesEqual(preferences, base)) {
      return base;
    }
    const serverTime = Date.now() + selectClockOffsetMs(getState());
    const {data, error} = await dispatch(
      updatePreferences.initiate(
        {
          preferencesRequest: buildPreferencesRequest(
            preferences,
            base,
            serverTime,
          ),
        },
        {track: false},
      ),
    );
    // Invalid edits would fail at every retry and block the rest of the queue.
    if (hasErrorStatus(error, HttpStatusCode.UnprocessableEntity)) {
      showToast(translate('account.sync.rejected'));
      return base;
    }
    if (data && exceedsLimits(preferences)) {
      showToast(translate('account.sync.limitReached'));
    }
    return data ?? null;
  };
}

/** Applies the queued edits to the server's current document. Resolves to false if a retry is needed. */
export function synchronizePreferences(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const token = selectToken(getState());
    const isSameSession = () => selectToken(getState()) === token;

    const base = await dispatch(fetchPreferences());
    if (!base || !isSameSession()) {
      return false;
    }
    const edits = selectPendingEdits(getState());
    const stored = await dispatch(uploadEdits(base, edits));
    if (!stored || !isSameSession()) {
      return false;
    }
    dispatch(dequeueEdits(edits.length));
    // Edits made during the upload stay queued and visible.
    const laterEdits = selectPendingEdits(getState());
    dispatch(
      replacePreferences(laterEdits.reduce(applyPreferenceEdit, stored)),
    );
    return true;
  };
}
