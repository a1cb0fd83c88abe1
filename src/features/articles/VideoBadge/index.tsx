import {View, type StyleProp, type ViewStyle} from 'react-native';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import type {Article} from 'data/api/generated/client';
import {formatDuration} from '../labels';
import {styles} from './styles';

interface VideoBadgeProps {
  item: Article;
  style?: StyleProp<ViewStyle>;
}

/** A play mark with the duration, when it is known. Renders nothing unless `item` is a video. */
export function VideoBadge({item, style}: VideoBadgeProps) {
  if (item.kind !== 'video') {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <Icon name="play" size={16} />
      {item.durationSec ? (
        <Text variant="captionBold" style={styles.duration} isCompact>
          {formatDuration(item.durationSec)}
        </Text>
      ) : null}
    </View>
  );
}
