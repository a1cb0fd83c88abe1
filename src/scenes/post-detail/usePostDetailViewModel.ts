import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, useState} from 'react';
import type {TextInput} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import type {Comment} from 'data/api/generated/client';
import {createThreadTag, postsApi} from 'data/api/postsApi';
import {useAppDispatch} from 'data/redux/hooks';
import {useContentActions} from 'features/posts/useContentActions';
import {usePost} from 'features/posts/usePost';
import {getPaginationState} from 'features/query-state/getPaginationState';
import {refetchActiveQueries} from 'features/query-state/refetchActiveQueries';
import {useRefresh} from 'features/query-state/useRefresh';
import {useRealtimeSubscription} from 'features/realtime/useRealtimeSubscription';
import type {SceneProps} from 'types/navigation';
import {useComments} from './useComments';

export function usePostDetailViewModel({
  navigation,
  route,
}: SceneProps<'PostDetail'>) {
  const {postId} = route.params;
  const dispatch = useAppDispatch();
  const {post, query: postQuery} = usePost(postId);
  const comments = useComments(postId, post);
  const listRef = useRef<FlashListRef<Comment>>(null);
  const inputRef = useRef<TextInput>(null);
  const isMotionReduced = useReducedMotion();
  const [sentCommentId, setSentCommentId] = useState<string>();

  // An invalidation waits for requests in flight, so a burst of events causes one refetch.
  function invalidateThread() {
    dispatch(postsApi.util.invalidateTags([createThreadTag(postId)]));
  }

  useRealtimeSubscription({
    rooms: [`post:${postId}`],
    handlers: {'post.comment': invalidateThread},
    refetch: invalidateThread,
  });

  const refresh = useRefresh(() =>
    refetchActiveQueries([postQuery, comments.query]),
  );

  useEffect(() => {
    const index = (comments.items ?? []).findIndex(
      ({id}) => id === sentCommentId,
    );
    if (index >= 0) {
      listRef.current?.scrollToIndex({
        index,
        viewPosition: 0.5,
        animated: !isMotionReduced,
      });
      setSentCommentId(undefined);
    }
  }, [comments.items, isMotionReduced, sentCommentId]);

  return {
    post,
    postQuery,
    comments,
    refresh,
    pagination: getPaginationState(comments.query),
    actions: useContentActions(),
    listRef,
    inputRef,
    focusCommentBox: () => inputRef.current?.focus(),
    toggleSort: () =>
      comments.setSort(comments.sort === 'oldest' ? 'newest' : 'oldest'),
    revealComment(commentId: string) {
      // Oldest first, the comment would be on a page that is not loaded.
      if (comments.query.hasNextPage) {
        comments.setSort('newest');
      }
      setSentCommentId(commentId);
    },
    closeScene() {
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  };
}
