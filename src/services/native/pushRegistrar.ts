import {Platform} from 'react-native';
import {
  checkNotifications,
  openSettings,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';
import {pushModule} from '../../../modules/push';
import type {PushRegistrar} from '../pushRegistrar';

export const nativePushRegistrar: PushRegistrar = {
  hasPushService: () => Platform.OS === 'ios' || pushModule.hasDistributor(),
  async hasPermission() {
    const {status} = await checkNotifications();
    return status === RESULTS.GRANTED;
  },
  async requestPermission() {
    const {status} = await requestNotifications(['alert', 'sound']);
    return status === RESULTS.GRANTED;
  },
  openSettings: () => openSettings('notifications'),
  async requestToken(fetchVapidKey) {
    if (Platform.OS === 'ios') {
      await pushModule.registerWithApns();
    } else {
      await pushModule.registerWithUnifiedPush(await fetchVapidKey());
    }
  },
  addTokenListener(listener) {
    const subscription = pushModule.addListener('onToken', listener);
    return () => subscription.remove();
  },
  addTapListener(listener) {
    const subscription = pushModule.addListener('onTap', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
