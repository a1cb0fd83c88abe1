import type {Comment, Post} from 'data/api/generated/client';
import {postsApi} from 'data/api/postsApi';
import type {AppThunk} from '../types';

const {selectCachedArgsForQuery, updateQueryData} = postsApi.util;

/** Applies `changes` to the post in each loaded page of the feed, which keeps its order. */
export function updateListedPost(
  postId: string,
  changes: Partial<Post>,
): AppThunk {
  return (dispatch, getState) => {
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
