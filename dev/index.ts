/** The entry point of debug phone builds: the release app with fake push, billing and ads. */
import 'react-native-get-random-values';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {AndroidWidgetView} from 'features/widget/AndroidWidgetView';
import {registerApp} from 'registerApp';
import {createNativeDependencies} from 'services/native/dependencies';
import {registerHomeWidget} from 'services/native/homeWidget';
import {createFakeServices} from './fakes/createFakeServices';

const homeWidget = registerHomeWidget(AndroidWidgetView);

registerApp(() => ({
  ...createNativeDependencies(process.env.EXPO_PUBLIC_API_BASE_URL, homeWidget),
  ...createFakeServices(AsyncStorage),
}));
