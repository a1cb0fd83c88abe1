import type {RealtimeSocket} from 'services/realtime/socket';

type EventListener = (event: string, payload: unknown) => void;

/** A socket and the server behind it. Wrap `sendEvent` and `dropConnection` in `act`. */
export class FakeSocket implements RealtimeSocket {
  connected = false;
  /** While false, each connection attempt fails. */
  isReachable = true;
  readonly rooms = new Set<string>();
  readonly attemptTimes: number[] = [];
  private readonly statusListeners = new Map<string, () => void>();
  private eventListener?: EventListener;

  connect() {
    this.attemptTimes.push(Date.now());
    this.connected = this.isReachable;
    this.statusListeners.get(this.connected ? 'connect' : 'connect_error')?.();
  }

  disconnect() {
    if (this.connected) {
      this.connected = false;
      this.rooms.clear();
      this.statusListeners.get('disconnect')?.();
    }
  }

  emit(event: string, room: string, onAcknowledge?: () => void) {
    if (event === 'subscribe') {
      this.rooms.add(room);
    } else {
      this.rooms.delete(room);
    }
    onAcknowledge?.();
  }

  on(event: string, listener: () => void) {
    this.statusListeners.set(event, listener);
  }

  onAny(listener: EventListener) {
    this.eventListener = listener;
  }

  /** Delivers the event only if the app has joined `room`. */
  sendEvent(room: string, event: string, payload: unknown) {
    if (this.rooms.has(room)) {
      this.eventListener?.(event, payload);
    }
  }

  sendResync() {
    this.eventListener?.('resync', undefined);
  }

  /** The socket stays down until `isReachable` is set again. */
  dropConnection() {
    this.isReachable = false;
    this.disconnect();
  }
}
