import {createSelector} from '@reduxjs/toolkit';
import {useListTopicsByIdsQuery} from 'data/api/topicsApi';
import {useAppSelector} from 'data/redux/hooks';
import {
  selectBlockedTopicIds,
  selectFollowedTopicIds,
} from 'data/redux/preferences/slice';
import {selectCachedTopics} from 'data/redux/topicCache/slice';
import type {TopicSummary} from 'types/topic';

const selectUncachedTopicIds = createSelector(
  [selectFollowedTopicIds, selectBlockedTopicIds, selectCachedTopics],
  (followedIds, blockedIds, topicsById) =>
    [...followedIds, ...blockedIds].filter(id => !topicsById[id]),
);

interface TopicCache {
  topicsById: Record<string, TopicSummary>;
  isLoading: boolean;
}

/** Returns the followed and blocked topics, and loads those that arrived from the account as ids. */
export function useTopicCache(): TopicCache {
  const topicsById = useAppSelector(selectCachedTopics);
  const uncachedIds = useAppSelector(selectUncachedTopicIds);
  const {isFetching} = useListTopicsByIdsQuery(uncachedIds, {
    skip: uncachedIds.length === 0,
  });
  return {topicsById, isLoading: isFetching};
}
