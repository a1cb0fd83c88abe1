import type {Topic} from 'data/api/generated/client';
import {FollowButton} from 'features/topics/FollowButton';
import {TopicRow} from 'features/topics/TopicRow';

export function TopicRows({topics}: {topics: Topic[]}) {
  return topics.map(topic => (
    <TopicRow
      key={topic.id}
      topic={topic}
      trailing={<FollowButton topic={topic} />}
    />
  ));
}
