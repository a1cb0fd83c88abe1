import {isNotFoundError} from 'data/api/errors';
import {postsApi} from 'data/api/postsApi';
import type {StartListening} from '../types';
import {removeListedContent, updatePost} from './queryUpdates';
import {selectFetchedPost} from './selectors';

const {createComment, getPost} = postsApi.endpoints;

/** Copies what Post detail learns about a post to the feed, which then needs no refetch. */
export function addPostCacheListeners(startListening: StartListening): void {
  startListening({
    matcher: getPost.matchFulfilled,
    effect: ({payload: {id: postId}}, {dispatch, getState}) => {
      // Unlike the payload, the stored response keeps the references of its unchanged fields.
      const post = selectFetchedPost(getState(), postId);
      if (post?.status === 'hidden') {
        dispatch(removeListedContent(item => item.id === postId));
      } else if (post) {
        dispatch(updatePost(postId, post));
      }
    },
  });

  // The member can leave Post detail before the response, and its invalidation then fetches nothing.
  startListening({
    matcher: createComment.matchFulfilled,
    effect: ({payload: {postId}}, {dispatch}) => {
      dispatch(postsApi.util.prefetch('getPost', {postId}, {force: true}));
    },
  });

  startListening({
    matcher: getPost.matchRejected,
    effect: ({meta, payload}, {dispatch}) => {
      const {postId} = meta.arg.originalArgs;
      if (isNotFoundError(payload)) {
        dispatch(removeListedContent(item => item.id === postId));
      }
    },
  });
}
