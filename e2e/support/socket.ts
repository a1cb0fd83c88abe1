import type {Page, WebSocketRoute} from '@playwright/test';

/** Routes the app's socket through the test. Call it before the app launches. */
export async function interceptSocket(page: Page) {
  const connections = new Set<WebSocketRoute>();
  let isBlocked = false;

  await page.routeWebSocket(/\/socket\.io\//, connection => {
    if (isBlocked) {
      // A routed socket cannot be refused, so an invalid handshake makes the attempt fail.
      connection.send('invalid');
    } else {
      const server = connection.connectToServer();
      server.onMessage(
        message => connections.has(connection) && connection.send(message),
      );
      server.onClose(() => connections.has(connection) && connection.close());
      connections.add(connection);
    }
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
  };
}
