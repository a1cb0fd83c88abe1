import {useEffect, useEffectEvent} from 'react';
import {selectIsForeground} from 'data/redux/device/slice';
import {useAppSelector} from 'data/redux/hooks';
import type {Feed} from './useFeed';

export const STALE_AGE_MS = 5 * 60_000;

/** Refetches a feed that failed or is older than `STALE_AGE_MS` when the app returns to the foreground. */
export function useStaleRefetch({
  error,
  fetchedAt,
  refetch,
}: Feed['query']): void {
  const isForeground = useAppSelector(selectIsForeground);

  const refetchIfStale = useEffectEvent(() => {
    const isStale =
      fetchedAt !== undefined && Date.now() - fetchedAt >= STALE_AGE_MS;
    if (isStale || error) {
      refetch();
    }
  });

  useEffect(() => {
    if (isForeground) {
      refetchIfStale();
    }
  }, [isForeground]);
}
