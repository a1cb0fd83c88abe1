import {View} from 'react-native';
import type {AppDependencies} from 'services/dependencies';
import {RealtimeClient} from 'services/realtime/RealtimeClient';
import type {WebViewProps} from 'services/webView';
import {BufferedEmitter} from 'utils/BufferedEmitter';
import {createFakeServices} from '../dev/fakes/createFakeServices';
import {FakeHomeWidget} from '../dev/fakes/FakeHomeWidget';
import {FakeNetworkMonitor} from '../dev/fakes/FakeNetworkMonitor';
import {FakeImagePicker} from './FakeImagePicker';
import {FakeServer} from './FakeServer';
import {FakeSocket} from './FakeSocket';
import {FakeEmbeddedPlayer, FakeMediaPlayer} from './fakeVideoPlayers';

function createMemoryStorage() {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => {
      values.set(key, value);
    },
    removeItem: async (key: string) => {
      values.delete(key);
    },
  };
}

function FakeWebView(props: WebViewProps) {
  return <View testID="web-view" {...props} />;
}

/** Fakes for every dependency, plus the `server` that answers `httpClient`. */
export function createTestDependencies() {
  const networkMonitor = new FakeNetworkMonitor();
  const server = new FakeServer(networkMonitor);
  const socket = new FakeSocket();
  const keychain = createMemoryStorage();

  const dependencies = {
    ...createFakeServices(createMemoryStorage()),
    apiBaseUrl: 'https://api.example.com',
    deepLinks: new BufferedEmitter<string>(),
    deviceInfo: {
      getApplicationId: () => 'com.example.Changeover',
      getAppVersion: () => '1.0.0',
      getLocale: () => ({
        timeZone: 'Europe/London',
        region: 'GB',
        uses24HourClock: true,
      }),
    },
    EmbeddedPlayer: FakeEmbeddedPlayer,
    fileExporter: {
      shareJsonFile: jest.fn(async () => {}),
      deleteExportedFiles: jest.fn(async () => {}),
    },
    geolocation: {
      requestPermission: jest.fn(async () => true),
      hasPermission: jest.fn(async () => true),
      openSettings: jest.fn(async () => {}),
      // Melbourne.
      getCoarsePosition: jest.fn(async () => ({
        latitude: -37.8,
        longitude: 145,
      })),
    },
    homeWidget: new FakeHomeWidget(),
    httpClient: server.httpClient,
    imageCache: {clearImages: jest.fn(async () => {})},
    imagePicker: new FakeImagePicker(),
    MediaPlayer: FakeMediaPlayer,
    networkMonitor,
    realtimeClient: new RealtimeClient(socket),
    sharing: {
      shareLink: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
    },
    stateStorage: createMemoryStorage(),
    tokenStorage: {
      loadToken: () => keychain.getItem('token'),
      saveToken: (token: string) => keychain.setItem('token', token),
      deleteToken: () => keychain.removeItem('token'),
      loadPendingRevocations: async () =>
        JSON.parse((await keychain.getItem('revocations')) ?? '[]'),
      savePendingRevocations: (tokens: string[]) =>
        keychain.setItem('revocations', JSON.stringify(tokens)),
    },
    WebView: FakeWebView,
  } satisfies AppDependencies;

  return {...dependencies, server, socket};
}

export type TestDependencies = ReturnType<typeof createTestDependencies>;
