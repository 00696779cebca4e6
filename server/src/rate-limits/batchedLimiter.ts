import { LRUCache } from 'lru-cache';
import type { Logger } from 'pino';

import {
  createCounterStore,
  createRateLimitError,
  type Limiter,
  type RateLimit,
} from './sharedLimiter';
import type { Database } from '../database/database';
import { summarizeError } from '../logging';

const MAX_TRACKED_KEY_COUNT = 50_000;

/** A process writes a key's count to the database after this fraction of the limit. */
export const BATCH_FRACTION = 0.05;

type Counter = { totalCount: number; unsavedCount: number; expiresAtMs: number };

/**
 * Returns a limiter that counts in memory and adds its counts to the shared store in batches, so
 * that no request waits for a write. With several processes, a key can exceed the limit by about
 * one batch for each process.
 */
export function createBatchedLimiter(
  database: Database,
  limit: RateLimit,
  logger: Logger,
): Limiter {
  const store = createCounterStore(database, limit);
  const counters = new LRUCache<string, Counter>({ max: MAX_TRACKED_KEY_COUNT });
  const batchSize = Math.ceil(limit.maxCount * BATCH_FRACTION);

  function getCounter(key: string): Counter {
    const existingCounter = counters.get(key);
    if (existingCounter && existingCounter.expiresAtMs > Date.now()) return existingCounter;
    const counter = {
      totalCount: 0,
      unsavedCount: 0,
      expiresAtMs: Date.now() + limit.windowSeconds * 1000,
    };
    counters.set(key, counter);
    return counter;
  }

  async function saveBatch(key: string, counter: Counter): Promise<void> {
    counter.unsavedCount = 0;
    try {
      const { consumedPoints, msBeforeNext } = await store.penalty(key, batchSize);
      counter.totalCount = Math.max(counter.totalCount, consumedPoints + counter.unsavedCount);
      counter.expiresAtMs = Math.min(counter.expiresAtMs, Date.now() + msBeforeNext);
    } catch (error) {
      logger.warn({ error: summarizeError(error) }, 'Failed to save a rate limit batch');
    }
  }

  return (key) => {
    const counter = getCounter(key);
    if (counter.totalCount >= limit.maxCount) {
      throw createRateLimitError(limit, counter.expiresAtMs - Date.now());
    }
    counter.totalCount += 1;
    counter.unsavedCount += 1;
    if (counter.unsavedCount === batchSize) void saveBatch(key, counter);
  };
}
