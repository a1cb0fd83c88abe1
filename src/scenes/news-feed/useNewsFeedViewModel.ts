import type {EmptyStateProps} from 'components/EmptyState';
import type {Article} from 'data/api/generated/client';
import {useFeed, type Feed} from 'features/articles/useFeed';
import {useFeedFilter, type FeedFilter} from 'features/articles/useFeedFilter';
import {useStaleRefetch} from 'features/articles/useStaleRefetch';
import {useTabReselect} from 'features/tabs/useTabReselect';
import {translate} from 'i18n';
import {useCachedFeed} from './useCachedFeed';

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
  const {data, error, isFetching} = feed.query;
  useStaleRefetch(feed.query);

  return {
    feed: data ? feed : {...feed, items: cachedItems},
    chips: filter.chips,
    emptyState: buildEmptyState(filter, feed),
    hasLoadFailed: !data && !isFetching && error !== undefined,
    listRef: useTabReselect<Article>(feed.refresh.onRefresh),
  };
}
