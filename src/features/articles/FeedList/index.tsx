import type {
  FlashListProps,
  FlashListRef,
  ListRenderItem,
} from '@shopify/flash-list';
import {
  useCallback,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import {View} from 'react-native';
import type {EmptyStateProps} from 'components/EmptyState';
import {PagedList} from 'components/PagedList';
import {Skeleton} from 'components/Skeleton';
import type {Article} from 'data/api/generated/client';
import {QueryFallback} from 'features/query-state/QueryFallback';
import {selectListArtwork} from 'utils/artwork';
import {ArticleRow} from '../ArticleRow';
import {ArticleRowSkeleton} from '../ArticleRowSkeleton';
import type {ArticleCardProps} from '../types';
import type {Feed} from '../useFeed';
import {FeedEmptyState} from './FeedEmptyState';
import {NewItemsButton} from './NewItemsButton';
import {styles} from './styles';
import {useFeedOrder} from './useFeedOrder';

const ROWS_SKELETON = (
  <Skeleton>
    <ArticleRowSkeleton count={6} />
  </Skeleton>
);

interface FeedListProps extends Omit<
  FlashListProps<Article>,
  'data' | 'renderItem' | 'onScroll'
> {
  ref?: RefObject<FlashListRef<Article> | null>;
  feed: Feed;
  /** Scrolls with the list, and is shown in every state. */
  header?: ReactElement;
  skeleton?: ReactNode;
  /** Shown for an empty feed, unless every source is blocked. */
  emptyState: EmptyStateProps;
  /** Replaces `ArticleRow`. Pass a stable function. */
  renderCard?: (card: ArticleCardProps, index: number) => ReactElement;
}

function renderRow(card: ArticleCardProps): ReactElement {
  return <ArticleRow {...card} />;
}

function getItemKey(item: Article): string {
  return item.id;
}

/** The list of a `useFeed` result, with its loading, empty, error and offline states. */
export function FeedList({
  ref,
  feed,
  header,
  skeleton = ROWS_SKELETON,
  emptyState,
  renderCard = renderRow,
  ...props
}: FeedListProps) {
  const {query, refresh, pagination} = feed;
  const {items, hasNewItems, handleScroll, unlockOrder} = useFeedOrder(feed);
  const fallbackRef = useRef<FlashListRef<Article>>(null);
  const listRef = ref ?? fallbackRef;
  const artworks = useMemo(() => selectListArtwork(items), [items]);
  const renderItem = useCallback<ListRenderItem<Article>>(
    ({item, index}) => renderCard({item, artwork: artworks[index]}, index),
    [artworks, renderCard],
  );

  function showNewItems(): void {
    unlockOrder();
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }

  return (
    <View style={styles.container}>
      <PagedList
        ref={listRef}
        data={items}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        refresh={refresh}
        pagination={pagination}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListEmptyComponent={
          query.data && !query.isFetching ? (
            <FeedEmptyState skeleton={skeleton} {...emptyState} />
          ) : (
            <QueryFallback query={query} skeleton={skeleton} />
          )
        }
        onScroll={handleScroll}
        {...props}
      />
      {hasNewItems && (
        <NewItemsButton kind={feed.kind} onPress={showNewItems} />
      )}
    </View>
  );
}
