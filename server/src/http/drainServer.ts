import { once } from 'node:events';
import type { Server } from 'node:http';

const IDLE_SWEEP_INTERVAL_MS = 100;

/**
 * Stops accepting connections, and resolves once the requests in flight are answered. It closes the
 * connections that remain after `timeoutMs`, such as a stalled upload.
 */
export async function drainServer(server: Server, timeoutMs: number): Promise<void> {
  // Without these two steps, a keep-alive connection would hold the server open.
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  const sweepTimer = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), timeoutMs);
  await once(server.close(), 'close');
  clearInterval(sweepTimer);
  clearTimeout(deadlineTimer);
}
