import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import type {AppDependencies} from '../dependencies';
import {createNativeDeepLinks} from './deepLinks';
import {nativeDeviceInfo} from './deviceInfo';
import {NativeWebView} from './NativeWebView';
import {createNativeNetworkMonitor} from './networkMonitor';
import {nativeSharing} from './sharing';
import {nativeTokenStorage} from './tokenStorage';

export function createNativeDependencies(apiBaseUrl: string): AppDependencies {
  return {
    apiBaseUrl,
    deepLinks: createNativeDeepLinks(),
    deviceInfo: nativeDeviceInfo,
    httpClient: axios.create(),
    networkMonitor: createNativeNetworkMonitor(apiBaseUrl),
    sharing: nativeSharing,
    stateStorage: AsyncStorage,
    tokenStorage: nativeTokenStorage,
    WebView: NativeWebView,
  };
}
