import {useCallback} from 'react';
import {View} from 'react-native';
import {Gradient} from 'components/Gradient';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {radii} from 'theme';
import type {FakePushRegistrar} from '../../fakes/FakePushRegistrar';
import {fetchPushes} from './devServices';
import {styles} from './styles';
import {usePolling} from './usePolling';

const MAX_PUSH_COUNT = 3;

/** The latest pushes that the server sent to this phone's token. */
export function NotificationList({
  pushRegistrar,
}: {
  pushRegistrar: FakePushRegistrar;
}) {
  const loadPushes = useCallback(async () => {
    const token = await pushRegistrar.getToken();
    return token ? fetchPushes(token) : [];
  }, [pushRegistrar]);
  const {value: pushes = []} = usePolling(loadPushes);

  return (
    <View role="group" aria-label="Notifications" style={styles.group}>
      <Text variant="overline" color="bodyText" style={styles.groupTitle}>
        Notifications
      </Text>
      {pushes.length === 0 && (
        <Text variant="bodySmall" style={styles.notification}>
          None yet. Allow notifications and follow a player, and their starts
          and results arrive here.
        </Text>
      )}
      {pushes.slice(0, MAX_PUSH_COUNT).map(({title, body, url}) => (
        <Touchable
          key={`${url} ${title}`}
          onPress={() => pushRegistrar.tapNotification(url)}
          style={[styles.row, styles.notification]}>
          <View style={styles.appIcon}>
            <Gradient name="primary" borderRadius={radii.small} />
            <Icon name="tennis-ball" color="success" />
          </View>
          <View style={styles.fill}>
            <Text variant="label">{title}</Text>
            <Text variant="bodySmall">{body}</Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
