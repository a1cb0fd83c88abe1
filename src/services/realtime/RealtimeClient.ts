import type {Unsubscribe} from 'types/subscription';
import type {RealtimeSocket} from './socket';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

interface Subscription {
  rooms: string[];
  /** Receives the events of every joined room, because an event does not name its room. */
  onEvent(event: string, payload: unknown): void;
  /** Events may have been missed: `rooms` were just joined, or the server sent `resync`. */
  onResync(): void;
}

/** Shares one socket between subscriptions. It connects on demand and reconnects with backoff. */
export class RealtimeClient {
  private readonly subscriptions = new Set<Subscription>();
  private readonly statusListeners = new Set<() => void>();
  private isEnabled = true;
  private isStarted = false;
  private failureCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly socket: RealtimeSocket) {
    socket.on('connect', () => this.handleConnect());
    socket.on('connect_error', () => this.scheduleRetry());
    socket.on('disconnect', () => this.scheduleRetry());
    socket.onAny((event, payload) => this.deliverEvent(event, payload));
  }

  readonly isReconnecting = (): boolean => this.failureCount > 0;

  readonly addStatusListener = (listener: () => void): Unsubscribe => {
    this.statusListeners.add(listener);
    return () => this.statusListeners.delete(listener);
  };

  /** While disabled, the socket is closed and no retry is scheduled. */
  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    if (isEnabled) {
      this.startConnection();
    } else {
      this.stopConnection();
    }
  }

  addSubscription(subscription: Subscription): Unsubscribe {
    this.subscriptions.add(subscription);
    if (this.socket.connected) {
      this.joinRooms(subscription);
    } else {
      this.startConnection();
    }
    return () => {
      this.subscriptions.delete(subscription);
      this.leaveUnusedRooms(subscription.rooms);
    };
  }

  private startConnection(): void {
    if (this.isEnabled && !this.isStarted && this.subscriptions.size > 0) {
      this.isStarted = true;
      this.socket.connect();
    }
  }

  private stopConnection(): void {
    this.isStarted = false;
    clearTimeout(this.retryTimer);
    this.socket.disconnect();
    this.setFailureCount(0);
  }

  private handleConnect(): void {
    this.setFailureCount(0);
    this.subscriptions.forEach(subscription => this.joinRooms(subscription));
  }

  private scheduleRetry(): void {
    if (!this.isStarted) {
      return;
    }
    const delayMs = Math.min(
      INITIAL_RETRY_DELAY_MS * 2 ** this.failureCount,
      MAX_RETRY_DELAY_MS,
    );
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(() => this.socket.connect(), delayMs);
    this.setFailureCount(this.failureCount + 1);
  }

  private setFailureCount(failureCount: number): void {
    this.failureCount = failureCount;
    this.statusListeners.forEach(listener => listener());
  }

  /** Resyncs after the acknowledgements, so that no update falls between a fetch and the events. */
  private async joinRooms(subscription: Subscription): Promise<void> {
    await Promise.all(
      subscription.rooms.map(
        room =>
          new Promise<void>(resolve =>
            this.socket.emit('subscribe', room, resolve),
          ),
      ),
    );
    if (this.subscriptions.has(subscription)) {
      subscription.onResync();
    }
  }

  private leaveUnusedRooms(rooms: string[]): void {
    if (!this.socket.connected) {
      return;
    }
    const usedRooms = [...this.subscriptions].flatMap(other => other.rooms);
    rooms
      .filter(room => !usedRooms.includes(room))
      .forEach(room => this.socket.emit('unsubscribe', room));
  }

  private deliverEvent(event: string, payload: unknown): void {
    for (const subscription of this.subscriptions) {
      if (event === 'resync') {
        subscription.onResync();
      } else {
        subscription.onEvent(event, payload);
      }
    }
  }
}
