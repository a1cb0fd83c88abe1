import {inputLimits} from 'data/api/generated/inputLimits';
import {translate} from 'i18n';
import {showToast} from 'utils/toast';
import type {AppThunk} from '../types';
import {
  applyPreferenceEdit,
  type PreferenceEdit,
  type Preferences,
} from './edits';
import {editPreferences} from './slice';

const LIMITS = inputLimits.PreferencesRequest;
const LIST_NAMES = [
  'followedTopicIds',
  'blockedTopicIds',
  'blockedSourceIds',
] as const;

/** Each phone enforces the limits, but the edits of two phones can add up to more. */
export function exceedsLimits(preferences: Preferences): boolean {
  return LIST_NAMES.some(
    name => preferences[name].length > LIMITS[name].maxItems,
  );
}

/** Applies `edit` and returns true, or tells the user which list is full and returns false. */
export function editPreferencesWithinLimits(
  edit: PreferenceEdit,
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const {preferences} = getState();
    const edited = applyPreferenceEdit(preferences, edit);
    const fullListName = LIST_NAMES.find(
      name =>
        edited[name].length >
        Math.max(preferences[name].length, LIMITS[name].maxItems),
    );
    if (fullListName) {
      showToast(
        translate(`topics.limits.${fullListName}`, LIMITS[fullListName]),
      );
      return false;
    }
    dispatch(editPreferences(edit));
    return true;
  };
}
