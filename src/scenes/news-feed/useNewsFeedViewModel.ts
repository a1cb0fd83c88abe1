import {useState} from 'react';
import type {NativeScrollEvent, NativeSyntheticEvent} from 'react-native';
import type {EmptyStateProps} from 'components/EmptyState';
import type {Article} from 'data/api/generated/client';
import {useFeed, type Feed} from 'features/articles/useFeed';
import {
  useFeedFilter,
  type FeedFilter,
  type FeedFilterValue,
} from 'features/articles/useFeedFilter';
import {useStaleRefetch} from 'features/articles/useStaleRefetch';
import {useUnblockedItems} from 'features/articles/useUnblockedItems';
import {useTabReselect} from 'features/tabs/useTabReselect';
import {translate} from 'i18n';
import {useCachedFeed} from './useCachedFeed';
import {useStableOrder} from './useStableOrder';

/** Past this scroll offset the header is out of view and the user is reading the cards. */
const ORDER_LOCK_OFFSET = 200;

function buildEmptyState(
  {topic, chips}: FeedFilter,
  feed: Feed,
): EmptyStateProps {
  return {
    icon: 'newspaper-variant-outline',
    title: topic
      ? translate('news.home.emptyTopicTitle', {topic: topic.shortName})
      : translate('news.home.emptyTitle'),
    message: translate('news.home.emptyMessage'),
    action: topic
      ? {
          label: translate('news.home.showAll'),
          onPress: () => chips.onChange('top'),
        }
      : {
          label: translate('news.home.refresh'),
          onPress: feed.refresh.onRefresh,
        },
  };
}

export function useNewsFeedViewModel() {
  const filter = useFeedFilter();
  const feed = useFeed(filter.params);
  const cachedItems = useCachedFeed(filter.params);
  const [isOrderLocked, setOrderLocked] = useState(false);
  const {data, error, isFetching} = feed.query;
  const order = useStableOrder(data ?? cachedItems, isOrderLocked);
  const items = useUnblockedItems(order.items);
  const listRef = useTabReselect<Article>(feed.refresh.onRefresh);
  useStaleRefetch(feed.query);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    setOrderLocked(event.nativeEvent.contentOffset.y > ORDER_LOCK_OFFSET);
  }

  function selectFilter(value: FeedFilterValue): void {
    setOrderLocked(false);
    filter.chips.onChange(value);
  }

  function showNewItems(): void {
    setOrderLocked(false);
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }

  return {
    feed: {...feed, items},
    chips: {...filter.chips, onChange: selectFilter},
    emptyState: buildEmptyState(filter, feed),
    hasLoadFailed: !data && !isFetching && error !== undefined,
    hasNewItems: order.hasNewItems,
    listRef,
    handleScroll,
    showNewItems,
  };
}
