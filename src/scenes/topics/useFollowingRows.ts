import {useMemo} from 'react';
import {useAppSelector} from 'data/redux/hooks';
import {selectFollowedTopicIds} from 'data/redux/preferences/slice';
import {useFollowSuggestions} from 'features/topics/useFollowSuggestions';
import {useTopicCache} from 'features/topics/useTopicCache';
import {buildGroup, buildTopicGroups, createTopicRow} from './rows';

export function useFollowingRows() {
  const topicIds = useAppSelector(selectFollowedTopicIds);
  const {topicsById, isLoading} = useTopicCache();
  const {topics: suggestions} = useFollowSuggestions();
  const rows = useMemo(
    () => [
      ...buildTopicGroups(topicIds, topicsById),
      ...buildGroup('suggested', suggestions.map(createTopicRow)),
    ],
    [suggestions, topicIds, topicsById],
  );
  return {rows, isLoading, isEmpty: topicIds.length === 0};
}
