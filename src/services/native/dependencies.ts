import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import type {AppDependencies} from '../dependencies';
import {RealtimeClient} from '../realtime/RealtimeClient';
import {createSocket} from '../realtime/socket';
import type {HomeWidget} from '../widget/homeWidget';
import {AdRemovalAdSlot} from './AdRemovalAdSlot';
import {nativeBilling} from './billing';
import {createNativeDeepLinks} from './deepLinks';
import {nativeDeviceInfo} from './deviceInfo';
import {nativeFileExporter} from './fileExporter';
import {nativeGeolocation} from './geolocation';
import {nativeImageCache} from './imageCache';
import {nativeImagePicker} from './imagePicker';
import {NativeEmbeddedPlayer} from './NativeEmbeddedPlayer';
import {NativeMediaPlayer} from './NativeMediaPlayer';
import {NativeWebView} from './NativeWebView';
import {createNativeNetworkMonitor} from './networkMonitor';
import {nativePushRegistrar} from './pushRegistrar';
import {nativeSharing} from './sharing';
import {nativeTokenStorage} from './tokenStorage';

export function createNativeDependencies(
  apiBaseUrl: string,
  homeWidget: HomeWidget,
): AppDependencies {
  return {
    AdSlot: AdRemovalAdSlot,
    apiBaseUrl,
    billing: nativeBilling,
    deepLinks: createNativeDeepLinks(),
    deviceInfo: nativeDeviceInfo,
    EmbeddedPlayer: NativeEmbeddedPlayer,
    fileExporter: nativeFileExporter,
    geolocation: nativeGeolocation,
    homeWidget,
    httpClient: axios.create(),
    imageCache: nativeImageCache,
    imagePicker: nativeImagePicker,
    MediaPlayer: NativeMediaPlayer,
    networkMonitor: createNativeNetworkMonitor(apiBaseUrl),
    pushRegistrar: nativePushRegistrar,
    realtimeClient: new RealtimeClient(createSocket(apiBaseUrl)),
    sharing: nativeSharing,
    stateStorage: AsyncStorage,
    tokenStorage: nativeTokenStorage,
    WebView: NativeWebView,
  };
}
