import {View} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {styles} from './styles';

interface BannerProps {
  icon: IconName;
  title: string;
  detail?: string;
}

/** A full-width notice about the connection, shown under a scene's header. */
export function Banner({icon, title, detail}: BannerProps) {
  return (
    <View accessible role="status" aria-live="polite" style={styles.banner}>
      <Icon name={icon} size={16} color="warning" />
      <Text variant="label" color="warning">
        {title}
      </Text>
      {detail ? (
        <Text variant="bodySmall" color="warning" style={styles.detail}>
          · {detail}
        </Text>
      ) : null}
    </View>
  );
}
