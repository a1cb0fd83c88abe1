import type {ArticleTagList, Topic} from 'data/api/generated/client';

interface TagProgress {
  /** `assigned`: the article has the topic. `applied`: the viewer awaits other members. */
  status: 'assigned' | 'applied' | 'available';
  memberCount: number;
}

export function getTagProgress(
  tagList: ArticleTagList,
  topicId: string,
): TagProgress {
  const tag = tagList.items.find(({topic}) => topic.id === topicId);
  const memberCount = tag?.memberCount ?? 0;
  if (tagList.topicIds.includes(topicId)) {
    return {status: 'assigned', memberCount};
  }
  return {status: tag?.hasApplied ? 'applied' : 'available', memberCount};
}

/** The topics that members have applied and the article does not have yet, most applied first. */
export function listPendingTopics(tagList: ArticleTagList): Topic[] {
  return tagList.items
    .map(tag => tag.topic)
    .filter(topic => !tagList.topicIds.includes(topic.id));
}
