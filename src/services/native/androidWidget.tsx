import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import {
  getWidgetInfo,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from 'react-native-android-widget';
import type {HomeWidget, WidgetView} from '../widget/homeWidget';
import {WidgetStore} from '../widget/WidgetStore';
import {nativeDeviceInfo} from './deviceInfo';

// The class name of the receiver in AndroidManifest.xml.
const WIDGET_NAME = 'HomeWidget';

/** Call this while the bundle loads: Android runs the widget's task without mounting the app. */
export function registerAndroidWidget(View: WidgetView): HomeWidget {
  const store = new WidgetStore(AsyncStorage, axios.create());

  async function drawWidgets(): Promise<void> {
    const content = await store.loadContent();
    const settings = await store.loadSettings();
    const locale = nativeDeviceInfo.getLocale();
    const timeZone = settings?.timeZone ?? locale.timeZone;
    await requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: ({height}) => (
        <View
          content={content}
          height={height}
          now={Date.now()}
          timeFormat={{...locale, timeZone}}
        />
      ),
    });
  }

  async function refreshWidgets(): Promise<void> {
    if ((await getWidgetInfo(WIDGET_NAME)).length === 0) {
      return;
    }
    // The first draw applies a new size or block without waiting for the network.
    await drawWidgets();
    await store.refreshSnapshot();
    await drawWidgets();
  }

  registerWidgetTaskHandler(refreshWidgets);

  return {
    async saveSettings(settings) {
      await store.saveSettings(settings);
      await refreshWidgets();
    },
  };
}
