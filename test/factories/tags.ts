import type {ArticleTag, ArticleTagList} from 'data/api/generated/client';
import {SINNER, WIMBLEDON} from './topics';

/** The tags of an article about Wimbledon. By default, two other members have applied Sinner. */
export function createTagList(
  overrides: Partial<ArticleTag> = {},
): ArticleTagList {
  const tag = {
    topic: SINNER,
    memberCount: 2,
    hasApplied: false,
    isAccepted: false,
    ...overrides,
  };
  return {
    items: [tag],
    requiredMemberCount: 3,
    topicIds: tag.isAccepted ? [WIMBLEDON.id, tag.topic.id] : [WIMBLEDON.id],
  };
}
