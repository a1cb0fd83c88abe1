import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {Picture} from 'components/Picture';
import {PlayerAvatar} from 'components/PlayerAvatar';
import {monogramColors} from 'theme';
import type {TopicSummary} from 'types/topic';
import {selectArtwork} from 'utils/artwork';
import {selectByHash} from 'utils/hash';
import {getTopicIcon} from './getTopicIcon';
import {styles} from './styles';

interface TopicAvatarProps {
  topic: TopicSummary;
  size: number;
}

/** Initials for a player, artwork for a tournament, and an icon for a tour or theme. */
export function TopicAvatar({topic, size}: TopicAvatarProps) {
  if (topic.type === 'player') {
    return (
      <PlayerAvatar name={topic.name} country={topic.country} size={size} />
    );
  }
  const style = [styles.frame, {width: size, height: size}];
  if (topic.type === 'tournament') {
    return (
      <Picture artwork={selectArtwork(topic.id, topic.surface)} style={style} />
    );
  }
  const backgroundColor = selectByHash(topic.id, monogramColors);
  return (
    <View style={[style, {backgroundColor}]}>
      <Icon name={getTopicIcon(topic.id)} size={size / 2} />
    </View>
  );
}
