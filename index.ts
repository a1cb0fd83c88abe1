/** The release entry point. */
import 'react-native-get-random-values';
import {AndroidWidgetView} from 'features/widget/AndroidWidgetView';
import {registerApp} from 'registerApp';
import {createNativeDependencies} from 'services/native/dependencies';
import {registerHomeWidget} from 'services/native/homeWidget';

const homeWidget = registerHomeWidget(AndroidWidgetView);

registerApp(() =>
  createNativeDependencies(process.env.EXPO_PUBLIC_API_BASE_URL, homeWidget),
);
