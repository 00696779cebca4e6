import { once } from 'node:events';
import type { Server } from 'node:http';

const IDLE_SWEEP_INTERVAL_MS = 100;

/** Stops accepting connections, and resolves once the requests in flight are answered. */
export async function drainServer(server: Server): Promise<void> {
  // Without these two steps, a keep-alive connection would hold the server open.
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  const timer = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
  await once(server.close(), 'close');
  clearInterval(timer);
}
