import type {Page, WebSocketRoute} from '@playwright/test';

/** Puts a switch between the app and its socket. Call it before the app launches. */
export async function interceptSocket(page: Page) {
  const connections = new Set<WebSocketRoute>();
  let isBlocked = false;

  await page.routeWebSocket(/\/socket\.io\//, async connection => {
    if (isBlocked) {
      await connection.close();
    } else {
      connection.connectToServer();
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
    allowConnections() {
      isBlocked = false;
    },
  };
}
