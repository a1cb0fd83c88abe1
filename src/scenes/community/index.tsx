import type {ListRenderItem} from '@shopify/flash-list';
import {useCallback} from 'react';
import {Card} from 'components/Card';
import {EmptyState} from 'components/EmptyState';
import {PagedList} from 'components/PagedList';
import {Screen} from 'components/Screen';
import {SegmentedControl} from 'components/SegmentedControl';
import {Skeleton} from 'components/Skeleton';
import type {Post} from 'data/api/generated/client';
import {ContentActionSheets} from 'features/posts/ContentActionSheets';
import {PostSkeleton} from 'features/posts/PostSkeleton';
import {OfflineBanner} from 'features/query-state/OfflineBanner';
import {QueryFallback} from 'features/query-state/QueryFallback';
import {TabHeader} from 'features/tabs/TabHeader';
import {translate} from 'i18n';
import {ComposeButton} from './ComposeButton';
import {PostCard} from './PostCard';
import {styles} from './styles';
import {useCommunityViewModel} from './useCommunityViewModel';

const SORTS = ['new', 'top'] as const;
const SKELETON_CARD_COUNT = 3;

function CommunitySkeleton() {
  return (
    <Skeleton>
      {Array.from({length: SKELETON_CARD_COUNT}, (_, index) => (
        <Card key={index} style={styles.card}>
          <PostSkeleton />
        </Card>
      ))}
    </Skeleton>
  );
}

export function CommunityScene() {
  const viewModel = useCommunityViewModel();
  const {posts, sort, isOnline, composePost} = viewModel;
  const {openPostActions} = viewModel.actions;
  const renderPost = useCallback<ListRenderItem<Post>>(
    ({item}) => <PostCard post={item} onMore={openPostActions} />,
    [openPostActions],
  );
  const composeAction = {
    label: translate('community.empty.action'),
    onPress: composePost,
  };

  return (
    <Screen hasTabBar>
      <TabHeader title={translate('common.tabs.Community')} />
      <OfflineBanner detail={translate('community.offlineDetail')} />
      <SegmentedControl
        options={SORTS.map(value => ({
          value,
          label: translate(`community.sorts.${value}`),
        }))}
        value={sort}
        style={styles.sorts}
        onChange={viewModel.setSort}
      />
      {posts?.length ? (
        <PagedList
          key={sort}
          ref={viewModel.listRef}
          data={posts}
          renderItem={renderPost}
          keyExtractor={post => post.id}
          getItemType={post => post.type}
          refresh={viewModel.refresh}
          pagination={viewModel.pagination}
          contentContainerStyle={styles.list}
        />
      ) : null}
      {posts?.length === 0 && (
        <EmptyState
          icon="forum-outline"
          title={translate('community.empty.title')}
          message={translate('community.empty.message')}
          action={isOnline ? composeAction : undefined}
        />
      )}
      {!posts && (
        <QueryFallback
          query={viewModel.query}
          skeleton={<CommunitySkeleton />}
        />
      )}
      {posts?.length !== 0 && (
        <ComposeButton disabled={!isOnline} onPress={composePost} />
      )}
      <ContentActionSheets actions={viewModel.actions} />
    </Screen>
  );
}
