import type {Storage} from 'redux-persist';
import type {ApiConnection} from './apiConnection';
import type {DeepLinks} from './deepLinks';
import type {DeviceInfo} from './deviceInfo';
import type {NetworkMonitor} from './networkMonitor';
import type {Sharing} from './sharing';
import type {TokenStorage} from './tokenStorage';
import type {WebViewComponent} from './webView';

/** Everything outside JavaScript that the app uses. Each entry point builds one. */
export interface AppDependencies extends ApiConnection {
  deepLinks: DeepLinks;
  deviceInfo: DeviceInfo;
  networkMonitor: NetworkMonitor;
  sharing: Sharing;
  stateStorage: Storage;
  tokenStorage: TokenStorage;
  WebView: WebViewComponent;
}
