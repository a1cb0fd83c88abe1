import type {SourceSummary} from 'data/api/generated/client';
import {createContentRestoreAction} from 'data/redux/preferences/contentSnapshot';
import {editPreferencesWithinLimits} from 'data/redux/preferences/limits';
import {editPreferences} from 'data/redux/preferences/slice';
import {cacheSource} from 'data/redux/sourceCache/slice';
import type {AppThunk} from 'data/redux/types';
import {translate} from 'i18n';
import {showUndoToast} from 'utils/toast';

export function blockSource({id, name, logoUrl}: SourceSummary): AppThunk {
  return (dispatch, getState) => {
    dispatch(cacheSource({id, name, logoUrl}));
    if (
      dispatch(editPreferencesWithinLimits({type: 'blockSource', sourceId: id}))
    ) {
      const restoreAction = createContentRestoreAction(getState());
      showUndoToast(translate('topics.toasts.blocked', {name}), () => {
        dispatch(restoreAction);
        dispatch(editPreferences({type: 'unblockSource', sourceId: id}));
      });
    }
  };
}

export function unblockSource({id, name}: SourceSummary): AppThunk {
  return dispatch => {
    dispatch(editPreferences({type: 'unblockSource', sourceId: id}));
    showUndoToast(translate('topics.toasts.unblocked', {name}), () =>
      dispatch(
        editPreferencesWithinLimits({type: 'blockSource', sourceId: id}),
      ),
    );
  };
}
