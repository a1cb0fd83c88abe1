import type {ListRenderItem} from '@shopify/flash-list';
import {useCallback} from 'react';
import {View} from 'react-native';
import {PagedList} from 'components/PagedList';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import type {Comment} from 'data/api/generated/client';
import {ReconnectingBanner} from 'features/matches/ReconnectingBanner';
import {ContentActionSheets} from 'features/posts/ContentActionSheets';
import {Notice} from 'features/posts/Notice';
import {PostFallback} from 'features/posts/PostFallback';
import {OfflineBanner} from 'features/query-state/OfflineBanner';
import {translate} from 'i18n';
import type {SceneProps} from 'types/navigation';
import {CommentBox} from './CommentBox';
import {CommentRow} from './CommentRow';
import {CommentsFallback} from './CommentsFallback';
import {styles} from './styles';
import {ThreadHeader} from './ThreadHeader';
import {usePostDetailViewModel} from './usePostDetailViewModel';

export function PostDetailScene(props: SceneProps<'PostDetail'>) {
  const viewModel = usePostDetailViewModel(props);
  const {post, comments, actions} = viewModel;
  const {openCommentActions} = actions;
  const postAuthorId = post?.authorId;
  const renderComment = useCallback<ListRenderItem<Comment>>(
    ({item}) => (
      <CommentRow
        comment={item}
        isPostAuthor={item.authorId === postAuthorId}
        onMore={openCommentActions}
      />
    ),
    [openCommentActions, postAuthorId],
  );

  return (
    <Screen>
      <ScreenHeader title={post && translate(`community.types.${post.type}`)} />
      <OfflineBanner detail={translate('community.offlineDetail')} />
      {post ? (
        <>
          <ReconnectingBanner />
          <PagedList
            ref={viewModel.listRef}
            data={comments.items}
            renderItem={renderComment}
            keyExtractor={comment => comment.id}
            refresh={viewModel.refresh}
            pagination={viewModel.pagination}
            ListHeaderComponent={
              <ThreadHeader
                post={post}
                sort={comments.sort}
                onToggleSort={viewModel.toggleSort}
                onComment={viewModel.focusCommentBox}
                onMore={actions.openPostActions}
              />
            }
            ListEmptyComponent={
              <CommentsFallback
                post={post}
                query={comments.query}
                isLoaded={comments.query.currentData !== undefined}
              />
            }
          />
          {post.status === 'visible' ? (
            <CommentBox
              postId={post.id}
              inputRef={viewModel.inputRef}
              onSent={viewModel.revealComment}
            />
          ) : (
            <View style={[styles.commentBox, styles.closedCommentBox]}>
              <Notice
                icon="lock-outline"
                message={translate('community.comments.closed')}
              />
            </View>
          )}
        </>
      ) : (
        <PostFallback query={viewModel.postQuery} />
      )}
      <ContentActionSheets
        actions={actions}
        onPostRemoved={viewModel.closeScene}
      />
    </Screen>
  );
}
