import { CompiledQuery } from 'kysely';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

import type { Database } from '../database/database';
import { HttpError } from '../http/httpError';

export type RateLimit = {
  /** Prefixes the counters' keys and appears in the error message. */
  name: string;
  maxCount: number;
  windowSeconds: number;
};

/** Counts one use of `key`, and throws a 429 once the limit is exceeded. */
export type Limiter = (key: string) => void | Promise<void>;

export function createRateLimitError(limit: RateLimit, retryAfterMs: number): HttpError {
  const message = `${limit.name}: the limit is ${limit.maxCount} in ${limit.windowSeconds} seconds`;
  return new HttpError(429, 'rate_limited', message, Math.max(1, Math.ceil(retryAfterMs / 1000)));
}

/** Returns expiring counters in the `rate_limits` table, which all server processes share. */
export function createCounterStore(database: Database, limit: RateLimit): RateLimiterPostgres {
  async function query({ text, values }: { text: string; values: unknown[] }): Promise<object> {
    const { rows } = await database.executeQuery(CompiledQuery.raw(text, values));
    return { rows, rowCount: rows.length };
  }
  return new RateLimiterPostgres({
    storeClient: { query },
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
}

/** Returns an exact limiter that writes to the database on each use. */
export function createSharedLimiter(database: Database, limit: RateLimit): Limiter {
  const store = createCounterStore(database, limit);
  return async (key) => {
    const { consumedPoints, msBeforeNext } = await store.penalty(key);
    if (consumedPoints > limit.maxCount) throw createRateLimitError(limit, msBeforeNext);
  };
}
