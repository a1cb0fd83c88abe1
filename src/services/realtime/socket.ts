import {io} from 'socket.io-client';

const CONNECTION_TIMEOUT_MS = 10_000;

/** The part of a Socket.IO socket that `RealtimeClient` uses. */
export interface RealtimeSocket {
  readonly connected: boolean;
  connect(): void;
  disconnect(): void;
  emit(
    event: 'subscribe' | 'unsubscribe',
    room: string,
    onAcknowledge?: () => void,
  ): void;
  on(
    event: 'connect' | 'connect_error' | 'disconnect',
    listener: () => void,
  ): void;
  onAny(listener: (event: string, payload: unknown) => void): void;
}

export function createSocket(apiBaseUrl: string): RealtimeSocket {
  // Socket.IO would read a path in its first argument as a namespace.
  const {origin, pathname} = new URL(`${apiBaseUrl}/socket.io`);
  return io(origin, {
    path: pathname,
    transports: ['websocket'],
    timeout: CONNECTION_TIMEOUT_MS,
    autoConnect: false,
    // Its own reconnection skips refusals and server-side disconnects, so `RealtimeClient` retries.
    reconnection: false,
  });
}
