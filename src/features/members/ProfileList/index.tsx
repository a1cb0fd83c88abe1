import type {ListRenderItem} from '@shopify/flash-list';
import {useCallback, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {PagedList} from 'components/PagedList';
import {PaginationFooter} from 'components/PagedList/PaginationFooter';
import type {MemberComment, Post} from 'data/api/generated/client';
import {ArticleRow} from 'features/articles/ArticleRow';
import type {ArticleCardProps} from 'features/articles/types';
import {ContentActionSheets} from 'features/posts/ContentActionSheets';
import {useContentActions} from 'features/posts/useContentActions';
import type {PaginationState, RefreshState} from 'types/list';
import {CommentCard, PostCard} from './ActivityCards';
import {styles} from './styles';

export type ProfileRow =
  | {type: 'post'; item: Post}
  | {type: 'comment'; item: MemberComment}
  | ({type: 'article'} & ArticleCardProps);

interface ProfileListProps {
  header: ReactNode;
  rows: ProfileRow[] | undefined;
  /** Shown under `header` while `rows` is undefined or empty. */
  fallback: ReactElement;
  footer?: ReactNode;
  refresh?: RefreshState;
  pagination?: PaginationState;
}

/** The scrolling body of a profile, with the action sheets of its posts and comments. */
export function ProfileList({
  header,
  rows = [],
  fallback,
  footer,
  refresh,
  pagination,
}: ProfileListProps) {
  const actions = useContentActions();
  const {openPostActions, openCommentActions} = actions;
  const renderRow = useCallback<ListRenderItem<ProfileRow>>(
    ({item: row}) => {
      switch (row.type) {
        case 'post':
          return <PostCard item={row.item} onMore={openPostActions} />;
        case 'comment':
          return <CommentCard item={row.item} onMore={openCommentActions} />;
        case 'article':
          return <ArticleRow item={row.item} artwork={row.artwork} />;
      }
    },
    [openCommentActions, openPostActions],
  );

  return (
    <>
      <PagedList
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.item.id}
        getItemType={row => row.type}
        refresh={refresh}
        pagination={pagination}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListEmptyComponent={fallback}
        ListFooterComponent={
          <>
            {pagination && <PaginationFooter {...pagination} />}
            {footer}
          </>
        }
      />
      <ContentActionSheets actions={actions} />
    </>
  );
}
