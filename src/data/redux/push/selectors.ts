import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import type {NotificationToggles} from 'data/api/generated/client';
import {hasEnabledToggle} from '../preferences/edits';
import {
  initialPreferences,
  selectFollowedTopicIds,
  selectNotify,
} from '../preferences/slice';
import {selectIsSignedIn, selectToken} from '../session/slice';
import {selectTimeZone} from '../settings/localeSelectors';
import {selectIsSpoilerFree} from '../settings/slice';
import {selectCachedTopics} from '../topicCache/slice';
import type {RootState} from '../types';
import {selectNotificationPermission} from './slice';

/** The toggles as they apply to this phone: without the permission, all are off. */
export function selectEffectiveToggles(state: RootState): NotificationToggles {
  return selectNotificationPermission(state) === 'granted'
    ? selectNotify(state)
    : initialPreferences.notify;
}

/** A member's follows are already on the server. A topic of unknown type may be a player. */
const selectReaderPlayerIds = createSelector(
  [selectIsSignedIn, selectFollowedTopicIds, selectCachedTopics],
  (isSignedIn, topicIds, topics) =>
    isSignedIn
      ? []
      : topicIds.filter(id => (topics[id]?.type ?? 'player') === 'player'),
  {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

/** Everything that the server's row depends on, or null when the phone must have no row. */
export const selectPushRegistration = createSelector(
  [
    selectEffectiveToggles,
    selectReaderPlayerIds,
    selectTimeZone,
    selectIsSpoilerFree,
    (state: RootState) => state.pushToken,
    // The bearer token decides which member the row is linked to.
    selectToken,
  ],
  (notify, followedPlayerIds, timeZone, isSpoilerFree, pushToken) =>
    hasEnabledToggle(notify)
      ? {pushToken, notify, followedPlayerIds, timeZone, isSpoilerFree}
      : null,
);

export type PushRegistration = NonNullable<
  ReturnType<typeof selectPushRegistration>
>;
