import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {accountApi} from 'data/api/accountApi';
import type {Badge} from 'data/api/generated/client';
import {selectIsForeground} from 'data/redux/device/slice';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {dequeueBadge, selectNewBadge} from 'data/redux/newBadges/slice';
import {selectIsSignedIn} from 'data/redux/session/slice';
import {translate} from 'i18n';

export const CELEBRATION_DURATION_MS = 4000;

/** Returns each newly earned badge in turn, for `CELEBRATION_DURATION_MS` in the foreground. */
export function useNewBadge(): Badge | undefined {
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const badge = useAppSelector(state =>
    selectIsForeground(state) ? selectNewBadge(state) : undefined,
  );
  // Without a subscriber, an invalidated profile would not be refetched outside Profile.
  accountApi.endpoints.getOwnProfile.useQuerySubscription(undefined, {
    skip: !isSignedIn,
  });

  useEffect(() => {
    if (!badge) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(
      translate('profile.badges.announcement', {name: badge.name}),
    );
    const timer = setTimeout(
      () => dispatch(dequeueBadge()),
      CELEBRATION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [badge, dispatch]);

  return badge;
}
