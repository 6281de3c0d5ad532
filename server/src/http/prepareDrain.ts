import { once } from 'node:events';
import type { Server, ServerResponse } from 'node:http';

const DRAIN_TIMEOUT_MS = 20_000;

/** `Server.close` ends only idle connections. A busy one would go on to accept more requests. */
function disableKeepAlive(response: ServerResponse): void {
  if (!response.headersSent) {
    response.setHeader('Connection', 'close');
  }
}

/** Returns a function that closes `server` and waits for its open requests, up to a timeout. */
export function prepareDrain(server: Server): () => Promise<void> {
  const openResponses = new Set<ServerResponse>();
  server.prependListener('request', (_request, response) => {
    openResponses.add(response);
    response.on('close', () => openResponses.delete(response));
    if (!server.listening) {
      disableKeepAlive(response);
    }
  });

  return async () => {
    openResponses.forEach(disableKeepAlive);
    setTimeout(() => {
      server.closeAllConnections();
    }, DRAIN_TIMEOUT_MS).unref();
    await once(server.close(), 'close');
  };
}
