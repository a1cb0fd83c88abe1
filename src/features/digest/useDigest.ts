import {useMemo} from 'react';
import {DIGEST_MAX_AGE_SEC, useGetDigestQuery} from 'data/api/digestApi';
import type {Digest} from 'data/api/generated/client';
import {useAppSelector} from 'data/redux/hooks';
import {
  removeBlockedItems,
  removeBlockedMatches,
  selectBlocks,
} from 'data/redux/preferences/blocks';

/** The card and the scene share one response. Blocks apply to it at once. */
export function useDigest(since: string | null, {skip = false} = {}) {
  const query = useGetDigestQuery(
    {since: since ?? undefined},
    {skip, refetchOnMountOrArgChange: DIGEST_MAX_AGE_SEC},
  );
  const {data} = query;
  const blocks = useAppSelector(selectBlocks);
  const digest = useMemo<Digest | undefined>(
    () =>
      data && {
        ...data,
        results: removeBlockedMatches(data.results, blocks),
        articles: removeBlockedItems(data.articles, blocks),
        videos: removeBlockedItems(data.videos, blocks),
        upcomingMatches: removeBlockedMatches(data.upcomingMatches, blocks),
      },
    [blocks, data],
  );
  return {digest, query};
}
