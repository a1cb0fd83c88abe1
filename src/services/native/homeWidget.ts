import {Platform} from 'react-native';
import {loadWidgetStorageModule} from '../../../modules/widget-storage';
import type {HomeWidget, WidgetView} from '../widget/homeWidget';
import {registerAndroidWidget} from './androidWidget';

const iosWidget: HomeWidget = {
  saveSettings: settings =>
    loadWidgetStorageModule().saveSettings(JSON.stringify(settings)),
};

export function registerHomeWidget(AndroidView: WidgetView): HomeWidget {
  return Platform.OS === 'android'
    ? registerAndroidWidget(AndroidView)
    : iosWidget;
}
