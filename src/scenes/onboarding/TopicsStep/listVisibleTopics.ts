import type {TopicType} from 'data/api/generated/client';
import type {TopicSummary} from 'types/topic';

export interface TopicChoices {
  suggestedTopics: TopicSummary[];
  /** Every topic that was selected at some time, so that deselecting one does not remove it. */
  cachedTopics: TopicSummary[];
}

/** Returns the first `suggestionCount` suggestions of `type`, after the selections that they omit. */
export function listVisibleTopics(
  {suggestedTopics, cachedTopics}: TopicChoices,
  type: TopicType,
  suggestionCount: number = Infinity,
): TopicSummary[] {
  const suggestions = suggestedTopics
    .filter(topic => topic.type === type)
    .slice(0, suggestionCount);
  const selections = cachedTopics.filter(
    topic =>
      topic.type === type && !suggestions.some(({id}) => id === topic.id),
  );
  return [...selections, ...suggestions];
}
