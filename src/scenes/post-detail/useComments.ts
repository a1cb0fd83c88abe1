import {useEffect, useMemo, useState} from 'react';
import type {CommentSort, Post} from 'data/api/generated/client';
import {flattenPages} from 'data/api/pagination';
import {useListCommentPagesInfiniteQuery} from 'data/api/postsApi';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {cacheThread, selectCachedComments} from 'data/redux/postCache/slice';

/** Loads a post's comments, and stores the start of the thread for offline reading. */
export function useComments(postId: string, post: Post | undefined) {
  const dispatch = useAppDispatch();
  const [sort, setSort] = useState<CommentSort>('oldest');
  const query = useListCommentPagesInfiniteQuery(
    {postId, sort},
    {refetchOnMountOrArgChange: true},
  );
  const isCachedSort = sort === 'oldest';
  const cachedComments = useAppSelector(state =>
    isCachedSort ? selectCachedComments(state, postId) : undefined,
  );

  const pages = query.currentData?.pages;
  const loadedComments = useMemo(() => pages && flattenPages(pages), [pages]);

  useEffect(() => {
    if (post && loadedComments && isCachedSort) {
      dispatch(cacheThread({post, comments: loadedComments}));
    }
  }, [dispatch, isCachedSort, loadedComments, post]);

  return {items: loadedComments ?? cachedComments, query, sort, setSort};
}
