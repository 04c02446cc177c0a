import type { Page } from 'playwright-core';

/** Socket.IO's packet for an accepted connection. */
const CONNECTED = '40';

/** Pass `attach` as `beforeOpen`, and await `opened` before causing a message that the phone must hear. */
export function watchLiveConnection(): { attach: (page: Page) => void; opened: Promise<void> } {
  let onOpen: () => void;
  const opened = new Promise<void>((resolve) => (onOpen = resolve));
  function attach(page: Page): void {
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => String(payload).startsWith(CONNECTED) && onOpen()),
    );
  }
  return { attach, opened };
}
