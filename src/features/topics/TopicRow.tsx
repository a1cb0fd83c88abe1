import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {AvatarRow} from 'components/AvatarRow';
import {ROW_AVATAR_SIZE} from 'components/AvatarRow/styles';
import type {TopicSummary} from 'types/topic';
import {describeTopic} from './describeTopic';
import {TopicAvatar} from './TopicAvatar';

interface TopicRowProps {
  topic: TopicSummary;
  /** Controls after the name, such as `FollowButton`. */
  trailing?: ReactNode;
}

/** The `AvatarRow` props that show `topic`. */
export function getTopicRowContent(topic: TopicSummary) {
  const hasDetail = topic.type === 'player' || topic.type === 'tournament';
  return {
    avatar: <TopicAvatar topic={topic} size={ROW_AVATAR_SIZE} />,
    title: topic.name,
    detail: hasDetail ? describeTopic(topic) : undefined,
  };
}

/** Opens the topic's page. It includes the screen margin. */
export function TopicRow({topic, trailing}: TopicRowProps) {
  const navigation = useNavigation();
  return (
    <AvatarRow
      {...getTopicRowContent(topic)}
      trailing={trailing}
      onPress={() => navigation.navigate('TopicDetail', {topicId: topic.id})}
    />
  );
}
