import type {Topic} from 'data/api/generated/client';

/** What the app needs to show a topic. A `Topic` fits, and so does a match's player. */
export type TopicSummary = Pick<
  Topic,
  'id' | 'type' | 'name' | 'shortName' | 'country'
> &
  Partial<Pick<Topic, 'surface' | 'tourTopicId'>>;
