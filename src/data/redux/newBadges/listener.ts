import type {Badge} from 'data/api/generated/client';
import {selectStoredMember} from '../account/slice';
import type {RootState, StartListening} from '../types';
import {enqueueBadges} from './slice';

function selectStoredBadges(state: RootState): Badge[] | undefined {
  return selectStoredMember(state)?.badges;
}

/**
 * Enqueues each badge that changes from unearned to earned in the stored profile. Sign-in stores
 * no badges, so the first profile after it enqueues none.
 */
export function addNewBadgeListener(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectStoredBadges(state) !== selectStoredBadges(previousState),
    effect: (_action, {dispatch, getOriginalState, getState}) => {
      const unearnedIds = selectStoredBadges(getOriginalState())
        ?.filter(badge => !badge.earnedAt)
        .map(badge => badge.id);
      const newBadges = selectStoredBadges(getState())?.filter(
        badge => badge.earnedAt && unearnedIds?.includes(badge.id),
      );
      if (newBadges?.length) {
        dispatch(enqueueBadges(newBadges));
      }
    },
  });
}
