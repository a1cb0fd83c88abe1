import type {Comment, Post} from 'data/api/generated/client';
import {postsApi} from 'data/api/postsApi';
import type {AppThunk} from '../types';
import {updateCachedPost} from './slice';

const {selectCachedArgsForQuery, updateQueryData} = postsApi.util;

/** Applies `changes` to the post wherever it is loaded or stored. The feed keeps its order. */
export function updatePost(postId: string, changes: Partial<Post>): AppThunk {
  return (dispatch, getState) => {
    dispatch(updateCachedPost({postId, changes}));
    dispatch(
      updateQueryData('getPost', {postId}, post => {
        Object.assign(post, changes);
      }),
    );
    for (const sort of selectCachedArgsForQuery(getState(), 'listPostPages')) {
      dispatch(
        updateQueryData('listPostPages', sort, ({pages}) => {
          pages
            .flatMap(page => page.items)
            .filter(post => post.id === postId)
            .forEach(post => Object.assign(post, changes));
        }),
      );
    }
  };
}

/** Removes the matching posts and comments from the loaded pages. The result restores them. */
export function removeListedContent(
  isRemoved: (item: Post | Comment) => boolean,
): AppThunk<() => void> {
  function removeItems({pages}: {pages: {items: (Post | Comment)[]}[]}) {
    for (const page of pages) {
      page.items = page.items.filter(item => !isRemoved(item));
    }
  }

  return (dispatch, getState) => {
    const patches = [
      ...selectCachedArgsForQuery(getState(), 'listPostPages').map(sort =>
        dispatch(updateQueryData('listPostPages', sort, removeItems)),
      ),
      ...selectCachedArgsForQuery(getState(), 'listCommentPages').map(params =>
        dispatch(updateQueryData('listCommentPages', params, removeItems)),
      ),
    ];
    return () => patches.forEach(patch => patch.undo());
  };
}
