import {View} from 'react-native';
import {artwork} from 'assets';
import {Icon} from 'components/Icon';
import {Picture} from 'components/Picture';
import {PlayerAvatar} from 'components/PlayerAvatar';
import type {TopicSummary} from 'types/topic';
import {styles} from './styles';

const ICONS = {tour: 'earth', theme: 'pound'} as const;

interface TopicAvatarProps {
  topic: TopicSummary;
  size: number;
}

/** Initials for a player, a court for a tournament, and an icon for a tour or theme. */
export function TopicAvatar({topic, size}: TopicAvatarProps) {
  if (topic.type === 'player') {
    return (
      <PlayerAvatar name={topic.name} country={topic.country} size={size} />
    );
  }
  const style = [styles.frame, {width: size, height: size}];
  if (topic.type === 'tournament') {
    return (
      <Picture
        artwork={artwork[topic.surface ?? 'hard'].overhead}
        style={style}
      />
    );
  }
  return (
    <View style={style}>
      <Icon name={ICONS[topic.type]} size={size / 2} color="bodyText" />
    </View>
  );
}
