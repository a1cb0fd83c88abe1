import {useState} from 'react';
import type {FilterOption} from 'components/FilterChips';
import type {FeedParams} from 'data/api/feedApi';
import {TopicFlag} from 'features/topics/TopicFlag';
import {useFollowedTopics} from 'features/topics/useFollowedTopics';
import {translate} from 'i18n';
import type {TopicSummary} from 'types/topic';

type FeedFilterValue = 'top' | 'latest' | `topic:${string}`;

export interface FeedFilter {
  /** The props of `FilterChips`. */
  chips: {
    options: FilterOption<FeedFilterValue>[];
    value: FeedFilterValue;
    onChange: (value: FeedFilterValue) => void;
  };
  /** The argument of `useFeed`. */
  params: FeedParams;
  topic: TopicSummary | undefined;
}

function createTopicOption(topic: TopicSummary): FilterOption<FeedFilterValue> {
  return {
    value: `topic:${topic.id}`,
    label: topic.shortName,
    leading: <TopicFlag topic={topic} />,
  };
}

/** For you, Latest and each followed topic. Unfollowing the selected topic selects For you. */
export function useFeedFilter(): FeedFilter {
  const topics = useFollowedTopics();
  const [selection, setSelection] = useState<FeedFilterValue>('top');
  const topic = topics.find(({id}) => selection === `topic:${id}`);
  const sort = selection === 'latest' ? 'latest' : 'top';

  return {
    chips: {
      options: [
        {value: 'top', label: translate('news.filters.top')},
        {value: 'latest', label: translate('news.filters.latest')},
        ...topics.map(createTopicOption),
      ],
      value: topic ? selection : sort,
      onChange: setSelection,
    },
    params: {sort, topicId: topic?.id},
    topic,
  };
}
