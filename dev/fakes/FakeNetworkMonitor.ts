import type {NetworkMonitor} from 'services/networkMonitor';
import type {Unsubscribe} from 'types/subscription';

export class FakeNetworkMonitor implements NetworkMonitor {
  isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  addListener(listener: (isOnline: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach(listener => listener(isOnline));
  }
}
