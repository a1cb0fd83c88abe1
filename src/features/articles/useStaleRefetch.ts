import {useEffect, useEffectEvent} from 'react';
import {selectIsForeground} from 'data/redux/device/slice';
import {useAppSelector} from 'data/redux/hooks';
import type {Feed} from './useFeed';

export const STALE_AGE_MS = 5 * 60_000;

/** Refetches a feed older than `STALE_AGE_MS` when the app returns to the foreground. */
export function useStaleRefetch({fetchedAt, refetch}: Feed['query']): void {
  const isForeground = useAppSelector(selectIsForeground);

  const refetchIfStale = useEffectEvent(() => {
    if (fetchedAt !== undefined && Date.now() - fetchedAt >= STALE_AGE_MS) {
      refetch();
    }
  });

  useEffect(() => {
    if (isForeground) {
      refetchIfStale();
    }
  }, [isForeground]);
}
