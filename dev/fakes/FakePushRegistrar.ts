import {v4 as createUuid} from 'uuid';
import type {PushRegistrar, PushToken} from 'services/pushRegistrar';
import type {Unsubscribe} from 'types/subscription';
import {BufferedEmitter} from 'utils/BufferedEmitter';
import {showToast} from 'utils/toast';
import type {FakeServiceStorage} from './FakeServiceStorage';

const PERMISSION_KEY = 'fake-push-permission';
const TOKEN_KEY = 'fake-push-token';

function createApnsToken(): string {
  return `${createUuid()}${createUuid()}`.replace(/-/g, '');
}

/** An iPhone whose user accepts the system prompt, unless the permission is already denied. */
export class FakePushRegistrar implements PushRegistrar {
  private readonly tokens = new BufferedEmitter<PushToken>();
  private readonly taps = new BufferedEmitter<string>();

  constructor(private readonly storage: FakeServiceStorage) {}

  hasPushService(): boolean {
    return true;
  }

  async hasPermission(): Promise<boolean> {
    return (await this.storage.getItem(PERMISSION_KEY)) === 'granted';
  }

  async requestPermission(): Promise<boolean> {
    if ((await this.storage.getItem(PERMISSION_KEY)) === null) {
      await this.setPermission('granted');
    }
    return this.hasPermission();
  }

  async openSettings(): Promise<void> {
    showToast('Opened: system notification settings');
  }

  async requestToken(): Promise<void> {
    await this.setToken((await this.getToken()) ?? createApnsToken());
  }

  addTokenListener(listener: (token: PushToken) => void): Unsubscribe {
    return this.tokens.addListener(listener);
  }

  addTapListener(listener: (url: string) => void): Unsubscribe {
    return this.taps.addListener(listener);
  }

  /** Acts as a change in the system settings. */
  setPermission(permission: 'granted' | 'denied'): Promise<void> {
    return this.storage.setItem(PERMISSION_KEY, permission);
  }

  getToken(): Promise<string | null> {
    return this.storage.getItem(TOKEN_KEY);
  }

  async setToken(token: string): Promise<void> {
    await this.storage.setItem(TOKEN_KEY, token);
    this.tokens.emit({platform: 'ios', token});
  }

  tapNotification(url: string): void {
    this.taps.emit(url);
  }
}
