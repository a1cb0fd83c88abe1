import type {Match} from 'data/api/generated/client';
import {useListFeaturedMatchesQuery} from 'data/api/scoresApi';
import {useAppSelector} from 'data/redux/hooks';
import {selectBlockedTopicIds} from 'data/redux/preferences/slice';
import {selectCachedFeaturedMatches} from 'data/redux/scoreCache/slice';
import {useLiveMatches} from '../useLiveMatches';

/** Returns the live and next matches, the cached ones after a failure, or undefined while loading. */
export function useFeaturedMatches(): Match[] | undefined {
  const {data, error, refetch} = useListFeaturedMatchesQuery();
  const snapshot = useAppSelector(selectCachedFeaturedMatches);
  const blockedTopicIds = useAppSelector(selectBlockedTopicIds);
  useLiveMatches(data?.items, refetch);

  if (!data && !error) {
    return undefined;
  }
  // A block applies at once, and also to the cache.
  return (data?.items ?? snapshot?.data ?? []).filter(
    match => !match.topicIds.some(id => blockedTopicIds.includes(id)),
  );
}
