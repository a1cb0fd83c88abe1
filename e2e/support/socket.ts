import {EventEmitter, once} from 'node:events';
import type {Page, WebSocketRoute} from '@playwright/test';

// Engine.IO's reply to a heartbeat.
const PONG_PACKET = '3';

/** Routes the app's socket through the test. Call it before the app launches. */
export async function interceptSocket(page: Page) {
  const connections = new Set<WebSocketRoute>();
  const clientPackets = new EventEmitter();
  let isBlocked = false;

  await page.routeWebSocket(/\/socket\.io\//, connection => {
    if (isBlocked) {
      // A routed socket cannot be refused, so an invalid handshake makes the attempt fail.
      connection.send('invalid');
      return;
    }
    const server = connection.connectToServer();
    connection.onMessage(message => {
      server.send(message);
      clientPackets.emit(String(message));
    });
    server.onMessage(
      message => connections.has(connection) && connection.send(message),
    );
    server.onClose(() => connections.has(connection) && connection.close());
    connections.add(connection);
  });

  return {
    /** Closes the open socket and refuses new ones. */
    async blockConnections() {
      isBlocked = true;
      await Promise.all([...connections].map(connection => connection.close()));
      connections.clear();
    },
    /** Discards the server's messages to the open socket, without closing it. */
    stallConnections() {
      connections.clear();
      isBlocked = true;
    },
    allowConnections() {
      isBlocked = false;
    },
    /** Resolves when the app next answers a heartbeat, which restarts its timeout. */
    async waitForHeartbeat() {
      await once(clientPackets, PONG_PACKET);
    },
  };
}
