import type {Match} from 'data/api/generated/client';
import {useListFeaturedMatchesQuery} from 'data/api/scoresApi';
import {useAppSelector} from 'data/redux/hooks';
import {
  removeBlockedMatches,
  selectBlocks,
} from 'data/redux/preferences/blocks';
import {selectCachedFeaturedMatches} from 'data/redux/scoreCache/slice';
import {useLiveMatches} from '../useLiveMatches';

/** Returns the live and next matches, the cached ones after a failure, or undefined while loading. */
export function useFeaturedMatches(): Match[] | undefined {
  const {data, error, refetch} = useListFeaturedMatchesQuery();
  const snapshot = useAppSelector(selectCachedFeaturedMatches);
  const blocks = useAppSelector(selectBlocks);
  useLiveMatches(data?.items, refetch);

  if (!data && !error) {
    return undefined;
  }
  // A block applies at once, and also to the cache.
  return removeBlockedMatches(data?.items ?? snapshot?.data ?? [], blocks);
}
