import {useNavigation} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import type {Post, PostSort} from 'data/api/generated/client';
import {flattenPages} from 'data/api/pagination';
import {useListPostPagesInfiniteQuery} from 'data/api/postsApi';
import {selectIsOnline} from 'data/redux/device/slice';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {cacheFeed, selectCachedFeed} from 'data/redux/postCache/slice';
import {useContentActions} from 'features/posts/useContentActions';
import {getPaginationState} from 'features/query-state/getPaginationState';
import {useRefresh} from 'features/query-state/useRefresh';
import {useRequireSignIn} from 'features/sign-in/useRequireSignIn';
import {useTabReselect} from 'features/tabs/useTabReselect';

export function useCommunityViewModel() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const [sort, setSort] = useState<PostSort>('new');
  const query = useListPostPagesInfiniteQuery(sort, {refetchOnFocus: true});
  const cachedPosts = useAppSelector(state => selectCachedFeed(state, sort));
  const refresh = useRefresh(() => query.refetch({refetchCachedPages: false}));

  const pages = query.currentData?.pages;
  const loadedPosts = useMemo(() => pages && flattenPages(pages), [pages]);
  const firstPagePosts = pages?.[0]?.items;

  useEffect(() => {
    if (firstPagePosts) {
      dispatch(cacheFeed({sort, posts: firstPagePosts}));
    }
  }, [dispatch, firstPagePosts, sort]);

  return {
    sort,
    setSort,
    query,
    posts: loadedPosts ?? (cachedPosts.length > 0 ? cachedPosts : undefined),
    refresh,
    pagination: getPaginationState(query),
    listRef: useTabReselect<Post>(refresh.onRefresh),
    actions: useContentActions(),
    isOnline: useAppSelector(selectIsOnline),
    composePost: () => requireSignIn(() => navigation.navigate('PostEditor')),
  };
}
