import type {AxiosInstance} from 'axios';
import type {Storage} from 'redux-persist';
import type {Widget} from 'data/api/generated/client';
import type {WidgetSettings} from './homeWidget';

const SETTINGS_KEY = 'widget.settings';
const SNAPSHOT_KEY = 'widget.snapshot';
const REQUEST_TIMEOUT_MS = 10_000;

interface WidgetSnapshot {
  key: string;
  content: Widget;
}

/** The Android widget's settings and last response. WidgetStore.swift is its iOS counterpart. */
export class WidgetStore {
  private latestRequestId = 0;

  constructor(
    private readonly storage: Storage,
    private readonly httpClient: AxiosInstance,
  ) {}

  async saveSettings(settings: WidgetSettings): Promise<void> {
    await this.storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
  }

  loadSettings(): Promise<WidgetSettings | null> {
    return this.loadValue(SETTINGS_KEY);
  }

  /** Returns the last response, unless the blocks or spoiler-free mode have changed since. */
  async loadContent(): Promise<Widget | null> {
    const snapshot = await this.loadValue<WidgetSnapshot>(SNAPSHOT_KEY);
    const settings = await this.loadSettings();
    return snapshot && snapshot.key === settings?.snapshotKey
      ? snapshot.content
      : null;
  }

  /** Requests new content. A failed or superseded request leaves the snapshot unchanged. */
  async refreshSnapshot(): Promise<void> {
    const requestId = ++this.latestRequestId;
    const settings = await this.loadSettings();
    if (!settings) {
      return;
    }
    const content = await this.fetchContent(settings).catch(() => null);
    if (content && requestId === this.latestRequestId) {
      const snapshot: WidgetSnapshot = {key: settings.snapshotKey, content};
      await this.storage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
    }
  }

  private async fetchContent({url, headers}: WidgetSettings): Promise<Widget> {
    const response = await this.httpClient.get<Widget>(url, {
      headers,
      timeout: REQUEST_TIMEOUT_MS,
      // By default axios resolves with the text of a body that is not JSON.
      responseType: 'json',
      transitional: {silentJSONParsing: false},
    });
    return response.data;
  }

  private async loadValue<Value>(key: string): Promise<Value | null> {
    const json: string | null = await this.storage.getItem(key);
    return json === null ? null : JSON.parse(json);
  }
}
