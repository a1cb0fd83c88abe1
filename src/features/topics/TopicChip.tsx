import {useNavigation} from '@react-navigation/native';
import {Chip} from 'components/Chip';
import type {TopicSummary} from 'types/topic';
import {TopicFlag} from './TopicFlag';

/** Opens the topic's page. */
export function TopicChip({topic}: {topic: TopicSummary}) {
  const navigation = useNavigation();
  return (
    <Chip
      label={topic.name}
      leading={<TopicFlag topic={topic} />}
      onPress={() => navigation.navigate('TopicDetail', {topicId: topic.id})}
    />
  );
}
