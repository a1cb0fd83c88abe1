import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {translate} from 'i18n';
import {styles} from './styles';

export function PermissionBanner({onPress}: {onPress: () => void}) {
  return (
    <Touchable style={styles.banner} onPress={onPress}>
      <Icon name="bell-off-outline" color="warning" />
      <View style={styles.texts}>
        <Text variant="subheading">
          {translate('settings.notifications.denied.title')}
        </Text>
        <Text variant="caption" color="bodyText">
          {translate('settings.notifications.denied.message')}
        </Text>
        <Text variant="label" color="warning" style={styles.bannerAction}>
          {translate('settings.notifications.denied.action')}
        </Text>
      </View>
      <Icon name="open-in-new" size={20} color="warning" />
    </Touchable>
  );
}
