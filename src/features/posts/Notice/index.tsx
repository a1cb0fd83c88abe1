import {View} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import type {ColorName} from 'theme';
import {styles} from './styles';

interface NoticeProps {
  icon: IconName;
  message: string;
  color?: ColorName;
}

/** A line that explains the state of a post, poll, comment or form. */
export function Notice({icon, message, color = 'mutedText'}: NoticeProps) {
  return (
    <View style={styles.notice}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="caption" color={color} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}
