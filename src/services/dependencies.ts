import type {Storage} from 'redux-persist';
import type {AdSlotComponent} from './adSlot';
import type {ApiConnection} from './apiConnection';
import type {Billing} from './billing';
import type {DeepLinks} from './deepLinks';
import type {DeviceInfo} from './deviceInfo';
import type {FileExporter} from './fileExporter';
import type {Geolocation} from './geolocation';
import type {ImageCache} from './imageCache';
import type {ImagePicker} from './imagePicker';
import type {NetworkMonitor} from './networkMonitor';
import type {PushRegistrar} from './pushRegistrar';
import type {RealtimeClient} from './realtime/RealtimeClient';
import type {Sharing} from './sharing';
import type {TokenStorage} from './tokenStorage';
import type {
  EmbeddedPlayerComponent,
  MediaPlayerComponent,
} from './videoPlayers';
import type {WebViewComponent} from './webView';
import type {HomeWidget} from './widget/homeWidget';

/** Everything outside JavaScript that the app uses. Each entry point builds one. */
export interface AppDependencies extends ApiConnection {
  AdSlot: AdSlotComponent;
  billing: Billing;
  deepLinks: DeepLinks;
  deviceInfo: DeviceInfo;
  EmbeddedPlayer: EmbeddedPlayerComponent;
  fileExporter: FileExporter;
  geolocation: Geolocation;
  homeWidget: HomeWidget;
  imageCache: ImageCache;
  imagePicker: ImagePicker;
  MediaPlayer: MediaPlayerComponent;
  networkMonitor: NetworkMonitor;
  pushRegistrar: PushRegistrar;
  realtimeClient: RealtimeClient;
  sharing: Sharing;
  stateStorage: Storage;
  tokenStorage: TokenStorage;
  WebView: WebViewComponent;
}
