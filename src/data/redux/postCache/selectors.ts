import type {Post} from 'data/api/generated/client';
import {postsApi} from 'data/api/postsApi';
import type {RootState} from '../types';
import {selectCachedPost} from './slice';

const FEED_SELECTORS = [
  postsApi.endpoints.listPostPages.select('new'),
  postsApi.endpoints.listPostPages.select('top'),
];

type PostsApiState = Parameters<(typeof FEED_SELECTORS)[number]>[0];

/** `RootState` is typed from `baseApi`, which lacks the tag types that `postsApi` adds. */
function getApiState(state: RootState): PostsApiState {
  return state as RootState & PostsApiState;
}

/** Returns the last response of `GET /posts/{postId}`. */
export function selectFetchedPost(
  state: RootState,
  postId: string,
): Post | undefined {
  return postsApi.endpoints.getPost.select({postId})(getApiState(state)).data;
}

/** Returns the post from a loaded page of the feed, or else from storage. */
export function selectLoadedPost(
  state: RootState,
  postId: string,
): Post | undefined {
  return (
    FEED_SELECTORS.flatMap(
      selectFeed => selectFeed(getApiState(state)).data?.pages ?? [],
    )
      .flatMap(page => page.items)
      .find(post => post.id === postId) ?? selectCachedPost(state, postId)
  );
}
