import {useMemo} from 'react';
import {useAppSelector} from 'data/redux/hooks';
import {selectFollowedTopicIds} from 'data/redux/preferences/slice';
import type {TopicSummary} from 'types/topic';
import {useTopicCache} from './useTopicCache';

/** Returns the followed topics whose names are known, in the order followed. It works offline. */
export function useFollowedTopics(): TopicSummary[] {
  const topicIds = useAppSelector(selectFollowedTopicIds);
  const {topicsById} = useTopicCache();
  return useMemo(
    () => topicIds.flatMap(id => topicsById[id] ?? []),
    [topicIds, topicsById],
  );
}
