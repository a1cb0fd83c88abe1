import {useNavigation} from '@react-navigation/native';
import {Chip} from 'components/Chip';
import {Flag} from 'components/Flag';
import type {TopicSummary} from 'types/topic';

/** Opens the topic's page. */
export function TopicChip({topic}: {topic: TopicSummary}) {
  const navigation = useNavigation();
  const hasFlag = topic.type === 'player' && topic.country !== null;
  return (
    <Chip
      label={topic.name}
      leading={hasFlag && <Flag country={topic.country} width={18} />}
      onPress={() => navigation.navigate('TopicDetail', {topicId: topic.id})}
    />
  );
}
