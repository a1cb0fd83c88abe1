import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {selectIsForeground} from 'data/redux/device/slice';
import {useAppSelector} from 'data/redux/hooks';
import {translate} from 'i18n';
import {useDependencies} from 'services/DependenciesContext';
import {styles} from './styles';

/** Renders only on a phone that cannot receive pushes. */
export function PushServiceBanner() {
  const {pushRegistrar} = useDependencies();
  // Renders again on foreground, because the user may have installed a distributor.
  useAppSelector(selectIsForeground);

  return pushRegistrar.hasPushService() ? null : (
    <View accessible style={styles.banner}>
      <Icon name="bell-alert-outline" color="warning" />
      <View style={styles.texts}>
        <Text variant="subheading">
          {translate('settings.notifications.unavailable.title')}
        </Text>
        <Text variant="caption" color="bodyText">
          {translate('settings.notifications.unavailable.message')}
        </Text>
      </View>
    </View>
  );
}
