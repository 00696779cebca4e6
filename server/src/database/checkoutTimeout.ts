import type { Pool, PoolClient } from 'pg';

/**
 * Closes each connection that stays checked out of `pool` for `timeoutMs`, which rejects its query.
 * If PostgreSQL's host disappears, TCP alone would keep every connection waiting for many minutes.
 */
export function enforceCheckoutTimeout(pool: Pool, timeoutMs: number): void {
  const timers = new WeakMap<PoolClient, NodeJS.Timeout>();
  pool.on('acquire', (client) => {
    const timer = setTimeout(() => client.end(), timeoutMs);
    timers.set(client, timer);
  });
  pool.on('release', (_error, client) => clearTimeout(timers.get(client)));
}
