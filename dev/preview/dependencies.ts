import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import type {AppDependencies} from 'services/dependencies';
import {NativeMediaPlayer} from 'services/native/NativeMediaPlayer';
import {RealtimeClient} from 'services/realtime/RealtimeClient';
import {createSocket} from 'services/realtime/socket';
import {createFakeServices} from '../fakes/createFakeServices';
import {FakeHomeWidget} from '../fakes/FakeHomeWidget';
import {cookieStorage} from './fakes/cookieStorage';
import {createBrowserDeepLinks} from './fakes/deepLinks';
import {browserDeviceInfo} from './fakes/deviceInfo';
import {browserFileExporter} from './fakes/fileExporter';
import {browserGeolocation} from './fakes/geolocation';
import {IframeEmbeddedPlayer} from './fakes/IframeEmbeddedPlayer';
import {IframeWebView} from './fakes/IframeWebView';
import {browserImagePicker} from './fakes/imagePicker';
import {createBrowserNetworkMonitor} from './fakes/networkMonitor';
import {browserSharing} from './fakes/sharing';
import {browserTokenStorage} from './fakes/tokenStorage';

export function createPreviewDependencies() {
  // Vite forwards this path to the API.
  const apiBaseUrl = `${window.location.origin}/api`;

  return {
    ...createFakeServices(AsyncStorage, cookieStorage),
    apiBaseUrl,
    deepLinks: createBrowserDeepLinks(),
    deviceInfo: browserDeviceInfo,
    EmbeddedPlayer: IframeEmbeddedPlayer,
    fileExporter: browserFileExporter,
    geolocation: browserGeolocation,
    homeWidget: new FakeHomeWidget(),
    httpClient: axios.create(),
    // A page cannot clear the browser's cache.
    imageCache: {clearImages: async () => {}},
    imagePicker: browserImagePicker,
    // react-native-video has a browser build.
    MediaPlayer: NativeMediaPlayer,
    networkMonitor: createBrowserNetworkMonitor(),
    realtimeClient: new RealtimeClient(createSocket(apiBaseUrl)),
    sharing: browserSharing,
    stateStorage: AsyncStorage,
    tokenStorage: browserTokenStorage,
    WebView: IframeWebView,
  } satisfies AppDependencies;
}
