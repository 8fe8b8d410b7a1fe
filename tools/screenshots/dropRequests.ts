import type { Page } from '@playwright/test';

import { ROUTES } from '../../dev/rpc/protocol';

/**
 * Reloads the app so that its calls that contain `text` stay pending. Resolves to a function that
 * tells whether there has been one.
 */
export async function dropRequests(page: Page, text: string) {
  let hasDropped = false;
  await page.routeWebSocket(`**${ROUTES.app}`, (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((message) => {
      if (String(message).includes(text)) {
        hasDropped = true;
      } else {
        server.send(message);
      }
    });
  });
  await page.reload();
  return () => hasDropped;
}
