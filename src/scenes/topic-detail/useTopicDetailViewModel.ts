import {useGetCurrentEditionQuery} from 'data/api/scoresApi';
import {useGetTopicQuery} from 'data/api/topicsApi';
import {useAppSelector} from 'data/redux/hooks';
import {selectCachedTopics} from 'data/redux/topicCache/slice';
import type {TopicSummary} from 'types/topic';

export function useTopicDetailViewModel(topicId: string) {
  const query = useGetTopicQuery({topicId});
  const cachedTopics = useAppSelector(selectCachedTopics);
  // A followed or blocked topic is on the phone, so its page opens at once and offline.
  const topic: TopicSummary | undefined =
    query.currentData ?? cachedTopics[topicId];
  const {currentData: edition} = useGetCurrentEditionQuery(
    {topicId},
    {skip: topic?.type !== 'tournament'},
  );

  return {topic, tournament: edition?.tournament ?? undefined, query};
}
