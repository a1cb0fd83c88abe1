import type {Post} from 'data/api/generated/client';
import {postsApi} from 'data/api/postsApi';
import type {RootState} from '../types';
import {selectCachedPost} from './slice';

const FEED_SELECTORS = [
  postsApi.endpoints.listPostPages.select('new'),
  postsApi.endpoints.listPostPages.select('top'),
];

/** Returns the post from a loaded page of the feed, or else from storage. */
export function selectLoadedPost(
  state: RootState,
  postId: string,
): Post | undefined {
  return (
    FEED_SELECTORS.flatMap(selectFeed => selectFeed(state).data?.pages ?? [])
      .flatMap(page => page.items)
      .find(post => post.id === postId) ?? selectCachedPost(state, postId)
  );
}
