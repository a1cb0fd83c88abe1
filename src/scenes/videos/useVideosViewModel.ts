import type {EmptyStateProps} from 'components/EmptyState';
import type {Article} from 'data/api/generated/client';
import {useFeed} from 'features/articles/useFeed';
import {useFeedFilter} from 'features/articles/useFeedFilter';
import {useStaleRefetch} from 'features/articles/useStaleRefetch';
import {useTabReselect} from 'features/tabs/useTabReselect';
import {translate} from 'i18n';

export function useVideosViewModel() {
  const {chips, params, topic} = useFeedFilter();
  const feed = useFeed({...params, kind: 'video'});
  const listRef = useTabReselect<Article>(feed.refresh.onRefresh);
  useStaleRefetch(feed.query);

  const scope = topic ? 'topic' : 'all';
  const emptyState: EmptyStateProps = {
    icon: 'play-circle-outline',
    title: translate(`videos.empty.${scope}.title`, {
      name: topic?.shortName ?? '',
    }),
    message: translate('videos.empty.message'),
    action: {
      label: translate(`videos.empty.${scope}.action`),
      onPress: topic ? () => chips.onChange('top') : feed.refresh.onRefresh,
    },
  };

  return {chips, feed, listRef, emptyState};
}
