import type {ArticleTagList} from 'data/api/generated/client';
import type {TopicSummary} from 'types/topic';
import {removeDuplicates} from 'utils/collections';

const MAX_SUGGESTION_COUNT = 12;

/** The first `candidates` that the article does not have and that no member has applied. */
export function selectSuggestedTopics(
  candidates: TopicSummary[],
  tagList: ArticleTagList,
): TopicSummary[] {
  const usedIds = [
    ...tagList.topicIds,
    ...tagList.items.map(tag => tag.topic.id),
  ];
  return removeDuplicates(candidates, topic => topic.id)
    .filter(topic => !usedIds.includes(topic.id))
    .slice(0, MAX_SUGGESTION_COUNT);
}
